import { randomUUID } from 'node:crypto';
import { dayOf } from '@vialdesk/domain/calendar';
import type { Receipt } from '@vialdesk/domain/contracts/payments';
import { minus, sumOf } from '@vialdesk/domain/money/amount';
import {
  allocate,
  changeOf,
  type Collected,
  type Tendered,
} from '@vialdesk/domain/payments/allocation';
import { balanceOf } from '@vialdesk/domain/payments/limits';
import { totalOf } from '@vialdesk/domain/payments/methods';
import { instrumentOf, referenceKey } from '@vialdesk/domain/payments/references';
import { notFound } from '@vialdesk/domain/refusal';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { orders } from '../db/tables/orders';
import { cheques, payments } from '../db/tables/payments';
import type { Tx } from '../db/transact';
import {
  paymentEntry,
  toPayments,
  type PaymentEntry,
  type PaymentRow,
} from '../orders/payment-entries';
import { addEntry, type Bill } from './entries';

type ReceiptEntry = PaymentEntry & { patientName: string };

/** What all the payments of one receipt share. */
type ReceiptHead = Pick<
  PaymentRow,
  'labId' | 'receiptNo' | 'shift' | 'takenAt' | 'collectorId' | 'recordedByName' | 'sentByName'
>;

/** A receipt is the entries that carry its number. */
function toReceipt(entries: ReceiptEntry[], now: Date): Receipt {
  const issued = entries.filter(({ payment }) => !payment.reverses);
  const lines = issued.map(({ payment }) => payment);
  const byOrder = new Map(issued.map((entry) => [entry.payment.orderId, entry]));
  const shown = toPayments(entries, now);
  return {
    receiptNo: lines[0]!.receiptNo,
    total: totalOf(lines),
    change: lines[0]!.change,
    orders: [...byOrder].map(([orderId, { patientName, payment }]) => {
      const own = shown.filter((line) => line.orderId === orderId && !line.reverses);
      const reopened = totalOf(own.filter((line) => line.reversed));
      const balanceLeft = sumOf([payment.balanceLeft, reopened]);
      return { orderId, patientName, amount: totalOf(own), balanceLeft };
    }),
    payments: shown,
  };
}

/** Enters a checked collection against its locked orders, one payment for each order and method. */
export async function writeReceipt(
  tx: Tx,
  collection: Collected,
  bills: Map<string, Bill>,
  chequeIds: Map<Tendered, string>,
  head: ReceiptHead,
): Promise<Receipt> {
  const entries = allocate(collection).map(({ orderId, amount, tender }): ReceiptEntry => {
    const bill = bills.get(orderId)!;
    const share = collection.orders.find((order) => order.orderId === orderId)!;
    const instrument = instrumentOf(tender);
    const { chequeDate } = instrument;
    return {
      patientName: bill.patientName,
      cheque: chequeDate ? { mark: null, chequeDate, standing: amount } : null,
      payment: {
        ...head,
        ...instrument,
        id: randomUUID(),
        orderId,
        amount,
        referenceKey: referenceKey(tender),
        chequeId: chequeIds.get(tender) ?? null,
        change: changeOf(collection.tenders),
        balanceLeft: minus(balanceOf(bill), share.amount),
        takenOn: dayOf(head.takenAt),
        recordedBy: head.collectorId,
        recordedAt: tx.now,
        reverses: null,
        reason: null,
        afterHandover: false,
      },
    };
  });
  for (const { payment } of entries) await addEntry(tx, payment);
  return toReceipt(entries, tx.now);
}

export async function findReceipt(
  db: Db,
  labId: string,
  receiptNo: string,
  now: Date,
): Promise<Receipt> {
  const entries = await db
    .select({ ...paymentEntry, patientName: orders.patientName })
    .from(payments)
    .innerJoin(orders, eq(orders.id, payments.orderId))
    .leftJoin(cheques, eq(cheques.id, payments.chequeId))
    .where(and(eq(payments.labId, labId), eq(payments.receiptNo, receiptNo.toUpperCase())))
    .orderBy(payments.position);
  if (entries.length === 0) throw notFound('Receipt');
  return toReceipt(entries, now);
}
