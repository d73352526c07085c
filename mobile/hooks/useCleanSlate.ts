import { useEffect } from 'react';
import { withdrawQuestion } from '@/components/ui/confirm';
import { clearToast } from '@/components/ui/Toast';
import { useDevice } from '@/contexts/DeviceContext';
import { useBackend } from '@/contexts/SessionContext';

/** When a user leaves, clears whatever of theirs lives outside their screens. */
export function useCleanSlate(): void {
  const { session } = useBackend();
  const device = useDevice();

  useEffect(
    () =>
      session.subscribe((now, before) => {
        if (!before.me || now.me?.staff.id === before.me.staff.id) return;
        clearToast();
        withdrawQuestion();
        device.clearFiles();
        // Someone whose session ran out comes back to where they were.
        if (!now.notice) device.links.forget();
      }),
    [session, device],
  );
}
