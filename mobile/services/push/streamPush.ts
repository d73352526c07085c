import { QueryObserver } from '@tanstack/react-query';
import type { Notification } from '@vialdesk/domain/contracts/notifications';
import { kindRules, threadOf } from '@vialdesk/domain/notifications/kinds';
import type { Device } from '@/types/device';
import type { PushChannel, PushListener, PushMessage, Unsubscribe } from '@/types/push';
import type { Backend } from '../backend';
import { unreadResource } from '../notifications';
import type { Workspace } from '../session/workspace';

const MAX_ROUTINE = 2;
const SEE_APP = 'Open Vialdesk for the details.';

/** Only the kind is shown, because a lock screen must never name a patient or a value. */
function messageOf({ kind, targetType, targetId }: Notification): PushMessage {
  const { headline, urgent = false } = kindRules[kind];
  const id = `${threadOf(kind)}:${targetId}`;
  return { id, title: headline, body: SEE_APP, urgent, targetType, targetId };
}

/** A batch of routine status changes rings once. */
function messagesOf(arrived: Notification[]): PushMessage[] {
  const messages = arrived.map(messageOf);
  const routine = messages.filter(({ urgent, targetType }) => !urgent && targetType === 'order');
  if (routine.length <= MAX_ROUTINE) return messages;
  const title = 'Several orders have moved on';
  return [
    ...messages.filter((message) => !routine.includes(message)),
    { id: 'orders', title, body: SEE_APP, urgent: false, targetType: 'feed', targetId: '' },
  ];
}

function watchArrivals(
  { cache }: Workspace,
  onArrive: (news: Notification[]) => void,
): Unsubscribe {
  let seen: Set<string> | null = null;
  let oldestNews = '';
  const observer = new QueryObserver(cache.client, cache.optionsFor(unreadResource));
  return observer.subscribe(({ data }) => {
    if (!data) return;
    const { urgent, latest } = data.value;
    const unread = new Map([...urgent, ...latest].map((one) => [one.id, one]));
    const news = [...unread.values()].filter(
      ({ id, createdAt }) => seen && !seen.has(id) && createdAt >= oldestNews,
    );
    // What was waiting at sign-in is on the bell. It stays old when reading newer ones uncovers it.
    if (!seen) oldestNews = latest[0]?.createdAt ?? '';
    seen ??= new Set();
    for (const id of unread.keys()) seen.add(id);
    if (news.length > 0) onArrive(news);
  });
}

/** Push without a vendor: the live stream brings the news, and the device shows it locally. */
export function createStreamPush(
  { session, surroundings }: Backend,
  { notifications }: Pick<Device, 'notifications'>,
): PushChannel {
  const listeners = new Set<PushListener>();
  let stopWatching: Unsubscribe | null = null;

  function announce(arrived: Notification[]): void {
    for (const message of messagesOf(arrived)) {
      notifications.show(message).catch(() => undefined);
      for (const listener of listeners) listener(message);
    }
  }

  function follow(workspace: Workspace | null): void {
    if (stopWatching) notifications.clear().catch(() => undefined);
    stopWatching?.();
    stopWatching = workspace && watchArrivals(workspace, announce);
  }
  follow(session.getState().workspace);
  session.subscribe((now, before) => now.workspace !== before.workspace && follow(now.workspace));

  return {
    async register() {
      if (!(await notifications.request())) return null;
      const key = 'vialdesk/installation';
      const id = (await surroundings.storage.getItem(key)) ?? surroundings.newId();
      await surroundings.storage.setItem(key, id);
      return id;
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    onTap: (listener) => notifications.onTap(listener),
  };
}
