import { updateLab } from '@vialdesk/domain/contracts/labs';
import { getMe } from '@vialdesk/domain/contracts/me';
import { getOrder } from '@vialdesk/domain/contracts/orders';
import { addStaff, listStaff } from '@vialdesk/domain/contracts/staff';
import { describe, expect, vi } from 'vitest';
import { drafts } from '../../test/support/drafts';
import { test } from '../../test/support/fixtures';
import { openPhone } from '../../test/support/phone';
import { cacheBudget } from './cache/persistence';
import { filling, resource } from './cache/resource';
import { unreadResource } from './notifications';
import { registerPush } from './push/connect';
import { createStreamPush } from './push/streamPush';
import { createWriter } from './writer';

const orderResource = (id) => resource(getOrder, { params: { id } }, { topics: ['orders'], id });
const askMe = (phone) => phone.session().workspace.api.call(getMe, {});
const cached = (phone) => [...phone.disk].filter(([key]) => key.startsWith('vialdesk/cache/'));
const sentTo = (phone, path) => phone.wifi.requests.filter((request) => request.path === path);

function loseAnswersTo(phone, path) {
  phone.wifi.carry = async (request, pass) => {
    const response = await pass();
    return request.path === path && request.method !== 'GET' ? undefined : response;
  };
}

describe('the session', () => {
  test('many expired requests share one refresh', async ({ world, lab }) => {
    const phone = await openPhone(world, lab.owner);
    world.clock.advanceMinutes(16);
    await Promise.all(Array.from({ length: 8 }, () => askMe(phone)));
    expect(sentTo(phone, '/auth/refresh')).toHaveLength(1);
  });

  test('a lost refresh answer signs nobody out, even after a restart hours later', async ({
    world,
    lab,
  }) => {
    const phone = await openPhone(world, lab.owner);
    loseAnswersTo(phone, '/auth/refresh');
    world.clock.advanceMinutes(16);
    await expect(askMe(phone)).rejects.toMatchObject({ isConnection: true });

    world.clock.advanceMinutes(300);
    phone.wifi.mend();
    await phone.restart();
    expect((await askMe(phone)).staff.id).toBe(lab.owner.id);
  });

  test('expiry returns to sign-in and keeps the queue for the next sign-in', async ({
    world,
    lab,
  }) => {
    const order = await lab.order();
    const phone = await openPhone(world, lab.frontdesk);
    phone.wifi.cut();
    await phone.queue(drafts.cash(order, '200.00'));

    world.clock.advanceMinutes(31 * 24 * 60);
    phone.reconnect();
    await expect.poll(() => phone.session().notice).toMatch(/expired/);
    expect(phone.states()).toEqual(['waiting']);

    await phone.signIn(lab.frontdesk);
    await expect.poll(phone.states).toEqual([]);
    expect((await lab.owner.ok.get(`/orders/${order.id}`)).paid).toBe('200.00');
  });

  test('a role change and a deactivation reach an idle phone', async ({ world, lab }) => {
    const phone = await openPhone(world, lab.technician);
    await lab.owner.ok.patch(`/staff/${lab.technician.id}`, { role: 'frontdesk' });
    await expect.poll(() => phone.session().me.staff.role).toBe('frontdesk');

    await lab.owner.ok.patch(`/staff/${lab.technician.id}`, { active: false });
    await expect.poll(() => phone.session().notice).toMatch(/deactivated/);
    await expect.poll(() => phone.keychain.size).toBe(0);
  });

  test('a retried direct write is the same write', async ({ world, lab }) => {
    const phone = await openPhone(world, lab.owner);
    const write = createWriter(phone.backend);
    const body = { name: 'Deepa', role: 'technician', email: `deepa@${lab.id}.example` };
    const send = () => write(addStaff, { body }, { refreshes: [] });

    loseAnswersTo(phone, '/staff');
    expect(await Promise.all([send(), send()])).toMatchObject([{ ok: false }, { ok: false }]);
    phone.wifi.mend();
    expect(await send()).toMatchObject({ ok: true, answer: { name: 'Deepa' } });
    const [first, ...retries] = sentTo(phone, '/staff');
    expect(retries).toEqual([first]);

    await write(updateLab, { body: { address: '12, MG Road' } }, { refreshes: ['lab'] });
    expect(phone.session().me.lab.address).toBe('12, MG Road');
  });
});

