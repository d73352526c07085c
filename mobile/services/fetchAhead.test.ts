import { listBookings } from '@vialdesk/domain/contracts/bookings';
import { listDues } from '@vialdesk/domain/contracts/dues';
import { getOrder } from '@vialdesk/domain/contracts/orders';
import { expect, onTestFinished, vi } from 'vitest';
import { test } from '../../test/support/fixtures';
import { openPhone } from '../../test/support/phone';
import { cacheBudget } from './cache/persistence';
import { createFetchAhead } from './fetchAhead';
import { knownOrders } from './knownOrders';
import { orderResource } from './orders';

async function phoneFetchingAhead(world, person) {
  const phone = await openPhone(world, person);
  const { cache } = phone.session().workspace;
  const ahead = createFetchAhead(cache, person.role);
  onTestFinished(ahead.stop);

  /** One round, long after the last. Answers with the orders that it asked for, by request. */
  async function catchUp() {
    for (const query of cache.client.getQueryCache().getAll()) query.setState({ dataUpdatedAt: 1 });
    phone.wifi.requests.length = 0;
    await ahead.catchUp(world.clock.now());
    return phone.wifi.requests
      .filter(({ path }) => path.startsWith('/open-orders'))
      .map(({ path }) => new URL(path, world.url).searchParams.get('ids').split(',').sort());
  }
  const isStale = ({ id }) => cache.client.getQueryState(orderResource(id).key).isInvalidated;

  // The stream's first event marks everything stale, and must not land in the middle of a test.
  const probe = { id: 'probe' };
  cache.client.setQueryData(orderResource(probe.id).key, { value: probe, asOf: 0 });
  phone.backend.wake();
  await vi.waitUntil(() => isStale(probe), { timeout: 10_000 });
  cache.client.clear();
  return { ...phone, cache, catchUp, isStale, read: ({ id }) => cache.read(orderResource(id)) };
}

async function several(count, make) {
  const made = [];
  while (made.length < count) made.push(await make());
  return made;
}

const take = (lab, { id }, step) => lab.technician.ok.post(`/orders/${id}/steps`, { step });

test('the whole bench comes in bulk, and after that only the orders that changed', async ({
  world,
  lab,
}) => {
  const orders = await several(55, () => lab.order());
  const phone = await phoneFetchingAhead(world, lab.technician);
  expect((await phone.catchUp()).map((ids) => ids.length)).toEqual([50, 5]);
  expect(phone.cache.snapshots(getOrder)).toHaveLength(55);
  await expect.poll(phone.catchUp).toEqual([]);
  expect(phone.wifi.requests).toEqual([]);

  const rack = orders.slice(-20);
  for (const order of rack) await take(lab, order, 'receive');
  await expect.poll(() => rack.every(phone.isStale)).toBe(true);
  expect(await phone.catchUp()).toEqual([rack.map(({ id }) => id).sort()]);
  expect(phone.read(rack[0]).sampleStatus).toBe('received');
});

test('a change that crosses the answer, or an answer that is lost, is fetched again', async ({
  world,
  lab,
}) => {
  const order = await lab.order();
  const phone = await phoneFetchingAhead(world, lab.owner);
  phone.wifi.carry = async ({ path }, pass) => {
    const response = await pass();
    if (!path.startsWith('/open-orders')) return response;
    await take(lab, order, 'receive');
    await vi.waitUntil(() => phone.isStale(order), { timeout: 10_000 });
    return response;
  };
  await phone.catchUp();
  expect(phone.read(order).sampleStatus).toBe('awaiting');

  phone.wifi.cut();
  await phone.catchUp();
  phone.wifi.mend();
  await phone.catchUp();
  expect(phone.read(order).sampleStatus).toBe('received');
});

test('an order finished and paid elsewhere is not remembered as open and due', async ({
  world,
  lab,
}) => {
  const order = await lab.order({}, 'qc');
  const phone = await phoneFetchingAhead(world, lab.frontdesk);
  await phone.catchUp();

  await lab.owner.ok.post('/payments', { orderId: order.id, amount: 1200, method: 'cash' });
  await lab.owner.ok.post(`/orders/${order.id}/report/generate`, {});
  await expect.poll(() => phone.isStale(order)).toBe(true);
  await phone.catchUp();
  expect(phone.read(order)).toBeUndefined();
  expect(knownOrders(phone.cache)).toMatchObject([{ value: { stage: 'done', paid: '1200.00' } }]);
});

test('orders that storage has no room for stay in memory, and are fetched once', async ({
  world,
  lab,
}) => {
  const { records } = cacheBudget;
  onTestFinished(() => void (cacheBudget.records = records));
  const orders = await several(3, () => lab.order());
  cacheBudget.records = JSON.stringify(orders[0]).length * 2;

  const phone = await phoneFetchingAhead(world, lab.technician);
  await phone.catchUp();
  const stored = () => [...phone.disk.keys()].filter((key) => key.includes(getOrder.path));
  await expect.poll(stored).toHaveLength(1);
  expect(orders.filter(phone.read)).toHaveLength(3);
  expect(await phone.catchUp()).toEqual([]);
});

test("the desk's phone holds the bookings and dues without opening them, and the bench's does not", async ({
  world,
  lab,
}) => {
  await Promise.all([lab.book(), lab.order()]);
  async function rowsHeldBy(person) {
    const { cache, catchUp } = await phoneFetchingAhead(world, person);
    await catchUp();
    return [listBookings, listDues].map((list) => cache.snapshots(list)[0]?.value.items.length);
  }
  expect(await rowsHeldBy(lab.frontdesk)).toEqual([1, 1]);
  expect(await rowsHeldBy(lab.technician)).toEqual([undefined, undefined]);
});
