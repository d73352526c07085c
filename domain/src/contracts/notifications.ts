import { z } from 'zod';
import { notificationKinds, targetTypes, toggleGroups } from '../notifications/kinds';
import { endpoint } from './endpoint';
import { idParams, instantOut, pageOf, pageQuery } from './fields';

export const notificationSchema = z
  .object({
    id: z.string(),
    staffId: z.string(),
    kind: z.enum(notificationKinds),
    title: z.string(),
    body: z.string(),
    targetType: z.enum(targetTypes),
    targetId: z.string(),
    read: z.boolean(),
    createdAt: instantOut,
  })
  .meta({ id: 'Notification' });
export type Notification = z.infer<typeof notificationSchema>;

export const MAX_UNREAD_COUNT = 100;

const unreadSchema = z
  .object({
    count: z.number().describe(`Stops at ${MAX_UNREAD_COUNT}`),
    urgent: z.array(notificationSchema).describe('Panic values first, then newest first'),
    latest: z.array(notificationSchema),
  })
  .meta({ id: 'UnreadNotifications' });
export type Unread = z.infer<typeof unreadSchema>;

const togglesSchema = z
  .record(z.enum(toggleGroups), z.boolean())
  .meta({ id: 'NotificationToggles' });
export type Toggles = z.infer<typeof togglesSchema>;

export const listNotifications = endpoint({
  method: 'get',
  path: '/notifications',
  summary: "The caller's notifications, newest first",
  access: 'seeWork',
  query: pageQuery,
  response: pageOf(notificationSchema),
});

export const getUnread = endpoint({
  method: 'get',
  path: '/notifications/unread',
  summary: 'How many notifications are unread, with the urgent and the latest of them',
  access: 'seeWork',
  response: unreadSchema,
});

export const readNotification = endpoint({
  method: 'post',
  path: '/notifications/{id}/read',
  summary: 'Mark one notification as read',
  access: 'seeWork',
  params: idParams,
  response: notificationSchema,
});

export const readAllNotifications = endpoint({
  method: 'post',
  path: '/notifications/read-all',
  summary: "Mark all of the caller's notifications as read, and answer with the feed's first page",
  access: 'seeWork',
  response: pageOf(notificationSchema),
});

export const getToggles = endpoint({
  method: 'get',
  path: '/notifications/toggles',
  summary: 'Which groups of notifications the caller gets',
  access: 'seeWork',
  response: togglesSchema,
});

export const changeToggles = endpoint({
  method: 'patch',
  path: '/notifications/toggles',
  summary: 'Switch groups of notifications on or off. Panic values cannot be switched off',
  access: 'seeWork',
  body: z.partialRecord(z.enum(toggleGroups), z.boolean()),
  response: togglesSchema,
});
