import type { ReactNode } from 'react';
import { TabHeader } from '@/components/shell/TabHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { Frame } from '@/components/ui/Frame';
import { useNav } from '@/hooks/useNav';

export function NotFoundScreen(): ReactNode {
  const nav = useNav();
  return (
    <Frame centred header={<TabHeader />}>
      <EmptyState
        icon="compass-outline"
        title="This page does not exist"
        hint="The link may be mistyped or out of date."
        action={{ label: 'Go to Home', onPress: () => nav.open('Home') }}
      />
    </Frame>
  );
}
