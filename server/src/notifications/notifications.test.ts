import { expect } from 'vitest';
import { test } from '../../../test/support/fixtures';
import { transact } from '../db/transact';
import { notify, settleNotifications } from './notify';

const feedOf = async (person) => (await person.ok.get('/notifications')).items;
const kindsOf = async (person) => (await feedOf(person)).map(({ kind }) => kind);

function send(world, lab, kind, targetId, more = {}) {
  const notice = { labId: lab.id, kind, targetId, body: 'Meera Iyer', ...more };
  return transact(world.deps, (tx) => notify(tx, notice));
}

test('a notification goes to the active staff whose role acts on it, but not to its cause', async ({
  world,
  lab,
}) => {
  const other = await world.createLab();
  const colleague = await lab.addStaff('Deepa Menon', 'technician');
  const former = await lab.addStaff('Kiran Das', 'technician');
  await lab.owner.ok.patch(`/staff/${former.id}`, { active: false });

  await send(world, lab, 'panic', 'alert-1', { causedBy: lab.technician.id });

  expect(await feedOf(colleague)).toEqual([
    {
      id: expect.any(String),
      staffId: colleague.id,
      kind: 'panic',
      title: 'Panic value',
      body: 'Meera Iyer',
      targetType: 'alert',
      targetId: 'alert-1',
      read: false,
      createdAt: expect.any(String),
    },
  ]);
  expect(await kindsOf(lab.owner)).toEqual(['panic']);
  for (const person of [lab.technician, lab.frontdesk, other.owner]) {
    expect(await feedOf(person)).toEqual([]);
  }
  expect(await world.sql('select from notifications where staff_id = $1', [former.id])).toEqual([]);
});

test('toggles silence their group, and panic values cannot be switched off', async ({
  world,
  lab,
}) => {
  const { owner } = lab;
  const allOff = {
    bookings: false,
    orders: false,
    breaches: false,
    money: false,
    disposals: false,
  };
  expect(await owner.ok.patch('/notifications/toggles', allOff)).toEqual(allOff);
  expect((await owner.patch('/notifications/toggles', { panic: false })).status).toBe(422);

  for (const kind of ['booking_new', 'report_ready', 'tat_breach', 'payout', 'disposal', 'panic']) {
    await send(world, lab, kind, 'record');
  }
  expect(await kindsOf(owner)).toEqual(['panic']);

  await owner.ok.patch('/notifications/toggles', { money: true });
  await send(world, lab, 'payout', 'record');
  expect(await kindsOf(owner)).toEqual(['payout', 'panic']);
});

test("an order's status takes one row, which comes back unread with each change", async ({
  world,
  lab,
}) => {
  await send(world, lab, 'order_status', 'ORD-1', { title: 'Sample received' });
  const [first] = await feedOf(lab.frontdesk);
  await lab.frontdesk.ok.post(`/notifications/${first.id}/read`);
  await send(world, lab, 'report_ready', 'ORD-1');

  expect(await feedOf(lab.frontdesk)).toMatchObject([{ title: 'Report ready', read: false }]);
});

test('a busy day does not bury an unread panic value', async ({ world, lab }) => {
  await send(world, lab, 'panic', 'alert-1');
  for (let n = 0; n < 110; n += 1) {
    await send(world, lab, n % 4 ? 'order_status' : 'tat_breach', `ORD-${n}`);
  }

  const unread = await lab.owner.ok.get('/notifications/unread');
  expect(unread.count).toBe(100);
  expect(unread.urgent[0].kind).toBe('panic');
  expect(unread.latest[0].targetId).toBe('ORD-109');

  const first = await lab.owner.ok.get('/notifications?limit=100');
  const rest = await lab.owner.ok.get(`/notifications?limit=100&cursor=${first.nextCursor}`);
  expect(new Set([...first.items, ...rest.items].map(({ id }) => id)).size).toBe(111);
  expect(rest.nextCursor).toBeNull();
});

test('reading is personal, while dealing with a record quiets it for everyone', async ({
  world,
  lab,
}) => {
  const countOf = async (person) => (await person.ok.get('/notifications/unread')).count;
  await send(world, lab, 'booking_new', 'booking-a');
  await send(world, lab, 'booking_expiring', 'booking-b');

  const [theirs] = await feedOf(lab.frontdesk);
  expect((await lab.owner.post(`/notifications/${theirs.id}/read`)).status).toBe(404);
  const { items } = await lab.owner.ok.post('/notifications/read-all');
  expect(items).toMatchObject([{ read: true }, { read: true }]);
  expect(await countOf(lab.owner)).toBe(0);
  expect(await countOf(lab.frontdesk)).toBe(2);

  const answered = { labId: lab.id, kind: 'booking_new', targetId: 'booking-b' };
  await transact(world.deps, (tx) => settleNotifications(tx, answered));
  expect(await countOf(lab.frontdesk)).toBe(1);
});

test('notifications are cleared away after 30 days', async ({ world, lab }) => {
  await send(world, lab, 'payout', 'old');
  world.clock.advanceMinutes(29 * 24 * 60);
  await send(world, lab, 'payout', 'recent');
  world.clock.advanceMinutes(2 * 24 * 60);
  await world.tidy();

  expect(await feedOf(lab.owner)).toMatchObject([{ targetId: 'recent' }]);
});
