import type { CallCommand } from '../contracts/alerts';
import type { OrderAlert, PanicCall, Stamp } from '../contracts/order-parts';
import type { Order } from '../contracts/orders';
import { notFound, Refusal } from '../refusal';
import { isOpenPanic, panicsIn, valueStands, withAlert } from './alerts';
import { backdated, creditOf, type Wording } from './history';
import { callOutcomeLabels, type CallOutcome } from './terms';

const FIRST_DO: Partial<Record<CallOutcome, string>> = {
  entry_error: 'Correct or clear the value first. It is still on the order.',
  sample_rejected: 'Reject the sample first. Its value is still on the order.',
};

/** A panic value that will be reported can only be closed by telling somebody. */
export function whyNotOutcome(
  order: Order,
  alert: OrderAlert,
  outcome: CallOutcome,
): string | null {
  return valueStands(order, alert) ? (FIRST_DO[outcome] ?? null) : null;
}

/**
 * Logs a call. One that comes after a colleague closed the alert is still logged, and one about a
 * value that has since changed leaves the alert open, since nobody has heard the new value.
 */
export function applyCall(order: Order, command: CallCommand, arrival: Stamp): Order {
  const { outcome, paramKey } = command;
  const told = panicsIn(order, [{ paramKey, value: command.value }])[0]?.value ?? command.value;
  const ofParam = order.alerts.filter((alert) => alert.paramKey === paramKey).reverse();
  const ofValue = ofParam.filter((alert) => alert.value === (told ?? alert.value));
  const open = ofValue.filter(isOpenPanic);
  const alert =
    open.find((one) => !whyNotOutcome(order, one, outcome)) ?? open[0] ?? ofValue[0] ?? ofParam[0];
  if (!alert) throw notFound('Alert');

  const closes = open.includes(alert) && outcome !== 'no_answer';
  const objection = closes && whyNotOutcome(order, alert, outcome);
  if (objection) throw new Refusal('CONFLICT', objection);

  const call: PanicCall = {
    ...backdated(arrival, command.doneAt, alert.calls.at(-1)?.at ?? alert.createdAt),
    outcome,
    whom: command.whom?.trim() || null,
    readBack: outcome === 'informed' && command.readBack === true,
    value: told ?? alert.value,
    note: command.note?.trim() || null,
  };
  return withAlert(order, {
    ...alert,
    ...(closes && { outcome, resolvedAt: call.at }),
    calls: [...alert.calls, call],
  });
}

export function describeCall(call: PanicCall): Wording {
  const { outcome, whom, readBack, value, note } = call;
  const informed = outcome === 'informed';
  const facts = [
    value && `Value ${value}`,
    informed && (readBack ? 'read back' : 'not read back'),
    note,
  ];
  return {
    title: [callOutcomeLabels[outcome], whom].filter(Boolean).join(informed ? ' ' : ': '),
    who: creditOf(call),
    detail: facts.filter(Boolean).join(' · ') || null,
  };
}
