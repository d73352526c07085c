import type { Cheque } from '@vialdesk/domain/contracts/cheques';
import type { NamedOrder } from '@vialdesk/domain/contracts/payments';
import { chequeMarks } from '@vialdesk/domain/payments/cheques';
import { methods } from '@vialdesk/domain/payments/methods';
import { unappliedOutcomes } from '@vialdesk/domain/payments/unapplied';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { instant, randomId, rupees } from './columns';
import { labId } from './labs';
import { orders } from './orders';

/** What was taken, by whom and when. */
const takenMoney = {
  amount: rupees().notNull(),
  method: text({ enum: methods }).notNull(),
  reference: text(),
  cardLast4: text(),
  chequeNo: text(),
  chequeDate: date(),
  /** Whose drawer the money counts in. A reversal keeps the payment's collector and shift. */
  collectorId: text().notNull(),
  shift: integer().notNull(),
  sentByName: text(),
  takenAt: instant().notNull(),
  takenOn: date().notNull(),
};

/** Only ever added to: a correction is a negative entry that names the payment it reverses. */
export const payments = pgTable(
  'payments',
  {
    id: randomId(),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    labId: text().notNull(),
    orderId: text()
      .notNull()
      .references(() => orders.id),
    ...takenMoney,
    referenceKey: text(),
    chequeId: text(),
    receiptNo: text().notNull(),
    /** The receipt's change, on each of its entries. */
    change: rupees().notNull().default('0'),
    /** The order's balance once the whole receipt, or this reversal, was applied. */
    balanceLeft: rupees().notNull(),
    recordedBy: text().notNull(),
    recordedByName: text().notNull(),
    recordedAt: instant().notNull(),
    reverses: text(),
    reason: text(),
    /** A reversal of money that had already been handed over, so no drawer gave it back. */
    afterHandover: boolean().notNull().default(false),
  },
  (table) => [
    index('payments_by_order').on(table.orderId),
    index('payments_by_receipt').on(table.labId, table.receiptNo),
    index('payments_by_day').on(table.labId, table.takenOn),
    index('payments_by_reference')
      .on(table.labId, table.referenceKey)
      .where(sql`reference_key is not null`),
    index('payments_after_handover')
      .on(table.collectorId, table.shift)
      .where(sql`after_handover`),
    uniqueIndex('payments_reversed_once')
      .on(table.reverses)
      .where(sql`reverses is not null`),
    check('payments_signed', sql`amount <> 0 and (amount < 0) = (reverses is not null)`),
  ],
);

/** A row rather than a sequence, so that a refused collection gives its number back. */
export const receiptCounters = pgTable(
  'receipt_counters',
  { labId: labId(), financialYear: integer().notNull(), issued: integer().notNull() },
  (table) => [primaryKey({ columns: [table.labId, table.financialYear] })],
);

export const cheques = pgTable(
  'cheques',
  {
    id: text().primaryKey(),
    labId: labId(),
    chequeNo: text().notNull(),
    chequeDate: date().notNull(),
    reference: text().notNull(),
    amount: rupees().notNull(),
    standing: rupees().notNull(),
    mark: text({ enum: chequeMarks }),
    history: jsonb().$type<Cheque['history']>().notNull().default([]),
    orders: jsonb().$type<NamedOrder[]>().notNull(),
  },
  (table) => [index('cheques_by_mark').on(table.labId, table.mark, table.chequeDate, table.id)],
);

export const unappliedMoney = pgTable(
  'unapplied_money',
  {
    id: randomId(),
    labId: labId(),
    ...takenMoney,
    collectorName: text().notNull(),
    remaining: rupees().notNull(),
    meantFor: jsonb().$type<NamedOrder[]>().notNull(),
    refusal: text(),
  },
  (table) => [
    index('unapplied_money_by_day').on(table.labId, table.takenOn),
    check('unapplied_money_remaining', sql`remaining between 0 and amount`),
  ],
);

/** Only ever added to. */
export const unappliedSettlements = pgTable(
  'unapplied_settlements',
  {
    position: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    labId: labId(),
    unappliedId: text()
      .notNull()
      .references(() => unappliedMoney.id),
    outcome: text({ enum: unappliedOutcomes }).notNull(),
    amount: rupees().notNull(),
    orderId: text(),
    receiptNo: text(),
    note: text(),
    settledByName: text().notNull(),
    settledAt: instant().notNull(),
    settledOn: date().notNull(),
    /** Written off after the money had been handed over, so no drawer gave it back. */
    afterHandover: boolean().notNull().default(false),
  },
  (table) => [
    index('unapplied_settlements_by_money').on(table.unappliedId),
    index('unapplied_settlements_by_day').on(table.labId, table.settledOn),
  ],
);
