import { sql, type HasDefault, type IsPrimaryKey, type NotNull } from 'drizzle-orm';
import {
  numeric,
  text,
  timestamp,
  type PgNumericBuilderInitial,
  type PgTextBuilderInitial,
  type PgTimestampBuilderInitial,
} from 'drizzle-orm/pg-core';

export type TextColumn = PgTextBuilderInitial<'', [string, ...string[]]>;

/** Text rather than `uuid`, so that a malformed id is simply not found. */
export function randomId(): HasDefault<IsPrimaryKey<NotNull<TextColumn>>> {
  return text()
    .primaryKey()
    .default(sql`gen_random_uuid()`);
}

export function instant(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}

export function rupees(): PgNumericBuilderInitial<''> {
  return numeric({ precision: 12, scale: 2 });
}
