import { dayOf, type Day, type Instant } from '../calendar';
import type { OrderSummary } from '../contracts/orders';
import { needsNewReport } from './progress';
import { tatOf } from './tat';
import type { OrderView } from './terms';

/** An order is listed under the day it was accepted and under the day of its slot. */
export function onDay(order: OrderSummary, day: Day): boolean {
  return !order.cancelledAt && (dayOf(order.acceptedAt) === day || dayOf(order.slotStart) === day);
}

/** For cached orders. The server asks the same of its tables, and a test holds the two together. */
export function inView(order: OrderSummary, view: OrderView, now: Instant): boolean {
  if (order.cancelledAt) return view === 'bench' && order.hasOpenPanic;
  const today = dayOf(now);
  switch (view) {
    case 'bench':
      return order.hasOpenPanic || order.reportStatus !== 'current';
    case 'earlier':
      return order.stage !== 'done' && !onDay(order, today) && !isNotYetDue(order, now);
    case 'recollect':
      return order.redraw.length > 0;
    case 'reissue':
      return needsNewReport(order);
    case 'late':
      return order.stage !== 'done' && (order.breached || tatOf(order, now)?.state === 'late');
    case 'expected':
      return isUntouched(order) && dayOf(order.slotStart) === today;
  }
}

/** Its sample is booked for a later day. */
export function isNotYetDue(order: OrderSummary, now: Instant): boolean {
  return isUntouched(order) && dayOf(order.slotStart) > dayOf(now);
}

function isUntouched(order: OrderSummary): boolean {
  return order.sampleStatus === 'awaiting' && order.attempt === 1;
}

/** Open panic values, then running clocks by time left, then awaited samples by slot. */
export function urgencyOf(order: OrderSummary): [rank: number, time: string, id: string] {
  const rank = order.hasOpenPanic ? 0 : order.tatDueAt ? 1 : 2;
  return [rank, order.tatDueAt ?? order.slotStart, order.id];
}

export function byUrgency(one: OrderSummary, other: OrderSummary): number {
  return urgencyOf(one).join() < urgencyOf(other).join() ? -1 : 1;
}
