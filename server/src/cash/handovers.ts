import type { confirmHandover, Handover, handOver } from '@vialdesk/domain/contracts/cash';
import type { Received } from '@vialdesk/domain/contracts/endpoint';
import { formatRupees } from '@vialdesk/domain/money/amount';
import { describeDifference, whyCountNeedsNote } from '@vialdesk/domain/payments/handover';
import { can } from '@vialdesk/domain/permissions';
import { alreadyHandled, notFound, Refusal } from '@vialdesk/domain/refusal';
import { and, eq } from 'drizzle-orm';
import { drawers, handovers } from '../db/tables/cash';
import { staff } from '../db/tables/labs';
import type { Tx } from '../db/transact';
import type { Actor } from '../http/actor';
import { notify, settleNotifications } from '../notifications/notify';
import { EMPTY_DRAWER } from './drawers';
import { readHandover, toHandover } from './handover-list';

/** Tells the owners of a count to confirm, or the collector that theirs is confirmed. */
async function announce(tx: Tx, actor: Actor, handover: Handover): Promise<Handover> {
  const { labId } = actor;
  const { id, staffId, staffName, countedCash, receivedCash, difference } = handover;
  const figures = `${formatRupees(receivedCash ?? countedCash)} · ${describeDifference(difference)}`;
  await notify(tx, {
    labId,
    targetId: id,
    causedBy: actor.id,
    ...(receivedCash
      ? { kind: 'handover_confirmed', to: staffId, body: `${actor.name} received ${figures}` }
      : { kind: 'handover', body: `${staffName} counted ${figures}` }),
  });
  tx.changed(labId, 'money');
  return handover;
}

/** Closes a drawer's shift. A payment waiting on the drawer's lock then falls in the next one. */
export async function closeShift(
  tx: Tx,
  actor: Actor,
  { countedCash, expectedCash, note, staffId = actor.id }: Received<typeof handOver>['body'],
): Promise<Handover> {
  const byOwner = can(actor.role, 'correctAccounts');
  if (staffId !== actor.id && !byOwner) {
    throw new Refusal('ROLE_FORBIDDEN', 'Only an owner can count somebody else’s cash.');
  }
  const [holder] = await tx.db
    .select({ staffName: staff.name })
    .from(staff)
    .where(and(eq(staff.id, staffId), eq(staff.labId, actor.labId)));
  if (!holder) throw notFound('Staff member');

  const thisDrawer = eq(drawers.staffId, staffId);
  const [drawer] = await tx.db.select().from(drawers).where(thisDrawer).for('update');
  if (!drawer?.since) {
    throw new Refusal('CONFLICT', 'Nothing has been collected since the last handover.');
  }
  if (expectedCash && expectedCash !== drawer.cash) {
    const now = formatRupees(drawer.cash);
    throw new Refusal('CONFLICT', `The cash expected has just changed to ${now}. Check the count.`);
  }
  const objection = whyCountNeedsNote(drawer.cash, countedCash, note);
  if (objection) throw objection;

  const confirmed = { receivedCash: countedCash, confirmedByName: actor.name, confirmedAt: tx.now };
  const count = { countedCash, note: note || null, handedOverAt: tx.now };
  const [handover] = await tx.db
    .insert(handovers)
    .values({ ...drawer, ...holder, ...count, ...(byOwner && confirmed) })
    .returning();
  await tx.db
    .update(drawers)
    .set({ ...EMPTY_DRAWER, shift: drawer.shift + 1 })
    .where(thisDrawer);
  return announce(tx, actor, toHandover(handover!));
}

export async function confirm(
  tx: Tx,
  owner: Actor,
  id: string,
  body: Received<typeof confirmHandover>['body'],
): Promise<Handover> {
  const { labId } = owner;
  const thisHandover = and(eq(handovers.id, id), eq(handovers.labId, labId));
  const [handover] = await tx.db.select().from(handovers).where(thisHandover).for('update');
  if (!handover) throw notFound('Handover');
  if (handover.confirmedByName) throw alreadyHandled(handover.confirmedByName);

  const { receivedCash = handover.countedCash, note } = body;
  const objection = whyCountNeedsNote(handover.countedCash, receivedCash, note);
  if (objection) throw objection;

  await tx.db
    .update(handovers)
    .set({
      receivedCash,
      confirmedByName: owner.name,
      confirmedAt: tx.now,
      confirmationNote: note || null,
    })
    .where(thisHandover);
  await settleNotifications(tx, { labId, kind: 'handover', targetId: id });
  return announce(tx, owner, await readHandover(tx.db, labId, id));
}
