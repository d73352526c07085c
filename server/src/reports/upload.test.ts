import { readdir, rename, rm, writeFile } from 'node:fs/promises';
import { expect } from 'vitest';
import { keyed, multipart } from '../../../test/support/client';
import { test } from '../../../test/support/fixtures';
import { pdfOfSize, pdfSaying } from '../../../test/support/pdfs';

const upload = (person, order, bytes, fields = {}, headers = {}) =>
  person.post(`/orders/${order.id}/report`, multipart(bytes, 'scan.bin', fields), headers);

/** The media folder holds exactly the files that versions point to. */
async function expectNoStrays(world) {
  const entries = await readdir(world.env.MEDIA_DIR, { recursive: true, withFileTypes: true });
  const files = entries.filter((entry) => entry.isFile()).map(({ name }) => name);
  const keys = (await world.sql('select key from report_versions')).map(({ key }) => key);
  expect(files.sort()).toEqual(keys.sort());
}

test('10,485,760 bytes finish the order and come back whole, and one more is refused', async ({
  world,
  lab,
}) => {
  const order = await lab.order({}, 'qc');
  const over = await upload(lab.technician, order, await pdfOfSize(10_485_761, 'Meera Iyer'));
  expect([over.status, over.body.error.message]).toEqual([413, expect.stringContaining('10 MB')]);

  const pdf = await pdfOfSize(10_485_760, 'Meera Iyer');
  const { body } = await upload(lab.technician, order, pdf);
  expect(body).toMatchObject({
    stage: 'done',
    reports: [{ version: 1, status: 'current', releasedByName: 'Arun Nair', notice: null }],
  });
  const { url } = await lab.frontdesk.ok.get(`/media/${body.reportKey}`);
  const file = await world.anyone.get(url);
  expect([file.headers.get('content-type'), file.body.equals(pdf)]).toEqual([
    'application/pdf',
    true,
  ]);
  const { items } = await lab.frontdesk.ok.get('/notifications');
  expect(items[0]).toMatchObject({ kind: 'report_ready', targetId: order.id });
});

test('content decides what is a PDF, and a refusal names its cause', async ({ world, lab }) => {
  const order = await lab.order({}, 'qc');
  const pdf = await pdfSaying('Meera Iyer');
  for (const [bytes, cause] of [
    [Buffer.alloc(0), 'empty'],
    [Buffer.from('<html>Report</html>'), 'not a PDF'],
    [pdf.subarray(0, -20), 'end is missing'],
    [Buffer.concat([pdf, Buffer.from('20 0 obj\n<< /Type')]), 'end is missing'],
    [Buffer.from('%PDF-1.7\nnothing of the kind\n%%EOF'), 'cannot be opened'],
    [await pdfSaying('Meera Iyer', { userPassword: 'birthday' }), 'password-locked'],
  ]) {
    const { status, body } = await upload(lab.technician, order, bytes);
    expect([status, body.error?.message]).toEqual([422, expect.stringContaining(cause)]);
  }
  const padded = Buffer.concat([Buffer.from('print job\n'.repeat(60)), pdf, Buffer.alloc(4096)]);
  const editLocked = await pdfSaying('Meera Iyer', { ownerPassword: 'no editing' });
  for (const bytes of [padded, editLocked]) {
    expect((await upload(lab.technician, order, bytes)).body.reports[0].notice).toBeNull();
  }
  await expectNoStrays(world);
});

test('only a technician or owner of the lab uploads, and only after QC', async ({ world, lab }) => {
  const order = await lab.order({}, 'processing');
  const pdf = await pdfSaying('Meera Iyer');
  const people = [lab.technician, lab.frontdesk, (await world.createLab()).owner];
  const answers = await Promise.all(people.map((person) => upload(person, order, pdf)));
  expect(answers.map(({ body }) => body.error.code)).toEqual([
    'STEP_NOT_ALLOWED',
    'ROLE_FORBIDDEN',
    'NOT_FOUND',
  ]);
});

