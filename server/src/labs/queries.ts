import type { Lab } from '@vialdesk/domain/contracts/labs';
import { notFound } from '@vialdesk/domain/refusal';
import { eq, sql } from 'drizzle-orm';
import { statement, type Db } from '../db/database';
import { labs } from '../db/tables/labs';

export function toLab(row: typeof labs.$inferSelect): Lab {
  return { ...row, verifiedAt: row.verifiedAt?.toISOString() ?? null };
}

const selectLab = statement((db) =>
  db
    .select()
    .from(labs)
    .where(eq(labs.id, sql.placeholder('id')))
    .prepare('find_lab'),
);

export async function findLab(db: Db, id: string): Promise<Lab> {
  const [row] = await selectLab(db).execute({ id });
  if (!row) throw notFound('Lab');
  return toLab(row);
}
