import { readFile } from 'node:fs/promises';
import { dayOf, plusDays } from '@vialdesk/domain/calendar';
import { readBarcodes } from 'zxing-wasm/reader';
import { cash, familyOrders, pay, upi } from '../support/money';
import { readPdf } from '../support/read-pdf';
import { button, choose, field, group, shown } from './support/controls';
import { expect, test } from './support/fixtures';

test('exact cash takes two taps from Dues, and its receipt can be shared', async ({
  lab,
  phoneOf,
}) => {
  const order = await lab.order({ amount: '700' });
  const page = await phoneOf(lab.frontdesk, 'dues');

  await button(page, /^Collect from Meera Iyer/).click();
  await button(page, 'Record ₹700.00').click();
  await expect(shown(page, 'Payment recorded')).toBeVisible();
  const { payments } = await lab.owner.ok.get(`/orders/${order.id}`);
  expect(payments).toMatchObject([{ method: 'cash', amount: '700.00' }]);

  const download = page.waitForEvent('download');
  await button(page, 'Share').click();
  const [sheet] = await readPdf(await readFile(await (await download).path()));
  expect(sheet.text).toContain('Seven Hundred Rupees Only');
  await button(page, 'Done').click();
  await expect(shown(page, 'No dues')).toBeVisible();
});

test('no money moves on a double tap, or under a reference already typed', async ({
  lab,
  phoneOf,
}) => {
  await familyOrders(lab);
  const page = await phoneOf(lab.owner, 'dues');
  // At this height, Record opens exactly where the first row's Collect was.
  const { x, y, height } = await button(page, /^Collect from Meera/).boundingBox();
  await page.setViewportSize({ width: 390, height: Math.round(y + height + 12) });
  await page.mouse.dblclick(x + 10, y + height / 2, { delay: 40 });

  await choose(page, 'UPI');
  await field(page, 'UPI reference').fill('700712345678');
  await button(page, 'Add another order').click();
  await button(page.getByRole('dialog'), /^Karthik/).click();
  await expect(group(page, 'Summary')).toContainText('Collecting₹1,200.00Due after this₹800.00');
  expect((await lab.owner.ok.get('/cash')).cash).toBe('0.00');
});

test('Acceptance 8: Payment limit', async ({ lab, phoneOf }) => {
  const order = await lab.order({ amount: '1200.00' });
  await pay(lab.owner, order, cash(500));
  const page = await phoneOf(lab.frontdesk, `orders/${order.id}`);
  await button(page, 'Collect ₹700.00').click();

  await field(page, 'Amount').fill('800');
  await button(page, 'Record ₹800.00').click();
  await expect(shown(page, /₹800.00 is more than the balance of ₹700.00/)).toBeVisible();

  await field(page, 'Amount').fill('700');
  await choose(page, 'UPI');
  await button(page, 'Record ₹700.00').click();
  await expect(shown(page, 'Enter the UPI reference.')).toBeVisible();
  expect((await lab.owner.ok.get(`/orders/${order.id}`)).paid).toBe('500.00');

  await field(page, 'UPI reference').fill('UTR123');
  await button(page, 'Record ₹700.00').click();
  await button(page, 'Done').click();
  await expect(group(page, 'Payment')).toContainText('Due₹0.00');
  await expect(group(page, 'Payment')).toContainText('Ref. UTR123');
});

test('Acceptance 11: Offline queue', async ({ lab, phoneOf }) => {
  const order = await lab.order({ amount: '700' });
  const page = await phoneOf(lab.frontdesk, 'dues');
  await expect(group(page, 'Outstanding')).toContainText('₹700.00');
  await page.context().setOffline(true);

  await field(page, 'Search').fill('meer');
  await expect(shown(page, /only the dues saved on this device/)).toBeVisible();
  await button(page, /^Collect from Meera Iyer/).click();
  await field(page, 'Amount').fill('300');
  await button(page, 'Record ₹300.00').click();
  await expect(shown(page, '₹300.00 pending sync')).toBeVisible();
  await expect(group(page, 'Outstanding')).toContainText('₹400.00');
  expect((await lab.owner.ok.get(`/orders/${order.id}`)).paid).toBe('0.00');

  await button(page, /^Collect from Meera Iyer/).click();
  await expect(field(page, 'Amount')).toHaveValue('400.00');
  await button(page, 'Cancel').click();

  await page.context().setOffline(false);
  await expect(shown(page, '₹300.00 pending sync')).toBeHidden();
  await expect(button(page, /^Meera Iyer/)).toContainText('₹400.00');
  await expect(group(page, 'Outstanding')).toContainText('₹400.00');
  expect((await lab.owner.ok.get(`/orders/${order.id}`)).paid).toBe('300.00');
});

