import { readdir, rename, rm, writeFile } from 'node:fs/promises';
import { expect } from 'vitest';
import { codeIn } from '../../dev/server/stand-ins/mailbox';
import { keyed, multipart } from '../support/client';
import { listenAs } from '../support/events';
import { upi } from '../support/money';
import { pdfSaying } from '../support/pdfs';
import { test } from './support/site';

const unavailable = (message) => ({
  status: 503,
  body: { error: { code: 'UNAVAILABLE', message: expect.stringContaining(message) } },
});

test('with the database down a write says so and leaves nothing, and then it recovers', async ({
  site,
}) => {
  const server = await site.addServer();
  const { frontdesk, technician, order } = await site.createLab(server);
  const { id } = await order({}, 'processing');
  const stream = await listenAs(technician, server.url);
  const key = keyed();
  const pay = () => frontdesk.post('/payments', { orderId: id, ...upi('700', 'UTR987') }, key);
  const results = [{ paramKey: 'glucose', value: '620.25', ackNote: 'Rang Dr Menon' }];

  // The order is already locked by the time that the payment waits for its table.
  const release = await site.holdWritesTo('payments');
  const caught = [pay()];
  await site.writesAreWaiting(1);
  caught.push(technician.post(`/orders/${id}/results`, { results }));
  await site.writesAreWaiting(2);
  site.database.down();
  await release();

  const answers = await Promise.all([
    ...caught,
    server.anyone.get('/health'),
    server.anyone.post('/auth/login', { identifier: frontdesk.email, password: 'open sesame' }),
    frontdesk.get('/orders?q=Meera'),
  ]);
  for (const answer of answers) expect(answer).toMatchObject(unavailable('its database'));
  expect(await site.sql('select paid, results from orders')).toEqual([
    { paid: '0.00', results: [] },
  ]);

  const { resyncs } = stream;
  site.database.up();
  expect((await pay()).body).toMatchObject({
    amount: '700.00',
    receiptNo: expect.stringMatching(/01$/),
  });
  await technician.ok.post(`/orders/${id}/results`, { results });
  expect((await server.anyone.get('/health')).status).toBe(200);
  await expect.poll(() => stream.resyncs).toBeGreaterThan(resyncs);

  expect(await server.stop()).toBe(0);
  expect(server.output).toContain('request failed');
  const codes = site.mailbox.messages.map(codeIn).filter(Boolean);
  expect(server.output).not.toMatch(new RegExp(`"(${codes.join('|')})`));
  expect(server.output).not.toMatch(
    /Meera|Priya|Menon|620\.25|UTR987|sesame|\.example|eyJ|postgres:/,
  );
  expect(server.output).not.toContain(site.env.NETWORK_API_KEY);
});

test('with mail down a code is refused, and an escalation waits until it is back', async ({
  site,
}) => {
  const server = await site.addServer();
  const { owner, book } = await site.createLab(server);
  const askForCode = () => server.anyone.post('/auth/otp/request', { identifier: owner.email });
  const escalations = () => site.mailbox.messages.filter(({ subject }) => /expire/.test(subject));
  const queued = () =>
    site.sql(`select failures > 0 as failed from queued_mail where subject ~ 'expire'`);

  site.smtp.down();
  expect(await askForCode()).toMatchObject(unavailable('Codes cannot be sent'));
  await book({ createdAt: new Date(Date.now() - 11 * 60_000).toISOString() });
  await expect.poll(queued).toEqual([{ failed: true }]);
  expect(escalations()).toEqual([]);

  site.smtp.up();
  expect((await askForCode()).status).toBe(200);
  await site.sql('update queued_mail set send_at = queued_at');
  await expect.poll(queued).toEqual([]);
  expect(escalations()).toMatchObject([{ to: owner.email }]);
  await server.logged('mail not sent, will retry');
  expect(server.output).not.toContain(owner.email);
});

test('with the media folder gone an upload says so and changes nothing, and then it recovers', async ({
  site,
}) => {
  const server = await site.addServer();
  const { technician, order } = await site.createLab(server);
  const before = await order({}, 'qc');
  const form = multipart(await pdfSaying('Meera Iyer'), 'Meera Iyer.pdf');
  const key = keyed();
  const upload = () => technician.post(`/orders/${before.id}/report`, form, key);
  const folder = site.env.MEDIA_DIR;

  await rename(folder, `${folder}-away`);
  await writeFile(folder, '');
  const refused = await upload();
  await rm(folder);
  await rename(`${folder}-away`, folder);
  expect(refused).toMatchObject(unavailable('cannot store files'));
  expect(await technician.ok.get(`/orders/${before.id}`)).toEqual(before);

  const { body: after } = await upload();
  expect(after).toMatchObject({ stage: 'done', reports: [{ version: 1 }] });
  expect(await readdir(`${folder}/${after.reportKey.slice(0, 2)}`)).toEqual([after.reportKey]);
  const { url } = await technician.ok.get(`/media/${after.reportKey}`);
  await server.anyone.ok.get(url);

  await server.stop();
  expect(server.output).toMatch(/ENOTDIR.*request failed/);
  expect(server.output).not.toMatch(/Meera|signature/);
});
