import { dayOf, dayStart, plusDays, type Day } from '@vialdesk/domain/calendar';
import type { Due, DuesPage, DuesQuery, DuesTotals } from '@vialdesk/domain/contracts/dues';
import type { DayRange } from '@vialdesk/domain/contracts/exports';
import { idIn, instantIn } from '@vialdesk/domain/contracts/fields';
import type { Amount } from '@vialdesk/domain/money/amount';
import { ageBands, daysOfBand, type AgeBand } from '@vialdesk/domain/payments/ageing';
import { toDue, totalsOfBands } from '@vialdesk/domain/payments/dues';
import { notFound } from '@vialdesk/domain/refusal';
import { and, asc, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { statement, type Db } from '../db/database';
import { orders } from '../db/tables/orders';
import { readCursor, toPage } from '../http/paging';
import { matchesTerm, termOf } from '../orders/search';

const cursorKey = z.tuple([instantIn, idIn]);
const hasDue = sql`${orders.paid} < ${orders.amount} and ${orders.cancelledAt} is null`;
const { placeholder } = sql;

const dueColumns = {
  id: orders.id,
  patientName: orders.patientName,
  acceptedAt: orders.acceptedAt,
  cancelledAt: orders.cancelledAt,
  amount: orders.amount,
  paid: orders.paid,
  cashPaid: sql<Amount>`(
    select coalesce(sum(p.amount), 0.00) from payments p
    where p.order_id = orders.id and p.method = 'cash')`,
  chequeBounced: sql<boolean>`(
    select count(*) > 0 from payments p join cheques c on c.id = p.cheque_id
    where p.order_id = orders.id and c.mark = 'bounced')`,
};

/** When a range of days starts and ends, as PostgreSQL reads times. */
function spanOf({ from, to }: DayRange): { start: string; end: string } {
  return {
    start: from ? dayStart(from).toISOString() : '-infinity',
    end: to ? dayStart(plusDays(to, 1)).toISOString() : 'infinity',
  };
}

function acceptedWithin({ start, end }: { start: unknown; end: unknown }): SQL {
  return sql`${orders.acceptedAt} >= ${start} and ${orders.acceptedAt} < ${end}`;
}

// Each band is its own stretch of the index, so no row is tested to see which band it is in.
const selectBands = statement((db) => {
  const [first, second, ...others] = ageBands.map((band) =>
    db
      .select({
        band: sql<AgeBand>`${band}::text`,
        count: sql<number>`count(*)::int`,
        amount: sql<Amount>`coalesce(sum(${orders.amount}) - sum(${orders.paid}), 0.00)`,
      })
      .from(orders)
      .where(
        and(
          eq(orders.labId, placeholder('labId')),
          hasDue,
          acceptedWithin({
            start: sql`greatest(${placeholder(`${band} start`)}::timestamptz, ${placeholder('start')})`,
            end: sql`least(${placeholder(`${band} end`)}::timestamptz, ${placeholder('end')})`,
          }),
        ),
      ),
  );
  return unionAll(first!, second!, ...others).prepare('dues_by_band');
});

async function totalsOf(db: Db, labId: string, range: DayRange, today: Day): Promise<DuesTotals> {
  const edges = ageBands.flatMap((band) =>
    Object.entries(spanOf(daysOfBand(band, today))).map(([edge, time]) => [
      `${band} ${edge}`,
      time,
    ]),
  );
  const values = { labId, ...spanOf(range), ...Object.fromEntries(edges) };
  const rows = await selectBands(db).execute(values);
  const bands = Object.fromEntries(rows.map(({ band, ...tally }) => [band, tally]));
  return totalsOfBands(bands as DuesTotals['bands']);
}

export async function pageOfDues(
  db: Db,
  labId: string,
  query: DuesQuery,
  now: Date,
): Promise<DuesPage> {
  const { q, band, limit } = query;
  const today = dayOf(now);
  const after = readCursor(query.cursor, cursorKey);
  const sortKey = [orders.acceptedAt, orders.id];
  const [direction, beyond] = query.sort === 'oldest' ? [asc, sql`>`] : [desc, sql`<`];
  const wanted = and(
    eq(orders.labId, labId),
    hasDue,
    acceptedWithin(spanOf(query)),
    band && acceptedWithin(spanOf(daysOfBand(band, today))),
    matchesTerm.if(q),
  );

  const [rows, totals] = await Promise.all([
    db
      .select(dueColumns)
      .from(orders)
      .where(and(wanted, after && sql`${sortKey} ${beyond} ${after}`))
      .orderBy(...sortKey.map((column) => direction(column)))
      .limit(limit + 1)
      .execute(q ? termOf(q) : {}),
    after || q || band || query.format === 'csv' ? null : totalsOf(db, labId, query, today),
  ]);
  const page = toPage(
    rows,
    limit,
    (row) => [row.acceptedAt, row.id],
    (row) => toDue(row, today),
  );
  return { ...page, totals };
}

/** What each of these orders owes, which may be nothing. */
export async function findDues(db: Db, labId: string, ids: string[], now: Date): Promise<Due[]> {
  const rows = await db
    .select(dueColumns)
    .from(orders)
    .where(and(inArray(orders.id, ids), eq(orders.labId, labId)));
  if (rows.length < new Set(ids).size) throw notFound('Order');
  return rows.map((row) => toDue(row, dayOf(now)));
}
