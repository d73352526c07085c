import { once } from 'node:events';
import { createServer } from 'node:http';
import { json, text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { codeIn } from '../../../dev/server/stand-ins/mailbox';
import { createClient } from '../../../test/support/client';
import { startWorld } from '../../../test/support/world';
import { transact } from '../db/transact';
import { createLogger } from '../log';
import { queueMail } from './queue';
import { createGatewaySms } from './sms-gateway';
import { createSmtpMail } from './smtp';

let world, mails, texts, logged, smtpUp;

const smtp = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onConnect: (_session, done) => done(smtpUp ? null : new Error('Down for maintenance')),
  onData: (stream, _session, done) => text(stream).then((raw) => (mails.push(raw), done())),
});
const gateway = createServer(async (request, response) => {
  texts.push(await json(request));
  response.end();
});

beforeAll(async () => {
  await Promise.all([smtp, gateway].map((one) => once(one.listen(0, '127.0.0.1'), 'listening')));
  world = await startWorld({
    mail: createSmtpMail(`smtp://127.0.0.1:${smtp.server.address().port}`, 'desk@network.example'),
    sms: createGatewaySms(`http://127.0.0.1:${gateway.address().port}`),
    log: createLogger('info', { write: (line) => (logged += line) }),
  });
});
beforeEach(() => {
  [mails, texts, logged, smtpUp] = [[], [], '', true];
  world.clock.reset();
});
afterAll(async () => {
  await world.stop();
  smtp.close();
  gateway.close();
});

const note = { to: 'anita@lab.example', subject: 'Hello\r\nBcc: x@lab.example', text: 'A note' };
const queue = () => transact(world.deps, (tx) => queueMail(tx, note));
const arrival = (take) => vi.waitUntil(take, { timeout: 10_000 });

test('queued mail goes only if its transaction commits, and a subject adds no header', async () => {
  const rolledBack = transact(world.deps, async (tx) => {
    await queueMail(tx, note);
    throw new Error('refused');
  });
  await expect(rolledBack).rejects.toThrow('refused');
  await queue();
  await Promise.all([world.sweep(), world.sweep(), world.sweep()]);

  expect(mails).toEqual([expect.stringContaining('From: desk@network.example')]);
  expect(mails[0]).not.toMatch(/^Bcc:/m);
});

test('mail waits out a mail server that is down, and then goes once', async () => {
  smtpUp = false;
  await queue();
  for (let round = 0; round < 7; round++) {
    world.clock.advanceMinutes(5);
    await world.sweep();
  }
  smtpUp = true;
  await world.sweep();
  expect(mails).toEqual([]);

  world.clock.advanceMinutes(5);
  await world.sweep();
  await world.sweep();
  expect(mails).toHaveLength(1);
  expect(logged).not.toContain(note.to);
});

test('mail is given up after three days', async () => {
  await queue();
  world.clock.advanceMinutes(3 * 24 * 60 + 1);
  await world.tidy();
  await world.sweep();
  expect(mails).toEqual([]);
});

test('asking for a code says when mail is down, even for an unknown account', async () => {
  smtpUp = false;
  const answer = await world.anyone.post('/auth/otp/request', { identifier: 'no@lab.example' });
  expect(answer.status).toBe(503);
  expect(answer.body.error.message).toMatch(/Codes cannot be sent right now/);
});

test('codes go by SMTP and by SMS, where a phone alone will do, and are never logged', async () => {
  const secrets = [];
  async function signIn(identifier, takeText) {
    await world.anyone.ok.post('/auth/otp/request', { identifier });
    const code = codeIn({ text: await arrival(takeText) });
    const tokens = await world.anyone.ok.post('/auth/otp/verify', { identifier, code });
    secrets.push(identifier, `"${code}`, tokens.accessToken, tokens.refreshToken);
    return createClient(world.url, tokens.accessToken);
  }
  await world.network.ok.put('/network/labs/lotus', {
    name: 'Lotus Labs',
    gstin: '29AAGCB7383J1Z4',
    stateCode: '29',
    commissionPct: 0.1,
    owner: { name: 'Lata', email: 'lata@lab.example' },
  });
  const owner = await signIn('lata@lab.example', () => mails.pop()?.split('\r\n\r\n')[1]);
  await owner.ok.post('/staff', { name: 'Bela', role: 'technician', phone: '98450 00000' });
  await world.sweep();
  expect(texts.pop()).toEqual({ to: '+919845000000', text: expect.stringContaining('Lotus Labs') });

  const bela = await signIn('9845000000', () => texts.pop()?.text);
  expect((await bela.ok.get('/me')).staff).toMatchObject({ name: 'Bela', email: null });
  expect(logged).toContain('/auth/otp/verify');
  for (const secret of secrets) expect(logged).not.toContain(secret);
});
