import { allocate, type Collected, type Tendered } from '@vialdesk/domain/payments/allocation';
import { Refusal } from '@vialdesk/domain/refusal';
import { sql } from 'drizzle-orm';
import { cheques } from '../db/tables/payments';
import type { Tx } from '../db/transact';
import type { Bill } from './entries';

/**
 * Puts a collection's cheques in the register, and answers with the id of each. A cheque that the
 * owner applies in parts keeps one id, so each part adds to the same record.
 */
export async function registerCheques(
  tx: Tx,
  labId: string,
  collection: Collected,
  bills: Map<string, Bill>,
  nextId: () => string,
): Promise<Map<Tendered, string>> {
  const ids = new Map<Tendered, string>();
  for (const tender of collection.tenders.filter(({ method }) => method === 'cheque')) {
    const orders = allocate(collection)
      .filter((line) => line.tender === tender)
      .map(({ orderId }) => ({ orderId, patientName: bills.get(orderId)!.patientName }));
    const [cheque] = await tx.db
      .insert(cheques)
      .values({
        id: nextId(),
        labId,
        chequeNo: tender.chequeNo!,
        chequeDate: tender.chequeDate!,
        reference: tender.reference!,
        amount: tender.amount,
        standing: tender.amount,
        orders,
      })
      .onConflictDoUpdate({
        target: cheques.id,
        set: {
          amount: sql`${cheques.amount} + excluded.amount`,
          standing: sql`${cheques.standing} + excluded.standing`,
          orders: sql`case when ${cheques.orders} @> excluded.orders then ${cheques.orders}
            else ${cheques.orders} || excluded.orders end`,
        },
      })
      .returning({ id: cheques.id, mark: cheques.mark });
    if (cheque!.mark === 'bounced') {
      throw new Refusal('CONFLICT', 'This cheque has bounced, so no more of it can be applied.');
    }
    ids.set(tender, cheque!.id);
  }
  return ids;
}
