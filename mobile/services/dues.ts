import type { Day } from '@vialdesk/domain/calendar';
import {
  getBalances,
  listDues,
  type Due,
  type DuesPage,
  type DuesQuery,
  type DuesTotals,
} from '@vialdesk/domain/contracts/dues';
import type { Order, OrderSummary } from '@vialdesk/domain/contracts/orders';
import { exceeds, minus, sumOf, ZERO, type Amount } from '@vialdesk/domain/money/amount';
import { bandOf } from '@vialdesk/domain/payments/ageing';
import { lesserOf } from '@vialdesk/domain/payments/allocation';
import { toDue, totalsOfBands } from '@vialdesk/domain/payments/dues';
import { CASH_LIMIT } from '@vialdesk/domain/payments/limits';
import { totalsByMethod } from '@vialdesk/domain/payments/methods';
import { pagedResource, resource, type PagedResource, type Resource } from './cache/resource';
import type { Item } from './outbox/item';
import { balanceLessQueued, paidWithQueued, pendingFor, queuedLines } from './queuedMoney';

export type DuesFilter = Partial<Pick<DuesQuery, 'q' | 'band' | 'sort'>>;

/** A due with this user's queued payments counted in. */
export interface ShownDue extends Due {
  pending: Amount;
}

export const moneyScope = { topics: ['money'] } as const;

export function duesResource(query: DuesFilter): PagedResource<DuesPage> {
  return pagedResource(
    listDues,
    { query },
    { ...moneyScope, keep: !query.q && !query.band && !query.sort },
  );
}

export function balancesResource(orderIds: string[]): Resource<{ items: Due[] }> {
  const query = { orderIds: orderIds.join(',') };
  return resource(getBalances, { query }, { ...moneyScope, keep: false });
}

export function dueOfOrder(order: Order, today: Day): Due {
  const cashPaid = totalsByMethod(order.payments).cash;
  const chequeBounced = order.payments.some((payment) => payment.chequeStatus === 'bounced');
  return toDue({ ...order, cashPaid, chequeBounced }, today);
}

/** A list's row does not say how much was cash, so it serves only below the cash limit. */
export function dueOfSummary(order: OrderSummary, today: Day): Due | null {
  if (!exceeds(CASH_LIMIT, order.amount)) return null;
  return toDue({ ...order, cashPaid: ZERO, chequeBounced: false }, today);
}

export function dueWithQueued(due: Due, queued: readonly Item[]): ShownDue {
  const lines = queuedLines(queued, due.id);
  if (lines.length === 0) return { ...due, pending: ZERO };
  return {
    ...due,
    paid: paidWithQueued(due, queued),
    balance: balanceLessQueued(due, queued),
    cashPaid: sumOf([due.cashPaid, totalsByMethod(lines).cash]),
    pending: pendingFor(due.id, queued),
  };
}

/** Takes what was queued against each due off its age band, and the due too once it is settled. */
export function totalsLess(totals: DuesTotals, payments: { due: Due; paid: Amount }[]): DuesTotals {
  const bands = { ...totals.bands };
  for (const { due, paid } of payments) {
    const { count, amount } = bands[bandOf(due.ageDays)];
    bands[bandOf(due.ageDays)] = {
      count: Math.max(0, count - (due.balance === ZERO ? 1 : 0)),
      amount: minus(amount, lesserOf(amount, paid)),
    };
  }
  return totalsOfBands(bands);
}
