import { entryKinds } from '@vialdesk/domain/money/earnings';
import { sql, type NotNull } from 'drizzle-orm';
import {
  bigint,
  date,
  index,
  integer,
  numeric,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  type PgNumericBuilderInitial,
} from 'drizzle-orm/pg-core';
import { rupees } from './columns';
import { labId } from './labs';
import { orders } from './orders';

/** Only ever added to. An order has one entry, and its opposite if it is cancelled. */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    labId: labId(),
    orderId: text()
      .notNull()
      .references(() => orders.id),
    kind: text({ enum: entryKinds }).notNull(),
    date: date().notNull(),
    gross: rupees().notNull(),
    commission: rupees().notNull(),
    taxable: rupees().notNull(),
    cgst: rupees().notNull(),
    sgst: rupees().notNull(),
    igst: rupees().notNull(),
    net: rupees().notNull(),
  },
  (table) => [
    uniqueIndex('ledger_once_per_order').on(table.orderId, table.kind),
    index('ledger_by_date').on(table.labId, table.date, table.id),
    index('ledger_cancellations')
      .on(table.labId, table.date)
      .where(sql`kind = 'cancellation'`),
  ],
);

function total(): NotNull<PgNumericBuilderInitial<''>> {
  return numeric({ precision: 18, scale: 2 }).notNull();
}

/** The entries summed by day. A trigger on `ledger_entries` is its only writer. */
export const ledgerDays = pgTable(
  'ledger_days',
  {
    labId: labId(),
    date: date().notNull(),
    entries: integer().notNull(),
    gross: total(),
    commission: total(),
    taxable: total(),
    cgst: total(),
    sgst: total(),
    igst: total(),
    net: total(),
  },
  (table) => [primaryKey({ columns: [table.labId, table.date] })],
);
