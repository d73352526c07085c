import type { LocalNotifications } from '@/types/device';
import type { PushListener } from '@/types/push';

export function createNotifications(): LocalNotifications {
  const offered = 'Notification' in window;
  const listeners = new Set<PushListener>();
  const showing = new Set<Notification>();

  return {
    async permission() {
      if (!offered) return 'denied';
      return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
    },
    request: async () => offered && (await Notification.requestPermission()) === 'granted',
    async show(message) {
      let notice: Notification;
      try {
        notice = new Notification(message.title, {
          body: message.body,
          tag: message.id,
          requireInteraction: message.urgent,
        });
      } catch {
        // Browsers on phones refuse notifications from a page. The bell still counts them.
        return;
      }
      showing.add(notice);
      notice.onclose = () => showing.delete(notice);
      notice.onclick = () => {
        window.focus();
        notice.close();
        for (const listener of listeners) listener(message);
      };
    },
    onTap(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async clear() {
      for (const notice of showing) notice.close();
    },
  };
}
