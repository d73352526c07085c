import { dayOf, plusDays } from '@vialdesk/domain/calendar';
import { describe, expect } from 'vitest';
import { test } from '../../../test/support/fixtures';
import { cash, cheque, collection, familyOrders, pay } from '../../../test/support/money';

const DAY = 24 * 60;
const names = ({ items }) => items.map((due) => due.patientName);

describe('the dues list', () => {
  test('is oldest first, with bands that add up and filter, search, pages and CSV', async ({
    lab,
    world,
  }) => {
    for (const [patientName, amount, daysLater] of [
      ['Suresh Patil', 2400, 1],
      ['=1+1', 3850, 52],
      ['मीरा अय्यर', 450, 8],
      ['Meera Iyer', 700, 0],
    ]) {
      await lab.order({ patientName, amount });
      world.clock.advanceMinutes(daysLater * DAY);
    }
    await lab.order({ patientName: 'Meera Prepaid', prepaid: '1200' });
    const dues = (query = '') => lab.frontdesk.ok.get(`/dues?${query}`);
    const today = dayOf(world.clock.now());

    const all = await dues();
    expect(all.items.map((due) => due.ageDays)).toEqual([61, 60, 8, 0]);
    expect(all.totals).toEqual({
      count: 4,
      amount: '7400.00',
      bands: {
        '0-7': { count: 1, amount: '700.00' },
        '8-30': { count: 1, amount: '450.00' },
        '31-60': { count: 1, amount: '3850.00' },
        'over-60': { count: 1, amount: '2400.00' },
      },
    });
    expect(names(await dues('band=over-60'))).toEqual(['Suresh Patil']);
    expect(names(await dues('q=MEE'))).toEqual(['Meera Iyer']);
    expect(names(await dues('q=मीरा'))).toEqual(['मीरा अय्यर']);
    expect(names(await dues(`from=${plusDays(today, -8)}&to=${plusDays(today, -8)}`))).toEqual([
      'मीरा अय्यर',
    ]);

    const { nextCursor } = await dues('limit=3&sort=newest');
    expect(names(await dues(`sort=newest&cursor=${nextCursor}`))).toEqual(['Suresh Patil']);

    const [header, row, end] = String(await dues('format=csv&band=31-60')).split('\r\n');
    expect(header).toBe('\ufefforderId,patientName,date,ageDays,amount,paid,balance,chequeBounced');
    expect(row).toBe(
      `${all.items[1].id},'=1+1,${plusDays(today, -60)},60,3850.00,0.00,3850.00,false`,
    );
    expect(end).toBe('');
  });

  test('shows zeros in a new lab, and nothing of another lab', async ({ lab, world }) => {
    const order = await lab.order();
    const { owner } = await world.createLab();
    expect(await owner.ok.get('/dues')).toMatchObject({
      items: [],
      totals: { count: 0, amount: '0.00' },
    });
    expect((await owner.get(`/balances?orderIds=${order.id}`)).status).toBe(404);
  });
});

describe('cancelling a no-show', () => {
  const reason = { reason: 'Did not come' };

  test('waits for desk payments to be reversed, then takes back its ledger entry', async ({
    lab,
  }) => {
    const order = await lab.order({ amount: '1000', prepaid: '200' });
    const payment = await pay(lab.frontdesk, order, cash(300));
    const path = `/orders/${order.id}/cancel`;

    expect((await lab.frontdesk.post(path, reason)).status).toBe(403);
    expect((await lab.owner.post(path, reason)).body.error.message).toContain(
      'Reverse the ₹300.00',
    );
    await lab.owner.ok.post(`/payments/${payment.id}/reverse`, reason);
    const cancelled = await lab.owner.ok.post(path, reason);

    expect(cancelled.history.at(-1)).toMatchObject({ staffId: lab.owner.id, note: 'Did not come' });
    expect((await lab.owner.ok.get('/dues')).items).toEqual([]);
    const { items } = await lab.owner.ok.get('/ledger');
    expect(items.map((entry) => entry.net).sort()).toEqual(['-882.00', '882.00']);
    expect((await lab.owner.post(path, reason)).body.error.handledBy).toBe('Anita Rao');
    await expect(pay(lab.frontdesk, order, cash(1))).rejects.toThrow('was cancelled');
    expect(
      (await lab.technician.post(`/orders/${order.id}/steps`, { step: 'receive' })).status,
    ).toBe(409);
  });

  test('is refused once the sample is in', async ({ lab }) => {
    const order = await lab.order({}, 'received');
    const { body } = await lab.owner.post(`/orders/${order.id}/cancel`, reason);
    expect(body.error.code).toBe('STEP_NOT_ALLOWED');
  });
});

