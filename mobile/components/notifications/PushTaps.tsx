import { useEffect, useEffectEvent } from 'react';
import { usePushChannel } from '@/contexts/SessionContext';
import { useNav } from '@/hooks/useNav';
import type { PushMessage } from '@/types/push';
import { destinationOf } from './targets';

/** Opens the record behind a system notification when it is tapped. */
export function PushTaps(): null {
  const push = usePushChannel();
  const nav = useNav();
  const open = useEffectEvent(({ targetType, targetId }: PushMessage) =>
    nav.open(...destinationOf(targetType, targetId)),
  );
  useEffect(() => push.onTap((message) => open(message)), [push]);
  return null;
}
