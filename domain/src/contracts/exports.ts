import { z } from 'zod';
import type { Day } from '../calendar';
import { pageQuery } from './fields';

export const CSV = 'text/csv';

/** Both days are included, and one that is left out sets no bound. */
export interface DayRange {
  from?: Day;
  to?: Day;
}

const [FIRST_DAY, LAST_DAY] = ['2000-01-01', '2099-12-31'];

// Programs ask for everything with a bound such as 1970-01-01 or 9999-12-31.
const boundIn = z.iso
  .date({ error: 'Use a real date, as YYYY-MM-DD.', abort: true })
  .overwrite((day) => (day < FIRST_DAY ? FIRST_DAY : day > LAST_DAY ? LAST_DAY : day));

/** The query of every list that can also be had as a file. Add filters with `safeExtend`. */
export const exportQuery = pageQuery
  .extend({
    from: boundIn.optional(),
    to: boundIn.optional(),
    format: z
      .enum(['json', 'csv'], 'Use json or csv.')
      .optional()
      .describe('`csv` answers with the whole range as a file, whatever `cursor` and `limit` say'),
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'The range ends before it starts.',
  });
export type ExportQuery = z.output<typeof exportQuery>;

/** `ledger-2027-01-01-to-2027-01-31.csv` */
export function csvFileName(report: string, { from, to }: DayRange): string {
  const start = from && (to ? from : `from-${from}`);
  return `${[report, start, to && `to-${to}`].filter(Boolean).join('-')}.csv`;
}
