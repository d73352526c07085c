import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { randomId } from './columns';

/**
 * An account serves one staff record at most. A person who moves to another lab gets a new one, so
 * no password or sign-in that the first lab's owner could have touched opens the second lab.
 */
export const accounts = pgTable('accounts', {
  id: randomId(),
  passwordHash: text(),
});

/** Which account an email address or phone number signs in to. */
export const identifiers = pgTable(
  'identifiers',
  {
    identifier: text().primaryKey(),
    accountId: text()
      .notNull()
      .references(() => accounts.id),
  },
  (table) => [index('identifiers_by_account').on(table.accountId)],
);
