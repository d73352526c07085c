import type { Page } from '@vialdesk/domain/contracts/fields';
import {
  getToggles,
  getUnread,
  listNotifications,
  type Notification,
  type Toggles,
  type Unread,
} from '@vialdesk/domain/contracts/notifications';
import { pagedResource, resource, type PagedResource, type Resource } from './cache/resource';

const scope = { topics: ['notifications'] } as const;

export const feedResource: PagedResource<Page<Notification>> = pagedResource(
  listNotifications,
  { query: {} },
  scope,
);
export const unreadResource: Resource<Unread> = resource(getUnread, {}, scope);
export const togglesResource: Resource<Toggles> = resource(getToggles, {}, { topics: ['staff'] });
