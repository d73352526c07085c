import { createStore, type StoreApi } from 'zustand/vanilla';
import { keysUnder, parseJson, type Storage } from '../storage';
import { createTurns } from '../timing';
import { FORMAT, isMoney, type Item, type Progress } from './item';

/** Everyone's queued writes on this device. Each has its own key, so two tabs never overwrite. */
export interface OutboxStore {
  store: StoreApi<{ items: Item[] }>;
  /** Oldest first. */
  items(): Item[];
  /** A number above every earlier one, even if the phone's clock has been set back. */
  stamp(alsoAbove?: number): number;
  reload(): Promise<void>;
  /** Rejects if the item could not be stored. */
  add(item: Item): Promise<void>;
  /** Does nothing to an item that has been removed, by this tab or another. */
  update(id: string, progress: Partial<Progress>): Promise<void>;
  remove(items: Item[]): Promise<void>;
}

const PREFIX = 'vialdesk/outbox/';
const APPLIED_KEPT = 100;

/** Applied items stay a while, to be drawn over lists that were cached before them. */
function spentOf(items: Item[]): Item[] {
  const applied = items.filter((item) => item.state === 'applied');
  return [applied.filter(isMoney), applied.filter((item) => !isMoney(item))].flatMap(
    (group: Item[]) =>
      group.sort((one, other) => (other.settled ?? 0) - (one.settled ?? 0)).slice(APPLIED_KEPT),
  );
}

export function createOutboxStore(storage: Storage, makeRoom: () => Promise<void>): OutboxStore {
  const store = createStore<{ items: Item[] }>(() => ({ items: [] }));
  const inTurn = createTurns();
  let known = new Map<string, { item: Item; text: string }>();
  let lastStamp = 0;
  let hasLoaded = false;

  const items = (): Item[] => store.getState().items;

  function publish(): void {
    const next = [...known.values()].map(({ item }) => item).sort((a, b) => a.made - b.made);
    const isSame = next.length === items().length && next.every((item, at) => item === items()[at]);
    if (!isSame) store.setState({ items: next });
  }

  async function write(item: Item): Promise<void> {
    const key = PREFIX + item.id;
    const text = JSON.stringify(item);
    await storage.setItem(key, text).catch(async () => {
      await makeRoom();
      await storage.setItem(key, text);
    });
    known.set(key, { item, text });
  }

  async function erase(unwanted: Item[]): Promise<void> {
    const keys = unwanted.map(({ id }) => PREFIX + id);
    if (keys.length > 0) await storage.multiRemove(keys);
    for (const key of keys) known.delete(key);
    publish();
  }

  async function readAll(): Promise<void> {
    const found: typeof known = new Map();
    for (const [key, text] of await storage.multiGet(await keysUnder(storage, PREFIX))) {
      const old = known.get(key);
      const isKnown = old?.text === text || old?.item.state === 'applied';
      const item = old && isKnown ? old.item : parseJson<Item>(text);
      // An item in a later release's format is left in storage for that release.
      if (!text || item?.format !== FORMAT) continue;
      // This tab's lists learn of another tab's finished work from the server.
      if (hasLoaded && !old && item.state === 'applied') item.settled = 0;
      found.set(key, { item, text });
      lastStamp = Math.max(lastStamp, item.made, item.settled ?? 0);
    }
    known = found;
    hasLoaded = true;
    publish();
  }

  async function amend(id: string, progress: Partial<Progress>): Promise<void> {
    const key = PREFIX + id;
    const old = known.get(key);
    if (!old || old.item.state === 'applied') return;
    const item = { ...old.item, ...progress };
    // If storage fails the news lasts until a restart, and a replay then brings it again.
    known.set(key, { ...old, item });
    try {
      if ((await storage.getItem(key)) === null) known.delete(key);
      else await write(item);
    } finally {
      publish();
    }
    await erase(spentOf(items()));
  }

  return {
    store,
    items,
    stamp: (alsoAbove = 0) => (lastStamp = Math.max(Date.now(), lastStamp + 1, alsoAbove + 1)),
    reload: () => inTurn(readAll).catch(() => undefined),
    async add(item) {
      await inTurn(() => write(item));
      // A turn of its own comes after the rest of a batch, so the lists redraw once for all of it.
      await inTurn(() => Promise.resolve(publish()));
    },
    update: (id, progress) => inTurn(() => amend(id, progress)).catch(() => undefined),
    remove: (unwanted) => inTurn(() => erase(unwanted)),
  };
}
