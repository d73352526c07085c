import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumOf, toAmount } from './amount';
import { earningsOn, gstOf } from './earnings';

test.each([
  ['1005.00', '0.10', '29', ['100.50', '9.05', '9.05', '0.00', '886.40']],
  ['1005.00', '0.10', '27', ['100.50', '0.00', '0.00', '18.09', '886.41']],
  ['100.20', '0.125', '29', ['12.53', '1.13', '1.13', '0.00', '85.41']],
  ['500.00', '0', '29', ['0.00', '0.00', '0.00', '0.00', '500.00']],
  ['500.00', '1', '27', ['500.00', '0.00', '0.00', '90.00', '-90.00']],
])('%s at %s in state %s', (gross, commissionPct, stateCode, figures) => {
  const [commission, cgst, sgst, igst, net] = figures;
  const expected = { gross, commission, taxable: commission, cgst, sgst, igst, net };
  expect(earningsOn(gross, { commissionPct, stateCode }, '29')).toEqual(expected);
});

test('commission, GST and net always add up to the gross', () => {
  const cases = [fc.nat(1e9), fc.nat(10_000), fc.constantFrom('29', '27')] as const;
  fc.assert(
    fc.property(...cases, (paise, basisPoints, stateCode) => {
      const gross = toAmount(`${paise}e-2`);
      const earned = earningsOn(gross, { commissionPct: `${basisPoints}e-4`, stateCode }, '29');
      expect(sumOf([earned.commission, gstOf(earned), earned.net])).toBe(gross);
    }),
    { seed: 1 },
  );
});
