import { readFile } from 'node:fs/promises';
import { button } from './support/controls';
import { expect, test } from './support/fixtures';

async function exportedLines(page) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export CSV').click(),
  ]);
  return (await readFile(await file.path(), 'utf8')).split('\r\n').slice(0, -1);
}

test('Acceptance 9: GST split', async ({ lab, phoneOf }) => {
  const page = await phoneOf(lab.owner, 'money');
  await lab.order({ amount: '1000.00', prepaid: '400.00' });
  await page.getByRole('radio', { name: 'Today, ₹1,000.00' }).click();
  await expect(page.getByRole('group', { name: 'Revenue', exact: true })).toContainText(
    /Collected ₹400.00.*Outstanding ₹600.00/,
  );
  await expect(page.getByRole('img', { name: /^Revenue by day: .*₹1,000.00/ })).toBeVisible();

  await button(page, 'Ledger').click();
  await expect(page.getByText('Commission₹100.00CGST₹9.00SGST₹9.00')).toBeVisible();
  await expect(page.getByRole('button', { name: /Meera Iyer.*Net ₹882.00/ })).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'GST').click();
  await expect(page.getByRole('group', { name: 'Totals' })).toContainText('Total GST₹18.00');
  expect((await exportedLines(page))[1]).toMatch(/^\d{4}-\d\d,100.00,9.00,9.00,0.00$/);
});

test('Acceptance 12: CSV export', async ({ lab, phoneOf }) => {
  const names = ['Meera Iyer', 'Ravi K', 'முருகன்'];
  for (const patientName of names) await lab.order({ patientName });
  const page = await phoneOf(lab.owner, 'ledger');
  await expect(page.getByText('3 entries')).toBeVisible();

  const [header, ...rows] = await exportedLines(page);
  expect(header).toMatch(/^\ufeffid,orderId,date,gross,commission,taxable,cgst,sgst,igst,net/);
  expect(rows.map((row) => row.split(',').at(-1)).reverse()).toEqual(names);

  await page.getByRole('radio', { name: 'Dates' }).click();
  await page.getByLabel('To', { exact: true }).fill('2020-01-31');
  await expect(page.getByText('No entries for these dates')).toBeVisible();
  await button(page, 'Export CSV').click();
  await expect(page.getByText('Nothing to export')).toBeVisible();
});

test('revenue that could not be refreshed says so', async ({ lab, phoneOf }) => {
  const page = await phoneOf(lab.owner, 'money');
  await expect(page.getByRole('radio', { name: 'Today, ₹0.00' })).toBeVisible();
  await page.route('**/revenue', (route) => route.fulfill({ json: {} }));
  await lab.order({ amount: '700' });
  await expect(button(page, /This may be out of date/)).toBeVisible();

  await page.unroute('**/revenue');
  await lab.order({ amount: '300' });
  await expect(page.getByRole('radio', { name: 'Today, ₹1,000.00' })).toBeVisible();
  await expect(button(page, /This may be out of date/)).toBeHidden();
});

test('a new lab sees zeros, and then its first payout as it is posted', async ({
  world,
  lab,
  phoneOf,
}) => {
  const page = await phoneOf(lab.owner, 'money');
  await expect(page.getByRole('radio', { name: /, ₹0.00$/ })).toHaveCount(3);
  for (const [report, total] of Object.entries({ Ledger: 'Net₹0.00', GST: 'Total GST₹0.00' })) {
    await button(page, report).click();
    await expect(page.getByRole('group', { name: 'Totals' })).toContainText(total);
    await button(page, 'Back').click();
  }
  await button(page, 'Settlements').click();
  await expect(page.getByText('No payouts yet')).toBeVisible();

  await world.network.ok.put(`/network/settlements/${lab.id}-1`, {
    labId: lab.id,
    periodFrom: '2026-12-01',
    periodTo: '2026-12-07',
    amount: '112480.00',
    status: 'paid',
    bankRef: 'N4821',
  });
  await expect(page.getByText('₹1,12,480.00', { exact: true })).toBeVisible();
  await expect(page.getByText('Bank reference N4821')).toBeVisible();
  expect(await exportedLines(page)).toHaveLength(2);
});
