import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useIsOnline } from '@/hooks/useConnection';
import { useDebounced } from '@/hooks/useDebounced';
import { useFailedRefresh } from '@/hooks/useFailedRefresh';

/** One route can fail while the rest answer, and then no offline banner says that figures are old. */
export function OutdatedBanner(): ReactNode {
  const isOnline = useIsOnline();
  const retry = useFailedRefresh();
  // On reconnecting, what failed offline is fetched again a moment later.
  const hasLasted = useDebounced(isOnline && retry !== null, 1000);
  if (!hasLasted || !isOnline || !retry) return null;
  return (
    <Banner
      flush
      tone="warning"
      title="This may be out of date"
      message="The last refresh failed. Tap to try again."
      onPress={retry}
    />
  );
}
