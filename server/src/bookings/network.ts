import { isDeepStrictEqual } from 'node:util';
import { reminderTime, respondByFor, statusAt } from '@vialdesk/domain/bookings/deadline';
import { checkOffer } from '@vialdesk/domain/bookings/offer';
import type { BookingOffer, NetworkBooking } from '@vialdesk/domain/contracts/bookings';
import { downloadMedia } from '@vialdesk/domain/contracts/media';
import { ZERO } from '@vialdesk/domain/money/amount';
import { alreadyHandled, notFound } from '@vialdesk/domain/refusal';
import { eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { bookings } from '../db/tables/bookings';
import { orders } from '../db/tables/orders';
import type { Tx } from '../db/transact';
import type { Deps } from '../deps';
import { findLab } from '../labs/queries';
import { signLink } from '../media/links';
import { notify, settleNotifications } from '../notifications/notify';
import { toWire } from '../orders/wire';
import { bookingColumns, describeBooking, toBooking } from './inbox';

async function announce(tx: Tx, booking: typeof bookings.$inferInsert): Promise<void> {
  const { id, labId } = booking;
  tx.changed(labId, 'bookings', id);
  if (statusAt(booking, tx.now) === 'expired') return;
  await notify(tx, { labId, kind: 'booking_new', targetId: id, body: describeBooking(booking) });
}

/** A change keeps the deadline, unless it gives another `createdAt` or lab: that is a new offer. */
export async function storeOffer(tx: Tx, id: string, offer: BookingOffer): Promise<void> {
  checkOffer(offer);
  const lab = await findLab(tx.db, offer.labId);

  const { createdAt: given, ...fields } = offer;
  const visit = { ...fields, prepaid: offer.prepaid ?? ZERO, slotStart: new Date(offer.slotStart) };
  const createdAt = new Date(given ?? tx.now);
  const window = { createdAt, respondBy: respondByFor(createdAt, lab.slaAcceptMinutes) };
  const fresh = {
    id,
    ...visit,
    ...window,
    remindAt: reminderTime(window),
    status: 'pending' as const,
  };
  const { rowCount } = await tx.db.insert(bookings).values(fresh).onConflictDoNothing();
  if (rowCount === 1) return announce(tx, fresh);

  const stored = (await tx.db.select().from(bookings).where(eq(bookings.id, id)).for('update'))[0]!;
  const offeredAnew =
    stored.labId !== lab.id || (given !== null && given !== stored.createdAt.toISOString());
  if (!offeredAnew && isDeepStrictEqual(stored, { ...stored, ...visit })) return;
  if (stored.respondedBy !== null) throw alreadyHandled(stored.respondedBy);

  await tx.db
    .update(bookings)
    .set(offeredAnew ? fresh : visit)
    .where(eq(bookings.id, id));
  tx.changed(stored.labId, 'bookings', id);
  if (!offeredAnew) return;
  await settleNotifications(tx, { labId: stored.labId, kind: 'booking_new', targetId: id });
  await announce(tx, fresh);
}

export async function readForNetwork(deps: Deps, db: Db, id: string): Promise<NetworkBooking> {
  const { stage, sampleStatus, cancelledAt, reportKey, reportStatus } = orders;
  const [row] = await db
    .select({
      booking: bookingColumns,
      stage,
      sampleStatus,
      cancelledAt,
      key: reportKey,
      report: reportStatus,
    })
    .from(bookings)
    .leftJoin(orders, eq(orders.id, bookings.orderId))
    .where(eq(bookings.id, id));
  if (!row) throw notFound('Booking');
  const { booking, key, report, ...progress } = row;
  const link =
    key && report === 'current' ? signLink(deps, downloadMedia, { purpose: 'share', key }) : null;
  return { ...toBooking(booking, deps.clock()), ...toWire(progress), reportUrl: link?.url ?? null };
}
