import { dayIn, idIn, type Page } from '@vialdesk/domain/contracts/fields';
import type { Settlement, SettlementsQuery } from '@vialdesk/domain/contracts/settlements';
import { and, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { counter } from '../db/counter';
import type { Db } from '../db/database';
import { settlements } from '../db/tables/settlements';
import { inRange } from '../exports/range';
import { readCursor, toPage } from '../http/paging';

const cursorKey = z.tuple([dayIn, idIn]);

export function toSettlement(row: typeof settlements.$inferSelect): Settlement {
  return { ...row, paidAt: row.paidAt?.toISOString() ?? null };
}

export async function pageOfSettlements(
  db: Db,
  labId: string,
  query: SettlementsQuery,
): Promise<Page<Settlement>> {
  const last = readCursor(query.cursor, cursorKey);
  const rows = await db
    .select()
    .from(settlements)
    .where(
      and(
        eq(settlements.labId, labId),
        inRange(query, settlements.periodFrom, settlements.periodTo),
        query.status && eq(settlements.status, query.status),
        last && sql`(${settlements.periodTo}, ${settlements.id}) < ${last}`,
      ),
    )
    .orderBy(desc(settlements.periodTo), desc(settlements.id))
    .limit(query.limit + 1);
  return toPage(rows, query.limit, (row) => [row.periodTo, row.id], toSettlement);
}

const countFailed = counter(
  'count_failed_payouts',
  settlements,
  and(eq(settlements.labId, sql.placeholder('labId')), eq(settlements.status, 'failed')),
);

export function countFailedPayouts(db: Db, labId: string): Promise<number> {
  return countFailed(db, { labId });
}
