import type { SetUpStep } from '@vialdesk/domain/accounts/set-up';
import { eq, isNotNull, sql } from 'drizzle-orm';
import { statement, type Db } from '../db/database';
import { labs, staff } from '../db/tables/labs';

const labId = sql.placeholder('labId');

const selectSetUp = statement((db) =>
  db
    .select({
      letterhead: isNotNull(labs.address).mapWith(Boolean),
      upi: isNotNull(labs.upiId).mapWith(Boolean),
      staff: sql<boolean>`${db.$count(staff, eq(staff.labId, labId))} > 1`,
    })
    .from(labs)
    .where(eq(labs.id, labId))
    .prepare('lab_set_up'),
);

export async function readSetUp(db: Db, id: string): Promise<Record<SetUpStep, boolean>> {
  const [done] = await selectSetUp(db).execute({ labId: id });
  return done!;
}
