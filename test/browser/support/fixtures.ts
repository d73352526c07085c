import { test as base, expect } from '@playwright/test';
import { serverPath } from '@vialdesk/server/paths';
import { startWorld } from '../../support/world';

export { expect };
export const PASSWORD = 'a long enough password';

const havePassword = new Set();

/** Signs in on the sign-in screen that the page is showing. */
export async function signIn(page, person) {
  if (!person.password && !havePassword.has(person.id)) {
    await person.ok.post('/me/password', { password: PASSWORD });
  }
  havePassword.add(person.id);
  await page.getByLabel('Email or phone').fill(person.email);
  await page.getByLabel('Password', { exact: true }).fill(person.password ?? PASSWORD);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByLabel('Email or phone')).toBeHidden();
}

/**
 * Playwright's `test`, with the real server and the app's browser build (`world`), a new `lab`, and
 * `phoneOf(person, path)`, which opens the app on a phone of that person's own and signs them in.
 */
export const test = base.extend({
  server: [
    async ({}, provide) => {
      const webRoot = process.env.WEB_ROOT ?? serverPath('../mobile/dist/web');
      const world = await startWorld({ webRoot });
      await provide(world);
      await world.stop();
    },
    { scope: 'worker' },
  ],
  world: async ({ server }, provide) => {
    server.clock.reset();
    await provide(server);
  },
  baseURL: ({ world }, provide) => provide(`${world.url}/app/`),
  lab: async ({ world }, provide) => provide(await world.createLab()),
  phoneOf: async ({ browser, baseURL }, provide) => {
    const phones = [];
    const crashes = [];
    await provide(async (person, path = '', options = {}) => {
      const phone = await browser.newContext({ baseURL, ...options });
      phones.push(phone);
      phone.on('weberror', (crash) => crashes.push(crash.error().stack));
      const page = await phone.newPage();
      await page.goto(path);
      await signIn(page, person);
      return page;
    });
    await Promise.all(phones.map((phone) => phone.close()));
    expect(crashes).toEqual([]);
  },
});
