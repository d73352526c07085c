import type {
  DecisionInput,
  DisposalInput,
  DisposalRequest,
} from '@vialdesk/domain/contracts/disposals';
import { whyNotDecide } from '@vialdesk/domain/disposals/rules';
import { alreadyHandled, Refusal } from '@vialdesk/domain/refusal';
import Big from 'big.js';
import { and, eq, not, type SQL } from 'drizzle-orm';
import { disposalRequests as requests } from '../db/tables/disposals';
import type { Tx } from '../db/transact';
import type { Actor } from '../http/actor';
import { findLab } from '../labs/queries';
import { notify, settleNotifications } from '../notifications/notify';
import { findDisposal, lockDisposal } from './queries';

/** Tells the owners and open apps about those of these requests that are new or changed. */
export async function announce(tx: Tx, which: SQL): Promise<void> {
  const fresh = await tx.db
    .update(requests)
    .set({ announced: true })
    .where(and(which, not(requests.announced)))
    .returning();
  for (const { id, labId, item, quantity, unit, requesterName } of fresh) {
    const body = `${item}, ${quantity} ${unit} · ${requesterName}`;
    await notify(tx, { labId, kind: 'disposal', targetId: id, body });
    tx.changed(labId, 'disposals', id);
  }
}

async function stopAsking(tx: Tx, { id, labId }: DisposalRequest): Promise<void> {
  await settleNotifications(tx, { labId, kind: 'disposal', targetId: id });
  tx.changed(labId, 'disposals', id);
}

function saysTheSame(stored: DisposalRequest, { quantity, ...words }: DisposalInput): boolean {
  const fields = Object.keys(words) as (keyof typeof words)[];
  return Big(quantity).eq(stored.quantity) && fields.every((name) => stored[name] === words[name]);
}

export async function saveDisposal(
  tx: Tx,
  id: string,
  input: DisposalInput,
): Promise<DisposalRequest> {
  await findLab(tx.db, input.labId);
  await tx.db
    .insert(requests)
    .values({ ...input, id, createdAt: tx.now })
    .onConflictDoNothing();
  const stored = await lockDisposal(tx, { id, labId: null });

  if (!saysTheSame(stored, input)) {
    if (stored.decidedBy !== null) throw alreadyHandled(stored.decidedBy);
    if (stored.labId !== input.labId) {
      if (stored.photos.some((photo) => photo.addedBy !== null)) {
        throw new Refusal(
          'CONFLICT',
          "This request holds its lab's own photos, so it cannot move.",
        );
      }
      await stopAsking(tx, stored);
    }
    await tx.db.update(requests).set(input).where(eq(requests.id, id));
  }
  await announce(tx, eq(requests.id, id));
  return findDisposal(tx.db, { id, labId: null });
}

export async function decide(
  tx: Tx,
  owner: Actor,
  id: string,
  { decision, note }: DecisionInput,
): Promise<DisposalRequest> {
  const request = await lockDisposal(tx, { id, labId: owner.labId });
  const refusal = whyNotDecide(request, decision);
  if (refusal) throw refusal;

  await tx.db
    .update(requests)
    .set({
      status: decision,
      decidedBy: owner.name,
      decidedById: owner.id,
      decisionNote: note || null,
      decidedAt: tx.now,
      announced: true,
    })
    .where(eq(requests.id, id));
  await stopAsking(tx, request);
  return findDisposal(tx.db, request);
}
