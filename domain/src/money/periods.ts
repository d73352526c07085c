import { financialYear, formatDay, monthStart, plusDays, weekStart, type Day } from '../calendar';

export const periodLabels = {
  today: 'Today',
  thisWeek: 'This week',
  thisMonth: 'This month',
  lastMonth: 'Last month',
  thisYear: 'This FY',
  lastYear: 'Last FY',
} as const;
export type Period = keyof typeof periodLabels;

/** Both days are included. */
export interface Span {
  from: Day;
  to: Day;
}

/** Years are financial years, and a period that is still running ends today. */
export function spanOf(period: Period, today: Day): Span {
  switch (period) {
    case 'today':
      return { from: today, to: today };
    case 'thisWeek':
      return { from: weekStart(today), to: today };
    case 'thisMonth':
      return { from: monthStart(today), to: today };
    case 'thisYear':
      return { from: `${financialYear(today)}-04-01`, to: today };
    case 'lastMonth':
      return spanOf('thisMonth', plusDays(monthStart(today), -1));
    case 'lastYear':
      return spanOf('thisYear', plusDays(spanOf('thisYear', today).from, -1));
  }
}

/** `1 – 7 Jan 2027`, naming a month or year only once when both ends share it. */
export function formatSpan({ from, to }: Span): string {
  if (from === to) return formatDay(to);
  if (from.slice(0, 4) !== to.slice(0, 4)) return `${formatDay(from)} – ${formatDay(to)}`;
  const sameMonth = monthStart(from) === monthStart(to);
  return `${formatDay(from, sameMonth ? 'd' : 'd MMM')} – ${formatDay(to)}`;
}
