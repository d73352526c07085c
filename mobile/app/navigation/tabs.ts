import type { Role } from '@vialdesk/domain/permissions';
import type { IconName } from '@/components/ui/Icon';
import type { ScreenName } from '@/types/navigation';

export const tabIcons = {
  Home: 'home',
  Bookings: 'calendar',
  Orders: 'flask',
  Dues: 'cash',
  Money: 'wallet',
  Disposals: 'trash',
  More: 'grid',
  Settings: 'settings',
} as const satisfies Partial<Record<ScreenName, IconName>>;

export type TabName = keyof typeof tabIcons;

/** Every screen that is not one of a role's tabs opens on the stack above them. */
export const roleTabs: Record<Role, readonly TabName[]> = {
  technician: ['Home', 'Orders', 'Disposals', 'Settings'],
  frontdesk: ['Home', 'Bookings', 'Orders', 'Dues', 'Settings'],
  owner: ['Home', 'Bookings', 'Orders', 'Money', 'More'],
};

export function isTabOf(role: Role, name: string): name is TabName {
  return roleTabs[role].some((tab) => tab === name);
}
