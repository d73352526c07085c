import {
  dayOf,
  daysBetween,
  formatDay,
  formatTime,
  type Day,
  type Instant,
} from '@vialdesk/domain/calendar';

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** `02:41`, or `1:02:41` from an hour. It reads `00:00` only once the time is up. */
export function formatCountdown(ms: number): string {
  const seconds = Math.max(0, Math.ceil(ms / 1000));
  const hours = Math.floor(seconds / 3600);
  const rest = `${twoDigits(Math.floor(seconds / 60) % 60)}:${twoDigits(seconds % 60)}`;
  return hours ? `${hours}:${rest}` : rest;
}

const nearDays: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** `Today`, `Yesterday`, `Tomorrow` or `12 Dec`, with the year when it is not this one. */
export function formatRelativeDay(day: Day, now: Instant): string {
  const today = dayOf(now);
  const thisYear = day.slice(0, 4) === today.slice(0, 4);
  return nearDays[daysBetween(today, day)] ?? formatDay(day, thisYear ? 'd MMM' : undefined);
}

/** `Today 11:30` or `12 Dec 09:05`. */
export function formatWhen(instant: Instant, now: Instant): string {
  return `${formatRelativeDay(dayOf(instant), now)} ${formatTime(instant)}`;
}
