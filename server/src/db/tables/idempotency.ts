import { sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    labId: text().notNull(),
    key: uuid().notNull(),
    fingerprint: text().notNull(),
    status: smallint().notNull().default(200),
    /** Null once it has been cleared away. The key itself stays, so a replay never applies twice. */
    answer: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.labId, table.key] }),
    index('idempotency_keys_answered')
      .on(table.createdAt)
      .where(sql`status = 200`),
  ],
);
