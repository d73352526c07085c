import {
  InfiniteQueryObserver,
  QueryObserver,
  type Query,
  type QueryState,
} from '@tanstack/react-query';
import { dayOf } from '@vialdesk/domain/calendar';
import { getOrder, MAX_ORDERS_ASKED, type Order } from '@vialdesk/domain/contracts/orders';
import { can, type Role } from '@vialdesk/domain/permissions';
import { inView } from '@vialdesk/domain/pipeline/views';
import { inboxResource } from './bookings';
import type { Cache } from './cache/cache';
import type { AnyPage, PagedResource, ResourceKey, Snapshot } from './cache/resource';
import { duesResource } from './dues';
import { homeResource } from './home';
import { asCallError } from './http/errors';
import { openOrdersResource, orderResource, ordersResource } from './orders';

/** Keeps what a role works from on the phone, so that it opens offline without having been seen. */
interface FetchAhead {
  /** Fetches what is missing or has changed. Never rejects. */
  catchUp(now: Date): Promise<void>;
  stop(): void;
}

type Detail = QueryObserver<Snapshot<Order>>;

const BENCH_PAGES = 2;

/** What is off screen rests between fetches by its size, which caps a busy lab's cost to a phone. */
const restMs = { row: 100, detail: 300, tab: 15_000 };

function isDue(state: QueryState | undefined, rest: number): boolean {
  if (!state) return true;
  const since = (time: number): number => Math.abs(Date.now() - time);
  const hasFailed = state.error !== null && !asCallError(state.error).isConnection;
  if (hasFailed && since(state.errorUpdatedAt) < restMs.tab) return false;
  return !state.data || (state.isInvalidated && since(state.dataUpdatedAt) >= rest);
}

function rowsOf<P extends AnyPage>(pages: Snapshot<P>[]): P['items'] {
  return pages.flatMap(({ value }) => value.items);
}

export function createFetchAhead(cache: Cache, role: Role): FetchAhead {
  const { client } = cache;
  // An observed answer stays in memory even when storage has no room for it.
  const held = new Map<string, Detail>();
  let isStopped = false;

  async function listOf<P extends AnyPage>(
    resource: PagedResource<P>,
    wantedPages = 1,
  ): Promise<Snapshot<P>[]> {
    const list = new InfiniteQueryObserver(client, cache.optionsForPages(resource));
    const pages = (): Snapshot<P>[] => list.getCurrentResult().data?.pages ?? [];
    if (isDue(list.getCurrentQuery().state, rowsOf(pages()).length * restMs.row)) {
      await list.refetch({ cancelRefetch: false });
    }
    if (list.getCurrentResult().hasNextPage && pages().length < wantedPages) {
      await list.fetchNextPage({ cancelRefetch: false });
    }
    return pages();
  }

  function holdOnly(ids: Set<string>): void {
    for (const [id, detail] of held) {
      if (ids.has(id)) continue;
      detail.destroy();
      held.delete(id);
    }
    for (const id of ids) {
      if (held.has(id)) continue;
      const options = { ...cache.optionsFor(orderResource(id)), enabled: false };
      const detail = new QueryObserver(client, options);
      detail.subscribe(() => undefined);
      held.set(id, detail);
    }
  }

  /** An order finished elsewhere would otherwise show offline as unfinished, with its old due. */
  function forgetFinished(benchAsOf: number, now: Date): void {
    for (const { value, asOf } of cache.snapshots(getOrder)) {
      if (held.has(value.id) || asOf > benchAsOf || !inView(value, 'bench', now)) continue;
      client.removeQueries({ queryKey: orderResource(value.id).key, type: 'inactive' });
    }
  }

  async function fetchDetails(details: [string, Detail][]): Promise<void> {
    // Cleared first, so that a change made while the answer is on its way leaves its mark.
    for (const [, detail] of details) detail.getCurrentQuery().setState({ isInvalidated: false });
    const page = await cache.load(openOrdersResource(details.map(([id]) => id))).catch(() => null);

    for (const [id, detail] of details) {
      const query = detail.getCurrentQuery();
      const value = page?.value.items.find((order) => order.id === id);
      const { data, isInvalidated } = query.state;
      if (page && value && page.asOf > (data?.asOf ?? 0)) query.setData({ ...page, value });
      if (!value || isInvalidated) query.invalidate();
    }
  }

  async function catchUpOrders(now: Date): Promise<void> {
    const bench = await listOf(ordersResource({ view: 'bench' }), BENCH_PAGES);
    if (!bench[0] || isStopped) return;
    holdOnly(new Set(rowsOf(bench).map(({ id }) => id)));
    if (!bench.at(-1)?.value.nextCursor) forgetFinished(bench[0].asOf, now);

    const dueAfter = (rest: number): [string, Detail][] =>
      [...held].filter(([, detail]) => isDue(detail.getCurrentQuery().state, rest));
    const due = dueAfter(dueAfter(0).length * restMs.detail);
    while (due.length > 0 && !isStopped) await fetchDetails(due.splice(0, MAX_ORDERS_ASKED));
  }

  function hiddenTabsDue(): Query[] {
    return client.getQueryCache().findAll({
      type: 'inactive',
      predicate: (query) =>
        !(query.queryKey as ResourceKey)[2].id &&
        query.getObserversCount() > 0 &&
        query.state.data !== undefined &&
        isDue(query.state, restMs.tab),
    });
  }

  return {
    async catchUp(now) {
      await Promise.all([
        catchUpOrders(now),
        listOf(ordersResource({ date: dayOf(now) })),
        can(role, 'answerBookings') && listOf(inboxResource),
        can(role, 'collectDues') && listOf(duesResource({})),
        isDue(client.getQueryState(homeResource.key), restMs.tab) && cache.prefetch(homeResource),
        ...hiddenTabsDue().map((query) => query.fetch().catch(() => undefined)),
      ]);
    },
    stop() {
      isStopped = true;
      holdOnly(new Set());
    },
  };
}
