import { addHours } from 'date-fns/addHours';
import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';
import type { Instant } from '../calendar';
import type { TestRef } from '../contracts/lab-tests';
import type { OrderSummary } from '../contracts/orders';

export function tatDueFor(receivedAt: string, tests: TestRef[]): string {
  return addHours(receivedAt, Math.max(...tests.map((test) => test.tatHours))).toISOString();
}

/** `40 min`, `2 h 15 min`, `5 h` or `3 days`: the longer the time, the less detail. */
export function formatMinutes(exact: number): string {
  const minutes = Math.round(exact);
  if (minutes < minutesInHour) return `${minutes} min`;
  if (minutes >= 2 * minutesInDay) return `${Math.floor(minutes / minutesInDay)} days`;
  const hours = Math.floor(minutes / minutesInHour);
  const rest = minutes % minutesInHour;
  return rest === 0 || hours >= 10 ? `${hours} h` : `${hours} h ${rest} min`;
}

export interface Tat {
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
  const span = formatMinutes(Math.max(1, Math.abs(left) / millisecondsInMinute));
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
