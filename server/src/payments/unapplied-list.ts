import { idIn, instantIn, type Page, type PageQuery } from '@vialdesk/domain/contracts/fields';
import type { Unapplied } from '@vialdesk/domain/contracts/payments';
import { ZERO } from '@vialdesk/domain/money/amount';
import { and, desc, eq, inArray, ne, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../db/database';
import { unappliedMoney as money, unappliedSettlements } from '../db/tables/payments';
import { readCursor, toPage } from '../http/paging';

export type UnappliedRow = typeof money.$inferSelect;

const cursorKey = z.tuple([instantIn, idIn]);

export async function withSettlements(db: Db, rows: UnappliedRow[]): Promise<Unapplied[]> {
  const ids = rows.map((row) => row.id);
  const settlements = await db
    .select()
    .from(unappliedSettlements)
    .where(inArray(unappliedSettlements.unappliedId, ids))
    .orderBy(unappliedSettlements.position);
  return rows.map((row) => {
    const { labId, shift, takenOn, takenAt, ...shown } = row;
    return {
      ...shown,
      takenAt: takenAt.toISOString(),
      settlements: settlements
        .filter(({ unappliedId }) => unappliedId === row.id)
        .map(({ outcome, amount, orderId, receiptNo, note, settledByName, settledAt }) => ({
          outcome,
          amount,
          orderId,
          receiptNo,
          note,
          settledByName,
          settledAt: settledAt.toISOString(),
        })),
    };
  });
}

export async function pageOfUnapplied(
  db: Db,
  labId: string,
  { status, cursor, limit }: PageQuery & { status: 'open' | 'settled' },
): Promise<Page<Unapplied>> {
  const after = readCursor(cursor, cursorKey);
  const rows = await db
    .select()
    .from(money)
    .where(
      and(
        eq(money.labId, labId),
        status === 'open' ? ne(money.remaining, ZERO) : eq(money.remaining, ZERO),
        after && sql`(${money.takenAt}, ${money.id}) < (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(desc(money.takenAt), desc(money.id))
    .limit(limit + 1);
  return toPage(await withSettlements(db, rows), limit, (item) => [item.takenAt, item.id]);
}
