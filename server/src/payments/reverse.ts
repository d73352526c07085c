import { randomUUID } from 'node:crypto';
import { dayOf } from '@vialdesk/domain/calendar';
import type { Payment } from '@vialdesk/domain/contracts/payments';
import { minus, sumOf, ZERO } from '@vialdesk/domain/money/amount';
import { balanceOf } from '@vialdesk/domain/payments/limits';
import { alreadyHandled, notFound, Refusal } from '@vialdesk/domain/refusal';
import { and, eq, sql } from 'drizzle-orm';
import { cheques, payments } from '../db/tables/payments';
import type { Tx } from '../db/transact';
import type { Actor } from '../http/actor';
import { settleNotifications } from '../notifications/notify';
import { listOrderPayments, type PaymentRow } from '../orders/payment-entries';
import { withdraw } from './drawer';
import { addEntry, lockBills } from './entries';

async function lowerCheque(tx: Tx, { labId, amount }: PaymentRow, id: string): Promise<void> {
  const [cheque] = await tx.db
    .update(cheques)
    .set({ standing: sql`${cheques.standing} - ${amount}` })
    .where(eq(cheques.id, id))
    .returning({ standing: cheques.standing });
  if (cheque!.standing === ZERO) {
    await settleNotifications(tx, { labId, kind: 'cheque_bounced', targetId: id });
  }
}

/** Takes a whole payment back, once, with an entry dated today. */
export async function reverse(tx: Tx, actor: Actor, id: string, reason: string): Promise<Payment> {
  const { labId } = actor;
  const [payment] = await tx.db
    .select()
    .from(payments)
    .where(and(eq(payments.id, id), eq(payments.labId, labId)));
  if (!payment) throw notFound('Payment');
  if (payment.reverses) {
    throw new Refusal('CONFLICT', 'A reversal cannot be reversed. Record the payment again.');
  }

  const bill = (await lockBills(tx, labId, [payment.orderId])).get(payment.orderId)!;
  const [earlier] = await tx.db.select().from(payments).where(eq(payments.reverses, id));
  if (earlier) throw alreadyHandled(earlier.recordedByName);

  if (payment.chequeId) await lowerCheque(tx, payment, payment.chequeId);
  await addEntry(tx, {
    ...payment,
    ...(await withdraw(tx, payment, payment.amount)),
    id: randomUUID(),
    amount: minus(ZERO, payment.amount),
    balanceLeft: sumOf([balanceOf(bill), payment.amount]),
    referenceKey: null,
    reverses: id,
    reason,
    recordedBy: actor.id,
    recordedByName: actor.name,
    sentByName: actor.sentBy?.name ?? null,
    recordedAt: tx.now,
    takenAt: tx.now,
    takenOn: dayOf(tx.now),
  });
  const entries = await listOrderPayments(tx.db, { id: bill.id, labId }, tx.now);
  return entries.find((entry) => entry.reverses === id)!;
}
