import { beforeAll, expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { can, roles } from '@vialdesk/domain/permissions';
import { File } from 'expo-file-system';
import { keychain } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { routes, screenNames } from '@/app/routes/table';
import { createLab, install } from './support/app';
import { press, type } from './support/controls';

const REFUSED = 'This screen is not part of your role';
const MISSING = 'This page does not exist';
const troubles = [REFUSED, MISSING, 'Something went wrong', 'Could not load this'];

let lab;
beforeAll(async () => void (lab = await createLab()));

const selectedTab = async () =>
  (await screen.findByRole('tab', { selected: true })).props.accessibilityLabel;

/** The screen's link, filled in with a record that suits it. */
function linkTo(name) {
  const { path } = routes[name];
  const order = { QualityCheck: lab.received, Results: lab.processing }[name] ?? lab.done;
  const ids = {
    bookings: lab.booking.id,
    alerts: lab.alert.id,
    receipts: encodeURIComponent(lab.payment.receiptNo),
    disposals: lab.disposal.id,
    staff: lab.staffId,
  };
  return path.replace(':id', ids[path.split('/')[0]] ?? order.id).replace(':version', '1');
}

/** Words outside a Text, which a browser shows and a phone does not. */
function bareStrings({ type, children }) {
  if (/Text|TSpan/.test(type)) return [];
  return (children ?? []).flatMap((child) =>
    typeof child === 'string' ? child : bareStrings(child),
  );
}

async function signIn({ identifier, password }) {
  await type('Email or phone', identifier);
  await type('Password', password);
  await press('Sign in');
}

test.each(roles)('every screen opens from its link for the %s, or is refused', async (role) => {
  const app = await install(lab.logins[role]);
  const seen = {};
  const wanted = {};
  for (const name of screenNames) {
    await app.launch(linkTo(name));
    seen[name] = troubles.filter((trouble) => screen.queryAllByText(trouble).length > 0);
    seen[name].push(...[screen.toJSON()].flat().flatMap(bareStrings));
    wanted[name] = can(role, routes[name].ability) ? [] : [REFUSED];
    screen.unmount();
  }
  expect(seen).toEqual(wanted);
});

test('a link survives sign-in, Back leads Home, and the next user starts afresh', async () => {
  const app = await install();
  await app.launch(linkTo('Order'));
  await signIn(lab.logins.technician);
  expect(await screen.findByRole('heading', { name: /Farida Shaikh/ })).toBeOnTheScreen();
  expect(keychain.size).toBeGreaterThan(0);

  await press('Back');
  expect(await selectedTab()).toBe('Home');
  fireEvent.press(screen.getByRole('tab', { name: 'Orders' }));

  await app.backend.signOut();
  await waitFor(() => expect(keychain.size).toBe(0));
  await signIn(lab.logins.frontdesk);
  expect(await selectedTab()).toBe('Home');
  expect(screen.getByRole('tab', { name: 'Dues' })).toBeOnTheScreen();
});

test('a link to nowhere offers the way Home', async () => {
  await (await install(lab.logins.owner)).launch('no/such/page');
  expect(screen.getByText(MISSING)).toBeOnTheScreen();
  await press('Go to Home');
  expect(await selectedTab()).toBe('Home');
});

test('on a tablet an order opens beside the list, in place of the last one', async () => {
  await (await install(lab.logins.frontdesk)).launch('orders', 1200);
  await press(/Meera Iyer/);
  await screen.findByRole('heading', { name: /Meera Iyer/ });
  await press(/Farida Shaikh/);
  await screen.findByRole('heading', { name: /Farida Shaikh/ });

  await press('Back');
  expect(await screen.findByText('Nothing open')).toBeOnTheScreen();
});

test('Acceptance 12: CSV export', async () => {
  await (await install(lab.logins.owner)).launch('ledger');
  await press(/Export/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());

  const csv = new File(shareAsync.mock.lastCall[0]);
  const [header, ...rows] = (await csv.text()).trim().split('\n');
  expect([...(await csv.bytes()).slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(header).toContain('gross,commission');
  expect(rows).toHaveLength(3);
});
