import { codeSentTo } from '../support/lab';
import { button, choose, field, openTab, shown } from './support/controls';
import { expect, PASSWORD, signIn, test } from './support/fixtures';

async function askForCode(page, { mailbox }, email, typed = email) {
  const seen = mailbox.messages.length;
  await field(page, 'Email or phone').fill(typed);
  await button(page, 'Send me a code instead').click();
  return codeSentTo(mailbox, email, seen);
}

test('an invited person signs in by code, sets a password and then uses it', async ({
  world,
  lab,
  phoneOf,
  page,
}) => {
  const owner = await phoneOf(lab.owner, 'more');
  await button(owner, /^Staff/).click();
  await button(owner, 'Add staff').click();
  await field(owner, 'Name').fill('Bela Shah');
  await owner.keyboard.press('Enter');
  await expect(field(owner, 'Email')).toBeFocused();
  await field(owner, 'Email').fill(lab.technician.email);
  await field(owner, 'Phone (optional)').fill('98450 12345');
  await choose(owner, 'Front desk');
  await button(owner, 'Add and invite').click();
  await expect(owner.getByText('This email belongs to Arun Nair.')).toBeVisible();
  await field(owner, 'Email').fill('bela@lab.example');
  await button(owner, 'Add and invite').click();
  await expect(button(owner, /Bela Shah.*Front desk/)).toBeVisible();

  await page.goto('settings');
  const code = await askForCode(page, world, 'bela@lab.example', ' Bela@Lab.example');
  await field(page, 'Six-digit code').fill(code === '000000' ? '000001' : '000000');
  await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();
  await field(page, 'Six-digit code').fill(code);
  await button(page, /^Password/).click();
  await field(page, 'New password').fill(PASSWORD);
  await button(page, 'Save').click();
  await button(page, 'Sign out').click();

  await field(page, 'Email or phone').fill('098450-12345');
  await expect(button(page, 'Continue as Bela Shah')).toBeHidden();
  await field(page, 'Password').fill('not her password');
  await button(page, 'Sign in').click();
  await expect(page.getByText('Wrong email, phone or password.')).toBeVisible();
  await field(page, 'Password').fill(PASSWORD);
  await page.keyboard.press('Enter');
  await openTab(page, 'Settings');
  await expect(shown(page, 'Bela Shah · Front desk')).toBeVisible();
});

test('an account that belongs to no center is told so, even if Enter follows the code', async ({
  world,
  page,
}) => {
  await world.network.ok.put('/network/accounts/ravi', { email: 'ravi@field.example' });
  await page.goto('');
  const code = await askForCode(page, world, 'ravi@field.example');
  const tries = [];
  await page.route('**/auth/otp/verify', (route) => void tries.push(route));
  await field(page, 'Six-digit code').pressSequentially(`${code}\n`);
  await expect.poll(() => tries.length).toBeGreaterThan(0);
  await tries[0].continue();
  await expect(page.getByText('This account is not linked to a center.')).toBeVisible();
  expect(tries).toHaveLength(1);
});

test("a new role and a deactivation reach that person's open phone", async ({ lab, phoneOf }) => {
  const arun = await phoneOf(lab.technician, 'settings');
  const owner = await phoneOf(lab.owner, 'staff');
  await button(owner, /Arun Nair/).click();
  await choose(owner, 'Front desk');
  await button(owner, 'Save').click();
  await expect(arun.getByText(/Arun.* · Front desk/)).toBeVisible();

  await button(owner, /Arun Nair.*Front desk/).click();
  await button(owner, 'Deactivate').click();
  await button(owner.getByRole('dialog'), 'Deactivate').click();
  await expect(arun.getByText('This account has been deactivated.')).toBeVisible();

  await button(owner, 'Reactivate').click();
  await button(owner, /^History/).click();
  await expect(owner.getByText('Reactivated')).toBeVisible();
  await expect(owner.getByText('Role changed from Technician to Front desk')).toBeVisible();
  await signIn(arun, lab.technician);
});

test('a shared phone is handed over in two taps, and handed back by name', async ({
  lab,
  phoneOf,
}) => {
  const phone = await phoneOf(lab.owner, 'more');
  await button(phone, 'My account').click();
  await button(phone, 'Switch user').click();
  await signIn(phone, lab.technician);
  await openTab(phone, 'Settings');
  await expect(button(phone, 'Switch user')).toBeVisible();
  await expect(phone.getByText(/Anita|Add people/)).toHaveCount(0);

  await button(phone, 'Switch user').click();
  await button(phone, 'Continue as Anita Rao').click();
  await expect(field(phone, 'Password')).toBeFocused();
  await phone.keyboard.type(`${PASSWORD}\n`);
  await openTab(phone, 'More');
  await expect(shown(phone, 'Anita Rao · Owner')).toBeVisible();
});

test('the owner edits lab details, which the others only read', async ({ lab, phoneOf }) => {
  const desk = await phoneOf(lab.frontdesk, 'lab');
  const owner = await phoneOf(lab.owner, 'settings');
  await button(owner, /^Lab details.*Verified/).click();
  await field(owner, 'UPI ID').fill('sunrise@mail.example');
  await button(owner, 'Save').click();
  await expect(owner.getByText('Enter a UPI ID such as')).toBeVisible();
  await field(owner, 'UPI ID').fill('Sunrise@OkBank');
  await button(owner, 'Save').click();

  await expect(desk.getByText('sunrise@okbank')).toBeVisible();
  await expect(button(desk, 'Save')).toBeHidden();
});
