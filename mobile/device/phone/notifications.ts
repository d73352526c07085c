import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { LocalNotifications, Permission } from '@/types/device';
import type { PushMessage } from '@/types/push';

/** Android shows its permission prompt only once a channel exists. */
async function openChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync('urgent', {
    name: 'Urgent alerts',
    importance: Notifications.AndroidImportance.MAX,
    vibrationPattern: [0, 400, 200, 400],
  });
  await Notifications.setNotificationChannelAsync('updates', {
    name: 'Updates',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function permission(): Promise<Permission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export function createNotifications(): LocalNotifications {
  Notifications.setNotificationHandler({
    // Android shows no banner for a notification that is kept silent.
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    permission,
    async request() {
      await openChannels();
      return (await Notifications.requestPermissionsAsync()).granted;
    },
    async show(message) {
      await openChannels();
      await Notifications.scheduleNotificationAsync({
        identifier: message.id,
        content: { title: message.title, body: message.body, sound: true, data: { message } },
        trigger: { channelId: message.urgent ? 'urgent' : 'updates' },
      });
    },
    onTap(listener) {
      function deliver(response: Notifications.NotificationResponse | null): void {
        const message = response?.notification.request.content.data?.message;
        if (!message) return;
        Notifications.clearLastNotificationResponse();
        listener(message as PushMessage);
      }
      // The tap that started the app came before anyone was listening.
      deliver(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(deliver);
      return () => subscription.remove();
    },
    clear: Notifications.dismissAllNotificationsAsync,
  };
}
