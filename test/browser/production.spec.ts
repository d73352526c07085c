import { glucose } from '../support/catalogue';
import { createEnvironment } from '../support/environment';
import { codeSentTo } from '../support/lab';
import { pdfSaying } from '../support/pdfs';
import { startProduction } from '../support/production';
import { startSmtp } from '../support/smtp';
import { button, choose, field, openTab, shown } from './support/controls';
import { expect, test as base } from './support/fixtures';

/** The built server and app on an empty database, with a mail server of their own. */
const test = base.extend({
  world: async ({}, provide) => {
    const { env, remove } = await createEnvironment();
    const mailbox = await startSmtp();
    const server = await startProduction({ ...env, SMTP_URL: mailbox.url });
    await provide({ ...server, mailbox });
    await server.stop();
    await Promise.all([mailbox.close(), remove()]);
  },
});

test('a booking becomes a report and a paid bill on the production build', async ({
  world,
  browser,
}) => {
  test.slow();
  const { url, network, anyone, mailbox } = world;
  const phones = [];
  async function signInByCode(email) {
    const page = await browser.newPage();
    phones.push(page);
    await page.goto(url);
    await field(page, 'Email or phone').fill(email);
    await button(page, 'Send me a code instead').click();
    await field(page, 'Six-digit code').fill(await codeSentTo(mailbox, email));
    return page;
  }

  await network.ok.put('/network/labs/lakeview', {
    name: 'Lakeview Diagnostics',
    gstin: '29AAGCB7383J1Z4',
    stateCode: '29',
    commissionPct: '0.10',
    owner: { name: 'Anita Rao', email: 'anita@lakeview.example' },
  });
  await network.ok.put('/network/bookings/first', {
    labId: 'lakeview',
    type: 'center',
    patientName: 'Meera Iyer',
    patientPhoneMasked: '98XXXXXX21',
    tests: [glucose],
    slotStart: new Date().toISOString(),
    amount: '200.00',
  });

  const owner = await signInByCode('anita@lakeview.example');
  await openTab(owner, 'More');
  await button(owner, /^Staff/).click();
  for (const [name, email, role] of [
    ['Priya Shetty', 'priya@lakeview.example', 'Front desk'],
    ['Arun Nair', 'arun@lakeview.example', 'Technician'],
  ]) {
    await button(owner, 'Add staff').click();
    await field(owner, 'Name').fill(name);
    await field(owner, 'Email').fill(email);
    await owner.getByRole('radio', { name: role }).click();
    await button(owner, 'Add and invite').click();
    await expect(button(owner, new RegExp(`${name}.*${role}`))).toBeVisible();
  }

  const desk = await signInByCode('priya@lakeview.example');
  await button(desk, 'Accept').click();

  const bench = await signInByCode('arun@lakeview.example');
  await button(bench, 'Receive sample, Meera Iyer').click();
  await button(bench, 'Verify quality, Meera Iyer').click();
  await button(bench, 'Pass 1 tube').click();
  await button(bench, 'Start processing, Meera Iyer').click();
  await button(bench, 'Complete QC, Meera Iyer').click();
  await field(bench, 'Glucose').fill('92');
  await button(bench, 'Complete QC').click();
  const report = await pdfSaying('Meera Iyer: glucose 92 mg/dL');
  const chooser = bench.waitForEvent('filechooser');
  await button(bench, 'Upload PDF').click();
  await (
    await chooser
  ).setFiles({ name: 'meera.pdf', mimeType: 'application/pdf', buffer: report });
  await button(bench, 'Upload report').click();
  await expect(shown(bench, 'Report uploaded')).toBeVisible();

  await openTab(desk, 'Dues');
  await button(desk, /^Collect from Meera Iyer/).click();
  await choose(desk, 'UPI');
  await field(desk, 'UPI reference').fill('700712345678');
  await button(desk, 'Record ₹200.00').click();
  await button(desk, 'Done').click();
  await expect(shown(desk, 'No dues')).toBeVisible();

  const booking = await network.ok.get('/network/bookings/first');
  expect(booking).toMatchObject({ status: 'accepted', respondedBy: 'Priya Shetty', stage: 'done' });
  expect(await anyone.ok.get(booking.reportUrl)).toEqual(report);
  await Promise.all(phones.map((phone) => phone.close()));
});
