import { describe, expect } from 'vitest';
import { keyed } from '../../../test/support/client';
import { test } from '../../../test/support/fixtures';
import {
  card,
  cash,
  cheque,
  collection,
  familyOrders,
  pay,
  upi,
} from '../../../test/support/money';
import { readPdf } from '../../../test/support/read-pdf';

const counts = (answers) =>
  answers.map(({ receiptNo }) => Number(receiptNo.slice(7))).sort((a, b) => a - b);
const upTo = (last) => Array.from({ length: last }, (_, index) => index + 1);
const paidOn = async (lab, order) => (await lab.owner.ok.get(`/orders/${order.id}`)).paid;

async function receiptText({ anyone }, person, receiptNo) {
  const { url } = await person.ok.get(`/receipts/${receiptNo}/link`);
  return (await readPdf(await anyone.ok.get(url))).map((page) => page.text).join(' ');
}

describe('recording a payment', () => {
  test('keeps to the balance, and needs a reference for UPI', async ({ lab }) => {
    const order = await lab.order({ amount: '1200.00', prepaid: '500.00' });
    const send = (tender) => lab.frontdesk.post('/payments', { orderId: order.id, ...tender });

    expect(await send(cash(800))).toMatchObject({
      status: 409,
      body: { error: { code: 'OVER_BALANCE' } },
    });
    expect(await send(upi(700, ' '))).toMatchObject({
      status: 422,
      body: { error: { field: 'reference' } },
    });
    expect((await send(upi(700, 'UTR123'))).body).toMatchObject({
      orderId: order.id,
      amount: '700.00',
      reference: 'UTR123',
      recordedBy: lab.frontdesk.id,
      receiptNo: expect.stringMatching(/^RC\d{4}-000001$/),
      warnings: ['A UPI reference usually has 12 digits.'],
    });
    expect(await paidOn(lab, order)).toBe('1200.00');
    expect((await lab.frontdesk.ok.get('/dues')).items).toEqual([]);
  });

  test('reads amounts as people write them', async ({ lab }) => {
    const order = await lab.order({ amount: '9000' });
    const read = { '₹1,200': '1200.00', 'Rs. 1200/-': '1200.00', 1200.5: '1200.50' };
    for (const [typed, amount] of Object.entries(read)) {
      expect((await pay(lab.frontdesk, order, cash(typed))).amount).toBe(amount);
    }
    for (const amount of ['12.345', '0', -5, '', null, 'x'.repeat(41)]) {
      const { body } = await lab.frontdesk.post('/payments', {
        orderId: order.id,
        ...cash(amount, { cashGiven: 2000 }),
      });
      expect(body.error).toMatchObject({ code: 'INVALID', field: 'amount' });
    }
  });

  test('refuses a card number before anything is stored', async ({ lab, world }) => {
    const order = await lab.order();
    const tender = card(100, '4111 1111 1111 1111');
    const bodies = {
      '/payments': { orderId: order.id, ...tender },
      '/collections': collection([[order, 100]], tender),
      '/unapplied': collection([[order, 100]], tender),
    };
    for (const [path, body] of Object.entries(bodies)) {
      const answer = await lab.frontdesk.post(path, body, keyed());
      expect(answer.body.error.message).toContain('Never enter a card number');
    }
    expect(await world.sql('select 1 from idempotency_keys where lab_id = $1', [lab.id])).toEqual(
      [],
    );
  });

  test('warns of a reference that stands on another receipt of this lab', async ({
    lab,
    world,
  }) => {
    const order = await lab.order();
    const first = await pay(lab.frontdesk, order, upi(100));
    const second = await pay(lab.frontdesk, order, upi(100, '7007 1234 5678'));
    expect(first.warnings).toEqual([]);
    expect(second.warnings).toEqual([`This reference is already on receipt ${first.receiptNo}.`]);
    const twice = collection([[order, 200]], card(100), card(100));
    expect((await lab.frontdesk.ok.post('/collections', twice)).warnings).toEqual([
      'This reference is entered twice.',
    ]);

    const other = await world.createLab();
    expect(await other.owner.ok.post('/payments/reference-use', upi())).toEqual({
      receiptNo: null,
    });
  });

  test('keeps cash on one order under two lakh, and refuses a stale cheque', async ({ lab }) => {
    const order = await lab.order({ amount: '300000' });
    await pay(lab.frontdesk, order, cash(150_000));
    await expect(pay(lab.frontdesk, order, cash(50_000))).rejects.toThrow(
      'may not reach ₹2,00,000.00',
    );
    await expect(pay(lab.frontdesk, order, cheque(100, -95))).rejects.toThrow('three months old');
    await pay(lab.frontdesk, order, upi(150_000));
    expect(await paidOn(lab, order)).toBe('300000.00');
  });

  test('is closed to technicians and to other labs', async ({ lab, world }) => {
    const body = { orderId: (await lab.order()).id, ...cash(1) };
    expect((await lab.technician.post('/payments', body)).status).toBe(403);
    expect((await (await world.createLab()).owner.post('/payments', body)).status).toBe(404);
  });
});

