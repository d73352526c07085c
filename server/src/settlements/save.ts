import { isDeepStrictEqual } from 'node:util';
import type { Settlement, SettlementInput } from '@vialdesk/domain/contracts/settlements';
import { formatRupees } from '@vialdesk/domain/money/amount';
import { formatSpan } from '@vialdesk/domain/money/periods';
import { settlementStatusLabels } from '@vialdesk/domain/money/settlements';
import { eq } from 'drizzle-orm';
import { settlements } from '../db/tables/settlements';
import type { Tx } from '../db/transact';
import { findLab } from '../labs/queries';
import { notify, settleNotifications } from '../notifications/notify';
import { toSettlement } from './queries';

type Row = typeof settlements.$inferSelect;

/** Says whether anything changed. */
async function store(tx: Tx, row: Row): Promise<boolean> {
  const { rowCount } = await tx.db.insert(settlements).values(row).onConflictDoNothing();
  if (rowCount) return true;

  const thisOne = eq(settlements.id, row.id);
  const [stored] = await tx.db.select().from(settlements).where(thisOne).for('update');
  if (!stored || isDeepStrictEqual(stored, row)) return false;
  await tx.db.update(settlements).set(row).where(thisOne);
  if (stored.labId !== row.labId) {
    await settleNotifications(tx, { labId: stored.labId, kind: 'payout', targetId: row.id });
    tx.changed(stored.labId, 'money');
  }
  return true;
}

export async function saveSettlement(
  tx: Tx,
  id: string,
  input: SettlementInput,
): Promise<Settlement> {
  const { labId, status, amount, periodFrom, periodTo, bankRef, paidAt } = input;
  await findLab(tx.db, labId);
  const row = { ...input, id, bankRef: bankRef || null, paidAt: paidAt ? new Date(paidAt) : null };
  if (await store(tx, row)) {
    await notify(tx, {
      labId,
      kind: status === 'failed' ? 'payout_failed' : 'payout',
      targetId: id,
      title: `Payout ${settlementStatusLabels[status].toLowerCase()}`,
      body: `${formatRupees(amount)} for ${formatSpan({ from: periodFrom, to: periodTo })}`,
    });
    tx.changed(labId, 'money');
  }
  return toSettlement(row);
}
