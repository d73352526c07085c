import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { tenderIn } from '../contracts/tender';
import { toAmount } from '../money/amount';
import { ageBands, ageInDays, bandOf, daysOfBand } from './ageing';
import { allocate, changeOf, shareOut, whyNotCollectable } from './allocation';
import { chequeStatusOf, describeClearing, oldestChequeDate } from './cheques';
import { whyCountNeedsNote } from './handover';
import { whyChequeIsStale, whyNotPayable } from './limits';
import { methods, totalOf } from './methods';
import { receiptNumber } from './receipts';
import { holdsCardNumber, referenceKey, unusualReference } from './references';
import { upiPayLink } from './upi';

const owing = (id, amount, fields = {}) => ({
  id,
  amount,
  paid: '0.00',
  cashPaid: '0.00',
  ...fields,
});

describe('allocation', () => {
  test('a family pays 1,200, 800 and 450 with 1,500 by UPI and 1,000 in cash', () => {
    const dues = [owing('A', '1200.00'), owing('B', '800.00'), owing('C', '450.00')];
    const tenders = [
      { method: 'cash', amount: '950.00', cashGiven: '1000.00' },
      { method: 'upi', amount: '1500.00' },
    ];
    const lines = allocate({ orders: shareOut(totalOf(tenders), dues), tenders });

    expect(lines.map(({ orderId, method, amount }) => [orderId, method, amount])).toEqual([
      ['A', 'upi', '1200.00'],
      ['B', 'upi', '300.00'],
      ['B', 'cash', '500.00'],
      ['C', 'cash', '450.00'],
    ]);
    expect(changeOf(tenders)).toBe('50.00');
  });

  test('every tender is spent and every share filled, to the paisa', () => {
    const amount = fc.integer({ min: 1, max: 500_000 }).map((paise) => toAmount(paise / 100));
    const tender = fc.record({ method: fc.constantFrom(...methods), amount });
    const property = fc.property(
      fc.array(amount, { maxLength: 5 }),
      fc.array(tender, { minLength: 1, maxLength: 5 }),
      (balances, tenders) => {
        const dues = [...balances, totalOf(tenders)].map((due, place) => owing(`${place}`, due));
        const orders = shareOut(totalOf(tenders), dues);
        const lines = allocate({ orders, tenders });
        const sumBy = (keep) => totalOf(lines.filter(keep));

        for (const each of tenders) expect(sumBy((l) => l.tender === each)).toBe(each.amount);
        for (const each of orders)
          expect(sumBy((l) => l.orderId === each.orderId)).toBe(each.amount);
        expect(lines.map((line) => line.amount)).not.toContain('0.00');
        expect(whyNotCollectable({ orders, tenders }, dues, '2027-01-07')).toBeNull();
      },
    );
    fc.assert(property, { seed: 5 });
  });
});

describe('limits', () => {
  test('a payment may equal the balance, and not pass it by a paisa', () => {
    const order = owing('ORD-1', '1200.00', { paid: '500.00' });
    expect(whyNotPayable(order, '700.00', '700.00')).toBeNull();
    expect(whyNotPayable(order, '700.01', '0.00').code).toBe('OVER_BALANCE');
  });

  test('cash on one order stays under two lakh, counting earlier cash', () => {
    const order = owing('ORD-1', '300000.00', { paid: '150000.00', cashPaid: '150000.00' });
    expect(whyNotPayable(order, '150000.00', '49999.99')).toBeNull();
    expect(whyNotPayable(order, '50000.00', '50000.00').message).toContain('₹2,00,000.00');
  });

  test('a cheque is good for three calendar months', () => {
    const on = (chequeDate) => whyChequeIsStale({ method: 'cheque', chequeDate }, '2027-01-07');
    expect(on('2026-10-07')).toBeNull();
    expect(on('2026-10-06').message).toContain('more than three months old');
    expect(oldestChequeDate('2027-05-31')).toBe('2027-02-28');
  });

  test('a cheque dated next week is post-dated and uncleared until that day', () => {
    const cheque = { mark: null, chequeDate: '2027-01-14', standing: '700.00' };
    expect(describeClearing(chequeStatusOf(cheque, '2027-01-07'))).toBe('Post-dated, uncleared');
    expect(chequeStatusOf(cheque, '2027-01-14')).toBe('to_deposit');
  });

  test('a count that differs needs a note', () => {
    expect(whyCountNeedsNote('700.00', '700.00', undefined)).toBeNull();
    expect(whyCountNeedsNote('700.00', '650.00', ' ').message).toContain('₹50.00 short');
    expect(whyCountNeedsNote('700.00', '650.00', 'Wrong change')).toBeNull();
  });
});

describe('references', () => {
  test.each([
    '4111111111111111',
    '4111 1111 1111 1111',
    'VISA 4111-1111-1111-1111 exp 12/29',
    '4111.1111.1111.1111 12/29',
    '४१११ ११११ ११११ ११११',
    '3782 822463 10005',
    '4222222222222',
  ])('%s is refused on a card payment, without being repeated', (reference) => {
    const { error } = tenderIn.safeParse({ method: 'card', amount: '1', reference });
    expect(error.issues[0].path).toEqual(['reference']);
    expect(error.issues[0].message).not.toMatch(/\d/);
  });

  test.each(['UTR123', '004512', '700712345678', '4111111111111112'])('%s passes', (reference) => {
    expect(holdsCardNumber(reference)).toBe(false);
  });

  test('a UPI reference that happens to pass the card checksum is accepted', () => {
    const tender = { method: 'upi', amount: '1', reference: '4111111111111111' };
    expect(tenderIn.safeParse(tender).success).toBe(true);
  });

  test('an unusual one warns, and spacing or case does not make a used one new', () => {
    expect(unusualReference({ method: 'upi', reference: 'UTR123' })).toContain('12 digits');
    expect(unusualReference({ method: 'upi', reference: '7007 1234 5678' })).toBeNull();
    expect(referenceKey({ method: 'upi', reference: 'utr 123' })).toBe(
      referenceKey({ method: 'upi', reference: 'UTR-123' }),
    );
  });

  test('a UPI reference pasted with its label is the same reference', () => {
    const pasted = { method: 'upi', reference: 'UPI Ref No: 7007 1234 5678.' };
    expect(referenceKey(pasted)).toBe(referenceKey({ method: 'upi', reference: '700712345678' }));
    expect(unusualReference(pasted)).toBeNull();
  });
});

test('receipt numbers name the financial year and fit in 16 characters', () => {
  expect(receiptNumber(2026, 42)).toBe('RC2627-000042');
  expect(receiptNumber(2099, 999_999_999)).toBe('RC9900-999999999');
});

test('age bands meet without a gap', () => {
  expect([0, 7, 8, 30, 31, 60, 61].map(bandOf).join()).toBe(
    '0-7,0-7,8-30,8-30,31-60,31-60,over-60',
  );
  for (const band of ageBands) {
    const edges = Object.values(daysOfBand(band, '2027-01-07')).filter(Boolean);
    for (const day of edges) expect(bandOf(ageInDays(day, '2027-01-07'))).toBe(band);
  }
});

test('the UPI link keeps a lab’s name from adding fields', () => {
  const request = { upiId: 'sun@okaxis', payeeName: 'Rao & Sons=1', amount: '500.00' };
  expect(upiPayLink({ ...request, orderIds: ['ORD-24081'], attempt: 'K3' })).toBe(
    'upi://pay?pa=sun@okaxis&pn=Rao%20%26%20Sons%3D1&am=500.00&cu=INR&tr=ORD24081TK3&tn=ORD-24081',
  );
});
