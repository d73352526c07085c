import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '@/contexts/DeviceContext';
import { usePushChannel, useWorkspace } from '@/contexts/SessionContext';
import { registerPush } from '@/services/push/connect';
import type { Permission } from '@/types/device';

/** Read again on each return to the app, since it is changed in the system's settings. */
export function useNotificationPermission(): { permission?: Permission; ask(): Promise<void> } {
  const { notifications } = useDevice();
  const push = usePushChannel();
  const workspace = useWorkspace();
  const [permission, setPermission] = useState<Permission>();

  useEffect(() => {
    async function read(): Promise<void> {
      const current = await notifications.permission();
      setPermission(current);
      if (permission === 'denied' && current === 'granted') await registerPush(push, workspace);
    }
    void read();
    const returns = AppState.addEventListener('change', () => void read());
    return () => returns.remove();
  }, [notifications, permission, push, workspace]);

  async function ask(): Promise<void> {
    await registerPush(push, workspace);
    setPermission(await notifications.permission());
  }

  return { permission, ask };
}
