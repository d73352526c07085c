import { addHours } from 'date-fns/addHours';
import { millisecondsInMinute } from 'date-fns/constants';
import { formatDuration, type Instant } from '../calendar';
import type { TestRef } from '../contracts/lab-tests';
import type { OrderSummary } from '../contracts/orders';

export function tatDueFor(receivedAt: string, tests: TestRef[]): string {
  return addHours(receivedAt, Math.max(...tests.map((test) => test.tatHours))).toISOString();
}

interface Tat {
  /** `warning` is the last quarter of the time. `met` and `missed` are for finished orders. */
  state: 'running' | 'warning' | 'late' | 'met' | 'missed';
  label: string;
}

/** Null while the clock is not running: before receipt, and after a rejection. */
export function tatOf(
  { receivedAt, tatDueAt, doneAt }: Pick<OrderSummary, 'receivedAt' | 'tatDueAt' | 'doneAt'>,
  now: Instant,
): Tat | null {
  if (!receivedAt || !tatDueAt) return null;
  const due = Date.parse(tatDueAt);
  const left = due - new Date(doneAt ?? now).getTime();
  const span = formatDuration(Math.max(millisecondsInMinute, Math.abs(left)));
  if (doneAt) {
    return left < 0
      ? { state: 'missed', label: `Reported ${span} late` }
      : { state: 'met', label: 'Reported on time' };
  }
  if (left < 0) return { state: 'late', label: `${span} late` };
  return {
    state: left <= (due - Date.parse(receivedAt)) / 4 ? 'warning' : 'running',
    label: `Due in ${span}`,
  };
}
