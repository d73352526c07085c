import Big from 'big.js';
import { plainTyping, readNumber, type Reading } from '../typing';

/** Rupees with exactly two decimals, such as `1200.00`. */
export type Amount = string;

export const ZERO: Amount = '0.00';
/** The most that one booking, payment or payout may be. */
const MAX_AMOUNT: Amount = '999999999.99';

/** Rounds half-up to the paisa. Rounding before printing keeps `-0.00` out. */
export function toAmount(value: Big.BigSource): Amount {
  return Big(value).round(2, Big.roundHalfUp).toFixed(2);
}

export function sumOf(amounts: readonly Amount[]): Amount {
  return toAmount(amounts.reduce((total, amount) => total.plus(amount), Big(0)));
}

export function minus(from: Amount, taken: Amount): Amount {
  return toAmount(Big(from).minus(taken));
}

export function exceeds(amount: Amount, limit: Amount): boolean {
  return Big(amount).gt(limit);
}

/** Reads rupees as people write them: `₹1,200`, `Rs. 1200/-`, `1200.5`. */
export function readAmount(typed: string): Reading<Amount> {
  const text = plainTyping(typed)
    .replace(/^(?:₹|₨|rupees?|r[se]|inr)\.?:? ?/i, '')
    .replace(/(?: ?\/[-=])?(?: ?(?:₹|rs\.?|inr|rupees?))?(?: ?only)?$/i, '');
  if (text === '') return { ok: false, message: 'Enter an amount.' };

  const number = readNumber(text);
  if (!number.ok) return number;
  if (number.value.startsWith('-')) return { ok: false, message: 'An amount cannot be negative.' };
  if (/\.\d{3}/.test(number.value)) {
    return { ok: false, message: 'An amount has at most two decimals.' };
  }
  if (exceeds(number.value, MAX_AMOUNT)) {
    return { ok: false, message: `An amount is at most ${formatRupees(MAX_AMOUNT)}.` };
  }
  return { ok: true, value: toAmount(number.value) };
}

/** `₹1,12,480.00`, grouped in lakhs and crores. */
export function formatRupees(amount: Amount): string {
  const grouped = amount.replace('-', '').replace(/\B(?=(?:\d{2})*\d{3}\.)/g, ',');
  return `${amount.startsWith('-') ? '−' : ''}₹${grouped}`;
}
