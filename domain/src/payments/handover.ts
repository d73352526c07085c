import { formatRupees, minus, ZERO, type Amount } from '../money/amount';
import { invalid, type Refusal } from '../refusal';

/** `₹50.00 short`, `₹20.00 over` or `Exact`, for counted cash less expected cash. */
export function describeDifference(difference: Amount): string {
  if (difference === ZERO) return 'Exact';
  const size = formatRupees(difference.replace('-', ''));
  return `${size} ${difference.startsWith('-') ? 'short' : 'over'}`;
}

/** A count that differs from what was expected is kept, but only with a note. */
export function whyCountNeedsNote(
  expected: Amount,
  counted: Amount,
  note: string | undefined,
): Refusal | null {
  if (counted === expected || note?.trim()) return null;
  const difference = describeDifference(minus(counted, expected));
  return invalid('note', `The count is ${difference}. Add a note that says why.`);
}
