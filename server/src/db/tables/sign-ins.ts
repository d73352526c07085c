import { bigint, index, integer, pgTable, smallint, text, varchar } from 'drizzle-orm/pg-core';
import { instant, randomId } from './columns';
import { staff } from './labs';

export const sessions = pgTable(
  'sessions',
  {
    id: randomId(),
    staffId: text()
      .notNull()
      .references(() => staff.id),
    /** The id of the last refresh token that was exchanged. The tokens themselves are not kept. */
    lastRefreshId: text().notNull(),
    /** Null where the sign-in was made with a password. */
    codeProvedAt: instant(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('sessions_by_staff').on(table.staffId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  /** An account's id, or a stand-in for one that does not exist. */
  subject: text().primaryKey(),
  codeHash: text().notNull(),
  tries: smallint().notNull(),
  expiresAt: instant().notNull(),
});

/** In the shape, and the column order, that rate-limiter-flexible writes. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
