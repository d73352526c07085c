import { getMe } from '@vialdesk/domain/contracts/me';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { drafts } from '../../../test/support/drafts';
import { test } from '../../../test/support/fixtures';
import { openPhone } from '../../../test/support/phone';
import { homeResource } from '../home';
import { orderResource } from '../orders';
import { missingFrom } from '../outbox/reconciler';

const detailOf = (lab, { id }) => lab.owner.ok.get(`/orders/${id}`);
const giveRole = (lab, { id }, role) => lab.owner.ok.patch(`/staff/${id}`, { role });
const cached = (phone) => [...phone.disk].filter(([key]) => key.includes('/cache/')).join();

describe('a change of role', () => {
  async function movedToDeskWithPanicUnsent(world, lab) {
    const order = await lab.order({}, 'verified');
    const phone = await openPhone(world, lab.technician);
    phone.wifi.cut();
    await phone.queue(drafts.step(order, 'start'));
    await phone.queue(drafts.glucose(order, '620'));
    await giveRole(lab, lab.technician, 'frontdesk');

    phone.reconnect();
    await expect.poll(phone.states).toEqual(['refused', 'waiting']);
    await phone.submit(drafts.cash(order, '100.00'));
    return { order, phone };
  }

  test('keeps a panic value that it can no longer send, for an owner', async ({ world, lab }) => {
    const { order, phone } = await movedToDeskWithPanicUnsent(world, lab);
    await phone.actions().discard(phone.unsent()[0]);
    await expect.poll(phone.states).toEqual(['refused']);
    await phone.actions().dismiss(phone.unsent()[0]);

    await phone.signIn(lab.owner);
    await phone.actions().sendFor(lab.technician.id);
    await expect.poll(() => detailOf(lab, order)).toMatchObject({ alerts: [{ value: '620' }] });
  });

  test('that is undone sends the work that it had refused', async ({ world, lab }) => {
    const { order, phone } = await movedToDeskWithPanicUnsent(world, lab);
    await giveRole(lab, lab.technician, 'technician');

    await expect.poll(phone.states).toEqual([]);
    expect(await detailOf(lab, order)).toMatchObject({
      results: [{ value: '620' }],
      alerts: [{ value: '620' }],
    });
  });

  test("leaves none of the old role's figures on the phone", async ({ world, lab }) => {
    const partner = await lab.addStaff('Vikram Rao', 'owner');
    const phone = await openPhone(world, partner);
    const home = phone.show(homeResource);
    await expect.poll(() => cached(phone)).toContain('revenue');

    phone.wifi.carry = ({ path }, pass) => (path === '/home' ? undefined : pass());
    await giveRole(lab, partner, 'technician');
    await expect.poll(() => phone.session().me.staff.role).toBe('technician');
    expect(home().data).toBeUndefined();
    await expect.poll(() => cached(phone)).not.toContain('revenue');
  });
});

describe('a sign-in', () => {
  async function renewInTurn(world, tabs) {
    for (const tab of tabs) {
      world.clock.advanceMinutes(16);
      await tab.session().workspace.api.call(getMe, {});
    }
    expect(tabs.map((tab) => tab.session().status)).not.toContain('signedOut');
  }

  test('lasts in a duplicated tab that slept through two renewals', async ({ world, lab }) => {
    const first = await openPhone(world, lab.frontdesk);
    const copy = await openPhone(world, lab.frontdesk, { disk: first.disk });
    copy.keychain = first.keychain;
    await copy.restart();
    await renewInTurn(world, [first, first, copy, first]);
  });

  test('lasts on a phone that can no longer store its tokens', async ({ world, lab }) => {
    const phone = await openPhone(world, lab.frontdesk);
    vi.spyOn(phone.keychain, 'set').mockImplementation(() => {
      throw new Error('Storage is full');
    });
    await renewInTurn(world, [phone, phone, phone]);
  });

  test('that ended with its tab leaves its unsent items and no lists', async ({ world, lab }) => {
    const order = await lab.order();
    const tab = await openPhone(world, lab.frontdesk);
    tab.show(orderResource(order.id));
    await expect.poll(() => cached(tab)).toContain(order.id);
    tab.wifi.cut();
    await tab.queue(drafts.cash(order, '100.00'));

    tab.keychain.clear();
    await tab.restart();
    await expect.poll(() => cached(tab)).toBe('');
    expect(tab.states()).toEqual(['waiting']);
  });
});

test('a payment shows over lists cached before the clock was set back', async ({ world, lab }) => {
  const order = await lab.order();
  const phone = await openPhone(world, lab.frontdesk);
  const { now } = Date;
  const fastClock = vi.spyOn(Date, 'now').mockImplementation(() => now() + 10 * 60_000);
  onTestFinished(() => fastClock.mockRestore());
  await phone.session().workspace.cache.prefetch(orderResource(order.id));
  await expect.poll(() => cached(phone)).toContain(order.id);

  fastClock.mockRestore();
  await phone.restart();
  await phone.submit(drafts.cash(order, '500.00'));
  const { key } = orderResource(order.id);
  const { value, asOf } = phone.session().workspace.cache.client.getQueryData(key);
  expect(value.paid).toBe('0.00');
  expect(missingFrom(phone.backend.outbox.items(), lab.frontdesk.id, key[2], asOf)).toHaveLength(1);
});

test('lists that gave way to the outbox are stored again once there is room', async ({
  world,
  lab,
}) => {
  const [order, other] = [await lab.order(), await lab.order()];
  const phone = await openPhone(world, lab.technician);
  phone.show(orderResource(order.id));
  await expect.poll(() => cached(phone)).toContain(order.id);

  phone.quota = [...phone.disk].flat().join('').length;
  await phone.submit(drafts.step(other, 'receive'));
  expect(cached(phone)).toBe('');
  phone.quota = Infinity;
  phone.show(orderResource(other.id));
  await expect.poll(() => cached(phone)).toContain(order.id);
});
