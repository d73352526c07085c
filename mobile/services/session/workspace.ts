import { topics, type Change, type Topic } from '@vialdesk/domain/contracts/live';
import type { Staff } from '@vialdesk/domain/contracts/staff';
import { createCache, type Cache } from '../cache/cache';
import { persistLists } from '../cache/persistence';
import { createRefresher } from '../cache/refresher';
import type { ResourceKey } from '../cache/resource';
import type { Api } from '../http/api';
import type { Connection } from '../http/connection';
import { openStream } from '../live/stream';
import { createOutboxActions, type OutboxActions } from '../outbox/actions';
import { createReconciler } from '../outbox/reconciler';
import { createSender } from '../outbox/sender';
import type { OutboxStore } from '../outbox/store';
import type { Surroundings } from '../surroundings';
import type { Credentials } from './credentials';

/** Everything that belongs to one sign-in. A late answer can only land in its own workspace. */
export interface Workspace {
  credentials: Credentials;
  api: Api;
  cache: Cache;
  actions: OutboxActions;
  /** Resolves once what is on screen has been fetched again. */
  refresh(topics: readonly Topic[]): Promise<void>;
  wake(): void;
  /** Drops the lists fetched under the last role, and sends what that role held up. */
  takeNewRole(): void;
  /** Ends all activity, and leaves storage as it is. */
  stop(): void;
  /** Also clears this person's cached lists. Their unsent items stay. */
  close(): Promise<void>;
}

interface Parts {
  surroundings: Surroundings;
  connection: Connection;
  outbox: OutboxStore;
  credentials: Credentials;
  api: Api;
  staff(): Staff;
  /** Says whether the server answered. */
  reloadMe(): Promise<boolean>;
}

const POLL_MS = 10_000;
const everything: Change[] = topics.map((topic) => ({ topic }));

export async function openWorkspace(parts: Parts): Promise<Workspace> {
  const { surroundings, connection, outbox, credentials, api, staff, reloadMe } = parts;
  const staffId = staff().id;
  const changesMe = ({ topic, id = staffId }: Change): boolean =>
    topic === 'lab' || (topic === 'staff' && id === staffId);

  const sender = createSender({ ...parts, onChanges: (changes) => refresher.soon(changes) });
  const cache = createCache(api, createReconciler(outbox, sender, staffId));
  const refresher = createRefresher(cache.client);
  const lists = await persistLists(cache.client, surroundings, staffId);
  outbox.stamp(lists.lastStamp);

  // One small request finds out whether the rest are worth making.
  async function poll(): Promise<void> {
    const wasOffline = !connection.isOnline();
    if (!(await reloadMe())) return;
    refresher.soon(everything);
    if (wasOffline) sender.wake();
  }

  const stream = openStream(surroundings, credentials, {
    resync() {
      void reloadMe();
      refresher.soon(everything);
      sender.wake();
    },
    change(change) {
      if (changesMe(change)) void reloadMe();
      // Android stops timers while the app is in the background, and an alert must still ring.
      const cannotWait = change.topic === 'notifications' && surroundings.isInBackground();
      if (cannotWait) void refresher.now([change]);
      else refresher.soon([change]);
    },
    ping: connection.stillInSync,
    lost: () => void poll(),
  });

  const ticker = setInterval(() => {
    if (stream.isOpen() && connection.isOnline()) refresher.retryFailed();
    else void poll();
    // Another tab of this browser may have queued something and then been closed.
    void outbox.reload();
  }, POLL_MS);

  function stop(): void {
    clearInterval(ticker);
    for (const part of [stream, sender, refresher, lists]) part.stop();
    cache.client.clear();
  }

  sender.wake();
  return {
    credentials,
    api,
    cache,
    actions: createOutboxActions({ ...parts, sender, newId: surroundings.newId }),
    async refresh(changed) {
      const changes = changed.map((topic) => ({ topic }));
      await Promise.all([refresher.now(changes), changes.some(changesMe) && reloadMe()]);
    },
    wake() {
      stream.reconnect();
      sender.wake();
    },
    takeNewRole() {
      void cache.client.resetQueries({
        predicate: ({ queryKey }) => !(queryKey as ResourceKey)[2].id,
      });
      sender.wake();
    },
    stop,
    async close() {
      stop();
      const applied = outbox.items().filter((item) => item.state === 'applied');
      await Promise.all([lists.clear(), outbox.remove(applied)]);
    },
  };
}
