import type { RevenueOverview } from '@vialdesk/domain/contracts/revenue';
import { formatRupees } from '@vialdesk/domain/money/amount';
import { formatSpan, spanOf } from '@vialdesk/domain/money/periods';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Inline';
import { Text } from '@/components/ui/Text';
import type { RevenuePeriod } from './PeriodTiles';
import { RevenueChart } from './RevenueChart';
import { RevenueSplit } from './RevenueSplit';

export function RevenueSummary({
  overview,
  period,
}: {
  overview: RevenueOverview;
  period: RevenuePeriod;
}): ReactNode {
  // One bar says nothing, so today is drawn within its week.
  const charted = spanOf(period === 'today' ? 'thisWeek' : period, overview.date);
  return (
    <>
      <Card variant="outlined" label="Revenue">
        <View>
          <Text variant="caption">Revenue, {formatSpan(spanOf(period, overview.date))}</Text>
          <Text variant="display">{formatRupees(overview[period].revenue)}</Text>
        </View>
        <RevenueSplit revenue={overview[period]} />
      </Card>
      <Card>
        <Inline spread wrap>
          <Text variant="title">By day</Text>
          <Text variant="caption">{formatSpan(charted)}</Text>
        </Inline>
        <RevenueChart days={overview.days} span={charted} />
      </Card>
    </>
  );
}
