import { expect } from 'vitest';
import { listenAs } from '../support/events';
import { test } from './support/site';

test('a change in one process reaches a stream in another, also after a database outage', async ({
  site,
}) => {
  const [writer, reader] = await Promise.all([site.addServer(), site.addServer()]);
  const { frontdesk, book } = await site.createLab(writer);
  const stream = await listenAs(frontdesk, reader.url);
  const before = await book();
  await expect.poll(() => stream.changes).toContainEqual({ topic: 'bookings', id: before.id });

  const { resyncs } = stream;
  site.database.down();
  await reader.logged('change feed lost');
  site.database.up();
  await expect.poll(() => stream.resyncs).toBeGreaterThan(resyncs);

  const after = await book();
  await expect.poll(() => stream.changes).toContainEqual({ topic: 'bookings', id: after.id });
});
