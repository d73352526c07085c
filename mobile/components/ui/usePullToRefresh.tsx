import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { colours } from '@/constants/theme';
import { useBusy } from '@/hooks/useBusy';

export function usePullToRefresh(
  refresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const [refreshing, run] = useBusy(refresh);
  return (
    refresh && (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={run}
        tintColor={colours.brandEdge}
        colors={[colours.brandEdge]}
      />
    )
  );
}
