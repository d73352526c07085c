import { expect } from 'vitest';
import { test } from '../../../test/support/fixtures';

const post = async (person, { id }, path, body) =>
  (await person.post(`/orders/${id}/${path}`, body)).body;
const enter = (person, order, value) =>
  post(person, order, 'results', { results: [{ paramKey: 'glucose', value }] });
const call = (person, order, body) =>
  post(person, order, 'calls', { paramKey: 'glucose', ...body });
const openAlerts = async (lab) => (await lab.frontdesk.ok.get('/alerts')).items;
const informed = { outcome: 'informed', whom: 'Dr Menon', readBack: true };

async function panicOrder(lab) {
  return enter(lab.technician, await lab.order({}, 'processing'), '620');
}

async function sweepTogether(world) {
  await Promise.all([world.sweep(), world.sweep(), world.sweep()]);
  await world.sweep();
}

test('a panic alert logs every call and closes when somebody is informed', async ({
  world,
  lab,
}) => {
  const order = await panicOrder(lab);
  const [{ id }] = order.alerts;
  expect((await lab.owner.ok.get('/notifications')).items[0]).toMatchObject({
    kind: 'panic',
    targetId: id,
  });
  await call(lab.technician, order, { outcome: 'no_answer' });
  expect((await call(lab.technician, order, { outcome: 'informed' })).error.field).toBe('whom');
  expect(await openAlerts(lab)).toMatchObject([
    { id, kind: 'panic', orderId: order.id, patientName: 'Meera Iyer' },
  ]);

  expect((await call(lab.owner, order, informed)).hasOpenPanic).toBe(false);
  await enter(lab.technician, order, '620');
  expect(await openAlerts(lab)).toEqual([]);
  expect((await lab.frontdesk.ok.get(`/alerts/${id}`)).calls).toMatchObject([
    { outcome: 'no_answer', staffName: 'Arun Nair', value: '620' },
    { ...informed, staffName: 'Anita Rao', value: '620' },
  ]);
  expect((await (await world.createLab()).owner.get(`/alerts/${id}`)).status).toBe(404);
  expect((await enter(lab.technician, order, '700')).hasOpenPanic).toBe(true);
});

test('a call about a value that has since changed leaves the alert open', async ({ lab }) => {
  const order = await panicOrder(lab);
  await enter(lab.owner, order, '32');
  const { alerts } = await call(lab.technician, order, { ...informed, value: '620' });
  expect(alerts).toMatchObject([{ value: '32', resolvedAt: null, calls: [{ value: '620' }] }]);
});

test('a value that is still on the order cannot be closed as an error', async ({ lab }) => {
  const order = await panicOrder(lab);
  expect((await call(lab.technician, order, { outcome: 'entry_error' })).error.message).toMatch(
    /Correct or clear/,
  );
  expect((await enter(lab.technician, order, '62')).hasOpenPanic).toBe(true);
  expect((await call(lab.technician, order, { outcome: 'entry_error' })).hasOpenPanic).toBe(false);
});

test('the same panic value from a redraw has an alert of its own', async ({ lab }) => {
  const order = await panicOrder(lab);
  for (const step of ['reject', 'receive', 'verify', 'start'])
    await post(lab.technician, order, 'steps', { step, reason: 'too_old' });
  await enter(lab.technician, order, '620');
  await call(lab.technician, order, { outcome: 'sample_rejected' });
  expect(await openAlerts(lab)).toMatchObject([{ attempt: 2 }]);
});

test('after ten minutes the owner is told again, once, and the mail holds no name or value', async ({
  world,
  lab,
}) => {
  const mails = () =>
    world.mailbox.messages.filter(
      ({ to, subject }) => to === lab.owner.email && /panic/.test(subject),
    );
  await panicOrder(lab);
  await call(lab.technician, await panicOrder(lab), informed);
  world.clock.advanceMinutes(9);
  await sweepTogether(world);
  expect(mails()).toEqual([]);
  world.clock.advanceMinutes(2);
  await sweepTogether(world);
  expect(mails()).toHaveLength(1);
  expect(mails()[0].subject + mails()[0].text.replace(world.url, '')).not.toMatch(
    /Meera|620|Glucose/,
  );
  expect((await lab.owner.ok.get('/notifications')).items[0].kind).toBe('panic_overdue');
});

test('a redraw restarts the clock, and the one breach stays open until the report', async ({
  world,
  lab,
}) => {
  const at = (time) => new Date(`2031-06-02T${time}:00+05:30`).toISOString();
  world.clock.set(at('09:20'));
  const order = await lab.order({}, 'received');
  const step = (name, more) => post(lab.technician, order, 'steps', { step: name, ...more });
  await step('reject', { reason: 'haemolysed' });
  world.clock.set(at('18:59'));
  await world.sweep();
  expect((await step('receive', { doneAt: at('15:00') })).tatDueAt).toBe(at('19:00'));
  await world.sweep();
  expect(await openAlerts(lab)).toEqual([]);

  world.clock.set(at('19:01'));
  await sweepTogether(world);
  await step('reject', { reason: 'too_old' });
  for (const name of ['receive', 'verify', 'start']) await step(name);
  world.clock.set(at('23:30'));
  await sweepTogether(world);
  expect(await openAlerts(lab)).toMatchObject([{ kind: 'tat_breach', orderId: order.id }]);

  await enter(lab.technician, order, '90');
  await step('complete_qc');
  const { history } = await post(lab.technician, order, 'report/generate');
  expect(await openAlerts(lab)).toEqual([]);
  expect(history.flatMap(({ reason }) => reason ?? [])).toEqual(['haemolysed', 'too_old']);
});

test('the quality figures cover turnaround, rejections and time to inform', async ({
  world,
  lab,
}) => {
  const figures = async () => (await lab.owner.ok.get('/quality')).periods;
  expect((await figures())[0]).toMatchObject({
    reports: 0,
    medianTatMinutes: null,
    rejections: [],
    medianMinutesToInform: null,
  });

  await post(lab.technician, await lab.order({}, 'received'), 'steps', {
    step: 'reject',
    reason: 'clotted',
  });
  world.clock.advanceMinutes(10 * 24 * 60);
  const [quick, slow, panic] = [
    await lab.order({}, 'qc'),
    await lab.order({}, 'qc'),
    await panicOrder(lab),
  ];
  world.clock.advanceMinutes(60);
  await call(lab.technician, panic, informed);
  await post(lab.technician, quick, 'report/generate');
  world.clock.advanceMinutes(240);
  await post(lab.technician, slow, 'report/generate');

  const week = {
    reports: 2,
    reportsOnTime: 1,
    medianTatMinutes: 180,
    panics: 1,
    panicsInformed: 1,
    medianMinutesToInform: 60,
  };
  expect(await figures()).toMatchObject([
    { ...week, days: 7, samplesReceived: 3, samplesRejected: 0, rejections: [] },
    {
      ...week,
      days: 30,
      samplesReceived: 4,
      samplesRejected: 1,
      rejections: [{ reason: 'clotted', count: 1 }],
    },
  ]);
});
