import { expect, test } from 'vitest';
import * as calendar from './calendar';

test('ten past midnight IST on 1 April belongs to that day and the new financial year', () => {
  const day = calendar.dayOf('2027-03-31T18:40:00Z');
  expect(day).toBe('2027-04-01');
  expect(calendar.financialYear(day)).toBe(2027);
  expect(calendar.financialYear(calendar.plusDays(day, -1))).toBe(2026);
  expect(calendar.formatDayAndTime('2027-03-31T18:40:00Z')).toBe('1 Apr 2027, 00:10');
});

test('a day starts at midnight IST', () => {
  expect(calendar.dayStart('2027-01-07').toISOString()).toBe('2027-01-06T18:30:00.000Z');
});

test('weeks start on Monday', () => {
  expect(calendar.weekStart('2027-01-03')).toBe('2026-12-28');
  expect(calendar.weekStart('2027-01-04')).toBe('2027-01-04');
});

test("the machine's own daylight saving moves no day", () => {
  expect(calendar.daysBetween('2027-03-13', '2027-03-15')).toBe(2);
  expect(calendar.fromLocalDate(calendar.toLocalDate('2027-03-14'))).toBe('2027-03-14');
});

test.each([
  [0.2, 'under 1 min'],
  [-25, '25 min'],
  [59.8, '1 h'],
  [80, '1 h 20 min'],
  [850, '14 h'],
  [4400, '3 days'],
])('%d minutes read %s', (minutes, text) => {
  expect(calendar.formatDuration(minutes * 60_000)).toBe(text);
});
