import { count, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { statement, type Db } from './database';

/** A prepared count of the rows that meet a condition, given the values of its placeholders. */
export function counter(
  name: string,
  table: PgTable,
  condition: SQL | undefined,
): (db: Db, values: Record<string, unknown>) => Promise<number> {
  const select = statement((db) =>
    db.select({ rows: count() }).from(table).where(condition).prepare(name),
  );
  return async (db, values) => (await select(db).execute(values))[0]!.rows;
}
