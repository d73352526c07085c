import type { Stamp } from '../contracts/order-parts';
import type { Order } from '../contracts/orders';
import { exceeds, formatRupees, minus } from '../money/amount';
import { alreadyHandled, Refusal } from '../refusal';
import type { ReportSource } from '../reports/versions';
import { blockersText, qcBlockers } from '../results/rows';
import { withBreachResolved } from './alerts';
import { withEvent } from './history';
import { isPastQc } from './progress';

export function whyNoReport(order: Pick<Order, 'stage' | 'tests' | 'results'>): Refusal | null {
  if (!isPastQc(order)) return new Refusal('STEP_NOT_ALLOWED', 'Complete QC before the report.');
  const blockers = qcBlockers(order);
  return blockers.length > 0 ? new Refusal('STEP_NOT_ALLOWED', blockersText(blockers)) : null;
}

/** A generated report that left out a booked test would pass for a whole one. */
export function whyOnlyUpload({ tests }: Pick<Order, 'tests'>): string | null {
  const bare = tests.find(({ params }) => params.length === 0);
  return bare ? `${bare.name} has no values to print. Upload the report as a PDF.` : null;
}

export function applyReport(
  order: Order,
  report: { key: string; source: ReportSource; reason?: string | null },
  stamp: Stamp,
): Order {
  const refusal = whyNoReport(order);
  if (refusal) throw refusal;
  const first = report.source === 'uploaded' ? 'report_uploaded' : 'report_released';
  const logged = withEvent(order, stamp, order.doneAt ? 'report_replaced' : first, {
    note: report.reason,
  });
  return {
    ...withBreachResolved(logged, stamp.at),
    stage: 'done',
    doneAt: order.doneAt ?? stamp.at,
    reportKey: report.key,
    reportUploadedAt: stamp.at,
    reportStatus: 'current',
  };
}

export function applyWithdrawal(order: Order, reason: string, stamp: Stamp): Order {
  if (!order.reportKey) {
    const earlier = order.history.filter(({ step }) => step === 'report_withdrawn').at(-1);
    throw earlier
      ? alreadyHandled(earlier.staffName)
      : new Refusal('STEP_NOT_ALLOWED', 'This order has no report to withdraw.');
  }
  return {
    ...withEvent(order, stamp, 'report_withdrawn', { note: reason }),
    reportKey: null,
    reportUploadedAt: null,
    reportStatus: 'withdrawn',
  };
}

export function whyNoCancel(
  order: Pick<Order, 'history' | 'sampleStatus' | 'paid' | 'prepaid'>,
): Refusal | null {
  const earlier = order.history.find(({ step }) => step === 'cancel');
  if (earlier) return alreadyHandled(earlier.staffName);
  if (order.sampleStatus !== 'awaiting') {
    return new Refusal(
      'STEP_NOT_ALLOWED',
      'Only an order that is awaiting its sample can be cancelled.',
    );
  }
  if (!exceeds(order.paid, order.prepaid)) return null;
  const taken = formatRupees(minus(order.paid, order.prepaid));
  return new Refusal('CONFLICT', `Reverse the ${taken} paid at the desk first.`);
}

export function applyCancellation(order: Order, reason: string, stamp: Stamp): Order {
  const refusal = whyNoCancel(order);
  if (refusal) throw refusal;
  return {
    ...withBreachResolved(withEvent(order, stamp, 'cancel', { note: reason }), stamp.at),
    cancelledAt: stamp.at,
    cancelReason: reason,
  };
}
