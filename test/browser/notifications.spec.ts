import { button, shown } from './support/controls';
import { expect, test } from './support/fixtures';

test('news reaches the bell, opens its record, and can be read or switched off', async ({
  lab,
  phoneOf,
}) => {
  const page = await phoneOf(lab.frontdesk, 'settings');
  await expect(shown(page, 'Notifications are off on this device')).toBeVisible();
  const order = await lab.order({ patientName: 'Ravi K' }, 'received');
  await lab.technician.ok.post(`/orders/${order.id}/steps`, { step: 'reject', reason: 'clotted' });
  await lab.book();

  await button(page, 'Notifications, 2 unread').click();
  await expect(button(page, /Unread/)).toContainText(['Ravi K', 'New booking']);
  await button(page, /^Collect again/).click();
  await expect(page).toHaveURL(new RegExp(`/orders/${order.id}$`));
  await button(page, 'Back').click();
  await expect(shown(page, '1 unread')).toBeVisible();
  await button(page, 'Mark all as read').click();
  await expect(button(page, /Unread/)).toHaveCount(0);

  await button(page, 'Back').click();
  await page.getByRole('switch', { name: 'New and expiring bookings' }).uncheck();
  await expect
    .poll(() => lab.frontdesk.ok.get('/notifications/toggles'))
    .toMatchObject({ bookings: false });
});
