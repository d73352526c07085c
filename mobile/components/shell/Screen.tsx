import { use, type ReactNode } from 'react';
import { OutdatedBanner } from '@/components/sync/OutdatedBanner';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Frame, type FrameProps } from '@/components/ui/Frame';
import { PlaceContext } from '@/contexts/PlaceContext';
import { useIsWide } from '@/hooks/useIsWide';
import { DetailHeader, type Heading } from './DetailHeader';
import { TabHeader } from './TabHeader';

type Props = Partial<Heading> & Omit<FrameProps, 'header' | 'aboveTabs'>;

/** The frame of every signed-in screen, with the header that suits where it is shown. */
export function Screen({ title, subtitle, actions, ...frame }: Props): ReactNode {
  const place = use(PlaceContext);
  const isWide = useIsWide();
  const header = (
    <>
      {place.isTab ? (
        <TabHeader />
      ) : (
        <DetailHeader title={title ?? place.title} subtitle={subtitle} actions={actions} />
      )}
      {!place.isBeside && <SyncBanner />}
      {!place.isBeside && <OutdatedBanner />}
    </>
  );
  return <Frame header={header} aboveTabs={place.isTab && !isWide} {...frame} />;
}
