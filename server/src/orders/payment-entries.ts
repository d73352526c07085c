import { dayOf } from '@vialdesk/domain/calendar';
import type { Payment } from '@vialdesk/domain/contracts/payments';
import { chequeStatusOf, type ChequeState } from '@vialdesk/domain/payments/cheques';
import { and, eq, sql } from 'drizzle-orm';
import { statement, type Db } from '../db/database';
import { cheques, payments } from '../db/tables/payments';

export type PaymentRow = Omit<typeof payments.$inferSelect, 'position'>;

export interface PaymentEntry {
  payment: PaymentRow;
  cheque: ChequeState | null;
}

/** What to select from payments left-joined to their cheques. */
export const paymentEntry = {
  payment: payments,
  cheque: { standing: cheques.standing, chequeDate: cheques.chequeDate, mark: cheques.mark },
};

/** Takes all the entries of an order or a receipt, since a reversal is found among them. */
export function toPayments(entries: PaymentEntry[], now: Date): Payment[] {
  const reversed = new Set(entries.map(({ payment }) => payment.reverses));
  return entries.map(({ payment, cheque }) => ({
    id: payment.id,
    orderId: payment.orderId,
    amount: payment.amount,
    method: payment.method,
    reference: payment.reference,
    cardLast4: payment.cardLast4,
    chequeNo: payment.chequeNo,
    chequeDate: payment.chequeDate,
    // A bounce stays beside its payment after the reversal, since it explains the reopened due.
    chequeStatus:
      cheque?.mark === 'bounced' ? 'bounced' : cheque && chequeStatusOf(cheque, dayOf(now)),
    receiptNo: payment.receiptNo,
    recordedBy: payment.recordedBy,
    recordedByName: payment.recordedByName,
    sentByName: payment.sentByName,
    recordedAt: payment.recordedAt.toISOString(),
    takenAt: payment.takenAt.toISOString(),
    reverses: payment.reverses,
    reason: payment.reason,
    reversed: reversed.has(payment.id),
  }));
}

const entriesOfOrder = statement((db) =>
  db
    .select(paymentEntry)
    .from(payments)
    .leftJoin(cheques, eq(cheques.id, payments.chequeId))
    .where(
      and(
        eq(payments.orderId, sql.placeholder('id')),
        eq(payments.labId, sql.placeholder('labId')),
      ),
    )
    .orderBy(payments.position)
    .prepare('payments_of_order'),
);

/** Every payment and reversal of an order, oldest first. */
export async function listOrderPayments(
  db: Db,
  { id, labId }: { id: string; labId: string },
  now: Date,
): Promise<Payment[]> {
  return toPayments(await entriesOfOrder(db).execute({ id, labId }), now);
}
