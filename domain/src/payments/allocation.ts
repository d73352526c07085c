import type { Day } from '../calendar';
import { exceeds, formatRupees, minus, sumOf, ZERO, type Amount } from '../money/amount';
import type { Refusal } from '../refusal';
import { balanceOf, whyChequeIsStale, whyNotPayable, type Billed, type Payable } from './limits';
import { totalOf, totalsByMethod } from './methods';
import type { Instrument } from './references';

/** What one order gets from a collection. */
export interface Share {
  orderId: string;
  amount: Amount;
}

export interface Tendered extends Instrument {
  amount: Amount;
  cashGiven?: Amount | null;
}

export interface Collected {
  orders: readonly Share[];
  tenders: readonly Tendered[];
}

/** One payment: the part of one tender that goes to one order. */
export interface Line extends Share {
  method: Tendered['method'];
  tender: Tendered;
}

export function lesserOf(one: Amount, other: Amount): Amount {
  return exceeds(one, other) ? other : one;
}

/** Spreads a sum over orders, settling each before the next. What none of them owes is left out. */
export function shareOut(total: Amount, orders: readonly (Billed & { id: string })[]): Share[] {
  let left = total;
  return orders.flatMap((order) => {
    const amount = lesserOf(left, balanceOf(order));
    left = minus(left, amount);
    return amount === ZERO ? [] : [{ orderId: order.id, amount }];
  });
}

/** Fills each order's share in turn from the tenders. Cash goes last, as it makes up the rest. */
export function allocate({ orders, tenders }: Collected): Line[] {
  const unspent = [
    ...tenders.filter((tender) => tender.method !== 'cash'),
    ...tenders.filter((tender) => tender.method === 'cash'),
  ].map((tender) => ({ tender, left: tender.amount }));

  return orders.flatMap((share) => {
    let wanted = share.amount;
    return unspent.flatMap((source) => {
      const { tender } = source;
      const amount = lesserOf(wanted, source.left);
      wanted = minus(wanted, amount);
      source.left = minus(source.left, amount);
      return amount === ZERO ? [] : [{ ...share, amount, method: tender.method, tender }];
    });
  });
}

/** Change goes back across the desk, and is never a payment. */
export function changeOf(tenders: readonly Tendered[]): Amount {
  return sumOf(
    tenders.map(({ method, amount, cashGiven }) =>
      method === 'cash' && cashGiven ? minus(cashGiven, amount) : ZERO,
    ),
  );
}

/** Why a collection cannot be recorded against these orders. One objection stops all of it. */
export function whyNotCollectable(
  collection: Collected,
  orders: readonly Payable[],
  takenOn: Day,
): Refusal | null {
  const lines = allocate(collection);
  const objections = [
    ...collection.tenders.map((tender) => whyChequeIsStale(tender, takenOn)),
    ...orders.map((order) => {
      const own = lines.filter((line) => line.orderId === order.id);
      return own.length > 0 ? whyNotPayable(order, totalOf(own), totalsByMethod(own).cash) : null;
    }),
  ];
  return objections.find((objection) => objection !== null) ?? null;
}

/** Why these orders cannot take this much between them. */
export function whyOverDue(total: Amount, orders: readonly Billed[]): string | null {
  const due = sumOf(orders.map(balanceOf));
  if (!exceeds(total, due)) return null;
  return `${formatRupees(total)} is more than the balance of ${formatRupees(due)}.`;
}
