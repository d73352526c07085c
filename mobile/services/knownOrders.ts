import { getOrder, listOrders, type OrderSummary } from '@vialdesk/domain/contracts/orders';
import type { Cache } from './cache/cache';
import type { Snapshot } from './cache/resource';
import { openOrdersResource, orderResource } from './orders';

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

const ONE_BY_ONE = 5;
const MAX_PAGES = 8;

/** Brings these orders' details up to date: a few by themselves, and more by the page. */
export async function fetchAhead(cache: Cache, ids: readonly string[]): Promise<void> {
  const lacking = (): string[] =>
    ids.filter((id) => {
      const state = cache.client.getQueryState(orderResource(id).key);
      return !state?.data || state.isInvalidated;
    });

  let cursor: string | undefined;
  for (let pages = 0; pages < MAX_PAGES && lacking().length > ONE_BY_ONE; pages += 1) {
    await cache.prefetch(openOrdersResource(cursor));
    cursor = cache.read(openOrdersResource(cursor))?.nextCursor ?? undefined;
    if (!cursor) break;
  }
  if (lacking().length > ONE_BY_ONE) return;
  await Promise.all(lacking().map((id) => cache.prefetch(orderResource(id))));
}
