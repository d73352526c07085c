import { expect } from 'vitest';
import { keyed } from '../support/client';
import { test } from '../support/fixtures';
import { cash, pay } from '../support/money';

async function payingFor(lab, amount = '700') {
  const order = await lab.order();
  const [body, key] = [{ orderId: order.id, ...cash(amount) }, keyed()];
  const paid = async () => (await lab.owner.ok.get(`/orders/${order.id}`)).paid;
  const send = (person = lab.frontdesk, sent = body) => person.post('/payments', sent, key);
  return { order, body, key, paid, send };
}

test('a replay within the lab gets the first answer, after the role check', async ({ lab }) => {
  const { body, paid, send } = await payingFor(lab);
  const first = (await send()).body;
  expect((await send(lab.owner, JSON.stringify(body, null, 2))).body).toEqual(first);
  expect((await send(lab.technician)).body.error.code).toBe('ROLE_FORBIDDEN');
  expect(await paid()).toBe('700.00');
});

test('a key is refused with another body or route, and means nothing in another lab', async ({
  world,
  lab,
}) => {
  const { body, key, paid, send } = await payingFor(lab, '100');
  await send();
  const reused = { status: 422, body: { error: { code: 'KEY_REUSED' } } };
  expect(await send(lab.frontdesk, { ...body, amount: '200' })).toMatchObject(reused);
  const accept = `/bookings/${(await lab.book()).id}/accept`;
  expect(await lab.frontdesk.post(accept, body, key)).toMatchObject(reused);
  expect((await send((await world.createLab()).owner)).status).toBe(404);
  expect(await paid()).toBe('100.00');
});

test('a refusal is remembered, so a late copy is not applied once it could be', async ({ lab }) => {
  const { order, paid, send } = await payingFor(lab);
  const earlier = await pay(lab.owner, order, cash('1000'));
  const { body: refusal } = await send();
  expect(refusal.error.code).toBe('OVER_BALANCE');
  await lab.owner.ok.post(`/payments/${earlier.id}/reverse`, { reason: 'Wrong order' });
  expect(await send()).toMatchObject({ status: 409, body: refusal });
  expect(await paid()).toBe('0.00');
});

test('an answer is cleared after 30 days, and its replay still does nothing', async ({
  world,
  lab,
}) => {
  const { paid, send } = await payingFor(lab, '100');
  await send();
  world.clock.advanceMinutes(31 * 24 * 60);
  await world.tidy();
  const kept = await world.sql('select answer from idempotency_keys where lab_id = $1', [lab.id]);
  expect(kept).toEqual([{ answer: null }]);
  expect((await send()).status).toBe(204);
  expect(await paid()).toBe('100.00');
});
