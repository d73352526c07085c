import { dayOf, financialYear } from '@vialdesk/domain/calendar';
import type { Amount } from '@vialdesk/domain/money/amount';
import type { ByMethod, Method } from '@vialdesk/domain/payments/methods';
import { receiptNumber } from '@vialdesk/domain/payments/receipts';
import { and, eq, sql, type WithSubquery } from 'drizzle-orm';
import { statement, type Db } from '../db/database';
import { drawers } from '../db/tables/cash';
import { receiptCounters as counters } from '../db/tables/payments';
import type { Tx } from '../db/transact';

/** What goes into one person's drawer. */
type Deposit = ByMethod & {
  labId: string;
  staffId: string;
  receipts: number;
  since: Date | null;
};

/** Money that went into a drawer during one shift. */
interface Held {
  collectorId: string;
  shift: number;
  method: Method;
}

const { placeholder } = sql;

function depositInto(db: Db): WithSubquery<'drawer'> {
  return db.$with('drawer').as(
    db
      .insert(drawers)
      .values({
        labId: placeholder('labId'),
        staffId: placeholder('staffId'),
        cash: placeholder('cash'),
        upi: placeholder('upi'),
        card: placeholder('card'),
        cheque: placeholder('cheque'),
        receipts: placeholder('receipts'),
        since: sql`${placeholder('since')}`,
      })
      .onConflictDoUpdate({
        target: drawers.staffId,
        set: {
          cash: sql`${drawers.cash} + excluded.cash`,
          upi: sql`${drawers.upi} + excluded.upi`,
          card: sql`${drawers.card} + excluded.card`,
          cheque: sql`${drawers.cheque} + excluded.cheque`,
          receipts: sql`${drawers.receipts} + excluded.receipts`,
          since: sql`least(${drawers.since}, excluded.since)`,
        },
      })
      .returning({ shift: drawers.shift }),
  );
}

/** Answers with the open shift, which cannot be handed over until the transaction ends. */
export async function deposit(tx: Tx, money: Deposit): Promise<number> {
  const [drawer] = await tx.db
    .with(depositInto(tx.db))
    .select({ shift: sql<number>`shift` })
    .from(sql`drawer`)
    .execute(money);
  return drawer!.shift;
}

// Reading from the drawer makes its lock come before the counter's, which the whole lab waits on.
const depositAndCount = statement((db) =>
  db
    .with(depositInto(db))
    .insert(counters)
    .values({
      labId: placeholder('labId'),
      financialYear: placeholder('year'),
      issued: sql`(select 1 from drawer)`,
    })
    .onConflictDoUpdate({
      target: [counters.labId, counters.financialYear],
      set: { issued: sql`${counters.issued} + 1` },
    })
    .returning({ issued: counters.issued, shift: sql<number>`(select shift from drawer)` })
    .prepare('deposit_and_count_receipt'),
);

/** Does what `deposit` does, and takes the lab's next receipt number in the same round trip. */
export async function depositWithReceipt(
  tx: Tx,
  money: Deposit,
): Promise<{ shift: number; receiptNo: string }> {
  const year = financialYear(dayOf(tx.now));
  const [counted] = await depositAndCount(tx.db).execute({ ...money, year });
  return { shift: counted!.shift, receiptNo: receiptNumber(year, counted!.issued) };
}

/**
 * Takes money back out of its collector's drawer. Once that shift is handed over the collector no
 * longer has it, so neither the closed handover nor their next one changes.
 */
export async function withdraw(
  tx: Tx,
  { collectorId, shift, method }: Held,
  amount: Amount,
): Promise<{ afterHandover: boolean }> {
  const { rowCount } = await tx.db
    .update(drawers)
    .set({ [method]: sql`${drawers[method]} - ${amount}` })
    .where(and(eq(drawers.staffId, collectorId), eq(drawers.shift, shift)));
  return { afterHandover: rowCount === 0 };
}
