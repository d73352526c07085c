import { setTimeout as sleep } from 'node:timers/promises';
import { sumOf } from '@vialdesk/domain/money/amount';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import { drafts } from '../../../test/support/drafts';
import { test } from '../../../test/support/fixtures';
import { openPhone } from '../../../test/support/phone';

const fromServer = (status) =>
  Response.json({}, { status, headers: { 'Vialdesk-Time': Date.now() } });

/** What the network may do with a request. `later` delivers a copy after everything else. */
const faults = {
  none: (pass) => pass(),
  dropped: () => undefined,
  answerLost: (pass) => pass().then(() => undefined),
  repeated: async (pass) => (await Promise.all([pass(), pass()]))[1],
  delayed: (pass) => sleep(25).then(pass),
  arrivesAfterItsRetry: (pass, later) => void later.push(pass),
  serverError: () => fromServer(500),
  tooManyTries: () => fromServer(429),
  loginPage: () => new Response('Log in to use this Wi-Fi'),
};

const pipeline = [
  (order) => drafts.step(order, 'receive'),
  (order) => drafts.step(order, 'verify'),
  (order) => drafts.step(order, 'start'),
  (order) => drafts.glucose(order, '98'),
  (order) => drafts.step(order, 'complete_qc'),
];

const move = fc.record({
  does: fc.constantFrom('pay', 'pay', 'work', 'work', 'work', 'accept', 'restart', 'wake'),
  who: fc.nat(1),
  which: fc.nat(1),
  rupees: fc.integer({ min: 100, max: 700 }),
  thenWaitMs: fc.nat(15),
});
const moves = fc.array(move, { minLength: 15, maxLength: 35 });
const weather = fc.array(fc.constantFrom(...Object.keys(faults)), { minLength: 7, maxLength: 20 });

test('whatever the network and restarts do, every item is applied once or visibly refused', async ({
  world,
  lab,
}) => {
  const people = [lab.owner, await lab.addStaff('Vikram Rao', 'owner')];
  const phones = [await openPhone(world, people[0]), await openPhone(world, people[1])];
  const endings = new Set();

  async function play(script, faultNames, orders, booking) {
    const later = [];
    const queued = [];
    const progress = phones.map(() => orders.map(() => 0));
    let requests = 0;
    for (const { wifi } of phones) {
      wifi.carry = ({ key }, pass) =>
        key ? faults[faultNames[requests++ % faultNames.length]](pass, later) : pass();
    }

    for (const { does, who, which, rupees, thenWaitMs } of script) {
      const phone = phones[who];
      const draft = await {
        pay: () => drafts.cash(orders[which], `${rupees}.00`),
        work: () => pipeline[progress[who][which]++]?.(orders[which]),
        accept: () => drafts.accept(booking),
        restart: phone.restart,
        wake: () => phone.backend.wake(),
      }[does]();
      if (draft) queued.push({ phone, id: (await phone.queue(draft)).id });
      await sleep(thenWaitMs);
    }

    for (const phone of phones) phone.reconnect();
    await expect.poll(() => phones.flatMap((phone) => phone.states())).not.toContain('waiting');
    await Promise.all(later.map((pass) => pass()));
    for (const phone of phones) await phone.restart();
    return queued.map(({ phone, id }) => phone.backend.outbox.items().find((it) => it.id === id));
  }

  const property = fc.asyncProperty(moves, weather, async (script, faultNames) => {
    const orders = [await lab.order(), await lab.order()];
    const items = await play(script, faultNames, orders, await lab.book());
    const applied = (kind) => items.filter((it) => it.kind === kind && it.state === 'applied');

    for (const { kind, state, refusal } of items) {
      expect(state === 'applied' || Boolean(refusal.message)).toBe(true);
      endings.add(`${kind} ${state}`);
    }
    const wasAccepted = items.some(({ kind }) => kind === 'accept');
    expect(applied('accept')).toHaveLength(wasAccepted ? 1 : 0);

    for (const { id } of orders) {
      const { paid, payments, history } = await lab.owner.ok.get(`/orders/${id}`);
      const collected = applied('collection')
        .map(({ author, input }) => ({ by: author.id, ...input.body.orders[0] }))
        .filter(({ orderId }) => orderId === id);
      expect(paid).toBe(sumOf(collected.map(({ amount }) => amount)));
      expect(payments.map(({ recordedBy, amount }) => [recordedBy, amount]).sort()).toEqual(
        collected.map(({ by, amount }) => [by, amount]).sort(),
      );

      const taken = applied('step').filter(({ input }) => input.params.id === id);
      const logged = history.filter(({ step }) =>
        /^(receive|verify|start|complete_qc)$/.test(step),
      );
      expect(logged.map(({ staffId, step }) => [staffId, step]).sort()).toEqual(
        taken.map(({ author, input }) => [author.id, input.body.step]).sort(),
      );
    }
    for (const phone of phones) await Promise.all(phone.unsent().map(phone.actions().dismiss));
  });

  await fc.assert(property, { seed: 20270107, numRuns: 15, endOnFailure: true });
  for (const kind of ['accept', 'step', 'collection']) {
    expect([...endings]).toEqual(expect.arrayContaining([`${kind} applied`, `${kind} refused`]));
  }
});
