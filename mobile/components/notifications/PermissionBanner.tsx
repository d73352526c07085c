import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useDevice } from '@/contexts/DeviceContext';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';

const RISK = 'You could miss a new booking or a panic value.';

export function PermissionBanner(): ReactNode {
  const { openSettings } = useDevice();
  const { permission, ask } = useNotificationPermission();
  if (!permission || permission === 'granted') return null;

  const action =
    permission === 'undetermined'
      ? { label: 'Allow', onPress: ask }
      : openSettings && { label: 'Open system settings', onPress: openSettings };
  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      title="Notifications are off on this device"
      message={action ? RISK : `${RISK} Allow them in the browser's settings for this site.`}
      action={action ?? undefined}
    />
  );
}
