import type { Routes } from '@/types/route';
import { NotificationsScreen } from '../(details)/NotificationsScreen';
import { SyncTrayScreen } from '../(details)/SyncTrayScreen';

export type SyncParams = {
  Notifications: undefined;
  SyncTray: undefined;
};

export const syncRoutes: Routes<SyncParams> = {
  Notifications: {
    path: 'notifications',
    title: 'Notifications',
    ability: 'seeWork',
    screen: NotificationsScreen,
  },
  SyncTray: { path: 'sync', title: 'Unsent items', ability: 'seeWork', screen: SyncTrayScreen },
};
