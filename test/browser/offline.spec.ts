import { electrolytes } from '../support/catalogue';
import { button, field, group, openTab, shown } from './support/controls';
import { expect, signIn, test } from './support/fixtures';

const OFFLINE = /^Offline – last synced \d\d:\d\d/;
const detailOf = (lab, { id }) => lab.owner.ok.get(`/orders/${id}`);
const bookingCard = (page) => group(page, 'Booking for Meera Iyer');

function storedKeys(page, part) {
  return page.evaluate(
    (text) => Object.keys(localStorage).filter((key) => key.includes(text)),
    part,
  );
}

async function goOffline(page) {
  await page.context().setOffline(true);
  await expect(shown(page, OFFLINE)).toBeVisible();
}

async function typeValue(page, name, value) {
  await field(page, name).fill(value);
  await field(page, name).press('Enter');
}

async function switchUser(page, person) {
  await button(page, 'My account').click();
  await button(page, 'Switch user').click();
  await page.context().setOffline(false);
  await signIn(page, person);
}

test('of two people who accept one booking, the second is told who was first', async ({
  lab,
  phoneOf,
}) => {
  const [desk, owner] = [
    await phoneOf(lab.frontdesk, 'bookings'),
    await phoneOf(lab.owner, 'bookings'),
  ];
  await lab.book();
  await owner.route('**/accept', async (route) => {
    await button(desk, 'Accept').click();
    await expect(shown(desk, /^Accepted as ORD-/)).toBeVisible();
    await route.continue();
  });
  await button(owner, 'Accept').click();

  await expect(button(owner, /^1 item refused/)).toContainText('Already handled by Priya Shetty');
  expect((await lab.owner.ok.get('/orders')).items).toHaveLength(1);
});

test('an accept made offline that arrives late is refused as expired', async ({
  world,
  lab,
  phoneOf,
}) => {
  await lab.book();
  const [desk, owner] = [
    await phoneOf(lab.frontdesk, 'bookings'),
    await phoneOf(lab.owner, 'bookings'),
  ];
  await expect(bookingCard(desk)).toBeVisible();
  await goOffline(desk);
  await button(desk, 'Accept').click();
  await expect(bookingCard(desk)).toContainText('Pending sync');

  world.clock.advanceMinutes(16);
  await world.sweep();
  await expect(bookingCard(owner)).toContainText('Expired');
  await desk.context().setOffline(false);
  await button(desk, /^1 item refused/).click();
  await expect(group(desk, 'Accept booking')).toContainText('Booking expired');
  await button(desk, 'Dismiss').click();
  await expect(shown(desk, 'Everything is sent')).toBeVisible();
  expect((await lab.owner.ok.get('/orders')).items).toEqual([]);
});

test('an order that was never opened goes through the whole pipeline offline', async ({
  lab,
  phoneOf,
}) => {
  const order = await lab.order({ tests: [electrolytes] });
  const bench = await phoneOf(lab.technician, 'orders');
  const desk = await phoneOf(lab.frontdesk, `orders/${order.id}`);
  await expect.poll(() => storedKeys(bench, order.id)).not.toEqual([]);
  await goOffline(bench);

  await button(bench, /^Meera Iyer/).click();
  for (const step of [
    'Receive sample',
    'Verify quality',
    /^Pass/,
    'Start processing',
    'Complete QC',
  ]) {
    await button(bench, step).click();
  }
  await typeValue(bench, /^Sodium/, '138');
  await typeValue(bench, /^Potassium/, '4.2');
  await typeValue(bench, /^Chloride/, '101');
  await button(bench, 'Complete QC').click();
  await expect(shown(bench, /7 waiting to send/)).toBeVisible();
  expect((await detailOf(lab, order)).sampleStatus).toBe('awaiting');

  await bench.context().setOffline(false);
  await expect(shown(desk, /^QC complete/).first()).toBeVisible();
  await expect(shown(bench, /waiting to send|refused|^Pending sync/)).toHaveCount(0);
  const { stage, results } = await detailOf(lab, order);
  expect([stage, ...results.map(({ value }) => value)]).toEqual(['qc', '138', '4.2', '101']);
});

test('lists that were never opened work offline, and every screen counts the queued work', async ({
  lab,
  phoneOf,
}) => {
  await lab.book();
  const order = await lab.order({ patientName: 'Ravi K' }, 'verified');
  const done = await lab.order({ patientName: 'Farah Khan' }, 'qc');
  await lab.owner.ok.post(`/orders/${done.id}/report/generate`, {});
  const redraw = await lab.order({ patientName: 'Leela Das' }, 'received');
  await lab.owner.ok.post(`/orders/${redraw.id}/steps`, { step: 'reject', reason: 'clotted' });
  const [bench, desk] = [await phoneOf(lab.technician), await phoneOf(lab.frontdesk)];
  for (const page of [bench, desk]) {
    await expect.poll(() => storedKeys(page, order.id)).not.toEqual([]);
    await goOffline(page);
  }

  await button(bench, /^Start/).click();
  await button(bench, 'Processing, 1').click();
  await expect(shown(bench, 'Showing only the orders saved on this device')).toBeVisible();
  await expect(button(bench, /^(Ravi K|Farah Khan|Leela Das)/)).toContainText(['Pending sync']);
  await expect(button(bench, /^(Farah Khan|Leela Das)/)).toHaveCount(0);
  await openTab(bench, 'Home');
  await button(bench, /^1 to recollect/).click();
  await expect(button(bench, /^(Ravi K|Farah Khan|Leela Das)/)).toHaveText([/Leela Das/]);

  await openTab(desk, 'Bookings');
  await expect(bookingCard(desk)).toBeVisible();
  await openTab(desk, 'Dues');
  await expect(group(desk, 'Outstanding')).toContainText('₹3,600.00');
  await expect(button(desk, /^Collect from Farah Khan/)).toBeVisible();
});

