import type { MoneyAttention } from '@vialdesk/domain/contracts/cash';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { statement, type Db } from '../db/database';
import { handovers } from '../db/tables/cash';
import { cheques, unappliedMoney } from '../db/tables/payments';
import { tallyOf } from '../dues/tally';

const lab = sql.placeholder('labId');

const selectTallies = statement((db) =>
  db
    .select({ kind: sql<string>`'bouncedCheques'`, ...tallyOf(cheques.standing) })
    .from(cheques)
    .where(
      and(eq(cheques.labId, lab), sql`${cheques.mark} = 'bounced' and ${cheques.standing} > 0`),
    )
    .unionAll(
      db
        .select({ kind: sql<string>`'unapplied'`, ...tallyOf(unappliedMoney.remaining) })
        .from(unappliedMoney)
        .where(and(eq(unappliedMoney.labId, lab), sql`${unappliedMoney.remaining} > 0`)),
    )
    .unionAll(
      db
        .select({ kind: sql<string>`'handovers'`, ...tallyOf(handovers.countedCash) })
        .from(handovers)
        .where(and(eq(handovers.labId, lab), isNull(handovers.confirmedAt))),
    )
    .prepare('money_attention'),
);

/** Bounced cheques to reverse, money to apply or refund, and handovers to confirm. */
export async function readMoneyAttention(db: Db, labId: string): Promise<MoneyAttention> {
  const rows = await selectTallies(db).execute({ labId });
  return Object.fromEntries(rows.map(({ kind, ...tally }) => [kind, tally])) as MoneyAttention;
}
