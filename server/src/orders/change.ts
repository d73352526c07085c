import type { Stamp } from '@vialdesk/domain/contracts/order-parts';
import type { Order } from '@vialdesk/domain/contracts/orders';
import { notFound } from '@vialdesk/domain/refusal';
import { statement } from '../db/database';
import { orders } from '../db/tables/orders';
import type { Tx } from '../db/transact';
import type { Actor } from '../http/actor';
import { readOrder, thisOrder } from './detail';
import { saveOrder } from './save';

const lockRow = statement((db) =>
  db
    .select({ id: orders.id })
    .from(orders)
    .where(thisOrder)
    .for('no key update')
    .prepare('lock_order'),
);

// Two statements: one that waited for the lock would miss the events of the write it waited for.
async function lockOrder(tx: Tx, labId: string, id: string): Promise<Order> {
  const [locked] = await lockRow(tx.db).execute({ id, labId });
  if (!locked) throw notFound('Order');
  return readOrder(tx.db, labId, id, tx.now);
}

export function stampOf(actor: Actor, now: Date): Stamp {
  return {
    at: now.toISOString(),
    staffId: actor.id,
    staffName: actor.name,
    sentByName: actor.sentBy?.name ?? null,
  };
}

/** Runs one of the domain's rules on an order under its lock, and stores the outcome. */
export async function changeOrder(
  tx: Tx,
  actor: Actor,
  id: string,
  rule: (order: Order, stamp: Stamp) => Order | Promise<Order>,
): Promise<Order> {
  const before = await lockOrder(tx, actor.labId, id);
  const after = await rule(before, stampOf(actor, tx.now));
  await saveOrder(tx, before, after);
  const sameReport =
    after.reportKey === before.reportKey && after.reportStatus === before.reportStatus;
  return sameReport ? after : readOrder(tx.db, actor.labId, id, tx.now);
}
