import { expect, vi } from 'vitest';
import { bloodCount, electrolytes, glucose } from '../../../test/support/catalogue';
import { test } from '../../../test/support/fixtures';
import { readPdf } from '../../../test/support/read-pdf';

const release = (person, { id }, body = {}) => person.post(`/orders/${id}/report/generate`, body);
const correct = (person, { id }, ...results) =>
  person.ok.post(`/orders/${id}/results`, { reason: 'Rerun', results });
const pagesAt = async (person, path) =>
  readPdf(await person.ok.get((await person.ok.get(path)).url));

async function releasedPages(person, order, body = {}) {
  return pagesAt(person, `/media/${(await release(person, order, body)).body.reportKey}`);
}

test('a report prints values as typed, with flags in words and a line to countersign', async ({
  lab,
}) => {
  const options = [
    { value: 'Nil', flag: 'normal' },
    { value: '2+', flag: 'high' },
  ];
  const params = [
    { key: 'LDL', unit: 'mg/dL', refHigh: '100' },
    { key: 'CRP', unit: 'mg/L', refHigh: '5' },
    { key: 'Albumin', unit: '', kind: 'choice', options },
    { key: 'Pus', unit: '/hpf', kind: 'text', refLow: '0', refHigh: '5' },
    { key: 'Casts', unit: '/lpf', kind: 'text' },
  ];
  const order = await lab.order(
    { tests: [electrolytes, bloodCount, { ...glucose, params }], referrerName: 'Dr Menon' },
    'processing',
  );
  const values = {
    sodium: '118',
    potassium: '6.90',
    haemoglobin: '11',
    platelets: '1,50,000',
    basophils: '0',
    LDL: '130',
    CRP: '<5',
    Albumin: '2+',
    Pus: '2-4',
    Casts: 'Hyaline 1-2, granular 0-1',
  };
  const results = Object.entries(values).map(([paramKey, value]) => ({
    paramKey,
    value,
    ackNote: 'Rerun agrees',
  }));
  await correct(lab.technician, order, ...results, {
    paramKey: 'chloride',
    notPerformed: 'No reagent',
  });
  await lab.technician.ok.post(`/orders/${order.id}/steps`, { step: 'complete_qc' });

  const [{ text }] = await releasedPages(lab.technician, order);
  for (const line of [
    'Sunrise Diagnostics',
    'Referred by Dr Menon',
    'Sodium 118 mmol/L 135–145 Critical low',
    'Potassium 6.90 mmol/L 3.5–5.1 Critical high',
    'Chloride Not performed: No reagent',
    'Basophils 0 %',
    'LDL 130 mg/dL up to 100 High CRP <5 mg/L up to 5 Albumin 2+ Nil Abnormal',
    'Pus 2-4 /hpf 0–5',
    'Casts Hyaline 1-2, granular 0-1 Unit: /lpf',
  ]) {
    expect(text).toContain(line);
  }
  expect(text).toMatch(/Released by Arun Nair, Technician .* IST Countersigned by/);
  expect(text).not.toMatch(/signatory|preview|amended/i);
});

test('a preview is marked and unsigned, and only the person who releases signs', async ({
  lab,
}) => {
  await lab.owner.ok.patch(`/staff/${lab.owner.id}`, {
    qualification: 'MD (Pathology)',
    registrationNo: 'KMC 48213',
  });
  const order = await lab.order({}, 'qc');
  const [preview] = await pagesAt(lab.owner, `/orders/${order.id}/report/preview`);
  expect(preview.text).toContain('PREVIEW');
  expect(preview.text).not.toContain('Anita Rao');
  expect(await preview.scan()).toEqual([order.id]);

  expect((await releasedPages(lab.technician, order))[0].text).not.toContain('Anita Rao');
  expect((await release(lab.technician, order)).body.reports).toHaveLength(1);
  const [{ text }] = await releasedPages(lab.owner, order, { reason: 'Signed copy' });
  expect(text).toContain('Anita Rao MD (Pathology) · Reg. no. KMC 48213 Authorised signatory');
  expect(text).toMatch(/Amended laboratory report.*replaces version 1.*Reason: Signed copy/);
});

