import {
  idIn,
  instantIn,
  pageQuery,
  type Page,
  type PageQuery,
} from '@vialdesk/domain/contracts/fields';
import {
  MAX_UNREAD_COUNT,
  type Notification,
  type Unread,
} from '@vialdesk/domain/contracts/notifications';
import { kindRules, notificationKinds } from '@vialdesk/domain/notifications/kinds';
import { notFound } from '@vialdesk/domain/refusal';
import { subDays } from 'date-fns/subDays';
import { and, count, desc, eq, inArray, lt, not, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../db/database';
import { notifications } from '../db/tables/notifications';
import type { Tx } from '../db/transact';
import type { Deps } from '../deps';
import type { Actor } from '../http/actor';
import { readCursor, toPage } from '../http/paging';

const KEEP_DAYS = 30;
const SHOWN_UNREAD = 20;
const urgentKinds = notificationKinds.filter((kind) => kindRules[kind].urgent);
const newestFirst = [desc(notifications.createdAt), desc(notifications.id)];
const cursorKey = z.tuple([instantIn, idIn]);

function toNotification({ thread, ...row }: typeof notifications.$inferSelect): Notification {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

function unreadOf(staffId: string): SQL | undefined {
  return and(eq(notifications.staffId, staffId), not(notifications.read));
}

export async function listFeed(
  db: Db,
  staffId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Notification>> {
  const after = readCursor(cursor, cursorKey);
  const { createdAt, id } = notifications;
  const rows = await db
    .select()
    .from(notifications)
    .where(
      and(
        eq(notifications.staffId, staffId),
        after && sql`(${createdAt}, ${id}) < (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(...newestFirst)
    .limit(limit + 1);
  return toPage(rows, limit, (row) => [row.createdAt, row.id], toNotification);
}

export async function summariseUnread(db: Db, staffId: string): Promise<Unread> {
  const counted = db
    .select({ id: notifications.id })
    .from(notifications)
    .where(unreadOf(staffId))
    .limit(MAX_UNREAD_COUNT)
    .as('counted');
  const [total] = await db.select({ count: count() }).from(counted);
  if (!total?.count) return { count: 0, urgent: [], latest: [] };

  const urgent = await db
    .select()
    .from(notifications)
    .where(and(unreadOf(staffId), inArray(notifications.kind, urgentKinds)))
    .orderBy(desc(eq(notifications.targetType, 'alert')), ...newestFirst)
    .limit(SHOWN_UNREAD);
  const latest = await db
    .select()
    .from(notifications)
    .where(unreadOf(staffId))
    .orderBy(...newestFirst)
    .limit(SHOWN_UNREAD);
  return { ...total, urgent: urgent.map(toNotification), latest: latest.map(toNotification) };
}

export async function markRead(tx: Tx, actor: Actor, id: string): Promise<Notification> {
  const [row] = await tx.db
    .update(notifications)
    .set({ read: true })
    .where(and(eq(notifications.id, id), eq(notifications.staffId, actor.id)))
    .returning();
  if (!row) throw notFound('Notification');
  tx.changed(actor.labId, 'notifications', actor.id);
  return toNotification(row);
}

export async function markAllRead(tx: Tx, actor: Actor): Promise<Page<Notification>> {
  // A locked row is being replaced by newer news, which the reader has not seen.
  const seen = tx.db
    .select({ id: notifications.id })
    .from(notifications)
    .where(unreadOf(actor.id))
    .for('update', { skipLocked: true });
  await tx.db.update(notifications).set({ read: true }).where(inArray(notifications.id, seen));
  tx.changed(actor.labId, 'notifications', actor.id);
  return listFeed(tx.db, actor.id, pageQuery.parse({}));
}

export async function clearOldNotifications({ db, clock }: Deps): Promise<void> {
  await db.delete(notifications).where(lt(notifications.createdAt, subDays(clock(), KEEP_DAYS)));
}
