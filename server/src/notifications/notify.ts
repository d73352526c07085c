import { kindRules, threadOf, type NotificationKind } from '@vialdesk/domain/notifications/kinds';
import { and, eq, not, notExists, sql, type SQL } from 'drizzle-orm';
import { statement } from '../db/database';
import { staff } from '../db/tables/labs';
import { notificationMutes as mutes, notifications } from '../db/tables/notifications';
import type { Tx } from '../db/transact';

interface NoticeSubject {
  labId: string;
  kind: NotificationKind;
  /** The id of a record of the kind's `targetType`. */
  targetId: string;
}

interface Notice extends NoticeSubject {
  /** The kind's headline when left out. Title and body are shown only inside the app. */
  title?: string;
  body: string;
  /** The staff member whose action this is, who is not told. */
  causedBy?: string | null;
  /** Tells only this staff member. */
  to?: string;
}

const { placeholder } = sql;
const given = (name: string): SQL.Aliased => sql`${placeholder(name)}`.as(name);

const deliver = statement((db) => {
  const muted = db
    .select({ staffId: mutes.staffId })
    .from(mutes)
    .where(and(eq(mutes.staffId, staff.id), eq(mutes.toggleGroup, placeholder('group'))));
  const rows = db
    .select({
      id: sql`gen_random_uuid()`.as('id'),
      staffId: staff.id,
      kind: given('kind'),
      thread: given('thread'),
      title: given('title'),
      body: given('body'),
      targetType: given('targetType'),
      targetId: given('targetId'),
      read: sql`false`.as('read'),
      createdAt: given('now'),
    })
    .from(staff)
    .where(
      and(
        eq(staff.labId, placeholder('labId')),
        sql`${staff.active} and ${staff.role} = any(${placeholder('roles')})`,
        sql`${staff.id} is distinct from ${placeholder('causedBy')}`,
        sql`${staff.id} = coalesce(${placeholder('to')}, ${staff.id})`,
        notExists(muted),
      ),
    );
  return db
    .insert(notifications)
    .select(rows)
    .onConflictDoUpdate({
      target: [notifications.targetId, notifications.thread, notifications.staffId],
      // A new id too, so that reading the old news never marks the new as read.
      set: {
        id: sql`excluded.id`,
        kind: sql`excluded.kind`,
        title: sql`excluded.title`,
        body: sql`excluded.body`,
        read: sql`false`,
        createdAt: sql`excluded.created_at`,
      },
    })
    .returning({ staffId: notifications.staffId })
    .prepare('deliver_notification');
});

const markDealtWith = statement((db) =>
  db
    .update(notifications)
    .set({ read: true })
    .from(staff)
    .where(
      and(
        eq(notifications.targetId, placeholder('targetId')),
        eq(notifications.thread, placeholder('thread')),
        not(notifications.read),
        eq(staff.id, notifications.staffId),
        eq(staff.labId, placeholder('labId')),
      ),
    )
    .returning({ staffId: notifications.staffId })
    .prepare('settle_notifications'),
);

/** Tells the lab's active staff whose role acts on this kind and who have not switched it off. */
export async function notify(tx: Tx, notice: Notice): Promise<void> {
  const rule = kindRules[notice.kind];
  const told = await deliver(tx.db).execute({
    ...rule,
    ...notice,
    thread: threadOf(notice.kind),
    title: notice.title ?? rule.headline,
    causedBy: notice.causedBy ?? null,
    to: notice.to ?? null,
    now: tx.now,
  });
  for (const { staffId } of told) tx.changed(notice.labId, 'notifications', staffId);
}

/** Once somebody has dealt with a record, its notification stops asking for everyone's attention. */
export async function settleNotifications(tx: Tx, subject: NoticeSubject): Promise<void> {
  const told = await markDealtWith(tx.db).execute({ ...subject, thread: threadOf(subject.kind) });
  for (const { staffId } of told) tx.changed(subject.labId, 'notifications', staffId);
}
