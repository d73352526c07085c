import { randomUUID } from 'node:crypto';
import { dayOf } from '@vialdesk/domain/calendar';
import type { Payment } from '@vialdesk/domain/contracts/payments';
import { minus, sumOf, ZERO, type Amount } from '@vialdesk/domain/money/amount';
import { balanceOf } from '@vialdesk/domain/payments/limits';
import { alreadyHandled, notFound, Refusal } from '@vialdesk/domain/refusal';
import { and, eq, sql } from 'drizzle-orm';
import { cheques, payments } from '../db/tables/payments';
import type { Tx } from '../db/transact';
import type { Actor } from '../http/actor';
import { settleNotifications } from '../notifications/notify';
import { listOrderPayments } from '../orders/payment-entries';
import { withdraw } from './drawer';
import { addEntry, lockBills } from './entries';
import { lockUnapplied, settle } from './unapplied';

/** The last reversal of a bounced cheque also writes off the part that no order ever took. */
async function lowerCheque(
  tx: Tx,
  owner: Actor,
  id: string,
  amount: Amount,
  notApplied: Amount,
): Promise<void> {
  const [cheque] = await tx.db
    .update(cheques)
    .set({ standing: sql`${cheques.standing} - ${amount}` })
    .where(eq(cheques.id, id))
    .returning({ standing: cheques.standing, mark: cheques.mark });
  if (cheque!.standing !== ZERO || cheque!.mark !== 'bounced') return;
  await settleNotifications(tx, { labId: owner.labId, kind: 'cheque_bounced', targetId: id });
  if (notApplied !== ZERO) await settle(tx, owner, id, { outcome: 'bounced' });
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

  const { chequeId } = payment;
  const unapplied = chequeId ? await lockUnapplied(tx, labId, chequeId) : undefined;
  const bill = (await lockBills(tx, labId, [payment.orderId])).get(payment.orderId)!;
  const [earlier] = await tx.db.select().from(payments).where(eq(payments.reverses, id));
  if (earlier) throw alreadyHandled(earlier.recordedByName);

  if (chequeId)
    await lowerCheque(tx, actor, chequeId, payment.amount, unapplied?.remaining ?? ZERO);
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
