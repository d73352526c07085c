import type { DisposalRequest, DisposalsQuery } from '@vialdesk/domain/contracts/disposals';
import { idIn, instantIn, type Page } from '@vialdesk/domain/contracts/fields';
import { notFound } from '@vialdesk/domain/refusal';
import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { counter } from '../db/counter';
import type { Db } from '../db/database';
import { disposalPhotos as photos, disposalRequests as requests } from '../db/tables/disposals';
import type { Tx } from '../db/transact';
import { readCursor, toPage } from '../http/paging';

type Row = typeof requests.$inferSelect;

/** The network reaches every lab's requests, so its calls name no lab. */
interface DisposalRef {
  id: string;
  labId: string | null;
}

const cursorKey = z.tuple([instantIn, idIn]);

function matching({ id, labId }: DisposalRef): SQL | undefined {
  return and(eq(requests.id, id), labId === null ? undefined : eq(requests.labId, labId));
}

async function withPhotos(db: Db, rows: Row[]): Promise<DisposalRequest[]> {
  const ids = rows.map((row) => row.id);
  const all = await db
    .select()
    .from(photos)
    .where(inArray(photos.disposalId, ids))
    .orderBy(photos.position);
  return rows.map(({ announced, decidedById, ...row }) => {
    const own = all.filter((photo) => photo.disposalId === row.id);
    return {
      ...row,
      photoKeys: own.map(({ key }) => key),
      photos: own.map(({ key, addedBy }) => ({ key, addedBy })),
      createdAt: row.createdAt.toISOString(),
      decidedAt: row.decidedAt?.toISOString() ?? null,
    };
  });
}

async function theOne(db: Db, rows: Row[]): Promise<DisposalRequest> {
  const [request] = await withPhotos(db, rows);
  if (!request) throw notFound('Disposal request');
  return request;
}

export async function findDisposal(db: Db, ref: DisposalRef): Promise<DisposalRequest> {
  return theOne(db, await db.select().from(requests).where(matching(ref)));
}

export async function lockDisposal({ db }: Tx, ref: DisposalRef): Promise<DisposalRequest> {
  return theOne(db, await db.select().from(requests).where(matching(ref)).for('no key update'));
}

export async function pageOfDisposals(
  db: Db,
  labId: string,
  { status, cursor, limit }: DisposalsQuery,
): Promise<Page<DisposalRequest>> {
  const last = readCursor(cursor, cursorKey);
  const rows = await db
    .select()
    .from(requests)
    .where(
      and(
        eq(requests.labId, labId),
        status && eq(requests.status, status),
        last && sql`(${requests.createdAt}, ${requests.id}) < ${last}`,
      ),
    )
    .orderBy(desc(requests.createdAt), desc(requests.id))
    .limit(limit + 1);
  return toPage(await withPhotos(db, rows), limit, (item) => [item.createdAt, item.id]);
}

const countPending = counter(
  'count_pending_disposals',
  requests,
  and(eq(requests.labId, sql.placeholder('labId')), eq(requests.status, 'pending')),
);

export function countPendingDisposals(db: Db, labId: string): Promise<number> {
  return countPending(db, { labId });
}
