import { z } from 'zod';
import { endpoint } from './endpoint';
import { CSV, exportQuery } from './exports';
import { amountOut, dayOut, pageOf } from './fields';

export const revenueSchema = z
  .object({
    revenue: amountOut.describe("The ledger's gross"),
    collected: amountOut.describe('What those orders have paid so far, on any day'),
    outstanding: amountOut,
  })
  .meta({ id: 'Revenue' });
export type { Revenue } from '../money/revenue';

const revenueDaySchema = z
  .object({ date: dayOut, ...revenueSchema.shape })
  .meta({ id: 'RevenueDay' });

const revenueOverviewSchema = z.object({
  date: dayOut.describe("Today, by the server's clock"),
  today: revenueSchema,
  thisWeek: revenueSchema,
  thisMonth: revenueSchema,
  days: z.array(revenueDaySchema).describe("This week's and month's days that have entries"),
});
export type RevenueOverview = z.infer<typeof revenueOverviewSchema>;

export const getRevenue = endpoint({
  method: 'get',
  path: '/revenue',
  summary: 'Revenue today, this week and this month, collected against outstanding',
  access: 'seeAccounts',
  response: revenueOverviewSchema,
});

export const listRevenueDays = endpoint({
  method: 'get',
  path: '/revenue/days',
  summary: 'Revenue for each day that has ledger entries, newest first',
  access: 'seeAccounts',
  query: exportQuery,
  response: pageOf(revenueDaySchema),
  file: CSV,
});
