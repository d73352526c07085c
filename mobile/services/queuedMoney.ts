import type { Drawer } from '@vialdesk/domain/contracts/cash';
import { minus, sumOf, type Amount } from '@vialdesk/domain/money/amount';
import {
  allocate,
  lesserOf,
  type Collected,
  type Line,
} from '@vialdesk/domain/payments/allocation';
import { balanceOf, type Billed } from '@vialdesk/domain/payments/limits';
import { methods, totalOf, totalsByMethod } from '@vialdesk/domain/payments/methods';
import { isMoney, isPending, recordsOf, type Item } from './outbox/item';

type QueuedLine = Line & { item: Item };

/** The form queues amounts that it has already read, so they are clean. */
function collectedBy(item: Item<'collection' | 'unapplied'>): Collected {
  return item.input.body as Collected;
}

/** The payments to an order that queued collections will become. */
export function queuedLines(queued: readonly Item[], orderId: string): QueuedLine[] {
  return queued
    .filter((item) => item.kind === 'collection')
    .filter((item) => recordsOf(item).includes(orderId))
    .flatMap((item) => allocate(collectedBy(item)).map((line) => ({ ...line, item })))
    .filter((line) => line.orderId === orderId);
}

/** Paid to an order by writes that its data does not hold yet. */
export function queuedFor(orderId: string, queued: readonly Item[]): Amount {
  return totalOf(queuedLines(queued, orderId));
}

/** The part of that which the server has yet to confirm. */
export function pendingFor(orderId: string, queued: readonly Item[]): Amount {
  return queuedFor(orderId, queued.filter(isPending));
}

/** Never below zero: a colleague may have collected the same due meanwhile. */
export function balanceLessQueued(order: Billed & { id: string }, queued: readonly Item[]): Amount {
  const balance = balanceOf(order);
  return minus(balance, lesserOf(balance, queuedFor(order.id, queued)));
}

export function paidWithQueued(order: Billed & { id: string }, queued: readonly Item[]): Amount {
  return sumOf([order.paid, minus(balanceOf(order), balanceLessQueued(order, queued))]);
}

/** Money that is queued is already in the drawer, whether or not it can be applied. */
export function drawerWithQueued(drawer: Drawer, queued: readonly Item[]): Drawer {
  const taken = queued.filter(isMoney).filter((item) => item.author.id === drawer.staffId);
  const held = methods.map((method) => ({ method, amount: drawer[method] }));
  return {
    ...drawer,
    ...totalsByMethod([...held, ...taken.flatMap((item) => collectedBy(item).tenders)]),
    receipts: drawer.receipts + taken.filter((item) => item.kind === 'collection').length,
    since: drawer.since ?? taken[0]?.doneAt ?? null,
  };
}
