import type { ReactNode } from 'react';
import { Screen } from '@/components/shell/Screen';
import { ColleagueItems } from '@/components/sync/ColleagueItems';
import { PendingBadge } from '@/components/sync/PendingBadge';
import { RefusedItem } from '@/components/sync/RefusedItem';
import { InTray } from '@/components/sync/SyncBanner';
import { WaitingItems } from '@/components/sync/WaitingItems';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { useTray, useTrayActions } from '@/hooks/useTray';

export function SyncTrayScreen(): ReactNode {
  const { mine, colleagues } = useTray();
  const { tryNow } = useTrayActions();

  return (
    <InTray value>
      <Screen>
        {mine.items.length + colleagues.length === 0 && (
          <EmptyState
            icon="cloud-done-outline"
            title="Everything is sent"
            hint="Work done without a connection waits here until it reaches the server."
          />
        )}
        {mine.refused.length > 0 && <SectionHeading title="Needs you" />}
        {mine.refused.map((one) => (
          <RefusedItem key={one.item.id} {...one} />
        ))}
        {mine.waiting.length > 0 && (
          <>
            <SectionHeading title="Waiting to send" link={{ label: 'Try now', onPress: tryNow }} />
            <Text variant="detail">
              Saved on this device, and sent as soon as the server answers.
            </Text>
            <WaitingItems items={mine.waiting} badge={<PendingBadge />} />
          </>
        )}
        {colleagues.map((pile) => (
          <ColleagueItems key={pile.author.id} {...pile} />
        ))}
      </Screen>
    </InTray>
  );
}
