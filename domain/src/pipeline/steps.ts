import type { Stamp, Tube } from '../contracts/order-parts';
import type { Order, StepCommand } from '../contracts/orders';
import { alreadyHandled, Refusal } from '../refusal';
import { blockersText, qcBlockers } from '../results/rows';
import { backdated, withEvent } from './history';
import { canTake, isPastQc, nextAction, transitions } from './progress';
import { forgoRedraw, rejectTubes, tubesToReject } from './rejection';
import { tatDueFor } from './tat';
import { stepLabels, type Step, type TubeStatus } from './terms';

function notAllowed(message: string): Refusal {
  return new Refusal('STEP_NOT_ALLOWED', message);
}

function outOfTurn(order: Order, step: Step): Refusal {
  const next = nextAction(order);
  const instead = next ? `The next step is "${next.label}".` : 'This order is done.';
  return notAllowed(`"${stepLabels[step]}" is not possible now. ${instead}`);
}

// A rejection is about tubes, not turns: a colleague's rejecting another tube must not swallow it.
function whyNoRejection(order: Order, command: StepCommand): Refusal | null {
  const inTurn = canTake(order, 'reject') || (!isPastQc(order) && Boolean(command.tubes?.length));
  const tubes = tubesToReject(order, command);
  if (inTurn && tubes.length > 0) return null;
  const earlier = order.history.filter(({ step }) => step === 'reject').at(-1);
  return earlier && tubes.length === 0
    ? alreadyHandled(earlier.staffName)
    : outOfTurn(order, 'reject');
}

export function whyNoStep(order: Order, command: StepCommand): Refusal | null {
  const { step, attempt = order.attempt } = command;
  if (order.cancelledAt) return notAllowed('This order was cancelled.');
  if (attempt > order.attempt)
    return notAllowed('This step is for a redraw that was never asked for.');
  if (step === 'reject') return whyNoRejection(order, command);

  const done = order.history.find((event) => event.step === step && event.attempt === attempt);
  if (done) return alreadyHandled(done.staffName);
  if (attempt < order.attempt)
    return notAllowed('This step was for a sample that has since been rejected.');
  if (!canTake(order, step)) return outOfTurn(order, step);
  const blockers = step === 'complete_qc' ? qcBlockers(order) : [];
  return blockers.length > 0 ? notAllowed(blockersText(blockers)) : null;
}

function moveTubes(order: Order, from: TubeStatus[], status: TubeStatus): Tube[] {
  return order.tubes.map((tube) => (from.includes(tube.status) ? { ...tube, status } : tube));
}

function effectOf(order: Order, command: StepCommand, stamp: Stamp): Order {
  const { step, note } = command;
  if (step === 'reject') return rejectTubes(order, command, stamp);
  if (step === 'no_redraw') return forgoRedraw(order, command, stamp);
  const logged = withEvent(order, stamp, step, { note });
  if (step === 'verify') return { ...logged, tubes: moveTubes(order, ['received'], 'passed') };
  if (step !== 'receive') return logged;
  return {
    ...logged,
    tubes: moveTubes(order, ['awaiting', 'rejected'], 'received'),
    redraw: [],
    receivedAt: stamp.at,
    tatDueAt: tatDueFor(stamp.at, order.tests),
  };
}

export function applyStep(order: Order, command: StepCommand, arrival: Stamp): Order {
  const refusal = whyNoStep(order, command);
  if (refusal) throw refusal;
  const stamp = backdated(arrival, command.doneAt, order.history.at(-1)?.at);
  return { ...effectOf(order, command, stamp), ...transitions[command.step].to };
}
