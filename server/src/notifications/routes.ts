import {
  changeToggles,
  getToggles,
  getUnread,
  listNotifications,
  readAllNotifications,
  readNotification,
} from '@vialdesk/domain/contracts/notifications';
import type { Deps } from '../deps';
import type { Api } from '../http/api';
import { listFeed, markAllRead, markRead, summariseUnread } from './feed';
import { readToggles, saveToggles } from './toggles';

export function notificationRoutes(api: Api, { db }: Deps): void {
  api.handle(listNotifications, ({ actor, query }) => listFeed(db, actor.id, query));
  api.handle(getUnread, ({ actor }) => summariseUnread(db, actor.id));
  api.write(readNotification, (tx, { actor, params }) => markRead(tx, actor, params.id));
  api.write(readAllNotifications, (tx, { actor }) => markAllRead(tx, actor));
  api.handle(getToggles, ({ actor }) => readToggles(db, actor.id));
  api.write(changeToggles, (tx, { actor, body }) => saveToggles(tx, actor, body));
}
