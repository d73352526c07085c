import { readdirSync, readFileSync } from 'node:fs';
import AxeBuilder from '@axe-core/playwright';
import { roles } from '@vialdesk/domain/permissions';
import { serverPath } from '@vialdesk/server/paths';
import { logins, PASSWORD } from '../../dev/logins';
import { seed } from '../../dev/server/seed/seed';
import { expect, test } from './support/fixtures';
import { follow, linkTo, screens } from './support/screens';

const PATIENCE = 300_000;
const REFUSED = 'This screen is not part of your role';
const TROUBLE = /Could not load this|Something went wrong|undefined|NaN|\d{4}-\d\d-\d\dT/;

const sampleStaff = {
  owner: logins.owner,
  technician: logins.technician,
  frontdesk: logins.frontDesk,
};

const whenEmpty = {
  bookings: 'No bookings yet',
  orders: 'No orders for this date',
  dues: 'No dues',
  settlements: 'No payouts yet',
  money: '₹0.00',
  ledger: '₹0.00',
  gst: '₹0.00',
};

const inView = (page, text) => page.getByText(text).filter({ visible: true });

async function axeFindings(page) {
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  return (await axe.analyze()).violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

/** Opens each `[link, text]` in turn, and answers with whatever was wrong. */
async function tour(page, stops) {
  const faults = [];
  page.on('console', (message) => {
    if (message.type() === 'error') faults.push(`${page.url()}: ${message.text()}`);
  });
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

  for (const [link, text] of stops) {
    await follow(page, link);
    if (text) await expect.soft(inView(page, text).first(), link).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' }), link).toHaveCount(0);
    await expect(inView(page, REFUSED), link).toHaveCount(text === REFUSED ? 1 : 0);
    const found = [...(await inView(page, TROUBLE).allInnerTexts()), ...(await axeFindings(page))];
    faults.push(...found.map((fault) => `${link}: ${fault}`));
  }
  return faults;
}

test.describe.configure({ timeout: PATIENCE });

test('every route of the app is one of the screens toured here', () => {
  const folder = serverPath('../mobile/app/routes');
  const paths = readdirSync(folder)
    .flatMap((file) => [...readFileSync(`${folder}/${file}`, 'utf8').matchAll(/path: '(.+?)'/g)])
    .map(([, path]) => path);
  expect(Object.keys(screens).sort()).toEqual(paths.sort());
});

test('the sign-in screen has no serious axe finding', async ({ page }) => {
  await page.goto('');
  await expect(page.getByLabel('Email or phone')).toBeVisible();
  expect(await axeFindings(page)).toEqual([]);
});

test.describe('in the sample lab', () => {
  // One worker takes all three roles, so that the lab's history is played once.
  test.describe.configure({ mode: 'default' });
  test.beforeAll(async ({ server }) => {
    test.setTimeout(PATIENCE);
    await seed(server.url, server.deps, server.clock);
  });

  for (const role of roles) {
    test(`every screen is sound and has something to show the ${role}`, async ({
      world,
      phoneOf,
    }) => {
      const stops = [];
      for (const [path, [allowed, text]] of Object.entries(screens)) {
        stops.push([await linkTo(path, world.sql), allowed.includes(role) ? text : REFUSED]);
      }
      const page = await phoneOf({ ...sampleStaff[role], password: PASSWORD });
      expect(await tour(page, stops)).toEqual([]);
    });
  }
});

for (const role of roles) {
  test(`every screen of an empty lab is sound for the ${role}, on a wide screen`, async ({
    lab,
    phoneOf,
  }) => {
    const stops = Object.entries(screens)
      .filter(([path, [allowed]]) => allowed.includes(role) && !path.includes(':'))
      .map(([path]) => [path, whenEmpty[path]]);
    const page = await phoneOf(lab[role], '', { viewport: { width: 1200, height: 800 } });
    expect(await tour(page, [...stops, ['nowhere', 'This page does not exist']])).toEqual([]);
  });
}
