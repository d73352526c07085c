import { expect, test } from 'vitest';
import { formatSpan, spanOf } from './periods';

test.each([
  ['today', '2027-01-07', '7 Jan 2027'],
  ['thisWeek', '2027-01-03', '28 Dec 2026 – 3 Jan 2027'],
  ['thisWeek', '2027-04-01', '29 Mar – 1 Apr 2027'],
  ['thisMonth', '2027-01-07', '1 – 7 Jan 2027'],
  ['lastMonth', '2028-03-31', '1 – 29 Feb 2028'],
  ['thisYear', '2027-03-31', '1 Apr 2026 – 31 Mar 2027'],
  ['lastYear', '2027-04-01', '1 Apr 2026 – 31 Mar 2027'],
] as const)('%s on %s is %s', (period, today, shown) => {
  expect(formatSpan(spanOf(period, today))).toBe(shown);
});
