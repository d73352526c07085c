import { formatDay, type Day } from '../calendar';
import { exceeds, formatRupees, minus, sumOf, ZERO, type Amount } from '../money/amount';
import { invalid, Refusal } from '../refusal';
import { oldestChequeDate } from './cheques';
import type { Instrument } from './references';

/** Income-tax law forbids taking this much cash, or more, for one transaction. */
export const CASH_LIMIT: Amount = '200000.00';

export interface Billed {
  amount: Amount;
  paid: Amount;
  cancelledAt?: Date | string | null;
}

export function balanceOf(order: Billed): Amount {
  return order.cancelledAt ? ZERO : minus(order.amount, order.paid);
}

/** An order, as far as taking money for it goes. */
export interface Payable extends Billed {
  id: string;
  /** Cash taken for it so far, less reversals. */
  cashPaid: Amount;
}

/** Why an order cannot take this amount, of which `cash` is in cash. */
export function whyNotPayable(order: Payable, amount: Amount, cash: Amount): Refusal | null {
  const balance = balanceOf(order);
  const overBalance = (message: string): Refusal =>
    new Refusal('OVER_BALANCE', message, { field: 'amount' });

  if (order.cancelledAt) return overBalance(`${order.id} was cancelled, so nothing is due.`);
  if (balance === ZERO) return overBalance(`${order.id} is already paid in full.`);
  if (exceeds(amount, balance)) {
    return overBalance(
      `${formatRupees(amount)} is more than the balance of ${formatRupees(balance)} on ${order.id}.`,
    );
  }
  if (cash !== ZERO && !exceeds(CASH_LIMIT, sumOf([order.cashPaid, cash]))) {
    return invalid(
      'amount',
      `Cash on ${order.id} may not reach ${formatRupees(CASH_LIMIT)}. Take the rest another way.`,
    );
  }
  return null;
}

export function whyChequeIsStale({ method, chequeDate }: Instrument, takenOn: Day): Refusal | null {
  if (method !== 'cheque' || !chequeDate || chequeDate >= oldestChequeDate(takenOn)) return null;
  return invalid(
    'chequeDate',
    `A cheque dated ${formatDay(chequeDate)} is more than three months old, so the bank will not pay it.`,
  );
}

export const paymentStatusLabels = {
  unpaid: 'Unpaid',
  part_paid: 'Part paid',
  paid: 'Paid',
  cancelled: 'Cancelled',
} as const;
type PaymentStatus = keyof typeof paymentStatusLabels;

export function paymentStatusOf(order: Billed): PaymentStatus {
  if (order.cancelledAt) return 'cancelled';
  if (balanceOf(order) === ZERO) return 'paid';
  return order.paid === ZERO ? 'unpaid' : 'part_paid';
}
