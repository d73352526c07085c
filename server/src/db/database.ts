import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from '../log';

/** Somewhere to run queries: the pool, or the one connection of a transaction. */
export type Db = NodePgDatabase;
export type Database = Db & { $client: pg.Pool };

const options = { casing: 'snake_case' } as const;
const connections = new WeakMap<pg.PoolClient, Db>();

export function openDatabase(url: string, poolSize: number, log: Logger): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 60_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // A server that vanishes without closing its connections must not keep its orders locked.
    idle_in_transaction_session_timeout: 60_000,
  });
  pool.on('connect', (client) => {
    connections.set(client, drizzle(client, options));
    client.on('error', (err) => log.warn({ err }, 'database connection lost'));
  });
  // The pool repeats an idle connection's error, and would end the process if nobody listened.
  pool.on('error', () => undefined);
  return drizzle(pool, options);
}

export class DatabaseUnreachable extends Error {}

export async function withConnection<T>(db: Database, work: (db: Db) => Promise<T>): Promise<T> {
  const client = await db.$client.connect().catch((cause: Error) => {
    throw new DatabaseUnreachable(`PostgreSQL cannot be reached: ${cause.message}`, { cause });
  });
  try {
    return await work(connections.get(client)!);
  } finally {
    client.release();
  }
}

/**
 * Builds a statement once for each place it runs. A statement prepared on the pool would run
 * outside the caller's transaction, so every connection gets its own.
 */
export function statement<S>(prepare: (db: Db) => S): (db: Db) => S {
  const prepared = new WeakMap<Db, S>();
  return (db) => {
    if (!prepared.has(db)) prepared.set(db, prepare(db));
    return prepared.get(db)!;
  };
}
