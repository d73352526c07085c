import { expect } from 'vitest';
import { keyed } from '../../../test/support/client';
import { listenAs } from '../../../test/support/events';
import { test } from '../../../test/support/fixtures';
import { signInByCode } from '../../../test/support/lab';

const labChange = expect.objectContaining({ topic: 'lab' });
const moveLab = (lab, address = '12, MG Road') => lab.owner.ok.patch('/lab', { address });

test('a change on one server reaches a stream on another, also after the database connection was cut', async ({
  world,
  lab,
}) => {
  const stream = await listenAs(lab.technician, await world.addServer());
  const listeners = `from pg_stat_activity where datname = current_database() and query ~ '^(listen|select 1$)'`;
  await expect.poll(() => world.sql(`select pid ${listeners}`)).toHaveLength(2);

  const booking = await lab.book();
  await expect.poll(() => stream.changes).toContainEqual({ topic: 'bookings', id: booking.id });

  const { resyncs } = stream;
  await world.sql(`select pg_terminate_backend(pid) ${listeners}`);
  await expect.poll(() => stream.resyncs).toBeGreaterThan(resyncs);

  const order = await lab.frontdesk.ok.post(`/bookings/${booking.id}/accept`);
  await expect.poll(() => stream.changes).toContainEqual({ topic: 'orders', id: order.id });
  expect(stream.ended).toBe(false);
});

test("a stream hears nothing of another lab, or of a colleague's notifications", async ({
  world,
  lab,
}) => {
  const other = await world.createLab();
  const stream = await listenAs(lab.technician, world.url);
  await other.book();
  await lab.frontdesk.ok.post('/notifications/read-all');
  await moveLab(lab);

  await expect.poll(() => stream.changes).toContainEqual(labChange);
  expect(stream.changes).toHaveLength(1);
});

test('deactivation ends an open stream, and a role change is announced on it', async ({
  world,
  lab,
}) => {
  const { id } = lab.technician;
  const stream = await listenAs(lab.technician, world.url);

  await lab.owner.ok.patch(`/staff/${id}`, { role: 'frontdesk' });
  await moveLab(lab);
  await expect.poll(() => stream.changes).toContainEqual(labChange);
  expect(stream.changes).toContainEqual({ topic: 'staff', id });

  await lab.owner.ok.patch(`/staff/${id}`, { active: false });
  await expect.poll(() => stream.ended).toBe(true);
});

test("signing out ends that sign-in's stream and no other", async ({ world, lab }) => {
  const { accessToken, refreshToken } = await signInByCode(world, lab.technician.email);
  const leaving = await listenAs({ token: () => accessToken }, world.url);
  const staying = await listenAs(lab.technician, world.url);

  await world.anyone.ok.post('/auth/logout', { refreshToken });
  await expect.poll(() => leaving.ended).toBe(true);
  await moveLab(lab);
  await expect.poll(() => staying.changes).toContainEqual(labChange);
});

test('a stream says nothing more once its token has expired', async ({ world, lab }) => {
  const stream = await listenAs(lab.technician, world.url);
  world.clock.advanceMinutes(16);
  await lab.book();

  await expect.poll(() => stream.ended).toBe(true);
  expect(stream.changes).toEqual([]);
});

test('a phone can ask which of its writes were applied, within its own lab', async ({
  world,
  lab,
}) => {
  const [applied, refused, unsent] = [0, 1, 2].map(() => crypto.randomUUID());
  const path = `/bookings/${(await lab.book()).id}/accept`;
  await lab.frontdesk.ok.post(path, {}, keyed(applied));
  await lab.owner.post(path, {}, keyed(refused));

  const keys = [applied, refused, unsent];
  const stranger = (await world.createLab()).owner;
  expect(await lab.frontdesk.ok.post('/writes/applied', { keys })).toEqual({ keys: [applied] });
  expect(await stranger.ok.post('/writes/applied', { keys })).toEqual({ keys: [] });
});
