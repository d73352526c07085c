import { bigint, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';

export const queuedMail = pgTable(
  'queued_mail',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    recipient: text().notNull(),
    subject: text().notNull(),
    text: text().notNull(),
    queuedAt: instant().notNull(),
    failures: integer().notNull().default(0),
    sendAt: instant().notNull(),
  },
  (table) => [index('queued_mail_due').on(table.sendAt)],
);
