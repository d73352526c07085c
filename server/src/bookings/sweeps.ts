import { formatTime } from '@vialdesk/domain/calendar';
import { and, eq, gte, lt, lte, type SQL } from 'drizzle-orm';
import { inBatches } from '../db/batches';
import { bookings } from '../db/tables/bookings';
import type { Tx } from '../db/transact';
import type { Deps } from '../deps';
import { mailOwners } from '../mail/queue';
import { notify } from '../notifications/notify';
import { describeBooking } from './inbox';

function claimPending(
  tx: Tx,
  limit: number,
  ...due: SQL[]
): Promise<(typeof bookings.$inferSelect)[]> {
  return tx.db
    .select()
    .from(bookings)
    .where(and(eq(bookings.status, 'pending'), ...due))
    .orderBy(bookings.respondBy)
    .limit(limit)
    .for('update', { skipLocked: true });
}

export function expireBookings(deps: Deps): Promise<void> {
  return inBatches(
    deps,
    (tx, limit) => claimPending(tx, limit, lt(bookings.respondBy, tx.now)),
    async (tx, booking) => {
      const { id, labId } = booking;
      await tx.db.update(bookings).set({ status: 'expired' }).where(eq(bookings.id, id));
      await notify(tx, {
        labId,
        kind: 'booking_expired',
        targetId: id,
        body: describeBooking(booking),
      });
      tx.changed(labId, 'bookings', id);
    },
  );
}

export function remindOfBookings(deps: Deps): Promise<void> {
  return inBatches(
    deps,
    (tx, limit) =>
      claimPending(tx, limit, lte(bookings.remindAt, tx.now), gte(bookings.respondBy, tx.now)),
    async (tx, booking) => {
      const { id, labId } = booking;
      await tx.db.update(bookings).set({ remindAt: null }).where(eq(bookings.id, id));
      await notify(tx, {
        labId,
        kind: 'booking_expiring',
        targetId: id,
        body: describeBooking(booking),
      });
      await mailOwners(tx, labId, {
        subject: 'A booking is about to expire',
        text:
          `A booking is still unanswered, and expires at ${formatTime(booking.respondBy)} IST.\n\n` +
          `${deps.settings.PUBLIC_URL}/app/bookings/${encodeURIComponent(id)}`,
      });
    },
  );
}