test("another patient's PDF waits for confirmation, and one that names nobody does not", async ({
  world,
  lab,
}) => {
  const meera = await lab.order({}, 'qc');
  const ravi = await lab.order({ patientName: 'Ravi K' }, 'qc');
  await (await world.createLab()).order({ patientName: 'Farah Khan' });
  const nameless = await pdfSaying('Farah Khan');
  expect((await upload(lab.technician, ravi, nameless)).body.reports[0].notice).toContain(
    'could not be found',
  );

  for (const pdf of [await pdfSaying(['Cover', 'RAVI K']), await pdfSaying(ravi.id), nameless]) {
    const { body } = await upload(lab.technician, meera, pdf);
    expect(body.error).toEqual({
      code: 'REPORT_MISMATCH',
      message: expect.stringContaining('Ravi K'),
    });
  }
  const { body } = await upload(lab.technician, meera, nameless, { confirm: 'true' });
  expect(body.reports).toMatchObject([{ notice: expect.stringContaining('after a warning') }]);
  await expectNoStrays(world);
});

test('replays, repeats and races on two servers never double a version', async ({ world, lab }) => {
  const order = await lab.order({}, 'qc');
  const senders = [lab.technician, lab.technician.at(await world.addServer()), lab.technician];
  const [first, key] = [await pdfSaying('Meera Iyer'), keyed()];
  const replays = await Promise.all(senders.map((sender) => upload(sender, order, first, {}, key)));
  replays.push(await upload(lab.technician, order, first));
  expect(replays.map(({ body }) => body.reports.length)).toEqual([1, 1, 1, 1]);

  const race = await Promise.all(
    senders.map(async (sender) =>
      upload(sender, order, await pdfSaying('Meera Iyer'), { after: '1' }),
    ),
  );
  expect(race.map(({ body }) => body.error?.handledBy ?? 'won').sort()).toEqual([
    'Arun Nair',
    'Arun Nair',
    'won',
  ]);
  expect((await upload(lab.technician, order, first, {}, key)).body).toEqual(replays[0].body);
  const { reports, history } = await lab.owner.ok.get(`/orders/${order.id}`);
  expect(reports.map(({ status }) => status)).toEqual(['current', 'replaced']);
  expect(history.at(-1).step).toBe('report_replaced');
  await expectNoStrays(world);
});

test('an unwritable media folder changes nothing, and the retry works', async ({ world, lab }) => {
  const order = await lab.order({}, 'qc');
  const [pdf, key, folder] = [await pdfSaying('Meera Iyer'), keyed(), world.env.MEDIA_DIR];
  await rename(folder, `${folder}-away`);
  await writeFile(folder, '');
  const refused = await upload(lab.technician, order, pdf, {}, key);
  await rm(folder);
  await rename(`${folder}-away`, folder);

  expect([refused.status, refused.body.error.message]).toEqual([
    503,
    expect.stringContaining('cannot store'),
  ]);
  expect(await lab.owner.ok.get(`/orders/${order.id}`)).toMatchObject({ stage: 'qc', reports: [] });
  expect((await upload(lab.technician, order, pdf, {}, key)).body.stage).toBe('done');
});

test('a file that a crashed server left behind is cleared away', async ({ world }) => {
  await world.sql(`insert into staged_files values ('left.pdf', now() - interval '2 hours')`);
  await world.deps.media.put('left.pdf', await pdfSaying('Meera Iyer'));
  await world.tidy();
  await expectNoStrays(world);
});

test("links are for the lab's own staff, and fail when altered or expired", async ({
  world,
  lab,
}) => {
  const { body } = await upload(
    lab.technician,
    await lab.order({}, 'qc'),
    await pdfSaying('Meera Iyer'),
  );
  expect((await (await world.createLab()).owner.get(`/media/${body.reportKey}`)).status).toBe(404);
  const { url } = await lab.owner.ok.get(`/media/${body.reportKey}`);
  for (const altered of [
    url.slice(0, -1),
    url.split('?')[0],
    url.replace('expires=1', 'expires=2'),
    url.replace('/view/', '/review/'),
  ]) {
    expect((await world.anyone.get(altered)).body.error.code).toBe('LINK_INVALID');
  }
  world.clock.advanceMinutes(9);
  expect((await world.anyone.get(url)).status).toBe(200);
  world.clock.advanceMinutes(2);
  expect((await world.anyone.get(url)).body.error.message).toContain('expired');
});

test.for([
  [encodeURIComponent('मीरा CBC (2).pdf'), 'मीरा CBC (2).pdf'],
  ['HbA1c 6%AC final.pdf', 'HbA1c 6%AC final.pdf'],
])('a file sent as %s is named %s', async ([sent, fileName], { lab }) => {
  const { id } = await lab.order({}, 'qc');
  const form = multipart(await pdfSaying('Meera Iyer'), sent);
  const { reports } = await lab.technician.ok.post(`/orders/${id}/report`, form);
  expect(reports).toMatchObject([{ fileName }]);
});