describe('the connection', () => {
  test('no network, a Wi-Fi login page and a dead server are told apart', async ({
    world,
    lab,
  }) => {
    const phone = await openPhone(world, lab.owner);
    phone.wifi.carry = () => new Response('<h1>Log in to use this Wi-Fi</h1>');
    await expect(askMe(phone)).rejects.toMatchObject({ code: 'WIFI_LOGIN' });
    phone.wifi.carry = () => new Response('Bad gateway', { status: 502 });
    await expect(askMe(phone)).rejects.toMatchObject({ code: 'SERVER_DOWN' });
    phone.wifi.carry = () => new Response('Who are you?', { status: 401 });
    await expect(askMe(phone)).rejects.toMatchObject({ isConnection: true });
    phone.wifi.cut();
    phone.backend.connection.setHasNetwork(false);
    await expect(askMe(phone)).rejects.toMatchObject({ code: 'NO_NETWORK' });
    expect(phone.session().status).toBe('signedIn');
  });

  test('a call with no answer times out after 15 seconds', async ({ world, lab }) => {
    const phone = await openPhone(world, lab.owner);
    phone.wifi.carry = () => new Promise(() => {});
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const call = askMe(phone);
    vi.advanceTimersByTime(15_000);
    vi.useRealTimers();
    await expect(call).rejects.toMatchObject({ code: 'TIMEOUT' });
  });

  test("a colleague's change arrives live, and one made during a gap is caught up", async ({
    world,
    lab,
  }) => {
    const [order, other] = [await lab.order(), await lab.order()];
    const phone = await openPhone(world, lab.owner);
    const screen = phone.show(orderResource(order.id));
    const otherScreen = phone.show(orderResource(other.id));
    const take = (step) => lab.technician.ok.post(`/orders/${order.id}/steps`, { step });
    await expect.poll(() => screen().data && otherScreen().data).toBeDefined();

    await take('receive');
    await expect.poll(() => screen().data.sampleStatus).toBe('received');
    phone.wifi.requests.length = 0;
    await take('verify');
    await expect.poll(() => screen().data.sampleStatus).toBe('verified');
    expect(sentTo(phone, `/orders/${other.id}`)).toEqual([]);

    phone.wifi.cut();
    phone.backend.wake();
    await take('start');
    await expect.poll(phone.backend.connection.isOnline).toBe(false);
    phone.wifi.mend();
    await expect.poll(() => screen().data.stage).toBe('processing');
  });
});

describe('the cache', () => {
  test("lists, the sign-in and the server's clock survive a restart with no connection", async ({
    world,
    lab,
  }) => {
    const order = await lab.order();
    world.clock.advanceMinutes(20);
    const phone = await openPhone(world, lab.technician);
    phone.show(orderResource(order.id));
    await expect.poll(() => cached(phone)).toHaveLength(1);

    phone.wifi.cut();
    await phone.restart();
    expect(phone.session().me.staff.name).toBe('Arun Nair');
    expect(phone.show(orderResource(order.id))().data.patientName).toBe('Meera Iyer');
    const minutesAhead = (phone.backend.connection.now() - Date.now()) / 60_000;
    expect(Math.round(minutesAhead)).toBe(20);
  });

  test("signing out clears it, and a late answer reaches nobody else's", async ({ world, lab }) => {
    const order = await lab.order();
    const phone = await openPhone(world, lab.owner);
    phone.show(orderResource(order.id));
    await expect.poll(() => cached(phone)).toHaveLength(1);

    let release;
    phone.wifi.carry = async ({ path }, pass) => {
      const response = await pass();
      if (path.startsWith('/staff')) await new Promise((resolve) => (release = resolve));
      return response;
    };
    const staffList = resource(listStaff, { query: {} }, { topics: ['staff'] });
    const late = staffList.fetch(phone.session().workspace.api);
    phone.show({ ...staffList, fetch: () => late });
    await vi.waitUntil(() => release);

    await phone.backend.signOut();
    await phone.signIn(lab.technician);
    release();
    await late;
    phone.show(unreadResource);
    await expect.poll(() => cached(phone)).toHaveLength(1);
    expect(phone.session().workspace.cache.read(staffList)).toBeUndefined();
    expect([...phone.disk].join()).not.toContain(lab.owner.id);
  });

  test('it keeps within its budget, and gives way to the outbox', async ({ world, lab }) => {
    const order = await lab.order();
    const phone = await openPhone(world, lab.technician);
    const copies = Array.from({ length: 200 }, (_, n) =>
      filling(orderResource(`ORD-${n}`), { ...order, address: 'x'.repeat(20_000) }),
    );
    phone.show({ ...unreadResource, fills: () => copies });
    await expect.poll(() => cached(phone).length).toBeGreaterThan(50);
    expect(cached(phone).join().length).toBeLessThan(cacheBudget.records + cacheBudget.lists);

    phone.wifi.cut();
    phone.quota = 2000;
    expect(await phone.queue(drafts.step(order, 'receive'))).toMatchObject({ status: 'queued' });
  });
});

describe('push', () => {
  function trayOf(isAllowed) {
    const shown = [];
    const show = async (message) => void shown.push(message);
    const clear = async () => void (shown.length = 0);
    return { shown, notifications: { request: async () => isAllowed, show, clear } };
  }

  test('a system notification names no patient and no value', async ({ world, lab }) => {
    const order = await lab.order({}, 'processing');
    const phone = await openPhone(world, lab.owner);
    const tray = trayOf(true);
    createStreamPush(phone.backend, tray);
    await expect.poll(() => phone.show(unreadResource)().data).toBeDefined();

    await lab.technician.ok.post(
      `/orders/${order.id}/results`,
      drafts.glucose(order, '620').input.body,
    );
    await expect
      .poll(() => tray.shown)
      .toMatchObject([
        { title: 'Panic value', body: 'Open Vialdesk for the details.', targetType: 'alert' },
      ]);

    await phone.backend.signOut();
    expect(tray.shown).toEqual([]);
  });

  test('the installation id is saved at sign-in and cleared by a sign-out made offline', async ({
    world,
    lab,
  }) => {
    const tokenOnServer = async () => (await lab.owner.ok.get('/me')).staff.pushToken;
    const phone = await openPhone(world, lab.owner);
    expect(await createStreamPush(phone.backend, trayOf(false)).register()).toBeNull();

    const push = createStreamPush(phone.backend, trayOf(true));
    await registerPush(push, phone.session().workspace);
    expect(await tokenOnServer()).toBe(await push.register());

    phone.wifi.cut();
    await phone.backend.signOut();
    await phone.restart();
    expect(phone.session().status).toBe('signedOut');
    phone.reconnect();
    await expect.poll(tokenOnServer).toBeNull();
  });
});
