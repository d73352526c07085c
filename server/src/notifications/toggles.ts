import type { Toggles } from '@vialdesk/domain/contracts/notifications';
import { toggleGroups } from '@vialdesk/domain/notifications/kinds';
import { and, eq, inArray } from 'drizzle-orm';
import type { Db } from '../db/database';
import { notificationMutes as mutes } from '../db/tables/notifications';
import type { Tx } from '../db/transact';
import type { Actor } from '../http/actor';

export async function readToggles(db: Db, staffId: string): Promise<Toggles> {
  const rows = await db.select().from(mutes).where(eq(mutes.staffId, staffId));
  const off = new Set(rows.map((row) => row.toggleGroup));
  return Object.fromEntries(toggleGroups.map((group) => [group, !off.has(group)])) as Toggles;
}

export async function saveToggles(
  tx: Tx,
  actor: Actor,
  wanted: Partial<Toggles>,
): Promise<Toggles> {
  const staffId = actor.id;
  const on = toggleGroups.filter((group) => wanted[group] === true);
  const off = toggleGroups.filter((group) => wanted[group] === false);
  await tx.db.delete(mutes).where(and(eq(mutes.staffId, staffId), inArray(mutes.toggleGroup, on)));
  if (off.length > 0) {
    await tx.db
      .insert(mutes)
      .values(off.map((toggleGroup) => ({ staffId, toggleGroup })))
      .onConflictDoNothing();
  }
  tx.changed(actor.labId, 'staff', staffId);
  return readToggles(tx.db, staffId);
}
