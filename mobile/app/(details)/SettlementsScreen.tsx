import { listSettlements } from '@vialdesk/domain/contracts/settlements';
import { settlementStatuses, settlementStatusLabels } from '@vialdesk/domain/money/settlements';
import type { ReactNode } from 'react';
import { ExportCsv } from '@/components/money/ExportCsv';
import { RangePicker } from '@/components/money/RangePicker';
import { SettlementRow } from '@/components/money/SettlementRow';
import { Screen } from '@/components/shell/Screen';
import { ActionBar } from '@/components/ui/ActionBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { EndlessList } from '@/components/ui/EndlessList';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useDayRange } from '@/hooks/useDayRange';
import { useSettlements } from '@/hooks/useMoney';
import { useNav } from '@/hooks/useNav';

export function SettlementsScreen(params: { status?: string }): ReactNode {
  const nav = useNav();
  const status = settlementStatuses.find((known) => known === params.status);
  const [range, setRange] = useDayRange('allTime');
  const filter = { ...range, status };
  const source = useSettlements(filter);
  return (
    <Screen
      scroll={false}
      footer={
        <ActionBar>
          <ExportCsv endpoint={listSettlements} query={filter} />
        </ActionBar>
      }
    >
      <EndlessList
        source={source}
        keyOf={(settlement) => settlement.id}
        renderItem={(settlement) => <SettlementRow settlement={settlement} />}
        header={
          <>
            <RangePicker value={range} onChange={setRange} presets={['allTime', 'thisYear']} />
            {status && (
              <SectionHeading
                title={`${settlementStatusLabels[status]} payouts`}
                link={{ label: 'Show all', onPress: () => nav.setParams({ status: undefined }) }}
              />
            )}
          </>
        }
        empty={
          <EmptyState
            icon="card-outline"
            title={status || range.from ? 'No payouts match' : 'No payouts yet'}
            hint="Each payout appears here when the booking network posts it."
          />
        }
      />
    </Screen>
  );
}