test('a family pays three orders by a scanned UPI code and cash, with change', async ({
  lab,
  phoneOf,
}) => {
  await lab.owner.ok.patch('/lab', { upiId: 'sunrise@okaxis' });
  const orders = await familyOrders(lab);
  const page = await phoneOf(lab.frontdesk, `collect/${orders[0].id}`);
  for (const { patientName } of orders.slice(1)) {
    await button(page, 'Add another order').click();
    await button(page.getByRole('dialog'), new RegExp(patientName)).click();
  }
  await expect(field(page, 'Amount')).toHaveValue('2450.00');
  await choose(page, 'UPI');
  await field(page, 'Amount').fill('1,500');

  await expect(shown(page, 'Scan to pay ₹1,500.00')).toBeVisible();
  const [code] = await readBarcodes(
    await page.getByRole('img', { name: 'UPI QR code' }).screenshot(),
  );
  expect(code.text).toMatch(/^upi:\/\/pay\?/);
  expect(Object.fromEntries(new URL(code.text).searchParams)).toEqual({
    pa: 'sunrise@okaxis',
    pn: 'Sunrise Diagnostics',
    am: '1500.00',
    cu: 'INR',
    tr: expect.stringContaining(orders[0].id.replace('-', '')),
    tn: orders.map((order) => order.id).join(' '),
  });

  await field(page, 'UPI reference').fill('700712345678');
  await button(page, 'Add a method').click();
  await expect(field(group(page, 'Payment 2'), 'Amount')).toHaveValue('950.00');
  await field(page, 'Cash given').fill('1000');
  await expect(shown(page, 'Give back ₹50.00')).toBeVisible();
  await field(page, 'Cash given').press('Enter');

  await expect(group(page, 'Received')).toContainText('Cash ₹950.00 · UPI ₹1,500.00');
  await expect(group(page, 'Karthik Iyer')).toContainText(/UPI₹300\.00.*Cash₹500\.00/s);
  expect((await lab.owner.ok.get('/dues')).items).toEqual([]);
});

test('a card number never leaves the phone, and a used reference warns', async ({
  lab,
  phoneOf,
}) => {
  const order = await lab.order();
  const { receiptNo } = await pay(lab.owner, order, upi(300));
  const page = await phoneOf(lab.frontdesk, `collect/${order.id}`);
  const sent = [];
  page.on('request', (request) => sent.push(request.postData()));

  await choose(page, 'UPI');
  await field(page, 'UPI reference').fill('700712345678');
  await expect(shown(page, `This reference is already on receipt ${receiptNo}.`)).toBeVisible();

  await choose(page, 'Card');
  await field(page, 'Approval code or slip reference').fill('4111 1111 1111 1111');
  await button(page, 'Record ₹900.00').click();
  await expect(shown(page, /Never enter a card number/)).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('4111 1111');

  await field(page, 'Approval code or slip reference').fill('A12345');
  await field(page, 'Last four digits').fill('1111');
  await button(page, 'Record ₹900.00').click();
  await expect(shown(page, /Ref. A12345 · card ending 1111/)).toBeVisible();
  expect(sent.join()).not.toContain('4111 1111');
});

test('a cheque is recorded, bounces, and the owner reopens its due', async ({ lab, phoneOf }) => {
  await lab.order({ patientName: 'Suresh Patil', amount: '2400' });
  const today = dayOf(Date.now());
  const desk = await phoneOf(lab.frontdesk, 'dues');
  await button(desk, /^Collect from Suresh/).click();
  await choose(desk, 'Cheque');
  await field(desk, 'Cheque number').fill('004512');
  await field(desk, 'Reference').fill('HDFC Bank');
  await desk.getByLabel('Cheque date').fill(plusDays(today, -100));
  await expect(shown(desk, /more than three months old/)).toBeVisible();
  await desk.getByLabel('Cheque date').fill(today);
  await button(desk, 'Record ₹2,400.00').click();
  await expect(shown(desk, 'Uncleared')).toBeVisible();
  await button(desk, 'Done').click();

  await button(desk, 'Cheques').click();
  await button(desk, 'Mark deposited').click();
  await choose(desk, 'Deposited 1');
  await expect(button(desk, 'Mark cleared')).toBeVisible();
  await button(desk, 'Bounced').click();
  await field(desk, 'Note (optional)').fill('Insufficient funds');
  await button(desk, 'Mark bounced').click();
  await expect(shown(desk, 'No cheques with the bank')).toBeVisible();

  const owner = await phoneOf(lab.owner, 'notifications');
  await button(owner, /Cheque 004512 bounced/).click();
  await button(owner, 'Reverse ₹2,400.00').click();

  await desk.goBack();
  await expect(button(desk, /^Suresh Patil/)).toContainText(/Cheque bounced.*₹2,400\.00/);
});
