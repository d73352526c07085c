import type { ExportQuery } from '@vialdesk/domain/contracts/exports';
import { dayIn } from '@vialdesk/domain/contracts/fields';
import type { GstPage, LedgerPage, LedgerTotals } from '@vialdesk/domain/contracts/ledger';
import type { Amount } from '@vialdesk/domain/money/amount';
import { and, desc, eq, getTableColumns, lt, sql, type Column, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../db/database';
import { ledgerDays as days, ledgerEntries as entries } from '../db/tables/ledger';
import { orders } from '../db/tables/orders';
import { inRange } from '../exports/range';
import { readCursor, toPage } from '../http/paging';

const entryCursor = z.tuple([dayIn, z.int()]);
const { labId: entryLab, ...entryFields } = getTableColumns(entries);

function total(column: Column): SQL<Amount> {
  return sql`coalesce(sum(${column}), 0.00)`;
}

const taxTotals = {
  taxable: total(days.taxable),
  cgst: total(days.cgst),
  sgst: total(days.sgst),
  igst: total(days.igst),
};

async function totalsFor(
  db: Db,
  labId: string,
  query: ExportQuery,
): Promise<LedgerTotals | undefined> {
  if (query.cursor) return undefined;
  const [totals] = await db
    .select({
      entries: total(days.entries).mapWith(Number),
      gross: total(days.gross),
      commission: total(days.commission),
      ...taxTotals,
      net: total(days.net),
    })
    .from(days)
    .where(and(eq(days.labId, labId), inRange(query, days.date)));
  return totals;
}

export async function pageOfLedger(db: Db, labId: string, query: ExportQuery): Promise<LedgerPage> {
  const last = readCursor(query.cursor, entryCursor);
  const rows = await db
    .select({ ...entryFields, patientName: orders.patientName })
    .from(entries)
    .innerJoin(orders, eq(orders.id, entries.orderId))
    .where(
      and(
        eq(entryLab, labId),
        inRange(query, entries.date),
        last && sql`(${entries.date}, ${entries.id}) < ${last}`,
      ),
    )
    .orderBy(desc(entries.date), desc(entries.id))
    .limit(query.limit + 1);
  const page = toPage(
    rows,
    query.limit,
    (row) => [row.date, row.id],
    (row) => ({ ...row, id: String(row.id) }),
  );
  return { ...page, totals: await totalsFor(db, labId, query) };
}

export async function pageOfGst(db: Db, labId: string, query: ExportQuery): Promise<GstPage> {
  const before = readCursor(query.cursor, dayIn);
  const month = sql<string>`to_char(${days.date}, 'YYYY-MM')`;
  const rows = await db
    .select({ month, ...taxTotals })
    .from(days)
    .where(
      and(
        eq(days.labId, labId),
        inRange(query, days.date),
        before ? lt(days.date, before) : undefined,
      ),
    )
    .groupBy(month)
    .orderBy(desc(month))
    .limit(query.limit + 1);
  const page = toPage(rows, query.limit, (row) => `${row.month}-01`);
  return { ...page, totals: await totalsFor(db, labId, query) };
}
