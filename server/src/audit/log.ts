import type { AuditEntry, AuditField } from '@vialdesk/domain/contracts/audit';
import type { Page, PageQuery } from '@vialdesk/domain/contracts/fields';
import { and, desc, eq, lt } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../db/database';
import { auditEntries } from '../db/tables/audit';
import type { Tx } from '../db/transact';
import { readCursor, toPage } from '../http/paging';

/** Whoever makes a change in a lab: an owner, or the network, which has no id. */
export interface Editor {
  id: string | null;
  name: string;
  labId: string;
}

type Difference = Pick<AuditEntry, 'field' | 'before' | 'after'>;

export function differences<F extends AuditField>(
  fields: readonly F[],
  before: Record<F, string | boolean | null>,
  after: Record<F, string | boolean | null>,
): Difference[] {
  return fields
    .filter((field) => before[field] !== after[field])
    .map((field) => ({
      field,
      before: before[field]?.toString() ?? null,
      after: after[field]?.toString() ?? null,
    }));
}

/** `member` is who was changed. Without one, the change is to the lab's details. */
export async function logChanges(
  tx: Tx,
  by: Editor,
  changes: Difference[],
  member?: { id: string; name: string },
): Promise<void> {
  await tx.db.insert(auditEntries).values(
    changes.map((change) => ({
      ...change,
      labId: by.labId,
      at: tx.now,
      byId: by.id,
      byName: by.name,
      staffId: member?.id,
      staffName: member?.name,
    })),
  );
}

export async function readLog(
  db: Db,
  labId: string,
  { staffId, cursor, limit }: PageQuery & { staffId?: string },
): Promise<Page<AuditEntry>> {
  const lastSeen = readCursor(cursor, z.int());
  const rows = await db
    .select()
    .from(auditEntries)
    .where(
      and(
        eq(auditEntries.labId, labId),
        staffId === undefined ? undefined : eq(auditEntries.staffId, staffId),
        lastSeen === undefined ? undefined : lt(auditEntries.id, lastSeen),
      ),
    )
    .orderBy(desc(auditEntries.id))
    .limit(limit + 1);
  return toPage(
    rows,
    limit,
    (row) => row.id,
    ({ id, at, labId, byId, ...entry }) => ({ ...entry, id: String(id), at: at.toISOString() }),
  );
}
