import type { ReactNode } from 'react';
import { HeaderBar } from '@/components/shell/HeaderBar';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Frame } from '@/components/ui/Frame';

/** The pane beside a list, until something is opened from it. */
export function NothingOpen(): ReactNode {
  return (
    <Frame
      centred
      header={
        <>
          <HeaderBar />
          <SyncBanner />
        </>
      }
    >
      <EmptyState
        icon="reader-outline"
        title="Nothing open"
        hint="Choose from the list to see it here."
      />
    </Frame>
  );
}
