import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** Files that may be in the media folder while no record points to them yet. */
export const stagedFiles = pgTable('staged_files', {
  key: text().primaryKey(),
  stagedAt: instant().notNull(),
});