test('80 parameters for लक्ष्मी: nothing overlaps, and every page names her and its number', async ({
  lab,
}) => {
  const names = [
    'Mean corpuscular haemoglobin concentration, calculated',
    'முருகன் లక్ష్మీ ਸਿੰਘ ≥',
    'Urea',
  ];
  const params = Array.from({ length: 80 }, (_, n) => ({
    key: `p${n}`,
    name: `#${n}# ${names[n % 3]}`,
    unit: 'mL/min/1.73m²',
    refLow: '150000',
    refHigh: '410000',
  }));
  const order = await lab.order(
    { patientName: 'Mrs.लक्ष्मी', tests: [{ ...glucose, params }] },
    'qc',
  );
  const pages = await releasedPages(lab.technician, order);

  expect(pages.flatMap(({ text }) => text.match(/#\d+#/g))).toHaveLength(80);
  pages.forEach(({ text, boxes }, index) => {
    expect(text.replaceAll(' ', '')).toContain('Mrs.लक्ष्मी');
    expect(text).toContain(`Page ${index + 1} of ${pages.length}`);
    const overlap = (a, b) =>
      a !== b &&
      a.y < b.y + b.height &&
      b.y < a.y + a.height &&
      a.x < b.x + b.width - 1 &&
      b.x < a.x + a.width - 1;
    // Indian scripts stack their letters on purpose.
    const latin = boxes.filter(({ str }) => /\w/.test(str));
    expect(latin.filter((a) => boxes.some((b) => overlap(a, b)))).toEqual([]);
    expect(boxes.filter(({ x, y, width }) => x < 35 || x + width > 560 || y < 24)).toEqual([]);
  });
});

test('nothing is released over a panic value without its note, or over a conflict', async ({
  lab,
}) => {
  const order = await lab.order({}, 'qc');
  await correct(lab.technician, order, { paramKey: 'glucose', value: '620' });
  expect((await release(lab.technician, order)).body.error.message).toContain('needs a note');
  await correct(lab.owner, order, { paramKey: 'glucose', value: '62', seen: ['70'] });
  expect((await release(lab.technician, order)).body.error.message).toContain('differing values');
});

test('nothing is released from a value that changed after the preview or during drawing', async ({
  world,
  lab,
}) => {
  const order = await lab.order({}, 'qc');
  const { basis } = await lab.technician.ok.get(`/orders/${order.id}/report/preview`);
  await correct(lab.owner, order, { paramKey: 'glucose', value: '80' });
  expect((await release(lab.technician, order, { basis })).body.error.code).toBe('CONFLICT');

  const { run } = world.deps.documents;
  vi.spyOn(world.deps.documents, 'run').mockImplementationOnce(async (...job) => {
    await correct(lab.owner, order, { paramKey: 'glucose', value: '90' });
    return run(...job);
  });
  expect((await release(lab.technician, order)).body.error.code).toBe('CONFLICT');
  expect((await releasedPages(lab.technician, order))[0].text).toMatch(/Glucose 90.*Version 1/);
});

test("a version's links and QR page follow it from current to outdated, replaced or withdrawn", async ({
  world,
  lab,
}) => {
  const order = await lab.order({}, 'qc');
  async function issue() {
    const { reportKey } = (await release(lab.technician, order)).body;
    const [page] = await pagesAt(lab.frontdesk, `/media/${reportKey}`);
    const qr = (await page.scan()).find((code) => code.startsWith(world.url));
    const view = await lab.frontdesk.ok.get(`/media/${reportKey}`);
    const share = await lab.frontdesk.ok.get(`/media/${reportKey}?purpose=share`);
    const { reportUrl } = await world.network.ok.get(`/network/bookings/${order.bookingId}`);
    const state = async () => [
      /<h1>.* (\w+)<\/h1>/.exec(await world.anyone.ok.get(qr))[1],
      ...(await Promise.all(
        [view.url, share.url, reportUrl].map(async (url) => (await world.anyone.get(url)).status),
      )),
    ];
    return { reportKey, qr, state };
  }

  const first = await issue();
  expect(await first.state()).toEqual(['current', 200, 200, 200]);
  const { body, headers } = await world.anyone.get(first.qr);
  expect(String(body)).toContain('M. I.');
  expect(String(body)).not.toMatch(/Meera|Iyer|Glucose|mg\/dL/);
  expect(headers.get('content-security-policy')).toContain("default-src 'none'");
  expect((await world.anyone.get(`${first.qr}x`)).status).toBe(404);

  await correct(lab.technician, order, { paramKey: 'glucose', value: '90' });
  expect(await first.state()).toEqual(['outdated', 200, 403, 403]);
  const second = await issue();
  expect(await first.state()).toEqual(['replaced', 200, 403, 403]);

  const withdraw = (person, reason) =>
    person.post(`/orders/${order.id}/report/withdraw`, { reason });
  expect((await withdraw(lab.technician, ' ')).status).toBe(422);
  expect((await withdraw(lab.technician, 'Wrong sample')).body.reports[0]).toMatchObject({
    status: 'withdrawn',
    withdrawnByName: 'Arun Nair',
    withdrawalReason: 'Wrong sample',
  });
  expect((await withdraw(lab.owner, 'Wrong sample')).body.error.handledBy).toBe('Arun Nair');
  expect(await second.state()).toEqual(['withdrawn', 403, 403, 403]);
  expect((await lab.frontdesk.ok.get('/notifications')).items[0].kind).toBe('report_withdrawn');
  expect((await lab.technician.get(`/media/${second.reportKey}`)).status).toBe(409);
  expect((await lab.frontdesk.get(`/media/${second.reportKey}?purpose=review`)).status).toBe(403);
  expect(await pagesAt(lab.technician, `/media/${second.reportKey}?purpose=review`)).toHaveLength(
    1,
  );
});

test('labels are a 50 × 25 mm page for each tube, and a scan finds the order', async ({
  world,
  lab,
}) => {
  const first = await lab.order({ tests: [electrolytes, bloodCount] });
  const second = await lab.order({
    patientName: 'Venkatanarasimharajuvaripeta Subramaniam Lakshminarayanan',
  });
  const path = `/labels?orders=${second.id},${first.id}`;
  const pages = await pagesAt(lab.frontdesk, path);

  expect(pages.map(({ size }) => size)).toEqual(Array(3).fill([50, 25]));
  expect(pages[0].text).toContain(second.patientName);
  const scanned = (await Promise.all(pages.map((page) => page.scan()))).flat();
  expect(scanned).toEqual([...second.tubes, ...first.tubes].map(({ barcode }) => barcode));
  expect((await lab.technician.ok.get(`/orders?q=${scanned[2]}`)).items).toMatchObject([
    { id: first.id },
  ]);
  expect((await (await world.createLab()).owner.get(path)).status).toBe(404);
});
