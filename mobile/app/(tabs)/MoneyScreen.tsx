import { listRevenueDays } from '@vialdesk/domain/contracts/revenue';
import { spanOf } from '@vialdesk/domain/money/periods';
import { useState, type ReactNode } from 'react';
import { ExportCsv } from '@/components/money/ExportCsv';
import { MoneyTabs } from '@/components/money/MoneyTabs';
import { PeriodTiles, type RevenuePeriod } from '@/components/money/PeriodTiles';
import { RevenueSummary } from '@/components/money/RevenueSummary';
import { Screen } from '@/components/shell/Screen';
import { ActionBar } from '@/components/ui/ActionBar';
import { Loadable } from '@/components/ui/Loadable';
import { useRevenue } from '@/hooks/useMoney';
import { useToday } from '@/hooks/useToday';

export function MoneyScreen(): ReactNode {
  const source = useRevenue();
  const today = useToday();
  const [period, setPeriod] = useState<RevenuePeriod>('thisMonth');
  return (
    <Screen
      onRefresh={source.refetch}
      footer={
        <ActionBar>
          <ExportCsv endpoint={listRevenueDays} query={spanOf(period, today)} />
        </ActionBar>
      }
    >
      <MoneyTabs />
      <Loadable source={source}>
        {(overview) => (
          <>
            <PeriodTiles overview={overview} value={period} onChange={setPeriod} />
            <RevenueSummary overview={overview} period={period} />
          </>
        )}
      </Loadable>
    </Screen>
  );
}
