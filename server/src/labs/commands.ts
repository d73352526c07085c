import { isDeepStrictEqual } from 'node:util';
import type { Lab, LabDetails, NetworkLab } from '@vialdesk/domain/contracts/labs';
import { invalid } from '@vialdesk/domain/refusal';
import { eq } from 'drizzle-orm';
import { differences, logChanges } from '../audit/log';
import { labs } from '../db/tables/labs';
import type { Tx } from '../db/transact';
import type { Deps } from '../deps';
import type { Actor } from '../http/actor';
import { mailOwners } from '../mail/queue';
import { addMember } from '../staff/commands';
import { toLab } from './queries';

async function lockLab(tx: Tx, id: string): Promise<typeof labs.$inferSelect> {
  const [row] = await tx.db.select().from(labs).where(eq(labs.id, id)).for('no key update');
  return row!;
}

export async function saveLab(tx: Tx, deps: Deps, id: string, sent: NetworkLab): Promise<Lab> {
  const { owner, slaAcceptMinutes, verified, ...terms } = sent;
  const { rowCount: created } = await tx.db
    .insert(labs)
    .values({ id, ...terms })
    .onConflictDoNothing();
  if (created) {
    if (!owner) throw invalid('owner', 'owner: A new lab needs its first owner.');
    const network = { id: null, name: 'the booking network', labId: id };
    await addMember(tx, deps, network, { ...owner, role: 'owner' });
  }

  const before = await lockLab(tx, id);
  const isVerified = verified ?? before.verified;
  const update = {
    ...terms,
    slaAcceptMinutes: slaAcceptMinutes ?? before.slaAcceptMinutes,
    verified: isVerified,
    verifiedAt: isVerified ? (before.verifiedAt ?? tx.now) : null,
  };
  const after = { ...before, ...update };
  if (!isDeepStrictEqual(before, after)) {
    await tx.db.update(labs).set(update).where(eq(labs.id, id));
    tx.changed(id, 'lab', id);
  }
  return toLab(after);
}

export async function editLabDetails(tx: Tx, actor: Actor, details: LabDetails): Promise<Lab> {
  const before = await lockLab(tx, actor.labId);
  const after = { ...before, ...details };
  const changes = differences(['address', 'phone', 'email', 'upiId'], before, after);
  if (changes.length === 0) return toLab(before);

  await tx.db.update(labs).set(details).where(eq(labs.id, actor.labId));
  await logChanges(tx, actor, changes);
  // Patients' money goes to this ID, so a change made on a borrowed phone must not pass unseen.
  if (after.upiId !== before.upiId) {
    await mailOwners(tx, actor.labId, {
      subject: `The UPI ID of ${after.name} was changed`,
      text:
        `${actor.name} changed the UPI ID of ${after.name} from ${before.upiId ?? 'none'} to ` +
        `${after.upiId ?? 'none'}. If this is wrong, correct it in Vialdesk under Lab details.`,
    });
  }
  tx.changed(actor.labId, 'lab', actor.labId);
  return toLab(after);
}
