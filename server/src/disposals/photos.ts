import { createHash } from 'node:crypto';
import type { DisposalRequest } from '@vialdesk/domain/contracts/disposals';
import { whyNotAddPhoto } from '@vialdesk/domain/disposals/rules';
import { disposalPhotos } from '../db/tables/disposals';
import type { Tx } from '../db/transact';
import type { Deps } from '../deps';
import type { Actor } from '../http/actor';
import { withStagedFile, type StagedFile } from '../media/staging';
import { cleanPhoto } from './clean-photo';
import { findDisposal, lockDisposal } from './queries';

interface NewPhoto {
  disposalId: string;
  bytes: Buffer;
  /** Null for a photo from the field. */
  owner: Actor | null;
}

/** Checks and stores a photo, then has `inTransaction` record it on its request. */
export async function addPhoto<T>(
  deps: Deps,
  { disposalId, bytes, owner }: NewPhoto,
  inTransaction: (record: (tx: Tx) => Promise<DisposalRequest>) => Promise<T>,
): Promise<T> {
  const ref = { id: disposalId, labId: owner?.labId ?? null };
  const sha256 = createHash('sha256').update(bytes).digest('hex');

  async function record(tx: Tx, file: StagedFile): Promise<DisposalRequest> {
    const request = await lockDisposal(tx, ref);
    const { rowCount } = await tx.db
      .insert(disposalPhotos)
      .values({ key: file.key, disposalId, sha256, addedBy: owner?.name, addedAt: tx.now })
      .onConflictDoNothing();
    if (!rowCount) return request;

    const refusal = whyNotAddPhoto(request);
    if (refusal) throw refusal;
    await file.keep(tx);
    tx.changed(request.labId, 'disposals', disposalId);
    return findDisposal(tx.db, ref);
  }

  await findDisposal(deps.db, ref);
  return withStagedFile(deps, await cleanPhoto(bytes), 'jpg', (file) =>
    inTransaction((tx) => record(tx, file)),
  );
}