test("a panic value typed offline still alerts after a colleague's step got there first", async ({
  lab,
  phoneOf,
}) => {
  const order = await lab.order({}, 'processing');
  const bench = await phoneOf(lab.technician, `orders/${order.id}/results`);
  const owner = await phoneOf(lab.owner, 'notifications');
  await expect(field(bench, /^Glucose/)).toBeVisible();
  await goOffline(bench);
  await typeValue(bench, /^Glucose/, '620');
  await expect(shown(bench, /nobody else has been alerted/i)).toBeVisible();

  const results = [{ paramKey: 'glucose', value: '92' }];
  await lab.owner.ok.post(`/orders/${order.id}/results`, { results });
  await lab.owner.ok.post(`/orders/${order.id}/steps`, { step: 'complete_qc' });
  await bench.context().setOffline(false);

  await button(owner, /^Panic · Glucose 620/).click();
  await expect(owner).toHaveURL(/\/alerts\//);
  await button(bench, /^1 item refused/).click();
  await expect(shown(bench, /^The lab has been alerted/)).toBeVisible();
});

test('a payment counts once when its answer is lost, and when the app closes before it comes', async ({
  lab,
  phoneOf,
}) => {
  const order = await lab.order();
  const [desk, owner] = [await phoneOf(lab.frontdesk, 'dues'), await phoneOf(lab.owner, 'dues')];
  async function collect(rupees, afterTheServerHasIt) {
    await desk.route(
      '**/collections',
      (route) => route.fetch().then(() => afterTheServerHasIt(route)),
      { times: 1 },
    );
    await button(desk, /^Collect from Meera Iyer/).click();
    await field(desk, 'Amount').fill(rupees);
    await button(desk, `Record ₹${rupees}.00`).click();
    await expect(desk).not.toHaveURL(/\/collect\//);
  }

  await collect('300', (route) => route.abort());
  await expect(group(owner, 'Outstanding')).toContainText('₹900.00');
  // Otherwise this payment's retry, and not the next payment, could be the one left unanswered.
  await desk.goto('sync');
  await expect(shown(desk, 'Everything is sent')).toBeVisible();
  await desk.goto('dues');
  await desk.route('**/writes/applied', () => undefined);
  await collect('200', () => undefined);
  await expect(group(owner, 'Outstanding')).toContainText('₹700.00');
  await expect(shown(desk, /1 waiting to send/)).toBeVisible();
  await desk.goto('sync');

  await expect(shown(desk, 'Everything is sent')).toBeVisible();
  const { payments } = await detailOf(lab, order);
  expect(payments.map(({ amount }) => amount)).toEqual(['300.00', '200.00']);
});

test("the next user of a phone sees the first one's unsent work, and an owner can send it", async ({
  lab,
  phoneOf,
}) => {
  const order = await lab.order({}, 'processing');
  const phone = await phoneOf(lab.technician, `orders/${order.id}/results`);
  await expect(field(phone, /^Glucose/)).toBeVisible();
  await goOffline(phone);
  await typeValue(phone, /^Glucose/, '620');
  await button(phone, 'Back').click();

  await switchUser(phone, lab.frontdesk);
  await expect(shown(phone, '1 unsent item from Arun')).toBeVisible();
  await button(phone, /^Panic · Glucose 620 mg\/dL/).click();
  await expect(shown(phone, /^Kept until Arun or an owner/)).toBeVisible();
  await expect(button(phone, 'Send for Arun')).toBeHidden();
  expect(await storedKeys(phone, lab.technician.id)).toEqual([]);
  expect((await detailOf(lab, order)).results).toEqual([]);

  await button(phone, 'Back').click();
  await switchUser(phone, lab.owner);
  await button(phone, '1 unsent item from Arun').click();
  await button(phone, 'Send for Arun').click();
  await expect(shown(phone, 'Everything is sent')).toBeVisible();
  expect((await detailOf(lab, order)).results).toMatchObject([
    { value: '620', enteredByName: 'Arun Nair', sentByName: 'Anita Rao' },
  ]);
});

test("phones whose clocks are 20 minutes out count down by the server's, offline too", async ({
  lab,
  phoneOf,
}) => {
  await lab.book({ createdAt: new Date(Date.now() - 2 * 60_000).toISOString() });
  const [fast, slow] = [
    await phoneOf(lab.frontdesk, 'bookings'),
    await phoneOf(lab.owner, 'bookings'),
  ];
  const countdown = (page) => shown(bookingCard(page), /^1[12]:\d\d$/);
  for (const [page, minutes] of [
    [fast, 20],
    [slow, -20],
  ]) {
    await page.clock.setSystemTime(Date.now() + minutes * 60_000);
    await page.reload();
    await expect(countdown(page)).toBeVisible();
  }

  // The app starts again behind a Wi-Fi login page, which answers every call with 200.
  await expect.poll(() => storedKeys(fast, '/bookings')).not.toEqual([]);
  const calls = (url) => !url.pathname.startsWith('/app/');
  await fast.route(calls, (route) => route.fulfill({ body: 'Log in to use this Wi-Fi' }));
  await fast.reload();
  await expect(shown(fast, OFFLINE)).toBeVisible();
  await expect(countdown(fast)).toBeVisible();
  await button(fast, 'Accept').click();
  await expect(shown(fast, 'This Wi-Fi needs a login · 1 waiting to send')).toBeVisible();

  await fast.unroute(calls);
  await expect(bookingCard(slow)).toBeHidden();
  expect((await lab.owner.ok.get('/orders')).items).toHaveLength(1);
});
