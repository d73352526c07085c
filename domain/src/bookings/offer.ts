import Big from 'big.js';
import type { BookingOffer } from '../contracts/bookings';
import type { Param } from '../contracts/lab-tests';
import { exceeds } from '../money/amount';
import { invalid } from '../refusal';
import { MAX_PARAMS } from '../results/terms';

/** All that decides how a value is read and flagged. `7` and `7.0` are the same limit. */
function meaningOf({ kind, unit, options, refLow, refHigh, critLow, critHigh }: Param): string {
  const limits = [refLow, refHigh, critLow, critHigh].map((limit) => limit && Big(limit).toFixed());
  return JSON.stringify([kind, unit, limits, options]);
}

/** Refuses a booking from which no sound order could be made. */
export function checkOffer({
  tests,
  prepaid,
  amount,
}: Pick<BookingOffer, 'tests' | 'prepaid' | 'amount'>): void {
  if (prepaid && exceeds(prepaid, amount)) {
    throw invalid('prepaid', 'prepaid: It cannot be more than the amount.');
  }
  const codes = new Set<string>();
  const meanings = new Map<string, string>();
  for (const { code, params } of tests) {
    if (codes.has(code)) throw invalid('tests', `tests: The test "${code}" is listed twice.`);
    codes.add(code);
    for (const param of params) {
      const meaning = meaningOf(param);
      if ((meanings.get(param.key) ?? meaning) !== meaning) {
        throw invalid('tests', `tests: The parameter "${param.key}" is defined in two ways.`);
      }
      meanings.set(param.key, meaning);
    }
  }
  if (meanings.size > MAX_PARAMS) {
    throw invalid('tests', `tests: A booking has at most ${MAX_PARAMS} parameters.`);
  }
}
