import { listLedger } from '@vialdesk/domain/contracts/ledger';
import { gstOf } from '@vialdesk/domain/money/earnings';
import type { ReactNode } from 'react';
import { ExportCsv } from '@/components/money/ExportCsv';
import { LedgerRow } from '@/components/money/LedgerRow';
import { RangePicker } from '@/components/money/RangePicker';
import { TotalsCard } from '@/components/money/TotalsCard';
import { Screen } from '@/components/shell/Screen';
import { ActionBar } from '@/components/ui/ActionBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { EndlessList } from '@/components/ui/EndlessList';
import { useDayRange } from '@/hooks/useDayRange';
import { useLedger } from '@/hooks/useMoney';
import { counted } from '@/utils/words';

export function LedgerScreen(): ReactNode {
  const [range, setRange] = useDayRange('thisMonth');
  const source = useLedger(range);
  const totals = source.data?.totals;
  return (
    <Screen
      scroll={false}
      footer={
        <ActionBar>
          <ExportCsv endpoint={listLedger} query={range} />
        </ActionBar>
      }
    >
      <EndlessList
        source={source}
        keyOf={(entry) => entry.id}
        renderItem={(entry) => <LedgerRow entry={entry} />}
        header={
          <>
            <RangePicker value={range} onChange={setRange} presets={['thisMonth', 'lastMonth']} />
            {totals && (
              <TotalsCard
                range={range}
                note={counted(totals.entries, 'entry', 'entries')}
                amounts={{ Gross: totals.gross, Commission: totals.commission, GST: gstOf(totals) }}
                total={{ label: 'Net', amount: totals.net }}
              />
            )}
          </>
        }
        empty={
          <EmptyState
            icon="book-outline"
            title="No entries for these dates"
            hint="Every booking you accept adds one."
          />
        }
      />
    </Screen>
  );
}
