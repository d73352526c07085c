import { dayOf } from '@vialdesk/domain/calendar';
import { MAX_PAGE } from '@vialdesk/domain/contracts/fields';
import type { Home } from '@vialdesk/domain/contracts/home';
import type { OrderSummary } from '@vialdesk/domain/contracts/orders';
import type { OrderView } from '@vialdesk/domain/pipeline/terms';
import { pageOfAlerts } from '../alerts/queries';
import { countPendingBookings, pageOfBookings } from '../bookings/inbox';
import { readMoneyAttention } from '../cash/attention';
import { listDrawers, readDrawer } from '../cash/drawers';
import type { Db } from '../db/database';
import { countPendingDisposals } from '../disposals/queries';
import type { Actor } from '../http/actor';
import { fromJson } from '../http/json';
import { readRevenue } from '../ledger/revenue';
import { countOrders } from '../orders/counts';
import { pageOfOrders } from '../orders/lists';
import { countFailedPayouts } from '../settlements/queries';
import { readSetUp } from './set-up';

const ROWS = 5;
const BENCH_ROWS = 30;

/** Awaits an object's values side by side. */
async function gather<const T extends object>(
  parts: T,
): Promise<{ [K in keyof T]: Awaited<T[K]> }> {
  const entries = Object.entries(parts).map(async ([name, part]) => [name, await part]);
  return Object.fromEntries(await Promise.all(entries));
}

/** Made of the same queries as the lists that it opens, so that the two always agree. */
export function readHome(db: Db, { id, role, labId }: Actor, now: Date): Promise<Home> {
  const day = dayOf(now);
  const top = async (view: OrderView, limit = ROWS): Promise<OrderSummary[]> =>
    (await pageOfOrders(db, labId, { view, limit }, now)).items.map(fromJson);
  const panics = pageOfAlerts(db, labId, { kind: 'panic', limit: MAX_PAGE });
  const bookings = pageOfBookings(db, labId, { status: 'pending', limit: ROWS }, now);
  const shared = {
    day,
    counts: countOrders(db, labId, now),
    panics: panics.then((page) => page.items),
    late: top('late'),
    bookings: bookings.then((page) => page.items),
    pendingBookings: countPendingBookings(db, labId, now),
  };

  switch (role) {
    case 'technician':
      return gather({ ...shared, role, bench: top('bench', BENCH_ROWS) });
    case 'frontdesk':
      return gather({
        ...shared,
        role,
        expected: top('expected'),
        recollect: top('recollect'),
        drawer: readDrawer(db, labId, id),
      });
    case 'owner':
      return gather({
        ...shared,
        role,
        revenue: readRevenue(db, labId, day),
        money: readMoneyAttention(db, labId),
        failedPayouts: countFailedPayouts(db, labId),
        pendingDisposals: countPendingDisposals(db, labId),
        drawers: listDrawers(db, labId),
        setUp: readSetUp(db, labId),
      });
  }
}
