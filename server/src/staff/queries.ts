import { idIn, type Page, type PageQuery } from '@vialdesk/domain/contracts/fields';
import type { Staff } from '@vialdesk/domain/contracts/staff';
import { notFound } from '@vialdesk/domain/refusal';
import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { staff } from '../db/tables/labs';
import { readCursor, toPage } from '../http/paging';

export async function findMember(db: Db, labId: string, id: string): Promise<Staff> {
  const [member] = await db
    .select()
    .from(staff)
    .where(and(eq(staff.labId, labId), eq(staff.id, id)));
  if (!member) throw notFound('Staff member');
  return member;
}

export async function listMembers(
  db: Db,
  labId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Staff>> {
  const lastId = readCursor(cursor, idIn);
  const last = lastId === undefined ? undefined : await findMember(db, labId, lastId);
  const order = sql`not ${staff.active}, lower(${staff.name}), ${staff.id}`;
  const rows = await db
    .select()
    .from(staff)
    .where(
      and(
        eq(staff.labId, labId),
        last && sql`(${order}) > (${!last.active}, lower(${last.name}), ${last.id})`,
      ),
    )
    .orderBy(order)
    .limit(limit + 1);
  return toPage(rows, limit, (row) => row.id);
}
