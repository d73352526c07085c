import type { Stamp, Tube } from '../contracts/order-parts';
import type { Order, StepCommand } from '../contracts/orders';
import { invalid, Refusal } from '../refusal';
import { entriesOf, newEntry } from '../results/merge';
import { paramsOf } from '../results/rows';
import { valueText } from '../results/values';
import { withEvent } from './history';
import { rejectionReasonLabels } from './terms';
import { isInLab, tubeOf } from './tubes';

/** The tubes that a rejection means, less any that have been rejected or redrawn since. */
export function tubesToReject(
  order: Order,
  { tubes: named = [], attempt = order.attempt }: StepCommand,
): Tube[] {
  const unknown = named.find(({ number }) => number > order.tubes.length);
  if (unknown) throw invalid('tubes', `This order has no tube ${unknown.number}.`);
  return order.tubes.filter(
    (tube) =>
      isInLab(tube) &&
      tube.attempt <= attempt &&
      (named.length === 0 || named.some(({ number }) => number === tube.number)),
  );
}

function withValuesVoided(order: Order, stamp: Stamp): Order {
  const params = paramsOf(order);
  const voided = order.results.filter(
    ({ paramKey }) => tubeOf(order, paramKey)?.status === 'rejected',
  );
  if (voided.length === 0) return order;
  const values = voided.flatMap((result) => {
    const param = params.get(result.paramKey)!;
    return entriesOf(result).map(
      ({ value, ackNote }) =>
        `${param.name} ${valueText(param, value)}${ackNote ? ` (${ackNote})` : ''}`,
    );
  });
  return {
    ...withEvent(order, stamp, 'result_voided', { detail: values.join(', ') }),
    results: order.results.filter((result) => !voided.includes(result)),
  };
}

/** Rejects some tubes and passes the rest. It stops the clock and begins a new sample attempt. */
export function rejectTubes(order: Order, command: StepCommand, stamp: Stamp): Order {
  const rejected = tubesToReject(order, command);
  const attempt = order.attempt + 1;
  // A check made on an earlier attempt says nothing of a tube that has come in since.
  const checked = (tube: Tube): boolean =>
    isInLab(tube) && tube.attempt <= (command.attempt ?? order.attempt);
  let logged = order;
  const tubes = order.tubes.map((tube): Tube => {
    if (!rejected.includes(tube)) return checked(tube) ? { ...tube, status: 'passed' } : tube;
    const reason =
      command.tubes?.find(({ number }) => number === tube.number)?.reason ?? command.reason;
    if (!reason) throw invalid('reason', 'Choose a reason for rejecting the sample.');
    const detail = `${tube.specimen}: ${rejectionReasonLabels[reason]}`;
    logged = withEvent(logged, stamp, 'reject', { reason, detail, note: command.note });
    return { ...tube, status: 'rejected', reason, attempt };
  });
  return {
    ...withValuesVoided({ ...logged, tubes }, stamp),
    attempt,
    redraw: tubes.filter(({ status }) => status === 'rejected').map(({ specimen }) => specimen),
    receivedAt: null,
    tatDueAt: null,
  };
}

/** Gives up the rejected tubes. Their tests are not performed, and the rest take the steps again. */
export function forgoRedraw(order: Order, command: StepCommand, stamp: Stamp): Order {
  const note = command.note?.trim();
  if (!note) throw invalid('note', 'Say why there is no redraw. The report prints it.');
  if (!order.tubes.some(isInLab)) {
    throw new Refusal(
      'STEP_NOT_ALLOWED',
      'No other tube is left to test. The owner can cancel the order.',
    );
  }
  const tubes = order.tubes.map((tube): Tube =>
    tube.status === 'rejected' ? { ...tube, status: 'dropped' } : tube,
  );
  const skipped = [...paramsOf(order).keys()]
    .filter((paramKey) => tubeOf({ tests: order.tests, tubes }, paramKey)?.status === 'dropped')
    .filter((paramKey) => !order.results.some((result) => result.paramKey === paramKey))
    .map((paramKey) => ({ paramKey, ...newEntry(stamp, { notPerformed: note }), rivals: [] }));
  return {
    ...withEvent(order, stamp, 'no_redraw', { detail: order.redraw.join(', '), note }),
    tubes,
    redraw: [],
    results: [...order.results, ...skipped],
  };
}
