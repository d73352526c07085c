import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { multipart } from '../support/client';
import { raiseDisposal } from '../support/disposals';
import { test } from '../support/fixtures';
import { pdfSaying } from '../support/pdfs';
import { startWorld } from '../support/world';

/** The fields that outside programs rely on. */
const model = {
  lab: 'id name gstin stateCode verified verifiedAt slaAcceptMinutes commissionPct',
  staff: 'id labId authSubject name role active pushToken',
  booking: `id labId type patientName patientPhoneMasked tests slotStart address amount createdAt
    respondBy status rejectReason respondedBy`,
  order: `id bookingId labId patientName stage sampleStatus receivedAt tatDueAt results reportKey
    reportUploadedAt amount paid history`,
  result: 'paramKey value flag ackNote',
  event: 'step at staffId note',
  payment: 'id orderId amount method reference chequeNo chequeDate recordedBy recordedAt receiptNo',
  entry: 'id orderId date gross commission taxable cgst sgst igst net',
  settlement: 'id periodFrom periodTo amount status bankRef paidAt',
  disposal: `id labId requesterName item quantity unit category reason photoKeys status decidedBy
    decisionNote createdAt`,
  alert: 'id kind orderId createdAt resolvedAt',
  notification: 'id staffId kind title body targetType targetId read createdAt',
};

test('a client may send numbers, nulls, extra fields and any Content-Type', async ({
  world,
  lab,
}) => {
  const plain = (caller, verb) => (path, body) =>
    caller.ok[verb](path, { ...body, source: 'crm' }, { 'Content-Type': 'text/plain' });
  const [put, post] = [plain(world.network, 'put'), plain(lab.owner, 'post')];
  const first = async (path) => (await lab.owner.ok.get(path)).items[0];
  const seen = await lab.owner.ok.patch('/me', { pushToken: null });

  const terms = { stateCode: 29, commissionPct: 0.1, slaAcceptMinutes: '20', verified: null };
  expect(await put(`/network/labs/${lab.id}`, { ...seen.lab, ...terms })).toMatchObject({
    slaAcceptMinutes: 20,
    verified: true,
  });
  const param = {
    key: 'glu',
    unit: 'mg/dL',
    refLow: 70,
    refHigh: 100,
    critLow: null,
    critHigh: 500,
  };
  const optional = 'address createdAt prepaid patientRef patientSex referrerName callbackPhone';
  seen.booking = await put('/network/bookings/B%2F1', {
    ...Object.fromEntries(optional.split(' ').map((name) => [name, null])),
    labId: lab.id,
    type: 'center',
    patientName: 'Meera Iyer',
    patientPhoneMasked: '98******21',
    patientAge: '42',
    tests: [{ code: 'GLU', name: 'Glucose', price: 1200, tatHours: '4', params: [param] }],
    slotStart: '2027-01-08T09:30:00.123456+05:30',
    amount: 1200,
  });
  expect(seen.booking).toMatchObject({ id: 'B/1', amount: '1200.00', status: 'pending' });

  const { id } = await lab.owner.ok.post('/bookings/B%2F1/accept', 'null');
  const take = (step) => post(`/orders/${id}/steps`, { step, note: null, reason: null });
  for (const step of ['receive', 'verify', 'start']) await take(step);
  for (const ackNote of [null, 'Rang Dr Menon']) {
    await post(`/orders/${id}/results`, { results: [{ paramKey: 'glu', value: 620, ackNote }] });
  }
  await take('complete_qc');
  const form = multipart(await pdfSaying('Meera Iyer'), 'a.pdf', { reason: '', confirm: 'false' });
  await lab.owner.ok.post(`/orders/${id}/report`, form);
  seen.order = await post(`/orders/${id}/report/generate`, { reason: null });
  [[seen.result], [seen.event]] = [seen.order.results, seen.order.history];
  expect(seen.result).toMatchObject({ value: '620', flag: 'panic' });

  // Bytes are sent with no Content-Type at all, and these begin with a byte-order mark.
  const tender = {
    amount: 500.5,
    method: 'cash',
    reference: null,
    chequeNo: null,
    chequeDate: null,
  };
  const paying = await fetch(`${world.url}/payments`, {
    method: 'POST',
    headers: { authorization: `bearer ${lab.owner.token()}` },
    body: Buffer.from(`\ufeff${JSON.stringify({ orderId: id, ...tender })}`),
  });
  seen.payment = await paying.json();
  expect(await first('/dues?from=&to=&cursor=&page=1')).toMatchObject({ balance: '699.50' });

  const payout = {
    periodFrom: '2027-01-01',
    periodTo: '2027-01-07',
    amount: 882,
    status: 'scheduled',
  };
  seen.settlement = await put('/network/settlements/1', {
    labId: lab.id,
    ...payout,
    bankRef: null,
    paidAt: null,
  });
  const disposal = await raiseDisposal(world, lab, ['gold'], { quantity: 2.5 });
  seen.disposal = await post(`/disposals/${disposal.id}/decide`, {
    decision: 'approved',
    note: null,
  });
  seen.entry = await first('/ledger');
  seen.alert = await first('/alerts');
  [seen.notification] = (await post('/notifications/read-all')).items;
  expect(seen.notification.read).toBe(true);

  for (const [kind, fields] of Object.entries(model)) {
    expect(Object.keys(seen[kind]), kind).toEqual(expect.arrayContaining(fields.split(/\s+/)));
  }
});

test('every page carries security headers, and no answer of the API is cached', async () => {
  const webRoot = await mkdtemp(join(tmpdir(), 'vialdesk-web-'));
  await writeFile(join(webRoot, 'index.html'), '<!doctype html>');
  const { anyone, stop } = await startWorld({ webRoot });
  onTestFinished(() => Promise.all([stop(), rm(webRoot, { recursive: true })]));

  for (const path of ['/', '/app/orders/ORD-1', '/viewer/', '/r/unknown']) {
    expect(Object.fromEntries((await anyone.get(path)).headers), path).toMatchObject({
      'content-type': expect.stringContaining('text/html'),
      'content-security-policy': expect.stringContaining("base-uri 'none'"),
      'strict-transport-security': expect.stringContaining('max-age'),
      'referrer-policy': 'no-referrer',
      'x-content-type-options': 'nosniff',
    });
  }
  expect((await anyone.get('/me')).headers.get('cache-control')).toBe('no-store');
});
