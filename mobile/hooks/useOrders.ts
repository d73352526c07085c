import { dayOf, type Day } from '@vialdesk/domain/calendar';
import type { Alert } from '@vialdesk/domain/contracts/alerts';
import type { Page } from '@vialdesk/domain/contracts/fields';
import {
  listOrders,
  type Order,
  type OrderCounts,
  type OrderSummary,
} from '@vialdesk/domain/contracts/orders';
import { matchesSearch } from '@vialdesk/domain/pipeline/search';
import { byUrgency, inView, onDay } from '@vialdesk/domain/pipeline/views';
import { knownOrders } from '@/services/knownOrders';
import {
  orderCountsResource,
  orderResource,
  ordersResource,
  type OrderFilter,
} from '@/services/orders';
import { isPending } from '@/services/outbox/item';
import {
  isOnlyOnPhone,
  isWork,
  listed,
  panicsWithQueued,
  stagesWithQueued,
  withQueuedWork,
  workOn,
  type ListedOrder,
} from '@/services/queuedWork';
import { useCache } from './useCache';
import { useNow } from './useClock';
import { useIsOnline } from './useConnection';
import { usePending } from './useOutbox';
import {
  usePagedResource,
  useQueuedSince,
  useResource,
  type Loaded,
  type LoadedPages,
} from './useResource';

export type { ListedOrder };

export interface LoadedOrder extends Loaded<Order> {
  /** Some of the work in `data` has yet to reach the server. */
  isPending: boolean;
  /** How many of the events in its history the server holds. */
  savedEvents: number;
}

/** An order as it will be once this phone's queued steps, values and calls have arrived. */
export function useOrder(id: string): LoadedOrder {
  const source = useResource(orderResource(id));
  const { data, queued } = source;
  const arrived = queued.filter((item) => !isPending(item));
  return {
    ...source,
    data: data && withQueuedWork(data, queued),
    isPending: workOn(id, queued).some(isPending),
    savedEvents: data ? withQueuedWork(data, arrived).history.length : 0,
  };
}

/** Draws queued work over rows that came with some other answer. */
export function useListed(
  rows: readonly OrderSummary[],
  queued: Loaded<unknown>['queued'],
): ListedOrder[] {
  const cache = useCache();
  return rows.map((row) => listed(row, queued, (id) => cache.read(orderResource(id))));
}

export interface OrderList extends LoadedPages<Page<OrderSummary>> {
  items: ListedOrder[];
  /** The server could not be asked, so these are only the orders that this phone holds. */
  isPartial: boolean;
}

function fits(order: OrderSummary, { q, view, date, stage }: OrderFilter, now: number): boolean {
  if (stage && order.stage !== stage) return false;
  if (q) return matchesSearch(order, q);
  return view ? inView(order, view, now) : onDay(order, date ?? dayOf(now));
}

export function useOrders(filter: OrderFilter | null): OrderList {
  const source = usePagedResource(filter && ordersResource(filter));
  const recent = useQueuedSince({ topics: ['orders'] }, 0);
  const cache = useCache();
  const now = useNow(60_000);
  const isOnline = useIsOnline();
  const fetched = useListed(source.items, source.queued);
  if (!filter) return { ...source, items: [], isPartial: false };

  const isPartial = !source.data && (!isOnline || Boolean(source.error?.isConnection));
  const isMoved = (id: string): boolean => workOn(id, source.queued).length > 0;
  const fetchedIds = new Set(fetched.map(({ id }) => id));
  // Queued work can bring an order into this list from another.
  const others = (isPartial || source.queued.some(isWork) ? knownOrders(cache) : [])
    .filter(({ value }) => !fetchedIds.has(value.id) && (isPartial || isMoved(value.id)))
    .map(({ value, asOf }) => {
      const missing = recent.filter((item) => (item.settled ?? Infinity) > asOf);
      return listed(value, missing, (id) => cache.read(orderResource(id)));
    })
    .filter((order) => fits(order, filter, now))
    .sort((one, other) => Date.parse(other.acceptedAt) - Date.parse(one.acceptedAt));
  const items = [
    ...others,
    ...fetched.filter((order) => !isMoved(order.id) || fits(order, filter, now)),
  ];
  // The views and today's list draw on what is fetched ahead, so finding nothing is an answer too.
  const isKnown =
    (filter.date ?? dayOf(now)) === dayOf(now) && cache.snapshots(listOrders).length > 0;
  const standsIn = isPartial && (items.length > 0 || Boolean(filter.q) || isKnown);

  return {
    ...source,
    data: standsIn ? { items, nextCursor: null } : source.data,
    items: filter.view === 'bench' ? [...items].sort(byUrgency) : items,
    isPartial: standsIn,
  };
}

/** All unfinished work, most urgent first. */
export function useBench(): OrderList {
  return useOrders({ view: 'bench' });
}

export function useStageCounts(
  stages: OrderCounts['stages'] | undefined,
  queued: Loaded<unknown>['queued'],
  day: Day,
): OrderCounts['stages'] | undefined {
  const cache = useCache();
  if (!stages || !queued.some(isWork)) return stages;
  const counted = knownOrders(cache)
    .map(({ value }) => value)
    .filter((order) => onDay(order, day));
  return stagesWithQueued(stages, counted, queued);
}

export function useOrderCounts(day: Day): Partial<OrderCounts> {
  const { data, queued } = useResource(orderCountsResource(day));
  return { views: data?.views, stages: useStageCounts(data?.stages, queued, day) };
}

export function useOpenPanics(
  alerts: readonly Alert[],
  queued: Loaded<unknown>['queued'],
): Alert[] {
  const cache = useCache();
  return panicsWithQueued(alerts, queued, (id) => cache.read(orderResource(id)));
}

export function useIsOnlyOnPhone(alert: Alert | undefined): boolean {
  const pending = usePending(alert?.orderId);
  return alert !== undefined && isOnlyOnPhone(alert, pending);
}