describe('split and family collections', () => {
  test('share one receipt, whose PDF has the words, methods and balances', async ({
    lab,
    world,
  }) => {
    const [a, b, c] = await familyOrders(lab);
    const body = collection(
      [
        [a, 1200],
        [b, 800],
        [c, 450],
      ],
      upi(1500),
      cash(950, { cashGiven: 1000 }),
    );
    const { warnings, ...receipt } = await lab.frontdesk.ok.post('/collections', body);

    expect(receipt.payments.map((line) => `${line.orderId} ${line.method} ${line.amount}`)).toEqual(
      [`${a.id} upi 1200.00`, `${b.id} upi 300.00`, `${b.id} cash 500.00`, `${c.id} cash 450.00`],
    );
    expect(receipt).toMatchObject({ total: '2450.00', change: '50.00' });
    expect(await lab.owner.ok.get(`/receipts/${receipt.receiptNo}`)).toEqual(receipt);

    const text = await receiptText(world, lab.frontdesk, receipt.receiptNo);
    expect(text).toContain('Two Thousand Four Hundred Fifty Rupees Only');
    expect(text).toContain('Balance left');
    expect(text).toContain('700712345678');
    expect(text).not.toContain('REVERSED');

    await lab.owner.ok.post(`/payments/${receipt.payments[0].id}/reverse`, {
      reason: 'Never arrived',
    });
    expect(await receiptText(world, lab.frontdesk, receipt.receiptNo)).toContain('PARTLY REVERSED');
  });

  test('are all or nothing, and a refusal uses no receipt number', async ({ lab }) => {
    const [a, b] = await familyOrders(lab);
    const over = collection(
      [
        [a, 1200],
        [b, 801],
      ],
      cash(2001),
    );
    expect((await lab.frontdesk.post('/collections', over)).body.error.code).toBe('OVER_BALANCE');
    expect((await lab.frontdesk.post('/collections', collection([[a, 5]], cash(6)))).status).toBe(
      422,
    );
    expect(
      (await lab.frontdesk.post('/collections', collection([[a, 'x']], cash('y')))).status,
    ).toBe(422);
    expect(await paidOn(lab, a)).toBe('0.00');
    expect(counts([await pay(lab.frontdesk, a, cash(1))])).toEqual([1]);
  });
});

