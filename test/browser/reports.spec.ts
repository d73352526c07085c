import { glucose } from '../support/catalogue';
import { pdfOfSize, pdfSaying } from '../support/pdfs';
import { button } from './support/controls';
import { expect, test } from './support/fixtures';

const MB = 1024 * 1024;
const pagesOf = (page, title) =>
  page.frameLocator(`iframe[title="${title}"]`).getByRole('document', { name: 'Pages' });

async function pick(page, label, name, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles({ name, mimeType: 'application/pdf', buffer });
}

test('Acceptance 6: Report upload', async ({ lab, phoneOf }) => {
  const { id } = await lab.order({}, 'qc');
  const page = await phoneOf(lab.technician, `orders/${id}/report`);
  const uploads = [];
  page.on('request', (request) => request.url().endsWith('/report') && uploads.push(request));

  await pick(page, 'Upload PDF', 'large.pdf', await pdfOfSize(12 * MB, 'Meera Iyer'));
  await expect(page.getByRole('alert')).toContainText('must be 10 MB or less');
  await pick(page, 'Choose another PDF', 'meera.pdf', await pdfOfSize(2 * MB, 'Meera Iyer'));
  await expect(page.getByText('2.0 MB', { exact: true })).toBeVisible();
  await button(page, 'Upload report').click();

  await expect(page.getByText('Report uploaded')).toBeVisible();
  expect((await lab.owner.ok.get(`/orders/${id}`)).stage).toBe('done');
  expect(uploads).toHaveLength(1);
  await page.getByRole('button', { name: /Version 1/ }).click();
  await expect(pagesOf(page, 'Report')).toContainText('Meera Iyer');
});

test("another patient's PDF goes through only once it is confirmed", async ({ lab, phoneOf }) => {
  const { id } = await lab.order({}, 'qc');
  await lab.order({ patientName: 'Ravi K' });
  const page = await phoneOf(lab.technician, `orders/${id}/report`);
  const pdf = await pdfSaying('Patient: Ravi K');
  await pick(page, 'Upload PDF', 'ravi.pdf', pdf);

  await button(page, 'Upload report').click();
  await expect(page.getByText('Is this Meera Iyer’s report?')).toBeVisible();
  await button(page, 'Do not upload').click();
  await expect(page.getByRole('alert')).toContainText('seems to be for Ravi K');
  expect((await lab.owner.ok.get(`/orders/${id}`)).stage).toBe('qc');

  await pick(page, 'Choose another PDF', 'ravi.pdf', pdf);
  await button(page, 'Upload report').click();
  await button(page, 'Upload anyway').click();
  await expect(page.getByText('uploaded here after a warning')).toBeVisible();
});

test('an upload needs a connection, and can be retried after a failure', async ({
  lab,
  phoneOf,
}) => {
  const { id } = await lab.order({ tests: [{ ...glucose, name: 'Culture', params: [] }] }, 'qc');
  const page = await phoneOf(lab.technician, `orders/${id}/report`);
  await expect(page.getByText('Culture has no values to print')).toBeVisible();
  await expect(button(page, 'Release report')).toBeHidden();
  await pick(page, 'Upload PDF', 'scan.pdf', await pdfSaying('No name here'));

  await page.context().setOffline(true);
  await expect(page.getByText('Report upload needs a connection')).toBeVisible();
  await expect(button(page, 'Upload report')).toBeDisabled();
  await page.context().setOffline(false);

  await page.route('**/report', (route) => route.abort(), { times: 1 });
  await button(page, 'Upload report').click();
  await button(page, 'Retry upload').click();
  await expect(page.getByText('name could not be found')).toBeVisible();
  expect((await lab.owner.ok.get(`/orders/${id}`)).reports).toHaveLength(1);
});

test('a report is released in one tap, and amended after a correction', async ({
  lab,
  phoneOf,
}) => {
  await lab.order({ patientName: 'Ravi K' }, 'processing');
  const { id } = await lab.order({ patientAge: 34, patientSex: 'female' }, 'qc');
  const page = await phoneOf(lab.technician, `orders/${id}/report`);
  await expect(pagesOf(page, 'Report preview')).toContainText('PREVIEW');
  await button(page, 'Release report').click();
  await expect(page.getByText('Report released')).toBeVisible();
  await expect(button(page, 'Next sample')).toBeVisible();

  const results = [{ paramKey: 'glucose', value: '107' }];
  await lab.owner.ok.post(`/orders/${id}/results`, { results, reason: 'Typing slip' });
  await expect(page.getByText('This report is outdated')).toBeVisible();
  await expect(button(page, 'Share report')).toBeHidden();

  await button(page, 'Replace report').click();
  await expect(pagesOf(page, 'Report preview')).toContainText('107');
  await expect(button(page, 'Release report')).toBeDisabled();
  await page.getByLabel('Reason for replacing').fill('Glucose corrected');
  await button(page, 'Release report').click();
  await expect(page.getByRole('button', { name: /Version 1/ })).toContainText('Replaced');

  await page.getByRole('button', { name: /Version 2/ }).click();
  await expect(pagesOf(page, 'Report')).toContainText('Reason: Glucose corrected');
  const download = page.waitForEvent('download');
  await button(page, 'Share report').click();
  expect((await download).suggestedFilename()).toBe(`Report-${id}-v2.pdf`);
});

test('a report waits for a correction that is still on the phone', async ({ lab, phoneOf }) => {
  const { id } = await lab.order({}, 'qc');
  const page = await phoneOf(lab.technician, `orders/${id}/results`);
  const held = new Promise((resolve) => void page.route('**/results', resolve, { times: 1 }));
  await page.getByLabel('Reason for the correction').fill('Misread');
  await page.getByRole('textbox', { name: 'Glucose' }).fill('87');
  await button(page, 'Upload report').click();

  await expect(page.getByText('The preview follows in a moment.')).toBeVisible();
  await expect(button(page, 'Release report')).toBeDisabled();
  await (await held).continue();
  await expect(pagesOf(page, 'Report preview')).toContainText(/Glucose\s*87/);
  await expect(button(page, 'Release report')).toBeEnabled();
});

test('a withdrawn report leaves the screen at front desk', async ({ lab, phoneOf }) => {
  const { id } = await lab.order({}, 'qc');
  await lab.technician.ok.post(`/orders/${id}/report/generate`);
  const desk = await phoneOf(lab.frontdesk, `orders/${id}/report/1`);
  await expect(pagesOf(desk, 'Report')).toContainText('Meera Iyer');

  const page = await phoneOf(lab.technician, `orders/${id}/report`);
  await button(page, 'Withdraw').click();
  await expect(button(page, 'Withdraw report')).toBeDisabled();
  await page.getByLabel('Reason', { exact: true }).fill('Samples were swapped');
  await button(page, 'Withdraw report').click();

  await expect(page.getByRole('button', { name: /Version 1/ })).toContainText(
    'Samples were swapped',
  );
  await expect(desk.getByText('This report was withdrawn')).toBeVisible();
  await expect(desk.locator('iframe')).toHaveCount(0);
  await expect(button(desk, 'Share report')).toBeHidden();
});

test('labels open for several orders at once', async ({ lab, phoneOf }) => {
  const [first, second] = [await lab.order(), await lab.order({ patientName: 'Ravi K' })];
  const page = await phoneOf(lab.technician, `orders/${first.id},${second.id}/labels`);
  await expect(pagesOf(page, 'Tube labels')).toContainText(/Meera Iyer.*Ravi K/);
});
