import { dayOf } from '@vialdesk/domain/calendar';
import { sumOf } from '@vialdesk/domain/money/amount';
import { describe, expect } from 'vitest';
import { test } from '../../../test/support/fixtures';
import { cash, cheque, collection, familyOrders, pay, upi } from '../../../test/support/money';
import { readMoneyAttention } from './attention';

const cashOf = async (person) => (await person.ok.get('/cash')).cash;
const collected = async (lab) => (await lab.owner.ok.get('/collections')).totals;

describe('handover', () => {
  test('that is ₹50 short keeps its note, and is confirmed once by the owner', async ({
    lab,
    world,
  }) => {
    const order = await lab.order();
    await pay(lab.frontdesk, order, cash(700));
    await pay(lab.frontdesk, order, upi(500));
    expect((await lab.owner.ok.get('/cash/holders')).items).toMatchObject([
      { staffName: 'Priya Shetty', cash: '700.00', upi: '500.00', receipts: 2 },
    ]);

    expect((await lab.frontdesk.post('/handovers', { countedCash: 650 })).body.error.field).toBe(
      'note',
    );
    const handover = await lab.frontdesk.ok.post('/handovers', {
      countedCash: 650,
      note: 'Wrong change',
    });
    expect(handover).toMatchObject({ cash: '700.00', difference: '-50.00', confirmedAt: null });
    expect(await lab.frontdesk.ok.get('/cash')).toMatchObject({
      cash: '0.00',
      upi: '0.00',
      since: null,
    });
    expect((await readMoneyAttention(world.deps.db, lab.id)).handovers).toEqual({
      count: 1,
      amount: '650.00',
    });

    const path = `/handovers/${handover.id}/confirm`;
    expect((await lab.frontdesk.post(path)).status).toBe(403);
    expect((await lab.owner.post(path, { receivedCash: 600 })).body.error.field).toBe('note');
    expect(await lab.owner.ok.post(path)).toMatchObject({
      difference: '-50.00',
      note: 'Wrong change',
      confirmedByName: 'Anita Rao',
    });
    expect((await lab.owner.post(path)).body.error.code).toBe('ALREADY_HANDLED');
    expect((await lab.frontdesk.post('/handovers', { countedCash: 0 })).status).toBe(409);
  });

  test('is not changed by a late payment or a later reversal', async ({ lab, world }) => {
    const order = await lab.order();
    const first = await pay(lab.frontdesk, order, cash(500));
    const takenAt = world.clock.now().toISOString();
    const closed = await lab.frontdesk.ok.post('/handovers', { countedCash: 500 });

    world.clock.advanceMinutes(24 * 60);
    await pay(lab.frontdesk, order, cash(200, { takenAt }));
    await lab.owner.ok.post(`/payments/${first.id}/reverse`, { reason: 'Refunded from the safe' });

    expect(await cashOf(lab.frontdesk)).toBe('200.00');
    expect((await lab.owner.ok.get('/handovers')).items).toEqual([
      { ...closed, correctedLater: { cash: '500.00', upi: '0.00', card: '0.00', cheque: '0.00' } },
    ]);
    const [yesterday, today] = [dayOf(takenAt), dayOf(world.clock.now())];
    expect(
      String(await lab.owner.ok.get('/collections?format=csv'))
        .trim()
        .split('\r\n'),
    ).toEqual([
      'date,staffName,cash,upi,card,cheque,total,reversed,notApplied',
      `${today},Priya Shetty,-500.00,0.00,0.00,0.00,-500.00,500.00,0.00`,
      `${yesterday},Priya Shetty,700.00,0.00,0.00,0.00,700.00,0.00,0.00`,
    ]);
    const { nextCursor } = await lab.owner.ok.get('/collections?limit=1');
    expect((await lab.owner.ok.get(`/collections?cursor=${nextCursor}`)).items).toMatchObject([
      { date: yesterday },
    ]);
  });

  test('racing with payments counts each exactly once', async ({ lab, world }) => {
    const orders = await familyOrders(lab);
    await pay(lab.frontdesk, orders[0], cash(10));
    await Promise.all(
      Array.from({ length: 36 }, (_, n) =>
        n % 4 === 1
          ? lab.frontdesk.post('/handovers', { countedCash: 0, note: 'In a rush' })
          : pay(lab.frontdesk, orders[n % 3], cash(10)),
      ),
    );
    const { items } = await lab.frontdesk.ok.get('/handovers');
    expect(sumOf([...items.map((each) => each.cash), await cashOf(lab.frontdesk)])).toBe('280.00');
    const disagreeing = await world.sql(`select from handovers h where cash <> (
      select sum(amount) from payments p
      where collector_id = staff_id and p.shift = h.shift and method = 'cash' and not after_handover)`);
    expect(disagreeing).toEqual([]);
  });

  test('is refused when the total changed while it was being counted', async ({ lab }) => {
    await pay(lab.frontdesk, await lab.order(), cash(700));
    const { body } = await lab.frontdesk.post('/handovers', {
      countedCash: 500,
      expectedCash: 500,
    });
    expect(body.error.message).toContain('changed to ₹700.00');
  });

  test('can be made by the owner for someone who has left, and is private to its collector', async ({
    lab,
  }) => {
    const sameer = await lab.addStaff('Sameer Khan', 'frontdesk');
    await pay(sameer, await lab.order(), cash(300));
    const count = { staffId: sameer.id, countedCash: 300 };
    expect((await lab.frontdesk.post('/handovers', count)).status).toBe(403);

    await lab.owner.ok.patch(`/staff/${sameer.id}`, { active: false });
    expect(await lab.owner.ok.post('/handovers', count)).toMatchObject({
      staffName: 'Sameer Khan',
      confirmedByName: 'Anita Rao',
    });
    expect((await lab.frontdesk.ok.get('/handovers')).items).toEqual([]);
  });
});

