import { once } from 'node:events';
import { createServer } from 'node:http';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { QueryObserver } from '@tanstack/react-query';
import { onTestFinished, vi } from 'vitest';
import { createBackend } from '../../mobile/services/backend';
import { missingFrom } from '../../mobile/services/outbox/reconciler';
import { codeSentTo } from './lab';

/**
 * The network between a phone and the server. `wifi.carry(request, pass)` answers with the response
 * that the phone gets, or with nothing to cut the connection. `pass()` sends the request on.
 */
async function openWifi(serverUrl) {
  const wifi = { requests: [], mend: () => (wifi.carry = (_, pass) => pass()) };
  wifi.mend();
  wifi.cut = () => (wifi.carry = () => undefined);

  const relay = createServer(async (incoming, outgoing) => {
    try {
      const { host, connection, ...headers } = incoming.headers;
      const bytes = await buffer(incoming);
      const { method, url: path } = incoming;
      const request = { method, path, key: headers['idempotency-key'] };
      wifi.requests.push(request);
      const response = await wifi.carry(request, () =>
        fetch(serverUrl + path, { method, headers, body: bytes.length ? bytes : undefined }),
      );
      outgoing.writeHead(response.status, Object.fromEntries(response.headers));
      await pipeline(response.body ? Readable.fromWeb(response.body) : [], outgoing);
    } catch {
      outgoing.destroy();
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void relay.close().closeAllConnections());
  return Object.assign(wifi, { url: `http://127.0.0.1:${relay.address().port}` });
}

/** Storage as one run of the app sees it. Once that run is killed, its calls never come back. */
function storesOf(phone, run) {
  const alive =
    (work) =>
    async (...args) =>
      run.isKilled ? new Promise(() => {}) : work(...args);
  const { disk, keychain } = phone;
  const sizeOf = (entries) => [...entries].flat().join('').length;
  return {
    storage: {
      getItem: alive((key) => disk.get(key) ?? null),
      setItem: alive((key, value) => {
        if (sizeOf(new Map(disk).set(key, value)) > phone.quota) throw new Error('Storage is full');
        disk.set(key, value);
      }),
      getAllKeys: alive(() => [...disk.keys()]),
      multiGet: alive((keys) => keys.map((key) => [key, disk.get(key) ?? null])),
      multiRemove: alive((keys) => keys.forEach((key) => disk.delete(key))),
    },
    secrets: {
      get: alive((key) => keychain.get(key) ?? null),
      set: alive((key, value) => void keychain.set(key, value)),
      remove: alive((key) => void keychain.delete(key)),
    },
  };
}

/** The app's real data layer in Node, signed in. With another phone's `disk` it is a second tab. */
export async function openPhone(world, person, { disk = new Map() } = {}) {
  const wifi = await openWifi(world.url);
  let run;

  const phone = {
    wifi,
    disk,
    keychain: new Map(),
    quota: Infinity,
    session: () => phone.backend.session.getState(),
    actions: () => phone.session().workspace.actions,
    /** Resolves once the item is stored. */
    queue: (draft) => phone.actions().enqueue(draft),
    /** As a form that stays open for the answer. */
    submit: (draft) => phone.actions().enqueue(draft, () => true),
    unsent: () => phone.backend.outbox.items().filter(({ state }) => state !== 'applied'),
    states: () => phone.unsent().map(({ state }) => state),

    async start() {
      run = { isKilled: false };
      phone.backend = createBackend({
        ...storesOf(phone, run),
        apiUrl: wifi.url,
        release: '1.0.0',
        fetchStream: fetch,
        newId: () => crypto.randomUUID(),
        isInBackground: () => false,
      });
      await vi.waitUntil(() => phone.session().status !== 'opening', { interval: 2 });
    },
    kill() {
      run.isKilled = true;
      phone.session().workspace?.credentials.close();
      phone.session().workspace?.stop();
    },
    restart() {
      phone.kill();
      return phone.start();
    },
    reconnect() {
      wifi.mend();
      phone.backend.wake();
    },
    async signIn({ email: identifier }) {
      const seen = world.mailbox.messages.length;
      await world.anyone.ok.post('/auth/otp/request', { identifier });
      const code = await codeSentTo(world.mailbox, identifier, seen);
      await phone.backend.signInWithCode({ identifier, code });
    },
    /** Keeps a resource on screen. The function it answers with reads what the screen is given. */
    show(resource) {
      const { workspace, me } = phone.session();
      const { client, optionsFor } = workspace.cache;
      const observer = new QueryObserver(client, optionsFor(resource));
      observer.subscribe(() => undefined);
      return () => {
        const { data, error } = observer.getCurrentResult();
        const items = phone.backend.outbox.items();
        const queued = missingFrom(items, me.staff.id, resource.key[2], data?.asOf ?? Infinity);
        return { data: data?.value, error, queued };
      };
    },
  };

  await phone.start();
  onTestFinished(phone.kill);
  await phone.signIn(person);
  return phone;
}