describe('the cheque register', () => {
  const chequesIn = async (lab, status) =>
    (await lab.frontdesk.ok.get(`/cheques?status=${status}`)).items;
  const mark = (person, { id }, mark, note?) => person.post(`/cheques/${id}/mark`, { mark, note });

  test('a cheque dated next week is paid, post-dated, and deposited only on its day', async ({
    lab,
    world,
  }) => {
    const order = await lab.order();
    expect((await pay(lab.frontdesk, order, cheque(1200, 7))).chequeStatus).toBe('post_dated');
    expect((await lab.frontdesk.ok.get('/dues')).items).toEqual([]);
    const [held] = await chequesIn(lab, 'post_dated');
    expect((await mark(lab.frontdesk, held, 'deposited')).status).toBe(409);

    world.clock.advanceMinutes(7 * DAY);
    expect(await chequesIn(lab, 'to_deposit')).toHaveLength(1);
    expect((await mark(lab.frontdesk, held, 'cleared')).status).toBe(409);
    await mark(lab.frontdesk, held, 'deposited');
    expect((await mark(lab.owner, held, 'deposited')).body.error.handledBy).toBe('Priya Shetty');
    await mark(lab.frontdesk, held, 'cleared');
    expect((await lab.owner.ok.get(`/orders/${order.id}`)).payments[0].chequeStatus).toBe(
      'cleared',
    );
  });

  test('a bounce reaches the owner, whose one reversal reopens each due at its age', async ({
    lab,
    world,
  }) => {
    const [a, b] = await familyOrders(lab);
    await lab.frontdesk.ok.post(
      '/collections',
      collection(
        [
          [a, 1200],
          [b, 800],
        ],
        cheque(1700),
        cash(300),
      ),
    );
    world.clock.advanceMinutes(10 * DAY);
    const [taken] = await chequesIn(lab, 'to_deposit');
    const path = `/cheques/${taken.id}/reverse`;
    expect((await lab.owner.post(path)).status).toBe(409);

    await mark(lab.frontdesk, taken, 'bounced', 'Insufficient funds');
    const { items: feed } = await lab.owner.ok.get('/notifications');
    expect(feed).toContainEqual(
      expect.objectContaining({ title: 'Cheque 004512 bounced', read: false }),
    );
    expect((await lab.frontdesk.post(path)).status).toBe(403);
    expect(await lab.owner.ok.post(path)).toMatchObject({ status: 'reversed', standing: '0.00' });
    expect(await chequesIn(lab, 'bounced')).toEqual([]);
    expect(await chequesIn(lab, 'reversed')).toMatchObject([{ history: [{ mark: 'bounced' }] }]);
    expect((await lab.owner.ok.get(`/orders/${a.id}`)).payments[0].chequeStatus).toBe('bounced');
    expect((await lab.owner.post(path)).body.error.code).toBe('ALREADY_HANDLED');

    expect((await lab.frontdesk.ok.get('/dues')).items).toMatchObject([
      { id: a.id, balance: '1200.00', ageDays: 10, chequeBounced: true },
      { id: b.id, balance: '500.00', ageDays: 10, chequeBounced: true },
      { balance: '450.00', chequeBounced: false },
    ]);
  });

  test('pages by date, and a reversed cheque is no longer to deposit', async ({ lab }) => {
    const order = await lab.order();
    const [wrong] = await Promise.all(
      [0, -1, -2].map((days) => pay(lab.frontdesk, order, cheque(100, days))),
    );
    await lab.owner.ok.post(`/payments/${wrong.id}/reverse`, { reason: 'Wrong order' });

    const first = await lab.frontdesk.ok.get('/cheques?limit=1');
    const second = await lab.frontdesk.ok.get(`/cheques?cursor=${first.nextCursor}`);
    const dates = [...first.items, ...second.items].map((each) => each.chequeDate);
    expect(dates).toEqual([cheque(0, -2).chequeDate, cheque(0, -1).chequeDate]);
    expect(first.totals).toMatchObject({
      to_deposit: { count: 2, amount: '200.00' },
      reversed: { count: 1 },
    });
  });
});