describe('money taken, not applied', () => {
  const settle = (lab, { id }, body) => lab.owner.post(`/unapplied/${id}/settle`, body);

  test('counts in its collector’s cash until it is applied elsewhere or refunded', async ({
    lab,
    world,
  }) => {
    const [first, , small] = await familyOrders(lab);
    const twice = collection([[first, 1200]], cash(1200));
    await lab.owner.ok.post('/collections', twice);
    const refusal = (await lab.frontdesk.post('/collections', twice)).body.error.message;
    expect(await cashOf(lab.frontdesk)).toBe('0.00');

    const [money] = (await lab.frontdesk.ok.post('/unapplied', { ...twice, refusal })).items;
    expect(await cashOf(lab.frontdesk)).toBe('1200.00');
    expect((await lab.owner.ok.get('/unapplied')).items).toEqual([money]);
    expect((await settle(lab, money, { outcome: 'applied', orderId: first.id })).status).toBe(409);

    expect(
      (await settle(lab, money, { outcome: 'applied', orderId: small.id })).body.remaining,
    ).toBe('750.00');
    expect((await lab.owner.ok.get(`/orders/${small.id}`)).payments).toMatchObject([
      { amount: '450.00', recordedBy: lab.frontdesk.id, sentByName: 'Anita Rao' },
    ]);
    expect(await cashOf(lab.frontdesk)).toBe('1200.00');
    expect(await collected(lab)).toMatchObject({ cash: '2400.00', notApplied: '750.00' });
    expect((await readMoneyAttention(world.deps.db, lab.id)).unapplied).toEqual({
      count: 1,
      amount: '750.00',
    });

    await settle(lab, money, { outcome: 'refunded' });
    expect(await cashOf(lab.frontdesk)).toBe('450.00');
    expect(await collected(lab)).toMatchObject({ cash: '1650.00', notApplied: '0.00' });
    expect((await settle(lab, money, { outcome: 'mistake' })).body.error.handledBy).toBe(
      'Anita Rao',
    );
  });

  test('is kept whatever refused it, even after its collector changed role', async ({
    lab,
    world,
  }) => {
    const foreign = await (await world.createLab()).order();
    await lab.owner.ok.patch(`/staff/${lab.frontdesk.id}`, { role: 'technician' });
    const refused = collection([[foreign, 900]], cheque(500, -200), cash(400));
    expect((await lab.frontdesk.ok.post('/unapplied', refused)).items).toMatchObject([
      { method: 'cheque', remaining: '500.00', meantFor: [] },
      { method: 'cash', remaining: '400.00', meantFor: [] },
    ]);
  });

  test('as a cheque applied in parts is one cheque in the register', async ({ lab }) => {
    const [a, b, c] = await familyOrders(lab);
    const [money] = (
      await lab.frontdesk.ok.post('/unapplied', collection([[a, 1000]], cheque(1000)))
    ).items;
    await settle(lab, money, { outcome: 'applied', orderId: b.id });
    await settle(lab, money, { outcome: 'applied', orderId: c.id });
    expect((await lab.owner.ok.get('/cheques')).items).toMatchObject([
      { amount: '1000.00', orders: [{ orderId: b.id }, { orderId: c.id }] },
    ]);
  });

  test.for([
    { by: 'cheque', isHandedOver: false },
    { by: 'payment', isHandedOver: false },
    { by: 'cheque', isHandedOver: true },
  ])(
    'as a cheque that bounces, leaves every total when its $by is reversed (handed over: $isHandedOver)',
    async ({ by, isHandedOver }, { lab, world }) => {
      const { get, post } = lab.owner.ok;
      const order = await lab.order({ amount: '450' });
      const [money] = (
        await lab.frontdesk.ok.post('/unapplied', collection([[order, 1000]], cheque(1000)))
      ).items;
      await settle(lab, money, { outcome: 'applied', orderId: order.id });
      if (isHandedOver) await post('/handovers', { staffId: lab.frontdesk.id, countedCash: 0 });
      await lab.frontdesk.ok.post(`/cheques/${money.id}/mark`, { mark: 'bounced' });
      expect(await collected(lab)).toMatchObject({ cheque: '1000.00', notApplied: '550.00' });

      const [payment] = (await get(`/orders/${order.id}`)).payments;
      const path = by === 'cheque' ? `/cheques/${money.id}` : `/payments/${payment.id}`;
      await post(`${path}/reverse`, { reason: 'Bounced' });

      expect(await collected(lab)).toMatchObject({ total: '0.00', notApplied: '0.00' });
      expect((await get('/dues')).totals.amount).toBe('450.00');
      expect((await lab.frontdesk.ok.get('/cash')).cheque).toBe('0.00');
      expect((await get('/handovers')).items).toMatchObject(
        isHandedOver ? [{ cheque: '1000.00', correctedLater: { cheque: '1000.00' } }] : [],
      );
      expect(await readMoneyAttention(world.deps.db, lab.id)).toMatchObject({
        bouncedCheques: { count: 0 },
        unapplied: { count: 0 },
      });
      expect((await get('/unapplied?status=settled')).items[0].settlements).toMatchObject([
        { outcome: 'applied', amount: '450.00' },
        { outcome: 'bounced', amount: '550.00' },
      ]);
      expect((await settle(lab, money, { outcome: 'refunded' })).status).toBe(409);
    },
  );
});
