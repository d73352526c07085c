import { cash, familyOrders, pay, upi } from '../support/money';
import { button, field, group, inOneMoment, shown } from './support/controls';
import { expect, test } from './support/fixtures';

test('a handover that is ₹50 short is kept with its note and confirmed', async ({
  lab,
  phoneOf,
}) => {
  const order = await lab.order();
  await pay(lab.frontdesk, order, cash(700));
  await pay(lab.frontdesk, order, upi(500));
  const owner = await phoneOf(lab.owner, 'handovers');
  await expect(group(owner, 'Cash with staff')).toContainText('₹700.00');

  const desk = await phoneOf(lab.frontdesk, 'cash');
  await expect(group(desk, 'Your collections')).toContainText('Cash₹700.00UPI₹500.00');
  await button(desk, 'Count and hand over').click();
  await field(desk, 'Counted cash').fill('650');
  await button(desk, 'Hand over').click();
  await expect(shown(desk, /The count is ₹50.00 short/)).toBeVisible();
  await field(desk, 'Note').fill('Gave the wrong change');
  await button(desk, 'Hand over').click();
  await expect(group(desk, 'Your collections')).toContainText('Cash₹0.00');

  // Wherever the second tap of a double tap lands, it neither answers nor closes the dialog.
  await button(owner, 'Confirm').hover();
  await inOneMoment(owner, async () => {
    for (const name of ['Confirm', 'Confirm handover', 'Cancel']) {
      await button(owner, name).click({ force: true });
    }
    await owner.mouse.click(4, 4);
  });
  await expect(button(owner, 'Confirm handover')).toBeEnabled();
  expect((await lab.owner.ok.get('/handovers')).items).toMatchObject([{ confirmedAt: null }]);

  await button(owner, 'Confirm handover').click();
  await expect(group(desk, 'Handover by Priya Shetty')).toContainText(
    /₹50\.00 short.*Confirmed by Anita Rao.*Gave the wrong change/,
  );
  await button(owner, 'Collections').click();
  await expect(group(owner, /· Priya Shetty$/)).toContainText('Cash ₹700.00 · UPI ₹500.00');
});

test('two offline phones collect one due, and the second amount reaches the owner', async ({
  lab,
  phoneOf,
}) => {
  const [order, other] = await familyOrders(lab);
  const sameer = await lab.addStaff('Sameer Khan', 'frontdesk');
  const [first, second] = [await phoneOf(lab.frontdesk, 'dues'), await phoneOf(sameer, 'dues')];
  for (const page of [first, second]) {
    await expect(group(page, 'Outstanding')).toBeVisible();
    await page.context().setOffline(true);
    await button(page, /^Collect from Meera/).click();
    await button(page, 'Record ₹1,200.00').click();
    await expect(shown(page, '₹1,200.00 pending sync')).toBeVisible();
  }
  await first.context().setOffline(false);
  await expect(shown(first, 'Meera Iyer')).toBeHidden();
  await second.context().setOffline(false);
  await expect(shown(second, '₹1,200.00 pending sync')).toBeHidden();

  await second.goto('sync');
  await expect(shown(second, /already paid in full/)).toBeVisible();
  expect((await sameer.ok.get('/cash')).cash).toBe('0.00');
  await button(second, 'Yes, I took it').click();
  await expect.poll(async () => (await sameer.ok.get('/cash')).cash).toBe('1200.00');

  const owner = await phoneOf(lab.owner, 'unapplied');
  await button(owner, 'Apply to an order').click();
  await button(owner.getByRole('dialog'), /^Karthik Iyer/).click();
  await button(owner, 'Apply').click();
  await expect(shown(owner, '₹400.00 left to settle')).toBeVisible();
  await button(owner, 'Refunded').click();
  await button(owner, 'Mark refunded').click();
  await expect(shown(owner, 'Nothing to settle')).toBeVisible();

  expect((await lab.owner.ok.get(`/orders/${order.id}`)).payments).toHaveLength(1);
  expect((await lab.owner.ok.get(`/orders/${other.id}`)).paid).toBe('800.00');
  expect((await sameer.ok.get('/cash')).cash).toBe('800.00');
});

test('a refusal that comes while the form is open is shown there and records nothing', async ({
  lab,
  phoneOf,
}) => {
  const order = await lab.order({ amount: '700' });
  const page = await phoneOf(lab.frontdesk, `collect/${order.id}`);
  const colleagueFirst = async (route) => {
    await pay(lab.owner, order, cash(500));
    await route.continue();
  };
  await page.route('**/collections', colleagueFirst, { times: 1 });

  await button(page, 'Record ₹700.00').click();
  await expect(shown(page, /more than the balance of ₹200.00/)).toBeVisible();
  expect((await lab.frontdesk.ok.get('/cash')).cash).toBe('0.00');

  await field(page, 'Amount').fill('200');
  await button(page, 'Record ₹200.00').click();
  await expect(shown(page, 'Payment recorded')).toBeVisible();
});

test('the owner reverses a no-show’s payment and cancels the order', async ({ lab, phoneOf }) => {
  const order = await lab.order();
  await pay(lab.frontdesk, order, cash(300));
  const page = await phoneOf(lab.owner, `orders/${order.id}`);

  await button(page, 'Cancel order').click();
  await expect(button(page.getByRole('dialog'), 'Cancel order')).toBeDisabled();
  await button(page, 'Keep it').click();

  await button(page, 'Reverse Cash ₹300.00').click();
  await field(page, 'Reason').fill('Returned to the patient');
  await button(page, 'Reverse payment').click();
  await expect(group(page, 'Payment')).toContainText(/Due₹1,200\.00.*Cash reversal−₹300\.00/s);

  await button(page, 'Cancel order').click();
  await field(page, 'Reason').fill('Did not come');
  await field(page, 'Reason').press('Enter');
  await expect(group(page, 'Payment')).toContainText(/Cancelled.*Due₹0\.00/);
  expect((await lab.owner.ok.get('/dues')).items).toEqual([]);
});
