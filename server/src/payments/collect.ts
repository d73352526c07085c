import { randomUUID } from 'node:crypto';
import { dayOf } from '@vialdesk/domain/calendar';
import type { Collection, Receipt } from '@vialdesk/domain/contracts/payments';
import { exceeds, ZERO } from '@vialdesk/domain/money/amount';
import { whyNotCollectable } from '@vialdesk/domain/payments/allocation';
import { CASH_LIMIT } from '@vialdesk/domain/payments/limits';
import { totalsByMethod } from '@vialdesk/domain/payments/methods';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import type { Tx } from '../db/transact';
import { findDues } from '../dues/queries';
import type { Actor } from '../http/actor';
import { registerCheques } from './cheque-entry';
import { depositWithReceipt } from './drawer';
import { lockBills, type Bill } from './entries';
import { writeReceipt } from './receipts';
import { referenceWarnings } from './references';

/** A phone's word for when it took the money, held between the orders' acceptance and now. */
export function timeTaken(tx: Tx, claimed: string | undefined, accepted: Date[]): Date {
  return claimed ? min([tx.now, max([claimed, ...accepted])]) : tx.now;
}

/** Throws unless the locked orders can take the whole collection. */
export async function checkCollection(
  tx: Tx,
  labId: string,
  collection: Collection,
  bills: Map<string, Bill>,
  takenAt: Date,
): Promise<void> {
  const locked = [...bills.values()];
  // Smaller orders cannot reach the cash limit, so their earlier cash need not be looked up.
  const payables = locked.every((bill) => exceeds(CASH_LIMIT, bill.amount))
    ? locked.map((bill) => ({ ...bill, cashPaid: ZERO }))
    : await findDues(tx.db, labId, [...bills.keys()], tx.now);
  const objection = whyNotCollectable(collection, payables, dayOf(takenAt));
  if (objection) throw objection;
}

/** Records every method against every order under one receipt, or nothing at all. */
export async function collect(
  tx: Tx,
  actor: Actor,
  collection: Collection,
): Promise<Receipt & { warnings: string[] }> {
  const { labId } = actor;
  const orderIds = collection.orders.map((share) => share.orderId);
  const warnings = await referenceWarnings(tx.db, labId, collection.tenders);
  const bills = await lockBills(tx, labId, orderIds);
  const accepted = [...bills.values()].map((bill) => bill.acceptedAt);
  const takenAt = timeTaken(tx, collection.takenAt, accepted);
  await checkCollection(tx, labId, collection, bills, takenAt);

  const chequeIds = await registerCheques(tx, labId, collection, bills, randomUUID);
  const numbered = await depositWithReceipt(tx, {
    ...totalsByMethod(collection.tenders),
    labId,
    staffId: actor.id,
    receipts: 1,
    since: takenAt,
  });
  const receipt = await writeReceipt(tx, collection, bills, chequeIds, {
    ...numbered,
    labId,
    takenAt,
    collectorId: actor.id,
    recordedByName: actor.name,
    sentByName: actor.sentBy?.name ?? null,
  });
  return { ...receipt, warnings };
}
