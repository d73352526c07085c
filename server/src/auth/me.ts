import type { Me } from '@vialdesk/domain/contracts/me';
import { and, eq, or, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { staff } from '../db/tables/labs';
import type { Tx } from '../db/transact';
import type { Actor } from '../http/actor';
import { findLab } from '../labs/queries';
import { findMember } from '../staff/queries';

export async function findMe(db: Db, { id, labId }: Actor): Promise<Me> {
  return { staff: await findMember(db, labId, id), lab: await findLab(db, labId) };
}

/** A shared phone's token moves to its new user, even if the last one signed out offline. */
export async function savePushToken(tx: Tx, actor: Actor, token: string | null): Promise<void> {
  const mine = eq(staff.id, actor.id);
  await tx.db
    .update(staff)
    .set({ pushToken: sql`case when ${mine} then ${token} end` })
    .where(and(eq(staff.labId, actor.labId), or(mine, sql`${staff.pushToken} = ${token}`)));
}
