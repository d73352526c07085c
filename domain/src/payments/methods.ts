import { formatRupees, sumOf, ZERO, type Amount } from '../money/amount';

export const methods = ['cash', 'upi', 'card', 'cheque'] as const;
export type Method = (typeof methods)[number];

export const methodLabels: Record<Method, string> = {
  cash: 'Cash',
  upi: 'UPI',
  card: 'Card',
  cheque: 'Cheque',
};

export type ByMethod = Record<Method, Amount>;

export function totalOf(lines: readonly { amount: Amount }[]): Amount {
  return sumOf(lines.map((line) => line.amount));
}

export function totalsByMethod(lines: readonly { method: Method; amount: Amount }[]): ByMethod {
  const total = (method: Method): Amount => totalOf(lines.filter((line) => line.method === method));
  return { cash: total('cash'), upi: total('upi'), card: total('card'), cheque: total('cheque') };
}

/** `Cash ₹950.00 · UPI ₹1,500.00`, leaving out the methods that were not used. */
export function describeByMethod(totals: ByMethod): string {
  return methods
    .filter((method) => totals[method] !== ZERO)
    .map((method) => `${methodLabels[method]}\u00a0${formatRupees(totals[method])}`)
    .join(' · ');
}
