import { sql } from 'drizzle-orm';
import { index, integer, numeric, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { instant, randomId, rupees } from './columns';
import { labId, staff } from './labs';

const runningTotal = { precision: 18, scale: 2 };

/** One person's takings between two handovers. */
const shiftTakings = {
  shift: integer().notNull().default(1),
  cash: numeric(runningTotal).notNull(),
  upi: numeric(runningTotal).notNull(),
  card: numeric(runningTotal).notNull(),
  cheque: numeric(runningTotal).notNull(),
  receipts: integer().notNull(),
  /** When the first of this money was taken. */
  since: instant(),
};

/** Each person's open shift. Payments and handovers lock the row, so neither can miss the other. */
export const drawers = pgTable(
  'drawers',
  {
    staffId: text()
      .primaryKey()
      .references(() => staff.id),
    labId: labId(),
    ...shiftTakings,
  },
  (table) => [index('drawers_by_lab').on(table.labId)],
);

export const handovers = pgTable(
  'handovers',
  {
    id: randomId(),
    labId: labId(),
    staffId: text()
      .notNull()
      .references(() => staff.id),
    staffName: text().notNull(),
    ...shiftTakings,
    countedCash: rupees().notNull(),
    note: text(),
    handedOverAt: instant().notNull(),
    receivedCash: rupees(),
    confirmedByName: text(),
    confirmedAt: instant(),
    confirmationNote: text(),
  },
  (table) => [
    unique('handovers_one_per_shift').on(table.staffId, table.shift),
    index('handovers_by_time').on(table.labId, table.handedOverAt, table.id),
    index('handovers_to_confirm')
      .on(table.labId)
      .where(sql`confirmed_at is null`),
  ],
);
