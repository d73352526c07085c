import { expect, vi } from 'vitest';
import { test } from '../../../test/support/fixtures';
import { logins } from '../../logins';
import { createCaller } from '../caller';
import { callerFor, openLabs } from './cast';
import { createChance } from './chance';
import { inventBooking } from './patients';
import { seed } from './seed';

test('a later start survives an interrupted set-up and changed passwords', async ({ world }) => {
  const { url, deps, clock } = world;
  const network = createCaller(url, world.env.NETWORK_API_KEY);
  await openLabs(deps.db, network, callerFor(url, logins.owner));
  const staff = await world.sql('select * from staff order by id');
  await openLabs(deps.db, network, callerFor(url, logins.owner));
  expect(await world.sql('select * from staff order by id')).toEqual(staff);

  clock.advanceMinutes(-120);
  await world.network.ok.put(
    '/network/bookings/last',
    inventBooking(createChance(1), +clock.now()),
  );
  await world.sql('update accounts set password_hash = null');
  const warn = vi.spyOn(console, 'warn').mockImplementation(() => {});

  await seed(url, deps, clock);
  expect(warn).toHaveBeenCalledExactlyOnceWith(expect.stringContaining('/auth/login answered 401'));
  expect(Math.abs(clock.now() - Date.now())).toBeLessThan(60_000);
});
