import { notFound } from '@vialdesk/domain/refusal';
import { and, eq, getTableColumns, sql, type Placeholder } from 'drizzle-orm';
import { statement } from '../db/database';
import { orders } from '../db/tables/orders';
import { payments } from '../db/tables/payments';
import type { Tx } from '../db/transact';
import type { PaymentRow } from '../orders/payment-entries';

export type Bill = Pick<
  typeof orders.$inferSelect,
  'id' | 'patientName' | 'amount' | 'paid' | 'acceptedAt' | 'cancelledAt'
>;

const { placeholder } = sql;

// In id order, so that two family payments naming the same orders cannot deadlock.
const selectBills = statement((db) =>
  db
    .select({
      id: orders.id,
      patientName: orders.patientName,
      amount: orders.amount,
      paid: orders.paid,
      acceptedAt: orders.acceptedAt,
      cancelledAt: orders.cancelledAt,
    })
    .from(orders)
    .where(
      and(sql`${orders.id} = any(${placeholder('ids')})`, eq(orders.labId, placeholder('labId'))),
    )
    .orderBy(orders.id)
    .for('no key update')
    .prepare('lock_bills'),
);

/** Locks the orders and reads their money side. Every change to a balance starts here. */
export async function lockBills(tx: Tx, labId: string, ids: string[]): Promise<Map<string, Bill>> {
  const rows = await selectBills(tx.db).execute({ labId, ids });
  const bills = new Map(rows.map((bill) => [bill.id, bill]));
  if (ids.some((id) => !bills.has(id))) throw notFound('Order');
  return bills;
}

const insertEntry = statement((db) => {
  const { position, ...columns } = getTableColumns(payments);
  const values = Object.fromEntries(Object.keys(columns).map((name) => [name, placeholder(name)]));
  const credited = db.$with('credited').as(
    db
      .update(orders)
      .set({ paid: sql`${orders.paid} + ${placeholder('amount')}` })
      .where(eq(orders.id, placeholder('orderId'))),
  );
  return db
    .with(credited)
    .insert(payments)
    .values(values as Record<keyof PaymentRow, Placeholder>)
    .prepare('add_payment_entry');
});

/** Adds a payment or reversal to a locked order. Nothing else changes what an order has paid. */
export async function addEntry(tx: Tx, entry: PaymentRow): Promise<void> {
  await insertEntry(tx.db).execute(entry);
  tx.changed(entry.labId, 'money');
  tx.changed(entry.labId, 'orders', entry.orderId);
}
