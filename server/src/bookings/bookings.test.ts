import { expect } from 'vitest';
import { bloodCount, glucose } from '../../../test/support/catalogue';
import { keyed } from '../../../test/support/client';
import { test } from '../../../test/support/fixtures';

const minutesAgo = (world, minutes) => new Date(world.clock.now() - minutes * 60_000).toISOString();
const ids = (page) => page.items.map(({ id }) => id);

const offer = (lab) => ({
  labId: lab.id,
  type: 'home',
  patientName: 'Ravi K',
  patientPhoneMasked: '98XXXXXX21',
  slotStart: '2027-02-01T09:30:00+05:30',
  amount: 1200,
  tests: [
    {
      code: 'GLU',
      name: 'Glucose',
      price: 1200,
      tatHours: 4,
      params: [{ key: 'glu', unit: 'mg/dL', critHigh: 500 }],
    },
  ],
});

test('sending a booking again changes nothing, also once it is answered', async ({
  world,
  lab,
}) => {
  const put = (changes) =>
    world.network.put('/network/bookings/again', { ...offer(lab), ...changes });
  const first = (await put()).body;
  expect(Date.parse(first.respondBy) - Date.parse(first.createdAt)).toBe(15 * 60_000);
  world.clock.advanceMinutes(2);
  expect((await put()).body).toEqual(first);
  expect((await put({ amount: '900' })).body).toEqual({ ...first, amount: '900.00' });

  const order = await lab.frontdesk.ok.post('/bookings/again/accept');
  expect(order).toMatchObject({
    stage: 'received',
    sampleStatus: 'awaiting',
    amount: '900.00',
    paid: '0.00',
  });
  expect((await put({ amount: 900 })).body).toMatchObject({
    status: 'accepted',
    orderId: order.id,
    stage: 'received',
  });
  expect((await put()).status).toBe(409);
});

test('an unsound booking is refused with its cause', async ({ world, lab }) => {
  const [haemoglobin] = bloodCount.params;
  const alone = (changes) => ({
    ...bloodCount,
    code: 'HB',
    params: [{ ...haemoglobin, ...changes }],
  });
  await expect(lab.book({ tests: [bloodCount, alone({ critLow: '6' })] })).rejects.toThrow(
    /422.*haemoglobin/,
  );
  await expect(lab.book({ tests: [alone({ refLow: '20' })] })).rejects.toThrow(/422.*refLow/);
  await expect(lab.book({ prepaid: '1200.01' })).rejects.toThrow(/422.*prepaid/);
  await expect(lab.book({ labId: 'unknown' })).rejects.toThrow(/404/);
  expect((await world.network.get('/network/bookings/unknown')).status).toBe(404);
  const sound = await lab.book({
    tests: [bloodCount, alone({ critLow: 7 })],
    patientSex: 'F',
    patientAge: '34',
    address: '',
  });
  expect(sound).toMatchObject({ patientSex: 'female', patientAge: 34, address: null });
});

test('of fifty answers at once on two servers, one wins and the rest learn who', async ({
  world,
  lab,
}) => {
  const { id } = await lab.book();
  const phones = [lab.frontdesk, lab.owner.at(await world.addServer())];
  const answers = await Promise.all(
    Array.from({ length: 50 }, (_, n) => phones[n % 2].post(`/bookings/${id}/accept`, {}, keyed())),
  );
  const { respondedBy } = await lab.technician.ok.get(`/bookings/${id}`);
  const lost = answers.filter(({ status }) => status !== 200).map(({ body }) => body.error.message);
  expect(lost).toEqual(Array(49).fill(`Already handled by ${respondedBy}`));
  expect((await lab.owner.ok.get('/orders')).items).toHaveLength(1);
  expect(await world.sql('select gross from ledger_entries where lab_id = $1', [lab.id])).toEqual([
    { gross: '1200.00' },
  ]);
});

test('after the deadline a first accept is expired, and a replayed one gets its first answer', async ({
  world,
  lab,
}) => {
  const [answered, left, key] = [await lab.book(), await lab.book(), keyed()];
  const order = await lab.frontdesk.ok.post(`/bookings/${answered.id}/accept`, {}, key);
  world.clock.advanceMinutes(16);
  expect(await lab.frontdesk.ok.post(`/bookings/${answered.id}/accept`, {}, key)).toEqual(order);
  const late = await lab.frontdesk.post(`/bookings/${left.id}/accept`);
  expect(late.body.error).toEqual({ code: 'BOOKING_EXPIRED', message: 'Booking expired' });
  expect((await world.network.ok.get(`/network/bookings/${left.id}`)).status).toBe('expired');
});

test('a rejection needs a listed reason, which the network can read', async ({ world, lab }) => {
  const { id } = await lab.book();
  expect((await lab.frontdesk.post(`/bookings/${id}/reject`, {})).body.error.field).toBe('reason');
  await lab.frontdesk.ok.post(`/bookings/${id}/reject`, { reason: 'outside_area' });
  expect(await world.network.ok.get(`/network/bookings/${id}`)).toMatchObject({
    status: 'rejected',
    rejectReason: 'outside_area',
    stage: null,
  });
  expect((await lab.owner.post(`/bookings/${id}/accept`)).body.error.handledBy).toBe(
    'Priya Shetty',
  );
});

test('the inbox lists pending bookings by deadline, then a day of expired ones', async ({
  world,
  lab,
}) => {
  const made = [];
  for (const minutes of [9, 2, 20, 300, 2000])
    made.push((await lab.book({ createdAt: minutesAgo(world, minutes) })).id);
  for (const swept of [false, true]) {
    if (swept) await world.sweep();
    const paged = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await lab.frontdesk.ok.get(`/bookings?limit=1&cursor=${cursor}`);
      paged.push(...ids(page));
      cursor = page.nextCursor;
    }
    expect(paged).toEqual(made.slice(0, 4));
    expect(ids(await lab.frontdesk.ok.get('/bookings?status=pending'))).toEqual(made.slice(0, 2));
    expect(ids(await lab.frontdesk.ok.get('/bookings?status=expired'))).toEqual(made.slice(2));
  }
});

test('the owner is mailed once at two thirds of the time, without the patient', async ({
  world,
  lab,
}) => {
  const reminders = () =>
    world.mailbox.messages.filter(
      ({ to, subject }) => to === lab.owner.email && /expire/.test(subject),
    );
  await lab.book({ createdAt: minutesAgo(world, 9) });
  await world.sweep();
  await world.sweep();
  expect(reminders()).toEqual([]);
  world.clock.advanceMinutes(2);
  await Promise.all([world.sweep(), world.sweep(), world.sweep()]);
  await world.sweep();
  expect(reminders()).toHaveLength(1);
  expect(JSON.stringify(reminders())).not.toMatch(/Meera/);
});

test('the network gets a link only while the report is current', async ({ world, lab }) => {
  const { id, bookingId } = await lab.order({ tests: [glucose] }, 'qc');
  const link = async () => (await world.network.ok.get(`/network/bookings/${bookingId}`)).reportUrl;
  expect(await link()).toBeNull();
  await lab.technician.ok.post(`/orders/${id}/report/generate`);
  expect((await world.anyone.ok.get(await link())).subarray(0, 4).toString()).toBe('%PDF');
  await lab.technician.ok.post(`/orders/${id}/results`, {
    results: [{ paramKey: 'glucose', value: '91' }],
    reason: 'Rerun',
  });
  expect(await link()).toBeNull();
});
