import { and, eq, inArray, lt } from 'drizzle-orm';
import type { Db } from '../db/database';
import { idempotencyKeys } from '../db/tables/idempotency';

export async function appliedKeys(db: Db, labId: string, keys: string[]): Promise<string[]> {
  const { key, status } = idempotencyKeys;
  const rows = await db
    .select({ key })
    .from(idempotencyKeys)
    .where(and(eq(idempotencyKeys.labId, labId), inArray(key, keys), lt(status, 300)));
  return rows.map((row) => row.key);
}
