import { dayStart, plusDays, type Day } from '@vialdesk/domain/calendar';
import type { DayRange, ExportQuery } from '@vialdesk/domain/contracts/exports';
import { dayIn, type Page } from '@vialdesk/domain/contracts/fields';
import type { RevenueOverview } from '@vialdesk/domain/contracts/revenue';
import { minus, ZERO, type Amount } from '@vialdesk/domain/money/amount';
import { spanOf } from '@vialdesk/domain/money/periods';
import { revenueOver, type Revenue, type RevenueDay } from '@vialdesk/domain/money/revenue';
import { and, between, desc, eq, gte, sql } from 'drizzle-orm';
import { statement, type Db } from '../db/database';
import { ledgerDays as days, ledgerEntries as entries } from '../db/tables/ledger';
import { orders } from '../db/tables/orders';
import { readCursor, toPage } from '../http/paging';

/**
 * Starts from the few orders that are not fully paid, rather than from every entry. A cancelled
 * order's unpaid part counts on the day it was accepted and is taken back on the day it was cancelled.
 */
const selectDays = statement((db) => {
  const labId = sql.placeholder('labId');
  const from = sql.placeholder('from');
  const to = sql.placeholder('to');
  const unpaidPart = { id: orders.id, unpaid: sql`${orders.amount} - ${orders.paid}`.as('unpaid') };
  const cancelled = db
    .select(unpaidPart)
    .from(entries)
    .innerJoin(orders, eq(orders.id, entries.orderId))
    .where(
      and(eq(entries.labId, labId), sql`${entries.kind} = 'cancellation'`, gte(entries.date, from)),
    );
  const owing = db
    .select(unpaidPart)
    .from(orders)
    .where(
      and(
        eq(orders.labId, labId),
        sql`paid < amount and cancelled_at is null`,
        sql`${orders.acceptedAt} >= ${sql.placeholder('start')}`,
      ),
    )
    .unionAll(cancelled)
    .as('owing');
  const sign = sql`case ${entries.kind} when 'order' then 1 else -1 end`;
  const owed = db
    .select({ date: entries.date, total: sql<Amount>`sum(${sign} * ${owing.unpaid})`.as('total') })
    .from(owing)
    .innerJoin(entries, eq(entries.orderId, owing.id))
    .where(and(eq(entries.labId, labId), between(entries.date, from, to)))
    .groupBy(entries.date)
    .as('owed');

  // Without a name it is planned each time, since a day and a year want different plans.
  return db
    .select({ date: days.date, revenue: days.gross, owed: owed.total })
    .from(days)
    .leftJoin(owed, eq(owed.date, days.date))
    .where(and(eq(days.labId, labId), between(days.date, from, to)))
    .orderBy(desc(days.date))
    .prepare('');
});

async function revenueByDay(db: Db, labId: string, { from, to }: DayRange): Promise<RevenueDay[]> {
  const rows = await selectDays(db).execute({
    labId,
    from: from ?? '-infinity',
    to: to ?? 'infinity',
    start: from ? dayStart(from) : '-infinity',
  });
  return rows.map(({ date, revenue, owed: unpaid }) => {
    const outstanding = unpaid ?? ZERO;
    return { date, revenue, collected: minus(revenue, outstanding), outstanding };
  });
}

export async function readRevenue(db: Db, labId: string, day: Day): Promise<Revenue> {
  const span = spanOf('today', day);
  return revenueOver(await revenueByDay(db, labId, span), span);
}

export async function readOverview(db: Db, labId: string, today: Day): Promise<RevenueOverview> {
  const week = spanOf('thisWeek', today);
  const month = spanOf('thisMonth', today);
  const recent = await revenueByDay(db, labId, week.from < month.from ? week : month);
  return {
    date: today,
    today: revenueOver(recent, spanOf('today', today)),
    thisWeek: revenueOver(recent, week),
    thisMonth: revenueOver(recent, month),
    days: recent,
  };
}

export async function pageOfRevenueDays(
  db: Db,
  labId: string,
  { from, to, cursor, limit }: ExportQuery,
): Promise<Page<RevenueDay>> {
  const last = readCursor(cursor, dayIn);
  const rest = await revenueByDay(db, labId, { from, to: last ? plusDays(last, -1) : to });
  return toPage(rest, limit, (day) => day.date);
}