describe('at the same moment', () => {
  test('fifty payments of 100 through two servers settle 700 with seven receipts', async ({
    lab,
    world,
  }) => {
    const order = await lab.order({ amount: '700' });
    const desks = [lab.frontdesk, lab.owner.at(await world.addServer())];
    const answers = await Promise.all(
      upTo(50).map((n) =>
        desks[n % 2].post('/payments', { orderId: order.id, ...cash(100) }, keyed()),
      ),
    );
    const taken = answers.filter(({ status }) => status === 200).map(({ body }) => body);
    expect(counts(taken)).toEqual(upTo(7));
    expect(answers.filter(({ body }) => body.error?.code === 'OVER_BALANCE')).toHaveLength(43);
    expect(await paidOn(lab, order)).toBe('700.00');
  });

  test('twenty crossing family payments all succeed, with consecutive receipts', async ({
    lab,
  }) => {
    const shares = (await familyOrders(lab)).map((order) => [order, 10]);
    const receipts = await Promise.all(
      upTo(20).map((n) => {
        const pair = [shares[n % 3], shares[(n + 1 + (n % 2)) % 3]];
        return (n % 4 < 2 ? lab.owner : lab.frontdesk).ok.post(
          '/collections',
          collection(pair, cash(20)),
        );
      }),
    );
    expect(counts(receipts)).toEqual(upTo(20));
  });

  test('copies of one request make one payment, and one reversal wins', async ({ lab }) => {
    const order = await lab.order();
    const key = keyed();
    const body = { orderId: order.id, ...cash(100) };
    const copies = await Promise.all(
      upTo(8).map(() => lab.frontdesk.ok.post('/payments', body, key)),
    );
    expect(await paidOn(lab, order)).toBe('100.00');

    const reversals = await Promise.all(
      copies.map(({ id }) => lab.owner.post(`/payments/${id}/reverse`, { reason: 'Typed twice' })),
    );
    expect(reversals.filter(({ body }) => body.error?.handledBy === 'Anita Rao')).toHaveLength(7);
    expect(await paidOn(lab, order)).toBe('0.00');
  });
});

test('receipt numbers start again at midnight IST on 1 April', async ({ lab, world }) => {
  world.clock.set('2031-03-31T23:50:00+05:30');
  const order = await lab.order();
  expect((await pay(lab.frontdesk, order, cash(1))).receiptNo).toBe('RC3031-000001');
  world.clock.advanceMinutes(20);
  expect((await pay(lab.frontdesk, order, cash(1))).receiptNo).toBe('RC3132-000001');
});

describe('reversal', () => {
  test('of the card leaves cash 300, card 0 and due 900 on every total', async ({ lab }) => {
    const order = await lab.order();
    const split = collection([[order, 1200]], cash(300), card(900));
    const [byCard] = (await lab.frontdesk.ok.post('/collections', split)).payments;
    const path = `/payments/${byCard.id}/reverse`;

    expect((await lab.frontdesk.post(path, { reason: 'Declined' })).status).toBe(403);
    expect((await lab.owner.post(path, { reason: ' ' })).status).toBe(422);
    const reversal = await lab.owner.ok.post(path, { reason: 'Declined' });
    expect(reversal).toMatchObject({
      amount: '-900.00',
      reverses: byCard.id,
      recordedBy: lab.owner.id,
    });
    expect((await lab.owner.post(`/payments/${reversal.id}/reverse`, { reason: 'x' })).status).toBe(
      409,
    );

    const left = { cash: '300.00', card: '0.00' };
    expect(await lab.frontdesk.ok.get('/cash')).toMatchObject(left);
    expect((await lab.owner.ok.get('/collections')).totals).toMatchObject({
      ...left,
      reversed: '900.00',
    });
    expect((await lab.owner.ok.get('/dues')).totals.amount).toBe('900.00');
    const { paid, payments } = await lab.owner.ok.get(`/orders/${order.id}`);
    expect([paid, ...payments.map((entry) => entry.reversed)]).toEqual([
      '300.00',
      true,
      false,
      false,
    ]);
  });

  test('is the only correction: the database refuses to change a payment', async ({
    lab,
    world,
  }) => {
    await pay(lab.frontdesk, await lab.order(), cash(1));
    await expect(world.sql('update payments set amount = 2')).rejects.toThrow('only ever added to');
    await expect(world.sql('delete from payments')).rejects.toThrow('only ever added to');
  });
});
