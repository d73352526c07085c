import type { Query, QueryClient } from '@tanstack/react-query';
import { millisecondsInWeek } from 'date-fns/constants';
import { keysUnder, parseJson, type Storage } from '../storage';
import type { Surroundings } from '../surroundings';
import { createTurns } from '../timing';
import type { Pages } from './cache';
import type { ResourceKey, Snapshot } from './resource';

export interface StoredLists {
  stop(): void;
  clear(): Promise<void>;
}

interface Entry {
  key: ResourceKey;
  data: Snapshot | Pages;
  updatedAt: number;
}

const PREFIX = 'vialdesk/cache/';
const SAVE_MS = 300;
const MAX_PAGES = 6;

// In characters. Android reads at most 2 MB in one entry and holds 6 MB, and a browser holds 5 MB.
// Lists have room of their own, so that a day of orders fetched ahead cannot push them out.
const MAX_ENTRY = 400_000;
export const cacheBudget = { lists: 600_000, records: 1_400_000 };

export async function clearStoredLists(storage: Storage, prefix = PREFIX): Promise<void> {
  await storage.multiRemove(await keysUnder(storage, prefix));
}

function entryOf({ queryKey, state }: Query): Entry {
  const data = state.data as Entry['data'];
  return {
    key: queryKey as ResourceKey,
    updatedAt: state.dataUpdatedAt,
    data:
      'pages' in data
        ? { pages: data.pages.slice(0, MAX_PAGES), pageParams: data.pageParams.slice(0, MAX_PAGES) }
        : data,
  };
}

/** An answer that came back unchanged keeps its identity, and need not be written again. */
function contentOf({ state }: Query): unknown {
  const data = state.data as Entry['data'];
  return 'pages' in data ? data : data.value;
}

function mostWantedFirst(one: Query, other: Query): number {
  const onScreen = Number(other.isActive()) - Number(one.isActive());
  return onScreen || other.state.dataUpdatedAt - one.state.dataUpdatedAt;
}

/**
 * Fills the cache with this person's stored answers, removes anyone else's, and from then on
 * stores each answer under a key of its own.
 */
export async function persistLists(
  client: QueryClient,
  { storage, release }: Pick<Surroundings, 'storage' | 'release'>,
  staffId: string,
): Promise<StoredLists> {
  const prefix = `${PREFIX}${staffId}/${release}/`;
  const queries = client.getQueryCache();
  const stored = new Map<string, { content: unknown; size: number }>();
  const inTurn = createTurns();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function restore(): Promise<void> {
    const keys = await keysUnder(storage, PREFIX);
    for (const [name, text] of await storage.multiGet(keys.filter((k) => k.startsWith(prefix)))) {
      const entry = parseJson<Entry>(text);
      if (!text || !entry || entry.updatedAt < Date.now() - millisecondsInWeek) continue;
      const query = queries.build(client, { queryKey: entry.key as readonly unknown[] });
      query.setData(entry.data, { updatedAt: entry.updatedAt, manual: true });
      query.invalidate();
      stored.set(name, { content: contentOf(query), size: text.length });
    }
    await storage.multiRemove(keys.filter((name) => !stored.has(name)));
  }

  async function save(): Promise<void> {
    if (isStopped) return;
    const room = { ...cacheBudget };
    const unwanted = new Set(stored.keys());
    const changed: { name: string; text: string; content: unknown }[] = [];

    for (const query of queries.getAll().sort(mostWantedFirst)) {
      const [, , { keep, id }] = query.queryKey as ResourceKey;
      if (!keep || !query.state.data) continue;
      const name = prefix + query.queryHash;
      const content = contentOf(query);
      const known = stored.get(name);
      const text = known?.content === content ? null : JSON.stringify(entryOf(query));
      const size = name.length + (text?.length ?? known?.size ?? 0);
      const shelf = id ? 'records' : 'lists';
      if (size <= Math.min(MAX_ENTRY, room[shelf])) {
        room[shelf] -= size;
        unwanted.delete(name);
        if (text) changed.push({ name, text, content });
      } else if (query.getObserversCount() === 0) {
        queries.remove(query);
      }
    }

    if (unwanted.size > 0) await storage.multiRemove([...unwanted]);
    for (const name of unwanted) stored.delete(name);
    for (const { name, text, content } of changed) {
      if (isStopped) return;
      await storage.setItem(name, text);
      stored.set(name, { content, size: text.length });
    }
  }

  // Without storage the lists still work for as long as the app is open.
  await restore().catch(() => undefined);
  const unsubscribe = queries.subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    timer ??= setTimeout(() => {
      timer = undefined;
      inTurn(save).catch(() => undefined);
    }, SAVE_MS);
  });

  return {
    stop() {
      isStopped = true;
      unsubscribe();
      clearTimeout(timer);
    },
    clear: () => inTurn(() => clearStoredLists(storage, prefix)),
  };
}
