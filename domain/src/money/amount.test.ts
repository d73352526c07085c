import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatRupees, readAmount, toAmount } from './amount';

test.each([
  ['₹1,200', '1200.00'],
  ['Rs. 1200/-', '1200.00'],
  ['INR 1,12,480.5', '112480.50'],
  ['1200 rs', '1200.00'],
  ['Rs: 1200/- only', '1200.00'],
  ['Rupees 1200 only', '1200.00'],
  ['Re. 1/-', '1.00'],
  ['₹.50', '50.00'],
  ['1200.5', '1200.50'],
])('%j reads as %s', (typed, value) => {
  expect(readAmount(typed)).toEqual({ ok: true, value });
});

test.each([
  ['12.345', /two decimals/],
  ['-5', /negative/],
  ['₹', /Enter an amount/],
  ['10000000000', /at most/],
])('%j is refused with its cause', (typed, cause) => {
  expect(readAmount(typed)).toEqual({ ok: false, message: expect.stringMatching(cause) });
});

test('rounding is half-up and never gives a negative zero', () => {
  expect(toAmount('9.045')).toBe('9.05');
  expect(toAmount('-0.001')).toBe('0.00');
});

test('rupees print with Indian grouping and read back unchanged', () => {
  const indian = new Intl.NumberFormat('en-IN', { style: 'currency', currency: 'INR' });
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 99_999_999_999 }), (paise) => {
      const amount = toAmount(paise / 100);
      expect(formatRupees(amount)).toBe(indian.format(paise / 100));
      expect(readAmount(formatRupees(amount))).toEqual({ ok: true, value: amount });
    }),
    { seed: 1 },
  );
});
