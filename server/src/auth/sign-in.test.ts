import { describe, expect } from 'vitest';
import { test } from '../../../test/support/fixtures';
import { codeSentTo, signInByCode } from '../../../test/support/lab';

const password = 'rack of nine tubes';
const times = (count, call) => Promise.all(Array.from({ length: count }, (_, n) => call(n)));
const countOf = (answers, status) => answers.filter((answer) => answer.status === status).length;
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

const login = (world, identifier, typed = password) =>
  world.anyone.post('/auth/login', { identifier, password: typed });
const verify = (world, identifier, code) =>
  world.anyone.post('/auth/otp/verify', { identifier, code });

async function askForCode(world, identifier, to = identifier) {
  const seen = world.mailbox.messages.length;
  await world.anyone.ok.post('/auth/otp/request', { identifier });
  return codeSentTo(world.mailbox, to, seen);
}

describe('codes', () => {
  test('a code works once, even when it is sent many times at once', async ({ world, lab }) => {
    const code = await askForCode(world, lab.owner.email);
    expect(JSON.stringify(await world.sql('select code_hash from sign_in_codes'))).not.toContain(
      code,
    );
    const answers = await times(8, () => verify(world, lab.owner.email, code));
    expect([countOf(answers, 200), countOf(answers, 401)]).toEqual([1, 7]);
  });

  test('a code lasts five minutes', async ({ world, lab }) => {
    const early = await askForCode(world, lab.owner.email);
    const late = await askForCode(world, lab.technician.email);
    world.clock.advanceMinutes(4);
    const spaced = `${early.slice(0, 3)} ${early.slice(3)}`;
    expect((await verify(world, lab.owner.email, spaced)).status).toBe(200);
    world.clock.advanceMinutes(1);
    expect((await verify(world, lab.technician.email, late)).status).toBe(401);
  });

  test.for([
    [4, 200],
    [5, 401],
    [30, 401],
  ])(
    'after %i wrong tries at once the right code gives %i',
    async ([wrong, status], { world, lab }) => {
      const code = await askForCode(world, lab.owner.email);
      await times(wrong, () => verify(world, lab.owner.email, otherThan(code)));
      expect((await verify(world, lab.owner.email, code)).status).toBe(status);
    },
  );

  test('without SMS, a code asked for by phone goes to the email', async ({ world, lab }) => {
    await lab.owner.ok.patch(`/staff/${lab.technician.id}`, { phone: '98450 11111' });
    const code = await askForCode(world, '+91 98450 11111', lab.technician.email);
    expect((await verify(world, '098450-11111', code)).status).toBe(200);
  });

  test('an unknown account is answered just like a known one', async ({ world, lab }) => {
    const seen = world.mailbox.messages.length;
    async function story(identifier) {
      const answers = [await login(world, identifier), await verify(world, identifier, '123456')];
      for (let n = 0; n < 6; n++) {
        answers.push(await world.anyone.post('/auth/otp/request', { identifier }));
      }
      return answers.map(({ status, body }) => ({ status, body }));
    }
    const unknown = await story('nobody@lab.example');
    expect(world.mailbox.messages).toHaveLength(seen);
    expect(unknown.map(({ status }) => status)).toEqual([401, 401, 200, 200, 200, 200, 200, 429]);
    expect(await story(lab.owner.email)).toEqual(unknown);
  });
});

describe('passwords', () => {
  test('a password is kept as Argon2id and works with any spelling of the identifier', async ({
    world,
  }) => {
    const owner = { name: 'Anita Rao', email: 'owner@lab.example', phone: '9845000000' };
    const lab = await world.createLab({ owner });
    await lab.owner.ok.post('/me/password', { password });
    for (const typed of [' Owner@Lab.example ', '+91 98450 00000', '098450-00000']) {
      expect((await login(world, typed)).status).toBe(200);
    }
    expect((await login(world, owner.email, 'something else')).status).toBe(401);
    const [stored] = await world.sql('select password_hash from accounts order by 1');
    expect(stored.password_hash).toMatch(/^\$argon2id\$/);
  });

  test('changing one takes the old one, and ends the other sign-ins', async ({ world, lab }) => {
    await lab.owner.ok.post('/me/password', { password });
    const other = (await login(world, lab.owner.email)).body;
    const { accessToken } = (await login(world, lab.owner.email)).body;
    const headers = { Authorization: `Bearer ${accessToken}` };
    const change = (currentPassword) =>
      world.anyone.post('/me/password', { password: 'a newer password', currentPassword }, headers);

    expect((await change()).body.error.field).toBe('currentPassword');
    expect((await change('a guess')).status).toBe(422);
    expect((await change(password)).status).toBe(204);
    expect((await world.anyone.get('/me', undefined, headers)).status).toBe(200);
    expect((await world.anyone.post('/auth/refresh', other)).status).toBe(401);
    expect((await login(world, lab.owner.email)).status).toBe(401);
  });

  test('a code sign-in can replace a forgotten one for 15 minutes', async ({ world, lab }) => {
    await lab.owner.ok.post('/me/password', { password: 'soon forgotten' });
    await lab.owner.ok.post('/me/password', { password });
    const tokens = await signInByCode(world, lab.owner.email);
    world.clock.advanceMinutes(16);
    const { accessToken } = await world.anyone.ok.post('/auth/refresh', tokens);
    const headers = { Authorization: `Bearer ${accessToken}` };
    const late = await world.anyone.post('/me/password', { password: 'a passer-by' }, headers);
    expect(late.status).toBe(422);
    expect((await login(world, lab.owner.email)).status).toBe(200);
  });

  test('ten wrong ones stop passwords for that account alone, and codes still work', async ({
    world,
    lab,
  }) => {
    await lab.owner.ok.post('/me/password', { password });
    await lab.frontdesk.ok.post('/me/password', { password });
    const answers = await times(14, () => login(world, lab.owner.email, 'a guess'));
    expect([countOf(answers, 401), countOf(answers, 429)]).toEqual([10, 4]);
    expect((await login(world, lab.owner.email)).body.error).toEqual({
      code: 'TOO_MANY_TRIES',
      message: 'Too many tries. Try again in 15 minutes.',
    });
    expect((await login(world, lab.frontdesk.email)).status).toBe(200);
    expect(await signInByCode(world, lab.owner.email)).toHaveProperty('accessToken');
  });
});

test('a partner with no staff record is told so, until a lab adds them', async ({ world, lab }) => {
  const email = 'ravi@field.example';
  await world.network.ok.put('/network/accounts/ravi', { email });
  const refused = await verify(world, email, await askForCode(world, email));
  expect(refused).toMatchObject({
    status: 403,
    body: { error: { code: 'NOT_STAFF', message: 'This account is not linked to a center.' } },
  });

  await lab.owner.ok.post('/staff', { name: 'Ravi K', role: 'technician', email });
  await world.network.ok.put('/network/accounts/ravi', { email });
  expect(await signInByCode(world, email)).toHaveProperty('accessToken');
});

test('tidying clears spent codes, limits and sign-ins, and leaves live ones', async ({
  world,
  lab,
}) => {
  const code = await askForCode(world, lab.owner.email);
  await world.tidy();
  expect((await verify(world, lab.owner.email, code)).status).toBe(200);

  await askForCode(world, lab.owner.email);
  world.clock.advanceMinutes(31 * 24 * 60);
  await world.tidy();
  for (const table of ['sign_in_codes', 'rate_limits', 'sessions']) {
    expect(await world.sql(`select * from ${table}`)).toEqual([]);
  }
});
