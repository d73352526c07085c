import type { HomeOf } from '@vialdesk/domain/contracts/home';
import { formatRupees } from '@vialdesk/domain/money/amount';
import type { ReactNode } from 'react';
import { RevenueSplit } from '@/components/money/RevenueSplit';
import { VerifiedBadge } from '@/components/settings/VerifiedBadge';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Inline';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/contexts/SessionContext';
import { useNav } from '@/hooks/useNav';

export function RevenueToday({ revenue }: Pick<HomeOf<'owner'>, 'revenue'>): ReactNode {
  const { lab } = useMe();
  const nav = useNav();
  return (
    <Card variant="outlined" onPress={() => nav.open('Money')}>
      <Inline spread>
        <Text variant="caption">Revenue today</Text>
        {lab.verified ? <VerifiedBadge /> : <Badge label="Awaiting verification" />}
      </Inline>
      <Text variant="display">{formatRupees(revenue.revenue)}</Text>
      <RevenueSplit revenue={revenue} />
    </Card>
  );
}
