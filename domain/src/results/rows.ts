import type { Param, TestRef } from '../contracts/lab-tests';
import type { PreviousValue, Result, ResultEntry, Tube } from '../contracts/order-parts';
import type { Order } from '../contracts/orders';
import { tubeOf } from '../pipeline/tubes';
import { MIN_ACK_NOTE } from './terms';

export interface ResultRow {
  param: Param;
  result: Result | undefined;
  previous: PreviousValue | undefined;
}

export interface ResultGroup {
  test: TestRef;
  tube: Tube;
  rows: ResultRow[];
}

/** Each parameter once, by key, as the first test that holds it names it. */
export function paramsOf({ tests }: Pick<Order, 'tests'>): Map<string, Param> {
  const params = new Map<string, Param>();
  for (const param of tests.flatMap((test) => test.params)) {
    if (!params.has(param.key)) params.set(param.key, param);
  }
  return params;
}

/** The rows of result entry and of a report. A key that two tests share is one row. */
export function resultGroups(
  order: Pick<Order, 'tests' | 'tubes' | 'results' | 'previous'>,
): ResultGroup[] {
  const results = new Map(order.results.map((result) => [result.paramKey, result]));
  const previous = new Map(order.previous.map((value) => [value.paramKey, value]));
  const groups = order.tests.map((test): ResultGroup => ({
    test,
    tube: order.tubes.find(({ testCodes }) => testCodes.includes(test.code))!,
    rows: [],
  }));
  const unplaced = paramsOf(order);
  for (const { test, rows } of [
    ...groups.filter(({ tube }) => tube.status !== 'dropped'),
    ...groups,
  ]) {
    for (const param of test.params) {
      if (!unplaced.delete(param.key)) continue;
      rows.push({ param, result: results.get(param.key), previous: previous.get(param.key) });
    }
  }
  return groups.filter(({ rows }) => rows.length > 0);
}

/** Null when a value can be saved. A tube that passed takes values while another is redrawn. */
export function whyNoEntry(order: Order, paramKey: string, attempt = order.attempt): string | null {
  const tube = tubeOf(order, paramKey);
  if (!tube) return 'This order has no such parameter.';
  if (order.cancelledAt) return 'This order was cancelled.';
  if (attempt > order.attempt) return 'This value is for a redraw that was never asked for.';
  if (tube.status === 'dropped') return `${tube.specimen} was not drawn again.`;
  if (tube.status === 'rejected' || attempt < tube.attempt) {
    return `${tube.specimen} was rejected, so its values cannot be saved.`;
  }
  const carriedOver = tube.status === 'passed' && tube.attempt < order.attempt;
  return order.stage === 'received' && !carriedOver
    ? 'Start processing before entering values.'
    : null;
}

export function needsNote({ flag, ackNote }: Pick<ResultEntry, 'flag' | 'ackNote'>): boolean {
  return flag === 'panic' && [...(ackNote ?? '').trim()].length < MIN_ACK_NOTE;
}

export interface Blocker {
  paramKey: string;
  message: string;
}

function lackOf(result: Result | undefined): string | null {
  if (!result) return 'needs a value';
  if (result.rivals.length > 0) return 'has differing values: pick one';
  return needsNote(result) ? `needs a note of at least ${MIN_ACK_NOTE} characters` : null;
}

/** What keeps QC from being completed, or a report from going out, in the order of the rows. */
export function qcBlockers(order: Pick<Order, 'tests' | 'results'>): Blocker[] {
  const results = new Map(order.results.map((result) => [result.paramKey, result]));
  return [...paramsOf(order).values()].flatMap(({ key, name }) => {
    const lack = lackOf(results.get(key));
    return lack ? [{ paramKey: key, message: `${name} ${lack}` }] : [];
  });
}

const BLOCKERS_NAMED = 5;

export function blockersText(blockers: Blocker[]): string {
  const named = blockers
    .slice(0, BLOCKERS_NAMED)
    .map(({ message }) => message)
    .join('; ');
  const more = blockers.length - BLOCKERS_NAMED;
  return more > 0 ? `${named}; and ${more} more.` : `${named}.`;
}
