import { createStore, type StoreApi } from 'zustand/vanilla';
import { readJson, type Storage } from '../storage';
import type { Outage } from './errors';

interface Remembered {
  /** The server's clock less this phone's, in milliseconds. */
  offset: number;
  /** When the server last answered, by its own clock. */
  lastSyncedAt: number | null;
}

export interface ConnectionState extends Remembered {
  outage: Outage | null;
}

/** What the answers so far say about the way to the server, and about its clock. */
export interface Connection {
  store: StoreApi<ConnectionState>;
  restore(): Promise<void>;
  now(): Date;
  isOnline(): boolean;
  /** The server read `serverTime` at some moment since `sentAt` on this phone's clock. */
  heard(serverTime: number, sentAt: number): void;
  /** The live stream shows that nothing has been missed up to now. */
  stillInSync(): void;
  /** Answers with the outage as it should be told: without a network, that is the cause. */
  lost(outage: Outage): Outage;
  setHasNetwork(hasNetwork: boolean): void;
}

const KEY = 'vialdesk/connection';

export function createConnection(storage: Storage): Connection {
  const store = createStore<ConnectionState>(() => ({
    offset: 0,
    lastSyncedAt: null,
    outage: null,
  }));
  let hasNetwork = true;

  const roughly = ({ offset, lastSyncedAt }: Remembered): string =>
    `${Math.round(offset / 1000)} ${Math.floor((lastSyncedAt ?? 0) / 60_000)}`;
  store.subscribe(({ outage, ...remembered }, before) => {
    if (roughly(remembered) === roughly(before)) return;
    storage.setItem(KEY, JSON.stringify(remembered)).catch(() => undefined);
  });

  const now = (): Date => new Date(Date.now() + store.getState().offset);
  const isOnline = (): boolean => store.getState().outage === null;

  return {
    store,
    now,
    isOnline,
    async restore() {
      store.setState({ ...(await readJson<Remembered>(storage.getItem(KEY))) });
    },
    heard(serverTime, sentAt) {
      // An answer only bounds the offset, so a slow one never spoils what a quick one measured.
      const atLeast = Math.max(store.getState().offset, serverTime - Date.now());
      const offset = Math.min(atLeast, serverTime - sentAt);
      store.setState({ offset, lastSyncedAt: serverTime, outage: null });
    },
    stillInSync() {
      if (isOnline()) store.setState({ lastSyncedAt: now().getTime() });
    },
    lost(cause) {
      const outage = hasNetwork ? cause : 'NO_NETWORK';
      store.setState({ outage });
      return outage;
    },
    setHasNetwork(connected) {
      hasNetwork = connected;
      if (!connected) store.setState({ outage: 'NO_NETWORK' });
    },
  };
}
