import { whyNoAnswer } from '@vialdesk/domain/bookings/deadline';
import { subjectOf } from '@vialdesk/domain/bookings/patient';
import type { DeclineReason } from '@vialdesk/domain/bookings/terms';
import type { Booking } from '@vialdesk/domain/contracts/bookings';
import type { Order } from '@vialdesk/domain/contracts/orders';
import { orderFrom } from '@vialdesk/domain/pipeline/opening';
import { notFound } from '@vialdesk/domain/refusal';
import { and, eq, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { bookings } from '../db/tables/bookings';
import { orderNumbers } from '../db/tables/orders';
import type { Tx } from '../db/transact';
import type { Actor } from '../http/actor';
import { findLab } from '../labs/queries';
import { postOrderEntry } from '../ledger/post';
import { notify, settleNotifications } from '../notifications/notify';
import { stampOf } from '../orders/change';
import { readOrder } from '../orders/detail';
import { insertOrder } from '../orders/save';
import { bookingColumns, toBooking } from './inbox';

/** The lock makes the first answer win: a later one waits, and then finds the winner's name. */
async function answer(
  tx: Tx,
  actor: Actor,
  id: string,
  outcome: PgUpdateSetSource<typeof bookings>,
): Promise<Booking> {
  const { status, respondBy, respondedBy } = bookings;
  const thisBooking = and(eq(bookings.id, id), eq(bookings.labId, actor.labId));
  const [found] = await tx.db
    .select({ status, respondBy, respondedBy })
    .from(bookings)
    .where(thisBooking)
    .for('update');
  const refusal = found ? whyNoAnswer(found, tx.now) : notFound('Booking');
  if (refusal) throw refusal;

  const [answered] = await tx.db
    .update(bookings)
    .set({
      ...outcome,
      respondedById: actor.id,
      respondedBy: actor.name,
      sentByName: actor.sentBy?.name,
      respondedAt: tx.now,
    })
    .where(thisBooking)
    .returning(bookingColumns);
  await settleNotifications(tx, { labId: actor.labId, kind: 'booking_new', targetId: id });
  tx.changed(actor.labId, 'bookings', id);
  return toBooking(answered!, tx.now);
}

export async function accept(
  tx: Tx,
  actor: Actor,
  id: string,
  platformStateCode: string,
): Promise<Order> {
  const { labId } = actor;
  const booking = await answer(tx, actor, id, {
    status: 'accepted',
    orderId: sql`'ORD-' || nextval(${orderNumbers.seqName})`,
  });
  await insertOrder(tx, orderFrom(booking, booking.orderId!, stampOf(actor, tx.now)));
  const order = await readOrder(tx.db, labId, booking.orderId!, tx.now);
  await notify(tx, {
    labId,
    kind: 'order_new',
    targetId: order.id,
    body: subjectOf(order),
    causedBy: actor.id,
  });
  await postOrderEntry(tx, order, await findLab(tx.db, labId), platformStateCode);
  return order;
}

export function decline(
  tx: Tx,
  actor: Actor,
  id: string,
  { reason, note }: { reason: DeclineReason; note?: string | null },
): Promise<Booking> {
  return answer(tx, actor, id, {
    status: 'rejected',
    rejectReason: reason,
    rejectNote: note || null,
  });
}
