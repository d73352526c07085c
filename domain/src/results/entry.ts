import type { Param } from '../contracts/lab-tests';
import type { Result, ResultEntry, Stamp } from '../contracts/order-parts';
import type { Order, ResultInput, ResultsCommand } from '../contracts/orders';
import { panicsIn, withPanic } from '../pipeline/alerts';
import { backdated, withEvent } from '../pipeline/history';
import { isPastQc } from '../pipeline/progress';
import type { EventKind } from '../pipeline/terms';
import { invalid, Refusal } from '../refusal';
import { entriesOf, isSameEntry, mergeEntries } from './merge';
import { needsNote, paramsOf, whyNoEntry } from './rows';
import { valueText } from './values';

/** What to send as a row's `seen`. */
export function seenValues(result: Result | null | undefined): (string | null)[] {
  return entriesOf(result).map(({ value }) => value);
}

/** In words, each colleague's value that a write replaced without saying what its sender saw. */
export function replacedUnseen(
  before: Order,
  after: Order,
  { results }: ResultsCommand,
  staffId: string,
): string[] {
  return results.flatMap(({ paramKey, seen }) => {
    if (seen) return [];
    const now = entriesFor(after, paramKey);
    const gone = goneFrom(entriesFor(before, paramKey), now);
    const isOwn = gone.every(({ enteredBy }) => enteredBy === staffId);
    return isOwn ? [] : [changeText(paramsOf(after).get(paramKey)!, gone, now)];
  });
}

function entriesFor({ results }: Order, key: string): ResultEntry[] {
  return entriesOf(results.find(({ paramKey }) => paramKey === key));
}

function goneFrom(before: ResultEntry[], after: ResultEntry[]): ResultEntry[] {
  return before.filter((old) => !after.some((kept) => isSameEntry(old, kept)));
}

function withEntries(order: Order, paramKey: string, [first, ...rivals]: ResultEntry[]): Order {
  const results = new Map(order.results.map((result) => [result.paramKey, result]));
  if (first) results.set(paramKey, { paramKey, ...first, rivals });
  else results.delete(paramKey);
  return { ...order, results: [...results.values()] };
}

/** Retyping one's own ordinary value before QC is not history. Every other change is. */
function eventFor(
  order: Order,
  gone: ResultEntry[],
  after: ResultEntry[],
  stamp: Stamp,
): EventKind | null {
  if (after.length > 1) return 'result_conflict';
  if (isPastQc(order)) return 'result_corrected';
  return gone.some(({ enteredBy, flag }) => enteredBy !== stamp.staffId || flag === 'panic')
    ? 'result_changed'
    : null;
}

function changeText(param: Param, gone: ResultEntry[], after: ResultEntry[]): string {
  const list = (entries: ResultEntry[]): string =>
    entries
      .map((entry) => `${valueText(param, entry.value)} (${entry.enteredByName})`)
      .join(' and ');
  if (gone.length === 0) return `${param.name}: ${list(after)}`;
  return `${param.name}: was ${list(gone)}, now ${list(after) || 'blank'}`;
}

function saveRow(
  order: Order,
  param: Param,
  input: ResultInput,
  command: ResultsCommand,
  stamp: Stamp,
): Order {
  const objection = whyNoEntry(order, param.key, command.attempt);
  if (objection) throw new Refusal('STEP_NOT_ALLOWED', objection);

  const before = entriesFor(order, param.key);
  const after = mergeEntries(before, param, input, stamp);
  const saved = withEntries(order, param.key, after);
  const gone = goneFrom(before, after);
  if (gone.length === 0 && after.length === before.length) {
    if (isPastQc(order) && after.some(needsNote) && !before.some(needsNote))
      throw invalid(param.key, `${param.name}: QC is complete, so its note cannot be removed.`);
    return saved;
  }

  if (isPastQc(order)) {
    if (!command.reason?.trim())
      throw invalid('reason', `QC is complete. Give a reason for correcting ${param.name}.`);
    if (after.length === 0)
      throw invalid(param.key, `${param.name}: Enter a value, or mark it not performed.`);
    if (saved.reportStatus === 'current') saved.reportStatus = 'outdated';
  }
  const event = eventFor(order, gone, after, stamp);
  if (!event) return saved;
  return withEvent(saved, stamp, event, {
    detail: changeText(param, gone, after),
    note: command.reason,
  });
}

/** Saves all of a write's values or none. With `alertOnly` it never refuses. */
export function applyResults(order: Order, command: ResultsCommand, arrival: Stamp): Order {
  const stamp = backdated(arrival, command.doneAt, order.history.at(-1)?.at);
  const params = paramsOf(order);
  const given = new Set<string>();
  let next = order;
  for (const input of command.alertOnly ? [] : command.results) {
    const param = params.get(input.paramKey);
    if (!param) throw invalid('paramKey', `This order has no parameter "${input.paramKey}".`);
    if (given.has(param.key)) throw invalid(param.key, `${param.name} is given twice.`);
    given.add(param.key);
    next = saveRow(next, param, input, command, stamp);
  }
  const attempt = Math.min(command.attempt ?? order.attempt, order.attempt);
  for (const panic of panicsIn(order, command.results)) {
    next = withPanic(order, next, { ...panic, attempt }, stamp);
  }
  return next;
}
