import { readdir } from 'node:fs/promises';
import { serverPath } from '@vialdesk/server/paths';
import { expect } from 'vitest';
import { freeAddress } from '../support/environment';
import { listenAs } from '../support/events';
import { cash, pay } from '../support/money';
import { launch } from '../support/production';
import { test } from './support/site';

test('two servers start and migrate an empty database at once', async ({ site }) => {
  // Holding the lock until both wait for it makes sure that they do meet.
  await site.sql(`select pg_advisory_lock(hashtext('vialdesk migrations'))`);
  const starting = Promise.all([site.addServer(), site.addServer()]);
  await site.writesAreWaiting(2);
  await site.sql('select pg_advisory_unlock_all()');

  for (const { anyone } of await starting) {
    expect(await anyone.ok.get('/health')).toEqual({ status: 'ok' });
  }
  const files = (await readdir(serverPath('migrations'))).filter((name) => name.endsWith('.sql'));
  expect(await site.sql('select from drizzle.__drizzle_migrations')).toHaveLength(files.length);
  expect(await site.sql('select from accounts')).toEqual([]);
});

test('SIGTERM finishes the requests under way, ends streams and takes no more', async ({
  site,
}) => {
  const server = await site.addServer();
  const lab = await site.createLab(server);
  const order = await lab.order();
  const stream = await listenAs(lab.owner, server.url);
  const release = await site.holdWritesTo('payments');
  const paying = pay(lab.frontdesk, order, cash('700'));
  await site.writesAreWaiting(1);

  const stopping = server.stop('SIGTERM');
  await expect.poll(() => stream.ended).toBe(true);
  await expect.poll(() => server.anyone.get('/health').catch(() => 'refused')).toBe('refused');
  await release();

  expect(await paying).toMatchObject({ amount: '700.00' });
  expect(await stopping).toBe(0);
  expect(await site.sql('select paid from orders')).toEqual([{ paid: '700.00' }]);
});

test('a server that cannot start says why in one line', async ({ site }) => {
  async function failureWith(settings) {
    const server = launch({ ...site.env, ...(await freeAddress()), ...settings });
    expect(await server.exitCode).toBe(1);
    return server.output;
  }

  expect(await failureWith({ MEDIA_DIR: undefined, TOKEN_SECRET: 'short', PORT: '70000' })).toBe(
    'Vialdesk cannot start: PORT must be a port number; ' +
      'TOKEN_SECRET must be at least 32 characters long; MEDIA_DIR is not set.\n',
  );
  site.database.down();
  expect(await failureWith({})).toMatch(
    /^Vialdesk cannot start: PostgreSQL cannot be reached.*\n$/,
  );
});
