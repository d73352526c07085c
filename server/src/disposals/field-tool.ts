import { Refusal, refusalStatus } from '@vialdesk/domain/refusal';
import { eq, inArray, isNull, not } from 'drizzle-orm';
import { disposalPhotoInbox as inbox, disposalRequests as requests } from '../db/tables/disposals';
import { transact } from '../db/transact';
import type { Deps } from '../deps';
import { announce } from './commands';
import { addPhoto } from './photos';

const REQUESTS_PER_SWEEP = 100;
const PHOTOS_PER_SWEEP = 10;

/** Announces the requests that the field tool wrote or changed straight in the database. */
export function announceFieldDisposals(deps: Deps): Promise<void> {
  return transact(deps, (tx) => {
    const waiting = tx.db
      .select({ id: requests.id })
      .from(requests)
      .where(not(requests.announced))
      .orderBy(requests.createdAt)
      .limit(REQUESTS_PER_SWEEP)
      .for('no key update', { skipLocked: true });
    return announce(tx, inArray(requests.id, waiting));
  });
}

/**
 * Puts the photos that the field tool left in the inbox table through the same checks as an upload.
 * A photo is only ever added once, so two servers may take the same row without a lock.
 */
export async function takeFieldPhotos(deps: Deps): Promise<void> {
  const { db } = deps;
  for (let taken = 0; taken < PHOTOS_PER_SWEEP; taken++) {
    const [row] = await db
      .select()
      .from(inbox)
      .where(isNull(inbox.refusal))
      .orderBy(inbox.id)
      .limit(1);
    if (!row?.content) return;

    const thisRow = eq(inbox.id, row.id);
    try {
      const photo = { disposalId: row.disposalId, bytes: row.content, owner: null };
      await addPhoto(deps, photo, (record) => transact(deps, record));
      await db.delete(inbox).where(thisRow);
    } catch (error) {
      // A fault of ours leaves the row for the next sweep.
      if (!(error instanceof Refusal) || refusalStatus[error.code] >= 500) throw error;
      await db.update(inbox).set({ content: null, refusal: error.message }).where(thisRow);
    }
  }
}
