import type { Handover } from '@vialdesk/domain/contracts/cash';
import { idIn, instantIn, type Page, type PageQuery } from '@vialdesk/domain/contracts/fields';
import { minus, type Amount } from '@vialdesk/domain/money/amount';
import { totalsByMethod, type Method } from '@vialdesk/domain/payments/methods';
import { can } from '@vialdesk/domain/permissions';
import { and, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../db/database';
import { handovers } from '../db/tables/cash';
import type { Actor } from '../http/actor';
import { readCursor, toPage } from '../http/paging';

type HandoverRow = typeof handovers.$inferSelect;

const cursorKey = z.tuple([z.boolean(), instantIn, idIn]);

type Correction = { method: Method; amount: Amount };

const corrections = sql<Correction[]>`(
  select coalesce(json_agg(json_build_object('method', method, 'amount', amount::text)), '[]')
  from (
    select p.method, -p.amount as amount from payments p
    where p.after_handover and p.collector_id = handovers.staff_id and p.shift = handovers.shift
    union all
    select m.method, s.amount
    from unapplied_settlements s join unapplied_money m on m.id = s.unapplied_id
    where s.lab_id = handovers.lab_id and s.after_handover
      and m.collector_id = handovers.staff_id and m.shift = handovers.shift
  ) as later)`;

export function toHandover(row: HandoverRow, later: Correction[] = []): Handover {
  const { labId, shift, ...shown } = row;
  return {
    ...shown,
    since: row.since?.toISOString() ?? null,
    handedOverAt: row.handedOverAt.toISOString(),
    confirmedAt: row.confirmedAt?.toISOString() ?? null,
    difference: minus(row.receivedCash ?? row.countedCash, row.cash),
    correctedLater: totalsByMethod(later),
  };
}

export async function readHandover(db: Db, labId: string, id: string): Promise<Handover> {
  const [row] = await db
    .select({ handover: handovers, corrections })
    .from(handovers)
    .where(and(eq(handovers.id, id), eq(handovers.labId, labId)));
  return toHandover(row!.handover, row!.corrections);
}

export async function pageOfHandovers(
  db: Db,
  actor: Actor,
  { of, cursor, limit }: PageQuery & { of: 'me' | 'everyone' },
): Promise<Page<Handover>> {
  const after = readCursor(cursor, cursorKey);
  const everyone = of === 'everyone' && can(actor.role, 'correctAccounts');
  const sortKey = [sql`(${handovers.confirmedAt} is null)`, handovers.handedOverAt, handovers.id];
  const rows = await db
    .select({ handover: handovers, corrections })
    .from(handovers)
    .where(
      and(
        eq(handovers.labId, actor.labId),
        everyone ? undefined : eq(handovers.staffId, actor.id),
        after && sql`${sortKey} < ${after}`,
      ),
    )
    .orderBy(...sortKey.map((part) => desc(part)))
    .limit(limit + 1);
  return toPage(
    rows,
    limit,
    ({ handover }) => [handover.confirmedAt === null, handover.handedOverAt, handover.id],
    (row) => toHandover(row.handover, row.corrections),
  );
}
