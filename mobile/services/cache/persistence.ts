import type { Query, QueryClient } from '@tanstack/react-query';
import { millisecondsInWeek } from 'date-fns/constants';
import { keysUnder, parseJson, type Storage } from '../storage';
import type { Surroundings } from '../surroundings';
import { createTurns } from '../timing';
import type { Pages } from './cache';
import type { ResourceKey, Snapshot } from './resource';

interface StoredLists {
  /** The highest stamp on the answers that were restored. */
  lastStamp: number;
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

function stampsOf({ data }: Entry): number[] {
  return ('pages' in data ? data.pages : [data]).map(({ asOf }) => asOf);
}

/** What is on screen, then the open orders, then the most recently fetched. */
function mostWantedFirst(one: Query, other: Query): number {
  const need = (query: Query): number =>
    Number(query.isActive()) + Math.sign(query.getObserversCount());
  return need(other) - need(one) || other.state.dataUpdatedAt - one.state.dataUpdatedAt;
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
  let lastStamp = 0;

  async function restore(): Promise<void> {
    const keys = await keysUnder(storage, PREFIX);
    for (const [name, text] of await storage.multiGet(keys.filter((k) => k.startsWith(prefix)))) {
      const entry = parseJson<Entry>(text);
      if (!text || !entry || entry.updatedAt < Date.now() - millisecondsInWeek) continue;
      const query = queries.build(client, { queryKey: entry.key as readonly unknown[] });
      query.setData(entry.data, { updatedAt: entry.updatedAt, manual: true });
      query.invalidate();
      lastStamp = Math.max(lastStamp, ...stampsOf(entry));
      stored.set(name, { content: contentOf(query), size: text.length });
    }
    await storage.multiRemove(keys.filter((name) => !stored.has(name)));
  }

  async function save(): Promise<void> {
    // Storage is asked, because the outbox or another tab may have cleared it since the last save.
    const unwanted = new Set(await keysUnder(storage, prefix));
    if (isStopped) return;
    const room = { ...cacheBudget };
    const changed: { name: string; text: string; content: unknown }[] = [];

    for (const query of queries.getAll().sort(mostWantedFirst)) {
      const [, , { keep, id }] = query.queryKey as ResourceKey;
      if (!keep || !query.state.data) continue;
      const name = prefix + query.queryHash;
      const content = contentOf(query);
      const known = unwanted.has(name) ? stored.get(name) : undefined;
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
    const change = event.type === 'updated' ? event.action.type : event.type;
    if (!['success', 'setState', 'removed'].includes(change)) return;
    timer ??= setTimeout(() => {
      timer = undefined;
      inTurn(save).catch(() => undefined);
    }, SAVE_MS);
  });

  return {
    lastStamp,
    stop() {
      isStopped = true;
      unsubscribe();
      clearTimeout(timer);
    },
    clear: () => inTurn(() => clearStoredLists(storage, prefix)),
  };
}
