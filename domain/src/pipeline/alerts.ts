import type { Param } from '../contracts/lab-tests';
import type { OrderAlert, Stamp } from '../contracts/order-parts';
import type { Order, ResultInput } from '../contracts/orders';
import { paramsOf } from '../results/rows';
import { readValue, valueText } from '../results/values';
import { alertKindLabels, type AlertKind } from './terms';
import { tubeOf } from './tubes';

/** The owners are told again about a panic alert that has been open this long. */
export const ESCALATION_MINUTES = 10;

export function orderIdOfAlert(alertId: string): string {
  return alertId.replace(/-A\d+$/, '');
}

/** `Potassium 6.9 mmol/L`, or `Past turnaround time`. */
export function describeAlert(
  alert: Pick<OrderAlert, 'kind' | 'paramName' | 'value' | 'unit'>,
): string {
  if (alert.kind !== 'panic') return alertKindLabels[alert.kind];
  return `${alert.paramName} ${valueText({ unit: alert.unit ?? '' }, alert.value)}`;
}

export function isOpenPanic(alert: OrderAlert): boolean {
  return alert.kind === 'panic' && !alert.resolvedAt;
}

/** Adds an alert, or replaces the one with its id. */
export function withAlert(order: Order, alert: OrderAlert): Order {
  const alerts = order.alerts.some(({ id }) => id === alert.id)
    ? order.alerts.map((other) => (other.id === alert.id ? alert : other))
    : [...order.alerts, alert];
  return { ...order, alerts, hasOpenPanic: alerts.some(isOpenPanic) };
}

function newAlert(order: Order, kind: AlertKind, createdAt: string): OrderAlert {
  return {
    id: `${order.id}-A${order.alerts.length + 1}`,
    kind,
    orderId: order.id,
    createdAt,
    resolvedAt: null,
    paramKey: null,
    paramName: null,
    value: null,
    unit: null,
    attempt: order.attempt,
    raisedByName: null,
    outcome: null,
    calls: [],
  };
}

export function withBreach(order: Order, at: string): Order {
  if (order.breached) return order;
  return { ...withAlert(order, newAlert(order, 'tat_breach', at)), breached: true };
}

export function withBreachResolved(order: Order, at: string): Order {
  const open = order.alerts.find(({ kind, resolvedAt }) => kind === 'tat_breach' && !resolvedAt);
  return open ? withAlert(order, { ...open, resolvedAt: at }) : order;
}

interface Panic {
  paramKey: string;
  param: Param;
  value: string;
  label: string;
}

/** The panic values among what was typed, whatever is wrong with the other rows. */
export function panicsIn(order: Pick<Order, 'tests'>, inputs: ResultInput[]): Panic[] {
  const params = paramsOf(order);
  return inputs.flatMap(({ paramKey, value: typed }) => {
    const param = params.get(paramKey);
    const reading = param && readValue(param, typed ?? '');
    if (!param || !reading?.ok || reading.value.flag !== 'panic') return [];
    const { value } = reading.value;
    return [{ paramKey, param, value, label: `${param.name} ${valueText(param, value)}` }];
  });
}

/** Whether the order's results hold this value, from the same sample. */
export function valueStands(
  order: Order,
  { paramKey, value, attempt }: Pick<OrderAlert, 'paramKey' | 'value' | 'attempt'>,
): boolean {
  const result = order.results.find((saved) => saved.paramKey === paramKey);
  if (!result || attempt < tubeOf(order, result.paramKey)!.attempt) return false;
  return [result, ...result.rivals].some((entry) => entry.value === value);
}

/**
 * Raises the alert for a panic value unless it already has one. `before` is the order as the write
 * found it: where the write replaced an open alert's value, that alert takes the new one.
 */
export function withPanic(
  before: Order,
  order: Order,
  { param, paramKey, value, attempt }: Panic & { attempt: number },
  stamp: Stamp,
): Order {
  const drawn = tubeOf(order, paramKey)!.attempt;
  const isVoid = (ofAttempt: number): boolean => ofAttempt < drawn;
  const earlier = order.alerts.filter(
    (alert) => alert.paramKey === paramKey && isVoid(alert.attempt) === isVoid(attempt),
  );
  const open = earlier.filter(isOpenPanic);
  const last = earlier.at(-1);
  const known =
    valueStands(before, { paramKey, value, attempt }) ||
    open.some((alert) => alert.value === value) ||
    (last?.outcome === 'informed' && last.value === value);
  if (known) return order;

  const overtaken = open.find((alert) => valueStands(before, alert) && !valueStands(order, alert));
  return withAlert(order, {
    ...(overtaken ?? newAlert(order, 'panic', stamp.at)),
    paramKey,
    paramName: param.name,
    value,
    unit: param.unit,
    attempt,
    raisedByName: stamp.staffName,
  });
}
