import { button } from './support/controls';
import { expect, test } from './support/fixtures';

const minutesAgo = (minutes) => new Date(Date.now() - minutes * 60_000).toISOString();
const cardOf = (page, patient) => page.getByRole('group', { name: `Booking for ${patient}` });

test('Acceptance 1: Booking accept', async ({ world, lab, phoneOf }) => {
  const address = '12, 4th Cross, Jayanagar';
  const booking = await lab.book({ createdAt: minutesAgo(2), type: 'home', address });
  const page = await phoneOf(lab.frontdesk, 'bookings');
  const card = cardOf(page, 'Meera Iyer');
  for (const fact of [/1[23]:\d\d/, 'Fasting glucose', 'Home collection', address]) {
    await expect(card).toContainText(fact);
  }

  await button(card, 'Accept').click();
  await expect(card).toBeHidden();
  const answered = await world.network.ok.get(`/network/bookings/${booking.id}`);
  expect(answered).toMatchObject({
    status: 'accepted',
    stage: 'received',
    sampleStatus: 'awaiting',
  });

  await page.getByRole('tab', { name: 'Orders' }).click();
  await expect(page.getByRole('button', { name: answered.orderId })).toContainText('Awaiting');
});

test('Acceptance 2: Expiry', async ({ lab, phoneOf }) => {
  await lab.book({ createdAt: minutesAgo(16) });
  const page = await phoneOf(lab.frontdesk, 'bookings');
  // This one runs out while the inbox is open.
  await lab.book({ patientName: 'Ravi K', createdAt: minutesAgo(14.95) });

  for (const card of [cardOf(page, 'Meera Iyer'), cardOf(page, 'Ravi K')]) {
    await expect(card.getByText('Expired', { exact: true })).toBeVisible();
    await expect(button(card, 'Accept')).toBeDisabled();
    await expect(button(card, 'Reject')).toBeDisabled();
  }
});

test('Acceptance 3: Reject needs reason', async ({ world, lab, phoneOf }) => {
  const booking = await lab.book();
  const page = await phoneOf(lab.frontdesk);
  await button(cardOf(page, 'Meera Iyer'), 'Reject').click();
  await page.getByLabel('Note (optional)').fill('Closed for Sankranti');
  await expect(button(page, 'Submit')).toBeDisabled();

  await page.getByLabel('Reason').selectOption('Slot not available');
  await button(page, 'Submit').click();
  await expect(page.getByText('No bookings waiting')).toBeVisible();
  expect(await world.network.ok.get(`/network/bookings/${booking.id}`)).toMatchObject({
    status: 'rejected',
    rejectReason: 'slot_unavailable',
    rejectNote: 'Closed for Sankranti',
  });
});
