import { randomUUID } from 'node:crypto';
import { Refusal } from '@vialdesk/domain/refusal';
import { subHours } from 'date-fns/subHours';
import { eq, lt, type SQL } from 'drizzle-orm';
import { stagedFiles } from '../db/tables/staged-files';
import { transact, type Tx } from '../db/transact';
import type { Deps } from '../deps';

export interface StagedFile {
  key: string;
  /** Call this in the transaction that records the key. The file stays only if that commits. */
  keep(tx: Tx): Promise<void>;
}

function discard(deps: Deps, which: SQL): Promise<void> {
  return transact(deps, async ({ db }) => {
    const unclaimed = await db.delete(stagedFiles).where(which).returning();
    for (const { key } of unclaimed) await deps.media.remove(key);
  });
}

/**
 * Stores a file, then runs the work that records it. The database alone decides whether the file
 * stays, so a refusal, a replay, a crash or a commit whose answer was lost leaves neither a file
 * without its record nor a record without its file.
 */
export async function withStagedFile<T>(
  deps: Deps,
  bytes: Uint8Array,
  extension: string,
  work: (file: StagedFile) => Promise<T>,
): Promise<T> {
  const key = `${randomUUID()}.${extension}`;
  const thisFile = eq(stagedFiles.key, key);

  async function keep({ db }: Tx): Promise<void> {
    const { rowCount } = await db.delete(stagedFiles).where(thisFile);
    if (!rowCount) throw new Refusal('UNAVAILABLE', 'The file took too long to store. Try again.');
  }

  await deps.db.insert(stagedFiles).values({ key, stagedAt: deps.clock() });
  try {
    await deps.media.put(key, bytes);
    return await work({ key, keep });
  } finally {
    await discard(deps, thisFile).catch((err) => deps.log.warn({ err }, 'file left for the sweep'));
  }
}

export function clearAbandonedFiles(deps: Deps): Promise<void> {
  return discard(deps, lt(stagedFiles.stagedAt, subHours(deps.clock(), 1)));
}
