import { expect, test } from 'vitest';
import { formatCountdown, formatWhen } from './time';

test.each([
  [161_000, '02:41'],
  [1, '00:01'],
  [-5000, '00:00'],
  [3_761_000, '1:02:41'],
])('a countdown of %i ms reads %s', (ms, text) => {
  expect(formatCountdown(ms)).toBe(text);
});

test.each([
  ['2027-01-06T18:40:00Z', 'Today 00:10'],
  ['2027-01-06T18:29:00Z', 'Yesterday 23:59'],
  ['2027-01-08T06:00:00Z', 'Tomorrow 11:30'],
  ['2027-01-02T06:00:00Z', '2 Jan 11:30'],
  ['2026-12-12T06:00:00Z', '12 Dec 2026 11:30'],
])('%s is %s in India', (instant, text) => {
  expect(formatWhen(instant, '2027-01-07T04:00:00Z')).toBe(text);
});
