import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Change } from '@vialdesk/domain/contracts/live';
import pg from 'pg';
import type { Logger } from '../log';
import { CHANGE_CHANNEL, type LabChange } from './transact';

/** `resync` follows a gap in which changes may have been missed. `closed` is the last event. */
export type FeedEvent = Change | 'resync' | 'closed';

export interface ChangeFeed {
  /** Returns the function that unsubscribes. */
  subscribe(labId: string, listener: (event: FeedEvent) => void): () => void;
  close(): Promise<void>;
}

const RECONNECT_MS = 500;
const PROBE_MS = 10_000;

/** Relays every server's committed changes, from one `LISTEN` connection that is kept alive. */
export function openChangeFeed(url: string, log: Logger): ChangeFeed {
  const labs = new EventEmitter().setMaxListeners(0);
  const closing = new AbortController();
  const { signal } = closing;

  function tellEveryone(event: FeedEvent): void {
    for (const name of labs.eventNames()) labs.emit(name, event);
  }

  async function listenUntilLost(): Promise<void> {
    const client = new pg.Client({
      connectionString: url,
      connectionTimeoutMillis: PROBE_MS,
      query_timeout: PROBE_MS,
    });
    client.on('error', (err) => log.warn({ err }, 'change feed lost'));
    client.on('notification', ({ payload }) => {
      const { labId, ...change } = JSON.parse(payload ?? '{}') as LabChange;
      labs.emit(`lab:${labId}`, change);
    });
    // A connection that was cut without a word looks just like a quiet one, so ask.
    const probe = setInterval(() => {
      client.query('select 1').catch((error: unknown) => client.emit('error', error));
    }, PROBE_MS);
    try {
      await client.connect();
      await client.query(`listen ${CHANGE_CHANNEL}`);
      tellEveryone('resync');
      await once(client, 'end', { signal });
    } finally {
      clearInterval(probe);
      await client.end();
    }
  }

  async function keepListening(): Promise<void> {
    while (!signal.aborted) {
      await Promise.allSettled([listenUntilLost(), sleep(RECONNECT_MS, undefined, { signal })]);
    }
  }

  const listening = keepListening();
  return {
    subscribe(labId, listener) {
      labs.on(`lab:${labId}`, listener);
      return () => labs.off(`lab:${labId}`, listener);
    },
    async close() {
      closing.abort();
      tellEveryone('closed');
      await listening;
    },
  };
}
