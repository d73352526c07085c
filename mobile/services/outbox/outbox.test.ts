import { getOrder } from '@vialdesk/domain/contracts/orders';
import { describe, expect } from 'vitest';
import { drafts } from '../../../test/support/drafts';
import { test } from '../../../test/support/fixtures';
import { openPhone } from '../../../test/support/phone';
import { resource } from '../cache/resource';
import { trayOf } from './tray';

const detailOf = (lab, { id }) => lab.owner.ok.get(`/orders/${id}`);
const trayOn = (phone) => trayOf(phone.unsent(), phone.session().me.staff);
const panicsIn = async (lab) =>
  (await lab.owner.ok.get('/alerts')).items.filter(({ kind }) => kind === 'panic');

async function offlineWith(world, person, queued) {
  const phone = await openPhone(world, person);
  phone.wifi.cut();
  for (const draft of queued) await phone.queue(draft);
  return phone;
}

describe('a form', () => {
  test('hears that its item was applied, refused, queued or not stored', async ({ world, lab }) => {
    const order = await lab.order();
    const phone = await openPhone(world, lab.frontdesk);
    const pay = (amount) => phone.submit(drafts.cash(order, amount));

    expect(await pay('500.00')).toMatchObject({ status: 'applied', answer: { total: '500.00' } });
    expect(await pay('800.00')).toMatchObject({
      status: 'refused',
      error: { code: 'OVER_BALANCE' },
    });
    await expect.poll(phone.states).toEqual([]);

    phone.wifi.carry = () => new Response('Log in to use this Wi-Fi');
    expect(await pay('100.00')).toMatchObject({ status: 'queued' });
    phone.quota = 0;
    expect(await pay('50.00')).toMatchObject({ status: 'unstored' });
    expect(phone.states()).toEqual(['waiting']);
  });
});

describe('a refusal', () => {
  test('holds nothing back when a colleague has done the same step', async ({ world, lab }) => {
    const order = await lab.order();
    const steps = ['receive', 'verify', 'start'].map((step) => drafts.step(order, step));
    const phone = await offlineWith(world, lab.technician, steps);
    await lab.owner.ok.post(`/orders/${order.id}/steps`, { step: 'receive' });

    phone.reconnect();
    await expect.poll(phone.states).toEqual(['refused']);
    await phone.restart();
    expect(phone.unsent()[0].refusal.message).toBe('Already handled by Anita Rao');
    expect((await detailOf(lab, order)).stage).toBe('processing');
  });

  test('holds the steps and values after it, but no payment and no panic alert', async ({
    world,
    lab,
  }) => {
    const order = await lab.order({}, 'verified');
    const phone = await offlineWith(world, lab.owner, [
      drafts.step(order, 'start'),
      drafts.glucose(order, '620'),
      drafts.step(order, 'complete_qc'),
      drafts.cash(order, '200.00'),
    ]);
    const rejection = { step: 'reject', reason: 'clotted' };
    await lab.technician.ok.post(`/orders/${order.id}/steps`, rejection);

    phone.reconnect();
    await expect.poll(phone.unsent).toMatchObject([{ state: 'refused' }, { alerted: true }, {}]);
    expect(await panicsIn(lab)).toHaveLength(1);
    expect(await detailOf(lab, order)).toMatchObject({ paid: '200.00', results: [] });

    const redraw = await phone.submit(drafts.step(order, 'receive', { attempt: 2 }));
    expect(redraw.status).toBe('applied');
    const [{ item, held }] = trayOn(phone).mine.refused;
    expect(held.map(({ kind }) => kind)).toEqual(['results', 'step']);
    await phone.actions().discard(item);
    expect(phone.states()).toEqual([]);
  });

  test('of a payment records money only once its collector says it was taken', async ({
    world,
    lab,
  }) => {
    const unapplied = async () => (await lab.owner.ok.get('/unapplied')).items;
    const order = await lab.order();
    const phone = await offlineWith(world, lab.frontdesk, [drafts.cash(order, '700.00')]);
    await lab.owner.ok.post('/payments', { orderId: order.id, amount: 1200, method: 'cash' });

    phone.reconnect();
    await expect.poll(phone.states).toEqual(['refused']);
    expect(await unapplied()).toEqual([]);

    const [refused] = phone.unsent();
    for (let taps = 0; taps < 2; taps += 1) {
      await phone.actions().keepAsTaken(refused);
      await expect.poll(phone.states).toEqual([]);
    }
    expect(await unapplied()).toMatchObject([{ amount: '700.00', collectorName: 'Priya Shetty' }]);
  });
});

