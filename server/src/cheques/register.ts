import type { Day } from '@vialdesk/domain/calendar';
import type { Cheque, ChequesPage } from '@vialdesk/domain/contracts/cheques';
import { dayIn, idIn, type PageQuery } from '@vialdesk/domain/contracts/fields';
import {
  chequeStatuses,
  chequeStatusOf,
  isUncleared,
  type ChequeStatus,
} from '@vialdesk/domain/payments/cheques';
import { and, asc, desc, eq, gt, isNull, lte, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../db/database';
import { cheques } from '../db/tables/payments';
import { tallyOf } from '../dues/tally';
import { readCursor, toPage } from '../http/paging';

export type ChequeRow = typeof cheques.$inferSelect;

const cursorKey = z.tuple([dayIn, idIn]);
const stands = sql`(${cheques.standing} > 0)`;

function hasStatus(status: ChequeStatus, today: Day): SQL | undefined {
  switch (status) {
    case 'post_dated':
      return and(stands, isNull(cheques.mark), gt(cheques.chequeDate, today));
    case 'to_deposit':
      return and(stands, isNull(cheques.mark), lte(cheques.chequeDate, today));
    case 'reversed':
      return sql`not ${stands}`;
    default:
      return and(stands, eq(cheques.mark, status));
  }
}

export function toCheque(row: ChequeRow, today: Day): Cheque {
  const { labId, mark, ...shown } = row;
  return { ...shown, status: chequeStatusOf(row, today) };
}

export async function pageOfCheques(
  db: Db,
  labId: string,
  { status, cursor, limit }: PageQuery & { status: ChequeStatus },
  today: Day,
): Promise<ChequesPage> {
  const after = readCursor(cursor, cursorKey);
  const ofLab = eq(cheques.labId, labId);
  const [direction, beyond] = isUncleared(status) ? [asc, sql`>`] : [desc, sql`<`];
  const sortKey = [cheques.chequeDate, cheques.id];
  const tallies = chequeStatuses.map(
    (each) => [each, tallyOf(cheques.amount, hasStatus(each, today))] as const,
  );
  const [rows, [totals]] = await Promise.all([
    db
      .select()
      .from(cheques)
      .where(and(ofLab, hasStatus(status, today), after && sql`${sortKey} ${beyond} ${after}`))
      .orderBy(...sortKey.map((part) => direction(part)))
      .limit(limit + 1),
    db.select(Object.fromEntries(tallies)).from(cheques).where(ofLab),
  ]);
  const page = toPage(
    rows,
    limit,
    (row) => [row.chequeDate, row.id],
    (row) => toCheque(row, today),
  );
  return { ...page, totals: totals as ChequesPage['totals'] };
}
