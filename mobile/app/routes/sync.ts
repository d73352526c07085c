import type { Routes } from '@/types/route';
import { Unbuilt } from './Unbuilt';

export type SyncParams = {
  Notifications: undefined;
  SyncTray: undefined;
};

export const syncRoutes: Routes<SyncParams> = {
  Notifications: {
    path: 'notifications',
    title: 'Notifications',
    ability: 'seeWork',
    screen: Unbuilt,
  },
  SyncTray: { path: 'sync', title: 'Unsent items', ability: 'seeWork', screen: Unbuilt },
};
