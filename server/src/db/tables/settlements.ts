import { settlementStatuses } from '@vialdesk/domain/money/settlements';
import { date, index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, rupees } from './columns';
import { labId } from './labs';

export const settlements = pgTable(
  'settlements',
  {
    id: text().primaryKey(),
    labId: labId(),
    periodFrom: date().notNull(),
    periodTo: date().notNull(),
    amount: rupees().notNull(),
    status: text({ enum: settlementStatuses }).notNull(),
    bankRef: text(),
    paidAt: instant(),
  },
  (table) => [index('settlements_by_period').on(table.labId, table.periodTo, table.id)],
);
