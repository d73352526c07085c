import { once } from 'node:events';
import { createServer } from 'node:http';
import { getRequestListener } from '@hono/node-server';
import { createApp } from './app';
import { openDatabase } from './db/database';
import { openChangeFeed } from './db/feed';
import { applyMigrations } from './db/migrate';
import { openDocumentWorkers } from './documents/workers';
import type { Deps, Parts } from './deps';

export interface RunningServer {
  deps: Deps;
  /** Takes no more requests, finishes those under way, then closes everything. */
  stop(): Promise<void>;
}

const DRAIN_MS = 20_000;

/** Migrates the database and listens. */
export async function startServer(parts: Parts): Promise<RunningServer> {
  const { settings, log } = parts;
  const db = openDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, log);
  await applyMigrations(db);
  const feed = openChangeFeed(settings.DATABASE_URL, log);
  const documents = openDocumentWorkers(parts.documentScript);
  const deps: Deps = { ...parts, db, feed, documents };

  const http = createServer(
    {
      // Outlasts a proxy's usual 60 s, so that the proxy is the one to close idle connections.
      keepAliveTimeout: 65_000,
      // Node's five minutes are too few for a 10 MB report on a bad connection.
      requestTimeout: 30 * 60_000,
    },
    // Its clean-up would cut off a slow upload half a second after refusing it, unheard.
    getRequestListener(createApp(deps).fetch, { autoCleanupIncoming: false }),
  );
  await once(http.listen(settings.PORT, settings.HOST), 'listening');

  async function stop(): Promise<void> {
    const drained = once(http.close(), 'close');
    const closeFinished = setInterval(() => http.closeIdleConnections(), 50);
    const giveUp = setTimeout(() => http.closeAllConnections(), DRAIN_MS);
    await Promise.all([feed.close(), drained]);
    clearInterval(closeFinished);
    clearTimeout(giveUp);
    await Promise.all([documents.close(), db.$client.end()]);
  }

  return { deps, stop };
}
