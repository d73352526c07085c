import type { HomeOf } from '@vialdesk/domain/contracts/home';
import { formatRupees, sumOf, ZERO } from '@vialdesk/domain/money/amount';
import type { ReactNode } from 'react';
import { RevenueSplit } from '@/components/money/RevenueSplit';
import { VerifiedBadge } from '@/components/settings/VerifiedBadge';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Inline';
import { Row } from '@/components/ui/Row';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/contexts/SessionContext';
import type { HomeProps } from '@/hooks/useHome';
import { useNav } from '@/hooks/useNav';
import { counted } from '@/utils/words';
import { NeedsYou } from './NeedsYou';
import { Panics } from './Panics';
import { SetUpList } from './SetUpList';
import { StageTiles } from './StageTiles';
import { WaitingBookings } from './WaitingBookings';

export function OwnerHome(props: HomeProps<HomeOf<'owner'>>): ReactNode {
  const { home } = props;
  const { lab } = useMe();
  const nav = useNav();
  const holders = home.drawers.filter(({ cash }) => cash !== ZERO);

  return (
    <>
      <Panics {...props} />
      <Card variant="outlined" onPress={() => nav.open('Money')}>
        <Inline spread>
          <Text variant="caption">Revenue today</Text>
          {lab.verified ? <VerifiedBadge /> : <Badge label="Awaiting verification" />}
        </Inline>
        <Text variant="display">{formatRupees(home.revenue.revenue)}</Text>
        <RevenueSplit revenue={home.revenue} />
      </Card>
      <StageTiles {...props} />
      <SetUpList done={home.setUp} />
      <NeedsYou home={home} />
      <SectionHeading title="In the lab" />
      <Row
        icon="flask-outline"
        title={`${counted(home.counts.views.bench, 'order')} on the bench`}
        subtitle="All unfinished work, most urgent first"
        onPress={() => nav.open('Bench')}
      />
      <Row
        icon="cash-outline"
        title={`Staff hold ${formatRupees(sumOf(holders.map(({ cash }) => cash)))} in cash`}
        subtitle={holders
          .map(({ staffName, cash }) => `${staffName} ${formatRupees(cash)}`)
          .join(' · ')}
        onPress={() => nav.open('Handovers')}
      />
      <WaitingBookings {...props} />
    </>
  );
}
