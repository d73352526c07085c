import type { Drawer } from '@vialdesk/domain/contracts/cash';
import { ZERO } from '@vialdesk/domain/money/amount';
import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import { statement, type Db } from '../db/database';
import { drawers } from '../db/tables/cash';
import { staff } from '../db/tables/labs';

export const EMPTY_DRAWER = {
  cash: ZERO,
  upi: ZERO,
  card: ZERO,
  cheque: ZERO,
  receipts: 0,
  since: null,
};

interface Holder {
  staffId: string;
  staffName: string;
  drawer: typeof drawers.$inferSelect | null;
}

const { placeholder } = sql;
const holder = { staffId: staff.id, staffName: staff.name, drawer: drawers };

function toDrawer({ staffId, staffName, drawer }: Holder): Drawer {
  const { cash, upi, card, cheque, receipts, since } = drawer ?? EMPTY_DRAWER;
  const takings = { cash, upi, card, cheque, receipts, since: since?.toISOString() ?? null };
  return { staffId, staffName, ...takings };
}

const selectOwn = statement((db) =>
  db
    .select(holder)
    .from(staff)
    .leftJoin(drawers, eq(drawers.staffId, staff.id))
    .where(and(eq(staff.id, placeholder('staffId')), eq(staff.labId, placeholder('labId'))))
    .prepare('own_drawer'),
);

const selectHolders = statement((db) =>
  db
    .select(holder)
    .from(drawers)
    .innerJoin(staff, eq(staff.id, drawers.staffId))
    .where(and(eq(drawers.labId, placeholder('labId')), isNotNull(drawers.since)))
    .orderBy(desc(drawers.cash), staff.name)
    .prepare('open_drawers'),
);

export async function readDrawer(db: Db, labId: string, staffId: string): Promise<Drawer> {
  const [own] = await selectOwn(db).execute({ labId, staffId });
  return toDrawer(own!);
}

/** Includes people who have been deactivated, since the money is still with them. */
export async function listDrawers(db: Db, labId: string): Promise<Drawer[]> {
  return (await selectHolders(db).execute({ labId })).map(toDrawer);
}
