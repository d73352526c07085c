import { expect, onTestFinished, test } from 'vitest';
import { signInByCode } from '../../../test/support/lab';
import { startWorld } from '../../../test/support/world';

async function start(env) {
  const world = await startWorld({ env });
  onTestFinished(world.stop);
  const guess = async (forwardedFor) => {
    const body = { identifier: `${crypto.randomUUID()}@lab.example`, code: '123456' };
    const headers = { 'X-Forwarded-For': forwardedFor };
    return (await world.anyone.post('/auth/otp/verify', body, headers)).status;
  };
  const guesses = (count, forwardedFor) =>
    Promise.all(Array.from({ length: count }, (_, n) => guess(forwardedFor(n))));
  return { world, guess, guesses };
}

test('an address is limited by its failures alone, whatever header it sends', async () => {
  const { world, guess, guesses } = await start();
  const lab = await world.createLab();
  expect(new Set(await guesses(199, (n) => `203.0.113.${n}`))).toEqual(new Set([401]));
  for (let n = 0; n < 10; n++) await signInByCode(world, lab.owner.email);

  expect(await guess('198.51.100.1')).toBe(401);
  expect(await guess('198.51.100.2')).toBe(429);
});

test('behind a named proxy, the limit falls on the client that the proxy saw', async () => {
  const { guess, guesses } = await start({ TRUSTED_PROXIES: '127.0.0.0/8' });
  await guesses(200, (n) => `203.0.113.${n}, 198.51.100.1`);

  expect(await guess('198.51.100.1')).toBe(429);
  expect(await guess('198.51.100.2')).toBe(401);
});
