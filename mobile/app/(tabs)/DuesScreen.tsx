import { listDues } from '@vialdesk/domain/contracts/dues';
import { ageBandLabels, type AgeBand } from '@vialdesk/domain/payments/ageing';
import { useState, type ReactNode } from 'react';
import { DueRow } from '@/components/dues/DueRow';
import { DuesSummary } from '@/components/dues/DuesSummary';
import { ExportCsv } from '@/components/money/ExportCsv';
import { Screen } from '@/components/shell/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { EndlessList } from '@/components/ui/EndlessList';
import { Inline } from '@/components/ui/Inline';
import { SearchBox } from '@/components/ui/SearchBox';
import { Text } from '@/components/ui/Text';
import { useDues, useDuesTotals } from '@/hooks/useDues';
import type { ShownDue } from '@/services/dues';

export function DuesScreen(): ReactNode {
  const [search, setSearch] = useState('');
  const [band, setBand] = useState<AgeBand>();
  const { source, rows, q, hint } = useDues({ search, band });
  const totals = useDuesTotals();

  function showAll(): void {
    setSearch('');
    setBand(undefined);
  }

  return (
    <Screen scroll={false}>
      <EndlessList<ShownDue>
        source={source}
        items={rows}
        keyOf={(due) => due.id}
        renderItem={(due) => <DueRow due={due} />}
        header={
          <>
            {totals && <DuesSummary totals={totals} band={band} onChangeBand={setBand} />}
            <SearchBox value={search} onChange={setSearch} hint={hint} />
            <Inline spread>
              <Text role="heading" aria-level={2} variant="heading" grow>
                {band ? ageBandLabels[band] : 'Oldest first'}
              </Text>
              <ExportCsv compact endpoint={listDues} query={{ q, band }} />
            </Inline>
          </>
        }
        empty={
          q || band ? (
            <EmptyState
              icon="search-outline"
              title="No dues match"
              hint="An order that is paid in full is not listed here."
              action={{ label: 'Show all dues', onPress: showAll }}
            />
          ) : (
            <EmptyState
              icon="checkmark-done-outline"
              title="No dues"
              hint="An order appears here while it has a balance to collect."
            />
          )
        }
      />
    </Screen>
  );
}
