import type { Day } from '@vialdesk/domain/calendar';
import type { CollectionsPage } from '@vialdesk/domain/contracts/collections';
import type { DayRange, ExportQuery } from '@vialdesk/domain/contracts/exports';
import { dayIn, idIn } from '@vialdesk/domain/contracts/fields';
import { desc, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../db/database';
import { staff } from '../db/tables/labs';
import { sumWhere } from '../dues/tally';
import { readCursor, toPage } from '../http/paging';

const cursorKey = z.tuple([dayIn, idIn]);
const day = sql<Day>`moves.day`;
const amount = sql`moves.amount`;
const byCollector = eq(staff.id, sql`moves.collector_id`);
const person = { staffId: sql<string>`${staff.id}`, staffName: sql<string>`min(${staff.name})` };

const takings = {
  cash: sumWhere(amount, sql`moves.method = 'cash'`),
  upi: sumWhere(amount, sql`moves.method = 'upi'`),
  card: sumWhere(amount, sql`moves.method = 'card'`),
  cheque: sumWhere(amount, sql`moves.method = 'cheque'`),
  total: sumWhere(amount),
  reversed: sumWhere(sql`moves.reversed`),
  notApplied: sumWhere(amount, sql`not moves.applied`),
};

/**
 * Every movement of money across the desk. Money not applied counts on the day it was taken, and
 * comes off when it is settled, so that applying it does not count it twice.
 */
function moves(labId: string, { from = '-infinity', to = 'infinity' }: DayRange): SQL {
  return sql`(
    select taken_on as day, collector_id, method, sum(amount) as amount,
      -sum(amount) filter (where amount < 0) as reversed, true as applied
    from payments where lab_id = ${labId} and taken_on between ${from} and ${to}
    group by 1, 2, 3
    union all
    select taken_on, collector_id, method, amount, null, false
    from unapplied_money where lab_id = ${labId} and taken_on between ${from} and ${to}
    union all
    select s.settled_on, m.collector_id, m.method, -s.amount, null, false
    from unapplied_settlements s join unapplied_money m on m.id = s.unapplied_id
    where s.lab_id = ${labId} and s.settled_on between ${from} and ${to}
  ) as moves`;
}

async function totalsOf(
  db: Db,
  labId: string,
  range: DayRange,
): Promise<CollectionsPage['totals']> {
  const [whole, ...people] = await db
    .select({ ...person, ...takings })
    .from(moves(labId, range))
    .innerJoin(staff, byCollector)
    .groupBy(sql`rollup (${staff.id})`)
    .orderBy(desc(sql`grouping(${staff.id})`), desc(takings.total));
  const { staffId, staffName, ...totals } = whole!;
  return { ...totals, people };
}

export async function pageOfCollections(
  db: Db,
  labId: string,
  { from, to, cursor, limit, format }: ExportQuery,
): Promise<CollectionsPage> {
  const after = readCursor(cursor, cursorKey);
  const [rows, totals] = await Promise.all([
    db
      .select({ date: day, ...person, ...takings })
      .from(moves(labId, { from, to: after?.[0] ?? to }))
      .innerJoin(staff, byCollector)
      .where(after && sql`(${day}, ${staff.id}) < ${after}`)
      .groupBy(day, staff.id)
      .orderBy(desc(day), desc(staff.id))
      .limit(limit + 1),
    after || format === 'csv' ? null : totalsOf(db, labId, { from, to }),
  ]);
  const page = toPage(rows, limit, (row) => [row.date, row.staffId]);
  return { ...page, totals };
}
