import type { HomeOf } from '@vialdesk/domain/contracts/home';
import { formatRupees, sumOf, ZERO } from '@vialdesk/domain/money/amount';
import type { ReactNode } from 'react';
import { Row } from '@/components/ui/Row';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useNav } from '@/hooks/useNav';
import { counted } from '@/utils/words';

export function InTheLab({ home }: { home: HomeOf<'owner'> }): ReactNode {
  const nav = useNav();
  const holders = home.drawers.filter(({ cash }) => cash !== ZERO);

  return (
    <>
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
          .join('\n')}
        onPress={() => nav.open('Handovers')}
      />
      <Row
        icon="pulse-outline"
        title="Lab quality"
        subtitle="Turnaround, rejections and panic calls"
        onPress={() => nav.open('LabQuality')}
      />
    </>
  );
}
