import { getOrder, listOrders, type OrderSummary } from '@vialdesk/domain/contracts/orders';
import type { Cache } from './cache/cache';
import type { Snapshot } from './cache/resource';

/** The newest that this phone has heard of each order, from any list or detail. */
export function knownOrders(cache: Pick<Cache, 'snapshots'>): Snapshot<OrderSummary>[] {
  const rows = cache
    .snapshots(listOrders)
    .flatMap(({ value, asOf }) => value.items.map((row) => ({ value: row, asOf })));
  const oldestFirst = [...rows, ...cache.snapshots(getOrder)].sort(
    (one, other) => one.asOf - other.asOf,
  );
  return [...new Map(oldestFirst.map((known) => [known.value.id, known])).values()];
}
