import {
  millisecondsInDay,
  millisecondsInMinute,
  minutesInDay,
  minutesInHour,
} from 'date-fns/constants';
import { format } from 'date-fns/format';

/** A day in Indian Standard Time, as `YYYY-MM-DD`. */
export type Day = string;
export type Instant = Date | string | number;

// India has one zone and no daylight saving, so a fixed offset is exact and needs no zone data.
const IST_OFFSET_MS = 330 * millisecondsInMinute;

function wallClock(instant: Instant): string {
  return new Date(new Date(instant).getTime() + IST_OFFSET_MS).toISOString();
}

export function dayOf(instant: Instant): Day {
  return wallClock(instant).slice(0, 10);
}

export function dayStart(day: Day): Date {
  return new Date(Date.parse(day) - IST_OFFSET_MS);
}

export function plusDays(day: Day, days: number): Day {
  return dayOf(dayStart(day).getTime() + days * millisecondsInDay);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / millisecondsInDay;
}

/** The Monday on or before the day. */
export function weekStart(day: Day): Day {
  return plusDays(day, -((new Date(day).getUTCDay() + 6) % 7));
}

export function monthStart(day: Day): Day {
  return `${day.slice(0, 7)}-01`;
}

/** The year in whose April the day's financial year began. */
export function financialYear(day: Day): number {
  return Number(day.slice(0, 4)) - (day.slice(5) < '04-01' ? 1 : 0);
}

/** Noon of that calendar day in the machine's own zone, for date pickers and date-fns. */
export function toLocalDate(day: Day): Date {
  return new Date(`${day}T12:00:00`);
}

export function fromLocalDate(date: Date): Day {
  return format(date, 'yyyy-MM-dd');
}

/** `7 Jan 2027`, or the day in another date-fns pattern. */
export function formatDay(day: Day, pattern = 'd MMM yyyy'): string {
  return format(toLocalDate(day), pattern);
}

/** `14:05` in IST. */
export function formatTime(instant: Instant): string {
  return wallClock(instant).slice(11, 16);
}

/** `7 Jan 2027, 14:05` in IST. */
export function formatDayAndTime(instant: Instant): string {
  return `${formatDay(dayOf(instant))}, ${formatTime(instant)}`;
}

/** `40 min`, `1 h 20 min`, `14 h` or `3 days`, whichever way the span runs. */
export function formatDuration(ms: number): string {
  const minutes = Math.round(Math.abs(ms) / millisecondsInMinute);
  if (minutes < 1) return 'under 1 min';
  if (minutes < minutesInHour) return `${minutes} min`;
  if (minutes >= 2 * minutesInDay) return `${Math.floor(minutes / minutesInDay)} days`;
  const hours = Math.floor(minutes / minutesInHour);
  const rest = minutes % minutesInHour;
  return rest && hours < 10 ? `${hours} h ${rest} min` : `${hours} h`;
}
