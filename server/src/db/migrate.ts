import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { serverPath } from '../paths';
import { withConnection, type Database } from './database';

const LOCK = sql`hashtext('vialdesk migrations')`;

/** Servers that start together take turns, and the later ones find nothing left to do. */
export function applyMigrations(database: Database): Promise<void> {
  return withConnection(database, async (db) => {
    await db.execute(sql`select pg_advisory_lock(${LOCK})`);
    try {
      await migrate(db, { migrationsFolder: serverPath('migrations') });
    } finally {
      await db.execute(sql`select pg_advisory_unlock(${LOCK})`);
    }
  });
}
