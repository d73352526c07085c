import { notificationKinds, targetTypes, toggleGroups } from '@vialdesk/domain/notifications/kinds';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { instant, randomId } from './columns';
import { staff } from './labs';

export const notifications = pgTable(
  'notifications',
  {
    id: randomId(),
    // No foreign key: its check would lock each recipient's staff row on every step of every order.
    staffId: text().notNull(),
    kind: text({ enum: notificationKinds }).notNull(),
    thread: text().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    targetType: text({ enum: targetTypes }).notNull(),
    targetId: text().notNull(),
    read: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('notifications_thread').on(table.targetId, table.thread, table.staffId),
    index('notifications_feed').on(table.staffId, table.createdAt, table.id),
    index('notifications_unread')
      .on(table.staffId, table.kind, table.createdAt)
      .where(sql`not read`),
  ],
);

/** A row for each group that a staff member has switched off. */
export const notificationMutes = pgTable(
  'notification_mutes',
  {
    staffId: text()
      .notNull()
      .references(() => staff.id),
    toggleGroup: text({ enum: toggleGroups }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.staffId, table.toggleGroup] })],
);
