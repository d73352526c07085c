import type { Alert } from '@vialdesk/domain/contracts/alerts';
import type { Stamp } from '@vialdesk/domain/contracts/order-parts';
import type { Order, OrderCounts, OrderSummary } from '@vialdesk/domain/contracts/orders';
import type { Amount } from '@vialdesk/domain/money/amount';
import { describeAlert, isOpenPanic } from '@vialdesk/domain/pipeline/alerts';
import { applyCall } from '@vialdesk/domain/pipeline/calls';
import { advanceSummary, positionOf, transitions } from '@vialdesk/domain/pipeline/progress';
import { applyStep } from '@vialdesk/domain/pipeline/steps';
import type { Stage, Step } from '@vialdesk/domain/pipeline/terms';
import { Refusal } from '@vialdesk/domain/refusal';
import { applyResults } from '@vialdesk/domain/results/entry';
import { isPending, needsAlert, recordsOf, type Item } from './outbox/item';
import { balanceLessQueued } from './queuedMoney';

type Work = Item<'step' | 'results' | 'call'>;
type ReadOrder = (id: string) => Order | undefined;

/** A list row with this phone's queued work and payments drawn over it. */
export type ListedOrder = OrderSummary & { isPending: boolean; due: Amount };

export function isWork(item: Item): item is Work {
  return item.kind === 'step' || item.kind === 'results' || item.kind === 'call';
}

export function workOn(orderId: string, queued: readonly Item[]): Work[] {
  return queued.filter(isWork).filter((item) => item.input.params.id === orderId);
}

export function stampOf(staff: { id: string; name: string }, at: string): Stamp {
  return { at, staffId: staff.id, staffName: staff.name, sentByName: null };
}

/** Runs one of the domain's rules and hands back its refusal instead of throwing it. */
export function tryRule(rule: () => Order): Order | Refusal {
  try {
    return rule();
  } catch (thrown) {
    if (thrown instanceof Refusal) return thrown;
    throw thrown;
  }
}

function afterItem(order: Order, item: Work): Order {
  const stamp = stampOf(item.author, item.doneAt);
  const next = tryRule(() => {
    if (item.kind === 'step') return applyStep(order, item.input.body, stamp);
    if (item.kind === 'call') return applyCall(order, item.input.body, stamp);
    return applyResults(order, item.input.body, stamp);
  });
  if (!(next instanceof Refusal)) return next;
  // The server will refuse it too, but a panic value raises its alert all the same.
  return item.kind === 'results'
    ? applyResults(order, { ...item.input.body, alertOnly: true }, stamp)
    : order;
}

export function withQueuedWork(order: Order, queued: readonly Item[]): Order {
  return workOn(order.id, queued).reduce(afterItem, order);
}

function advanced(row: OrderSummary, work: Work[], read: ReadOrder): OrderSummary {
  const moved = work.reduce(
    (order, item) => (item.kind === 'step' ? advanceSummary(order, item.input.body.step) : order),
    row,
  );
  const cached = read(row.id);
  const whole = cached && withQueuedWork(cached, work);
  // The whole order knows more (its clock, its panic values), unless it is older than the row.
  const agrees = whole && positionOf(whole) === positionOf(moved) && whole.attempt >= row.attempt;
  return agrees ? { ...whole, paid: row.paid, cancelledAt: row.cancelledAt } : moved;
}

/** A row that nothing has changed stays the same object, so that it is not drawn again. */
const untouched = new WeakMap<OrderSummary, ListedOrder>();

export function listed(row: OrderSummary, queued: readonly Item[], read: ReadOrder): ListedOrder {
  const own = queued.filter((item) => recordsOf(item).includes(row.id));
  const known = own.length === 0 && untouched.get(row);
  if (known) return known;

  const work = own.filter(isWork);
  const order = {
    ...(work.length > 0 ? advanced(row, work, read) : row),
    isPending: own.some(isPending),
    due: balanceLessQueued(row, own),
  };
  if (own.length === 0) untouched.set(row, order);
  return order;
}

const stageLeftBy: Partial<Record<Step, Stage>> = {
  receive: 'received',
  verify: 'received',
  start: 'received',
  complete_qc: 'processing',
};

/** `counted` are the orders, as last fetched, that the counts cover. */
export function stagesWithQueued(
  stages: OrderCounts['stages'],
  counted: readonly OrderSummary[],
  queued: readonly Item[],
): OrderCounts['stages'] {
  const counts = { ...stages };
  for (const order of counted) {
    const steps = workOn(order.id, queued).flatMap((item) =>
      item.kind === 'step' ? [item.input.body.step] : [],
    );
    const [first] = steps;
    const last = steps.at(-1);
    if (!first || !last) continue;
    const from = stageLeftBy[first] ?? order.stage;
    if (counts[from] === 0) continue;
    counts[from] -= 1;
    counts[transitions[last].to.stage] += 1;
  }
  return counts;
}

export function alertsOf(order: Order): Alert[] {
  const { patientName, patientAge, patientSex, tatDueAt } = order;
  return order.alerts.map((alert) => ({ ...alert, patientName, patientAge, patientSex, tatDueAt }));
}

/** The open panic alerts, with those that queued values raise and without those that queued calls close. */
export function panicsWithQueued(
  alerts: readonly Alert[],
  queued: readonly Item[],
  read: ReadOrder,
): Alert[] {
  const byId = new Map(alerts.map((alert) => [alert.id, alert]));
  for (const id of new Set(queued.filter(isWork).flatMap(recordsOf))) {
    const before = read(id);
    if (!before) continue;
    const after = withQueuedWork(before, queued);
    const changed = after.alerts.filter((alert) => !before.alerts.includes(alert));
    for (const alert of alertsOf({ ...after, alerts: changed })) byId.set(alert.id, alert);
  }
  return [...byId.values()].filter(isOpenPanic);
}

/** The server has yet to hear of this panic value. */
export function isOnlyOnPhone(alert: Alert, items: readonly Item[]): boolean {
  return workOn(alert.orderId, items).some(
    (item) => needsAlert(item) && item.panics?.some(({ label }) => label === describeAlert(alert)),
  );
}
