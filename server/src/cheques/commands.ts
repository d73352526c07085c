import { dayOf } from '@vialdesk/domain/calendar';
import type { Cheque } from '@vialdesk/domain/contracts/cheques';
import { formatRupees } from '@vialdesk/domain/money/amount';
import { whyNotMarkable, type ChequeMark } from '@vialdesk/domain/payments/cheques';
import { alreadyHandled, notFound, Refusal } from '@vialdesk/domain/refusal';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { cheques, payments } from '../db/tables/payments';
import type { Tx } from '../db/transact';
import type { Actor } from '../http/actor';
import { notify, settleNotifications } from '../notifications/notify';
import { lockBills } from '../payments/entries';
import { reverse } from '../payments/reverse';
import { lockUnapplied } from '../payments/unapplied';
import { toCheque, type ChequeRow } from './register';

function thisCheque(actor: Actor, id: string): SQL | undefined {
  return and(eq(cheques.id, id), eq(cheques.labId, actor.labId));
}

function found([cheque]: ChequeRow[]): ChequeRow {
  if (!cheque) throw notFound('Cheque');
  return cheque;
}

export async function mark(
  tx: Tx,
  actor: Actor,
  id: string,
  { mark, note }: { mark: ChequeMark; note?: string },
): Promise<Cheque> {
  const { labId } = actor;
  const today = dayOf(tx.now);
  const where = thisCheque(actor, id);
  const cheque = found(await tx.db.select().from(cheques).where(where).for('update'));
  if (cheque.mark === mark) throw alreadyHandled(cheque.history.at(-1)!.staffName);
  const objection = whyNotMarkable(toCheque(cheque, today), mark);
  if (objection) throw objection;

  const event = { mark, at: tx.now.toISOString(), staffName: actor.name, note: note || null };
  const changes = { mark, history: [...cheque.history, event] };
  await tx.db.update(cheques).set(changes).where(where);

  const subject = { labId, kind: 'cheque_bounced', targetId: id } as const;
  if (mark === 'bounced') {
    await notify(tx, {
      ...subject,
      title: `Cheque ${cheque.chequeNo} bounced`,
      body: `${formatRupees(cheque.standing)} · ${cheque.orders[0]!.patientName}`,
      causedBy: actor.id,
    });
  }
  if (cheque.mark === 'bounced') await settleNotifications(tx, subject);
  tx.changed(labId, 'money');
  for (const { orderId } of cheque.orders) tx.changed(labId, 'orders', orderId);
  return toCheque({ ...cheque, ...changes }, today);
}

/** Reverses every payment that still rests on a bounced cheque. */
export async function reverseBounced(tx: Tx, actor: Actor, id: string): Promise<Cheque> {
  const where = thisCheque(actor, id);
  // Its money not applied, its orders, then the cheque: the sequence in which a reversal locks them.
  await lockUnapplied(tx, actor.labId, id);
  const { orders } = found(await tx.db.select().from(cheques).where(where));
  const orderIds = orders.map((order) => order.orderId);
  await lockBills(tx, actor.labId, orderIds);
  const cheque = found(await tx.db.select().from(cheques).where(where).for('update'));
  if (cheque.mark !== 'bounced') throw new Refusal('CONFLICT', 'This cheque has not bounced.');

  const entries = await tx.db
    .select()
    .from(payments)
    .where(and(inArray(payments.orderId, orderIds), eq(payments.chequeId, id)))
    .orderBy(payments.position);
  const reversed = new Set(entries.map((entry) => entry.reverses));
  const standing = entries.filter((entry) => !entry.reverses && !reversed.has(entry.id));
  if (standing.length === 0) throw alreadyHandled(entries.at(-1)!.recordedByName);

  const { note } = cheque.history.at(-1)!;
  const reason = `Cheque ${cheque.chequeNo} bounced${note ? `: ${note}` : ''}`;
  for (const payment of standing) await reverse(tx, actor, payment.id, reason);
  return toCheque(found(await tx.db.select().from(cheques).where(where)), dayOf(tx.now));
}