test('a panic value alerts while the server keeps failing on the step before it', async ({
  world,
  lab,
}) => {
  const order = await lab.order({}, 'verified');
  const phone = await openPhone(world, lab.technician);
  const failure = { status: 500, headers: { 'Vialdesk-Time': Date.now() } };
  phone.wifi.carry = ({ path }, pass) =>
    path.endsWith('/steps') ? Response.json({}, failure) : pass();
  await phone.queue(drafts.step(order, 'start'));
  await phone.queue(drafts.glucose(order, '620'));
  await expect.poll(() => panicsIn(lab)).toHaveLength(1);

  phone.reconnect();
  await expect.poll(phone.states).toEqual([]);
  expect((await detailOf(lab, order)).results).toMatchObject([{ value: '620' }]);
  expect(await panicsIn(lab)).toHaveLength(1);
});

describe('a lost answer', () => {
  const loseWriteAnswers = async ({ key }, pass) => {
    const response = await pass();
    return key ? undefined : response;
  };

  test('never makes a screen count a payment twice or not at all', async ({ world, lab }) => {
    const { id } = await lab.order();
    const phone = await openPhone(world, lab.frontdesk);
    const screen = phone.show(resource(getOrder, { params: { id } }, { topics: ['orders'], id }));
    await expect.poll(() => screen().data).toBeDefined();

    const shown = [];
    function look() {
      const { data, queued } = screen();
      const paid = Number(data.paid) + queued.length * 100;
      if (paid !== shown.at(-1)) shown.push(paid);
    }
    phone.backend.outbox.store.subscribe(look);
    const stopLooking = phone.session().workspace.cache.client.getQueryCache().subscribe(look);

    await phone.submit(drafts.cash({ id }, '100.00'));
    phone.wifi.carry = loseWriteAnswers;
    await phone.queue(drafts.cash({ id }, '100.00'));
    await expect.poll(screen).toMatchObject({ data: { paid: '200.00' }, queued: [] });
    stopLooking();
    expect(shown).toEqual([100, 200]);
  });

  async function afterLostPayment(world, lab) {
    const order = await lab.order();
    const phone = await openPhone(world, lab.frontdesk);
    phone.wifi.carry = loseWriteAnswers;
    await phone.submit(drafts.cash(order, '100.00'));
    await phone.backend.signOut();
    phone.wifi.mend();
    expect(phone.states()).toEqual(['waiting']);
    return { order, phone };
  }

  test('still counts as applied when it is replayed months later', async ({ world, lab }) => {
    const { order, phone } = await afterLostPayment(world, lab);
    world.clock.advanceMinutes(60 * 24 * 60);
    await world.tidy();

    await phone.signIn(lab.frontdesk);
    await expect.poll(phone.states).toEqual([]);
    expect((await detailOf(lab, order)).paid).toBe('100.00');
  });

  test("is not taken for a refusal when its author's role has changed", async ({ world, lab }) => {
    const { phone } = await afterLostPayment(world, lab);
    await lab.owner.ok.patch(`/staff/${lab.frontdesk.id}`, { role: 'technician' });

    await phone.signIn(lab.frontdesk);
    await expect.poll(phone.states).toEqual([]);
  });
});

describe('a shared device', () => {
  test("sends a colleague's items only on an owner's word, under both names", async ({
    world,
    lab,
  }) => {
    const order = await lab.order();
    const phone = await offlineWith(world, lab.frontdesk, [drafts.cash(order, '300.00')]);
    await phone.backend.signOut();
    await expect.poll(() => phone.wifi.requests.some(({ key }) => key)).toBe(true);
    phone.wifi.mend();

    await phone.signIn((await world.createLab()).owner);
    expect(trayOn(phone).colleagues).toEqual([]);

    await phone.signIn(lab.owner);
    await phone.submit(drafts.cash(order, '100.00'));
    expect(trayOn(phone).colleagues).toMatchObject([{ author: { name: 'Priya Shetty' } }]);
    expect((await detailOf(lab, order)).paid).toBe('100.00');

    await phone.actions().sendFor(lab.frontdesk.id);
    await expect.poll(phone.states).toEqual([]);
    const { payments } = await detailOf(lab, order);
    expect(payments.find(({ amount }) => amount === '300.00')).toMatchObject({
      recordedByName: 'Priya Shetty',
      sentByName: 'Anita Rao',
    });
  });

  test("two tabs keep and send each other's items, once", async ({ world, lab }) => {
    const order = await lab.order();
    const first = await openPhone(world, lab.frontdesk);
    const tabs = [first, await openPhone(world, lab.frontdesk, { disk: first.disk })];
    for (const tab of tabs) tab.wifi.cut();
    for (const tab of [...tabs, ...tabs]) await tab.queue(drafts.cash(order, '100.00'));

    for (const tab of tabs) tab.reconnect();
    await expect.poll(() => tabs.flatMap((tab) => tab.states())).toEqual([]);
    expect((await detailOf(lab, order)).paid).toBe('400.00');
  });
});
