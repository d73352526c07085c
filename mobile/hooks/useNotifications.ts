import type { Page } from '@vialdesk/domain/contracts/fields';
import {
  changeToggles,
  readAllNotifications,
  readNotification,
  type Notification,
  type Toggles,
} from '@vialdesk/domain/contracts/notifications';
import type { ToggleGroup } from '@vialdesk/domain/notifications/kinds';
import { useState } from 'react';
import { feedResource, togglesResource, unreadResource } from '@/services/notifications';
import type { Written } from '@/services/writer';
import { usePagedResource, useResource, type Loaded, type LoadedPages } from './useResource';
import { useWrite } from './useWrite';

interface Feed {
  pages: LoadedPages<Page<Notification>>;
  /** Unread and urgent. They are left out of `others`. */
  urgent: Notification[];
  others: Notification[];
  markRead(id: string): Promise<Written<unknown>>;
  markAllRead(): Promise<Written<unknown>>;
}

interface ToggleControls extends Loaded<Toggles> {
  change(group: ToggleGroup, isOn: boolean): Promise<Written<unknown>>;
}

export function useUnreadCount(): number {
  return useResource(unreadResource).data?.count ?? 0;
}

export function useFeed(): Feed {
  const pages = usePagedResource(feedResource);
  const urgent = useResource(unreadResource).data?.urgent ?? [];
  const readOne = useWrite(readNotification, { refreshes: ['notifications'] });
  const readAll = useWrite(readAllNotifications, { refreshes: ['notifications'] });
  return {
    pages,
    urgent,
    others: pages.items.filter(({ id }) => !urgent.some((one) => one.id === id)),
    markRead: (id) => readOne.send({ params: { id } }),
    markAllRead: () => readAll.send({}),
  };
}

export function useToggles(): ToggleControls {
  const saved = useResource(togglesResource);
  const write = useWrite(changeToggles, { refreshes: ['staff'] });
  const [unsaved, setUnsaved] = useState<Partial<Toggles>>({});
  return {
    ...saved,
    data: saved.data && { ...saved.data, ...unsaved },
    async change(group, isOn) {
      setUnsaved((others) => ({ ...others, [group]: isOn }));
      const written = await write.send({ body: { [group]: isOn } });
      setUnsaved((all) => Object.fromEntries(Object.entries(all).filter(([key]) => key !== group)));
      return written;
    },
  };
}
