import type { HomeOf } from '@vialdesk/domain/contracts/home';
import type { ReactNode } from 'react';
import { Screen } from '@/components/shell/Screen';
import type { HomeProps } from '@/hooks/useHome';
import { useIsWide } from '@/hooks/useIsWide';
import { InTheLab } from './InTheLab';
import { NeedsYou } from './NeedsYou';
import { Panics } from './Panics';
import { RevenueToday } from './RevenueToday';
import { SetUpList } from './SetUpList';
import { StageTiles } from './StageTiles';
import { WaitingBookings } from './WaitingBookings';

export function OwnerHome(props: HomeProps<HomeOf<'owner'>>): ReactNode {
  const { home, refetch } = props;
  const isWide = useIsWide();
  const overview = (
    <>
      <InTheLab home={home} />
      <WaitingBookings {...props} />
    </>
  );

  return (
    <Screen onRefresh={refetch} aside={isWide && overview}>
      <Panics {...props} />
      <RevenueToday revenue={home.revenue} />
      <StageTiles {...props} />
      <SetUpList done={home.setUp} />
      <NeedsYou home={home} />
      {!isWide && overview}
    </Screen>
  );
}
