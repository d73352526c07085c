import { dayOf } from '@vialdesk/domain/calendar';
import type { Collection, Unapplied } from '@vialdesk/domain/contracts/payments';
import { formatRupees, minus, ZERO, type Amount } from '@vialdesk/domain/money/amount';
import { lesserOf } from '@vialdesk/domain/payments/allocation';
import { balanceOf } from '@vialdesk/domain/payments/limits';
import { methodLabels, totalsByMethod } from '@vialdesk/domain/payments/methods';
import { instrumentOf } from '@vialdesk/domain/payments/references';
import type { UnappliedOutcome } from '@vialdesk/domain/payments/unapplied';
import { alreadyHandled, notFound } from '@vialdesk/domain/refusal';
import { and, eq, inArray } from 'drizzle-orm';
import { orders } from '../db/tables/orders';
import { unappliedMoney, unappliedSettlements } from '../db/tables/payments';
import type { Tx } from '../db/transact';
import type { Actor } from '../http/actor';
import { notify, settleNotifications } from '../notifications/notify';
import { registerCheques } from './cheque-entry';
import { checkCollection, timeTaken } from './collect';
import { deposit, depositWithReceipt, withdraw } from './drawer';
import { lockBills } from './entries';
import { writeReceipt } from './receipts';
import { withSettlements, type UnappliedRow } from './unapplied-list';

/** Keeps the money of a refused collection. It has changed hands, so no rule may turn it away. */
export async function keepUnapplied(
  tx: Tx,
  actor: Actor,
  refused: Collection & { refusal?: string },
): Promise<Unapplied[]> {
  const { labId } = actor;
  const orderIds = refused.orders.map((share) => share.orderId);
  const known = await tx.db
    .select({ orderId: orders.id, patientName: orders.patientName, at: orders.acceptedAt })
    .from(orders)
    .where(and(inArray(orders.id, orderIds), eq(orders.labId, labId)));
  const accepted = known.length > 0 ? known.map(({ at }) => at) : [tx.now];
  const takenAt = timeTaken(tx, refused.takenAt, accepted);
  const totals = totalsByMethod(refused.tenders);
  const taken = {
    labId,
    shift: await deposit(tx, { ...totals, labId, staffId: actor.id, receipts: 0, since: takenAt }),
    collectorId: actor.id,
    collectorName: actor.name,
    sentByName: actor.sentBy?.name,
    takenAt,
    takenOn: dayOf(takenAt),
    meantFor: known.map(({ orderId, patientName }) => ({ orderId, patientName })),
    refusal: refused.refusal || null,
  };
  const values = refused.tenders.map(({ amount, ...tender }) => ({
    ...taken,
    ...instrumentOf(tender),
    amount,
    remaining: amount,
  }));
  const rows = await tx.db.insert(unappliedMoney).values(values).returning();

  for (const { id, amount, method } of rows) {
    const body = `${formatRupees(amount)} · ${methodLabels[method]} · taken by ${actor.name}`;
    await notify(tx, { labId, kind: 'money_unapplied', targetId: id, body });
  }
  tx.changed(labId, 'money');
  return withSettlements(tx.db, rows);
}

/** The money is already in its collector's drawer, so the payment joins that shift and adds nothing. */
async function applyTo(
  tx: Tx,
  owner: Actor,
  money: UnappliedRow,
  orderId: string,
): Promise<{ amount: Amount; orderId: string; receiptNo: string }> {
  const { labId, collectorId } = money;
  const bills = await lockBills(tx, labId, [orderId]);
  const balance = balanceOf(bills.get(orderId)!);
  // With nothing due, asking for all of it gets the refusal that names the cause.
  const amount = balance === ZERO ? money.remaining : lesserOf(money.remaining, balance);
  const collection = {
    orders: [{ orderId, amount }],
    tenders: [{ ...instrumentOf(money), amount }],
  };
  await checkCollection(tx, labId, collection, bills, tx.now);

  const chequeIds = await registerCheques(tx, labId, collection, bills, () => money.id);
  const nothing = { ...totalsByMethod([]), labId, staffId: collectorId, receipts: 0, since: null };
  const { receiptNo } = await depositWithReceipt(tx, nothing);
  await writeReceipt(tx, collection, bills, chequeIds, {
    labId,
    receiptNo,
    collectorId,
    shift: money.shift,
    takenAt: tx.now,
    recordedByName: money.collectorName,
    sentByName: owner.id === collectorId ? null : owner.name,
  });
  return { amount, orderId, receiptNo };
}

/** Locked before any order or cheque. An applied cheque has the id of the money it came from. */
export async function lockUnapplied(
  tx: Tx,
  labId: string,
  id: string,
): Promise<UnappliedRow | undefined> {
  const thisMoney = and(eq(unappliedMoney.id, id), eq(unappliedMoney.labId, labId));
  const [money] = await tx.db.select().from(unappliedMoney).where(thisMoney).for('update');
  return money;
}

export async function settle(
  tx: Tx,
  owner: Actor,
  id: string,
  { outcome, orderId, note }: { outcome: UnappliedOutcome; orderId?: string; note?: string },
): Promise<Unapplied> {
  const { labId } = owner;
  const money = await lockUnapplied(tx, labId, id);
  if (!money) throw notFound('Money not applied');
  if (money.remaining === ZERO) {
    const [settled] = await withSettlements(tx.db, [money]);
    throw alreadyHandled(settled!.settlements.at(-1)!.settledByName);
  }

  const effect = orderId
    ? await applyTo(tx, owner, money, orderId)
    : { amount: money.remaining, ...(await withdraw(tx, money, money.remaining)) };
  await tx.db.insert(unappliedSettlements).values({
    ...effect,
    labId,
    unappliedId: id,
    outcome,
    note: note || null,
    settledByName: owner.name,
    settledAt: tx.now,
    settledOn: dayOf(tx.now),
  });
  const remaining = minus(money.remaining, effect.amount);
  await tx.db.update(unappliedMoney).set({ remaining }).where(eq(unappliedMoney.id, id));

  if (remaining === ZERO) {
    await settleNotifications(tx, { labId, kind: 'money_unapplied', targetId: id });
  }
  tx.changed(labId, 'money');
  return (await withSettlements(tx.db, [{ ...money, remaining }]))[0]!;
}
