import { dayOf } from '@vialdesk/domain/calendar';
import type { Amount } from '@vialdesk/domain/money/amount';
import { earningsOn, type LabTerms } from '@vialdesk/domain/money/earnings';
import { sql } from 'drizzle-orm';
import { statement } from '../db/database';
import { ledgerEntries } from '../db/tables/ledger';
import type { Tx } from '../db/transact';

const { placeholder } = sql;

const insertEntry = statement((db) =>
  db
    .insert(ledgerEntries)
    .values({
      labId: placeholder('labId'),
      orderId: placeholder('orderId'),
      kind: 'order',
      date: placeholder('date'),
      gross: placeholder('gross'),
      commission: placeholder('commission'),
      taxable: placeholder('taxable'),
      cgst: placeholder('cgst'),
      sgst: placeholder('sgst'),
      igst: placeholder('igst'),
      net: placeholder('net'),
    })
    .prepare('post_ledger_entry'),
);

/** Posts an accepted order at today's rate. It locks the lab's total for the day, so do it last. */
export async function postOrderEntry(
  tx: Tx,
  order: { id: string; labId: string; amount: Amount },
  lab: LabTerms,
  platformStateCode: string,
): Promise<void> {
  await insertEntry(tx.db).execute({
    labId: order.labId,
    orderId: order.id,
    date: dayOf(tx.now),
    ...earningsOn(order.amount, lab, platformStateCode),
  });
  tx.changed(order.labId, 'money', order.id);
}

/** Takes back exactly what the order posted, whatever the rate is now, under today's date. */
export async function postOppositeEntry(
  tx: Tx,
  order: { id: string; labId: string },
): Promise<void> {
  await tx.db.execute(sql`
    insert into ${ledgerEntries}
      (lab_id, order_id, kind, date, gross, commission, taxable, cgst, sgst, igst, net)
    select lab_id, order_id, 'cancellation', ${dayOf(tx.now)},
      -gross, -commission, -taxable, -cgst, -sgst, -igst, -net
    from ${ledgerEntries}
    where lab_id = ${order.labId} and order_id = ${order.id} and kind = 'order'`);
  tx.changed(order.labId, 'money', order.id);
}
