import { dayOf, dayStart, plusDays, type Day } from '@vialdesk/domain/calendar';
import type { Due, DuesPage, DuesQuery, DuesTotals } from '@vialdesk/domain/contracts/dues';
import type { DayRange } from '@vialdesk/domain/contracts/exports';
import { idIn, instantIn } from '@vialdesk/domain/contracts/fields';
import type { Amount } from '@vialdesk/domain/money/amount';
import { ageBands, daysOfBand } from '@vialdesk/domain/payments/ageing';
import { toDue, totalsOfBands } from '@vialdesk/domain/payments/dues';
import { notFound } from '@vialdesk/domain/refusal';
import { and, asc, desc, eq, gte, inArray, lt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../db/database';
import { orders } from '../db/tables/orders';
import { readCursor, toPage } from '../http/paging';
import { matching } from '../orders/search';
import { tallyEach } from './tally';

const cursorKey = z.tuple([instantIn, idIn]);
const hasDue = sql`${orders.paid} < ${orders.amount} and ${orders.cancelledAt} is null`;
const balance = sql`${orders.amount} - ${orders.paid}`;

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

function acceptedWithin({ from, to }: DayRange): SQL | undefined {
  return and(
    from ? gte(orders.acceptedAt, dayStart(from)) : undefined,
    to ? lt(orders.acceptedAt, dayStart(plusDays(to, 1))) : undefined,
  );
}

async function totalsOf(db: Db, wanted: SQL | undefined, today: Day): Promise<DuesTotals> {
  const [bands] = await db
    .select(tallyEach(ageBands, balance, (band) => acceptedWithin(daysOfBand(band, today))))
    .from(orders)
    .where(wanted);
  return totalsOfBands(bands!);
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
    acceptedWithin(query),
    band && acceptedWithin(daysOfBand(band, today)),
    q ? matching(q) : undefined,
  );

  const [rows, totals] = await Promise.all([
    db
      .select(dueColumns)
      .from(orders)
      .where(and(wanted, after && sql`${sortKey} ${beyond} ${after}`))
      .orderBy(...sortKey.map((column) => direction(column)))
      .limit(limit + 1),
    after || query.format === 'csv' ? null : totalsOf(db, wanted, today),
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
