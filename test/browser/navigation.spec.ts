import AxeBuilder from '@axe-core/playwright';
import { button, openTab } from './support/controls';
import { expect, signIn, test } from './support/fixtures';

const currentTab = (page) => page.getByRole('tab', { selected: true });

test('a link survives sign-in, Back leads Home, and other roles’ screens are refused', async ({
  lab,
  phoneOf,
}) => {
  const page = await phoneOf(lab.technician, 'notifications');
  await expect(page).toHaveTitle('Notifications · Vialdesk');
  await button(page, 'Back').click();
  await expect(page).toHaveURL(/\/app\/home$/);
  await expect(page.getByRole('tab')).toHaveText([/Home/, /Orders/, /Disposals/, /Settings/]);

  await page.goto('dues');
  await expect(page.getByText('It is for the owner and the front desk.')).toBeVisible();
  await page.goto('no/such/page');
  await button(page, 'Go to Home').click();
  await expect(currentTab(page)).toHaveAccessibleName('Home');
});

test('the next person on a shared phone starts at their own Home', async ({ lab, phoneOf }) => {
  const page = await phoneOf(lab.owner, 'more');
  await button(page, 'My account').click();
  await button(page, 'Switch user').click();
  await signIn(page, lab.frontdesk);

  await expect(page).toHaveURL(/\/app\/home$/);
  await expect(page.getByText('Priya Shetty · Front desk')).toBeVisible();
  await expect(page.getByText('Anita Rao')).toHaveCount(0);
});

test('typed text survives Back, the browser’s Back and turning a tablet', async ({
  lab,
  phoneOf,
}) => {
  const page = await phoneOf(lab.owner, 'staff');
  const name = page.getByRole('textbox', { name: 'Name' });
  await button(page, 'Add staff').click();
  await name.fill('Sameer Joshi');

  await button(page, 'Back').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await button(page, 'Keep editing').click();
  await page.goBack();
  await button(page, 'Keep editing').click();
  await page.setViewportSize({ width: 1200, height: 800 });
  await page.getByRole('button', { name: /Arun Nair/ }).click();
  await button(page, 'Keep editing').click();
  await expect(name).toHaveValue('Sameer Joshi');

  await openTab(page, 'Orders');
  await button(page, 'Discard').click();
  await expect(page).toHaveURL(/\/app\/orders$/);
  await expect(currentTab(page)).toHaveAccessibleName('Orders');
});

test('on a wide screen a list stays beside its detail, which swaps in place', async ({
  lab,
  phoneOf,
}) => {
  const page = await phoneOf(lab.owner, 'staff', { viewport: { width: 1200, height: 800 } });
  for (const { id, name } of [lab.technician, lab.frontdesk]) {
    await page.getByRole('button', { name }).first().click();
    await expect(page).toHaveURL(new RegExp(`/staff/${id}$`));
    await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue(name);
  }
  await button(page, 'Back').last().click();
  await expect(page.getByText('Nothing open')).toBeVisible();

  await page.goto(`staff/${lab.technician.id}`);
  await expect(page.getByRole('button', { name: lab.frontdesk.name })).toBeVisible();
  await button(page, 'Back').last().click();
  await expect(page.getByText('Nothing open')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page).toHaveURL(/\/app\/home$/);
});
