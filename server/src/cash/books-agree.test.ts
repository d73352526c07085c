import { dayOf } from '@vialdesk/domain/calendar';
import { exceeds, minus, sumOf, toAmount } from '@vialdesk/domain/money/amount';
import { methods, totalOf, totalsByMethod } from '@vialdesk/domain/payments/methods';
import fc from 'fast-check';
import { expect } from 'vitest';
import { keyed } from '../../../test/support/client';
import { test } from '../../../test/support/fixtures';
import { card, cash, cheque, collection, upi } from '../../../test/support/money';
import { readRevenue } from '../ledger/revenue';

const tenders = [cash, upi, cash, card, cheque];
const reason = { reason: 'For the test' };
const one = (list, pick) => list[pick % list.length];

function someCollection({ orders }, [first, second, paise]) {
  const [total, part] = [toAmount((paise + 3) / 100), toAmount((paise + 3) / 300)];
  const [a, b] = [one(orders, first), one(orders, second)];
  const shares =
    a === b
      ? [[a, total]]
      : [
          [a, minus(total, part)],
          [b, part],
        ];
  return collection(shares, one(tenders, first)(part), one(tenders, second)(minus(total, part)));
}

/** Each answers with who sends what where, from what has happened so far and some random picks. */
const moves = {
  collect: (run, picks) => [one(run.desks, picks[2]), '/collections', someCollection(run, picks)],
  keep: (run, picks) => [one(run.desks, picks[2]), '/unapplied', someCollection(run, picks)],
  reverse: (run, [pick]) => [run.owner, `/payments/${one(run.payments, pick)?.id}/reverse`, reason],
  cancel: (run, [pick]) => [run.owner, `/orders/${one(run.orders, pick).id}/cancel`, reason],
  apply: (run, [pick, order]) => [
    run.owner,
    `/unapplied/${one(run.unapplied, pick)?.id}/settle`,
    { outcome: 'applied', orderId: one(run.orders, order).id },
  ],
  refund: (run, [pick]) => [
    run.owner,
    `/unapplied/${one(run.unapplied, pick)?.id}/settle`,
    { outcome: 'refunded' },
  ],
  bounce: (run, [pick]) => [
    run.owner,
    `/cheques/${one(run.cheques, pick)?.id}/mark`,
    { mark: 'bounced' },
  ],
  reverseCheque: (run, [pick]) => [run.owner, `/cheques/${one(run.bounced, pick)?.id}/reverse`],
  handOver: (run, [pick]) => [one(run.desks, pick), '/handovers', { countedCash: 1, note: 'Off' }],
};

const pick = fc.noBias(fc.nat(60_000));
const kinds = [
  ...Object.keys(moves),
  'collect',
  'collect',
  'collect',
  'reverse',
  'replay',
  'replay',
];
const step = fc.tuple(fc.constantFrom(...kinds), fc.tuple(pick, pick, pick));
/** The steps of one round are sent at the same moment. */
const rounds = fc.array(fc.array(step, { minLength: 1, maxLength: 4 }), { minLength: 14 });

async function play(run, [kind, picks], succeeded) {
  if (kind === 'replay') {
    const earlier = one(run.sent, picks[0]);
    if (earlier) expect((await earlier.send()).body).toEqual(earlier.body);
    return;
  }
  const [person, path, input] = moves[kind](run, picks);
  const key = keyed();
  const send = () => person.post(path, input, key);
  const { status, body } = await send();
  expect([200, 404, 409]).toContain(status);
  run.sent.push({ send, body });
  if (status !== 200) return;
  succeeded.add(kind);
  if (kind === 'collect') run.payments.push(...body.payments);
  if (kind === 'keep') run.unapplied.push(...body.items);
  if (kind === 'bounce') run.bounced.push(body);
  if (kind === 'collect' || kind === 'apply')
    run.cheques = (await run.owner.ok.get('/cheques')).items;
}

async function expectBooksToAgree(world, lab, run) {
  const get = lab.owner.ok.get;
  const orders = await Promise.all(run.orders.map(({ id }) => get(`/orders/${id}`)));
  for (const { amount, paid, prepaid, payments } of orders) {
    expect(paid).toBe(sumOf([prepaid, totalOf(payments)]));
    expect(exceeds(paid, amount) || exceeds('0', paid)).toBe(false);
  }

  const live = orders.filter((order) => !order.cancelledAt);
  const collected = sumOf(live.map((order) => order.paid));
  const outstanding = minus(totalOf(live), collected);
  expect((await get('/dues')).totals.amount).toBe(outstanding);
  expect(await readRevenue(world.deps.db, lab.id, dayOf(world.clock.now()))).toMatchObject({
    revenue: totalOf(live),
    collected,
    outstanding,
  });

  const entries = orders.flatMap((order) => order.payments);
  const receipts = new Set(entries.map((entry) => Number(entry.receiptNo.slice(7))));
  expect(Math.max(0, ...receipts)).toBe(receipts.size);

  const waiting = (await get('/unapplied')).items.map((each) => ({
    ...each,
    amount: each.remaining,
  }));
  const atDesk = totalsByMethod([...entries, ...waiting]);
  expect((await get('/collections')).totals).toMatchObject(atDesk);

  const { items: handovers } = await get('/handovers');
  const linesOf = (totals) => methods.map((method) => ({ method, amount: totals[method] }));
  const held = [...(await get('/cash/holders')).items, ...handovers].flatMap(linesOf);
  const correctedLater = handovers.flatMap((handover) => linesOf(handover.correctedLater));
  expect(totalsByMethod(held)).toEqual(totalsByMethod([...linesOf(atDesk), ...correctedLater]));
  expect(held.filter(({ amount }) => exceeds('0', amount))).toEqual([]);
}

test('orders, dues, collections, handovers and revenue agree to the paisa', async ({ world }) => {
  world.clock.set(`${dayOf(Date.now())}T12:00:00+05:30`);
  const succeeded = new Set();
  const property = fc.asyncProperty(rounds, async (plan) => {
    const lab = await world.createLab();
    const bookings = [
      { amount: '1005.55' },
      { amount: '800', prepaid: '199.99' },
      { amount: '450' },
      {},
    ];
    const orders = await Promise.all(bookings.map((booking) => lab.order(booking)));
    const desks = [lab.owner, lab.frontdesk];
    const run = {
      owner: lab.owner,
      desks,
      orders,
      payments: [],
      unapplied: [],
      cheques: [],
      bounced: [],
      sent: [],
    };
    for (const round of plan) await Promise.all(round.map((each) => play(run, each, succeeded)));
    await expectBooksToAgree(world, lab, run);
  });
  await fc.assert(property, { seed: 5, numRuns: 8, endOnFailure: true });
  expect([...succeeded].sort()).toEqual(Object.keys(moves).sort());
}, 120_000);
