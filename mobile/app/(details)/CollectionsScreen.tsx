import { formatDay } from '@vialdesk/domain/calendar';
import { listCollections } from '@vialdesk/domain/contracts/collections';
import { formatRupees } from '@vialdesk/domain/money/amount';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MethodTotals } from '@/components/dues/MethodTotals';
import { TakingsCard } from '@/components/dues/TakingsCard';
import { ExportCsv } from '@/components/money/ExportCsv';
import { RangePicker } from '@/components/money/RangePicker';
import { Screen } from '@/components/shell/Screen';
import { ActionBar } from '@/components/ui/ActionBar';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { EndlessList } from '@/components/ui/EndlessList';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { useCollections } from '@/hooks/useCash';
import { useDayRange } from '@/hooks/useDayRange';

export function CollectionsScreen(): ReactNode {
  const [range, setRange] = useDayRange('today');
  const source = useCollections(range);
  const totals = source.data?.totals;

  return (
    <Screen
      scroll={false}
      footer={
        <ActionBar>
          <ExportCsv endpoint={listCollections} query={range} />
        </ActionBar>
      }
    >
      <EndlessList
        source={source}
        keyOf={(row) => `${row.date} ${row.staffId}`}
        renderItem={(row) => (
          <TakingsCard title={`${formatDay(row.date)} · ${row.staffName}`} takings={row} />
        )}
        header={
          <>
            <RangePicker
              value={range}
              onChange={setRange}
              presets={['today', 'thisWeek', 'thisMonth', 'lastMonth']}
            />
            {totals && (
              <Card variant="outlined" label="Taken at the desk">
                <View>
                  <Text variant="caption">Taken at the desk, less reversals</Text>
                  <Text variant="display">{formatRupees(totals.total)}</Text>
                </View>
                <Divider />
                <MethodTotals totals={totals} />
              </Card>
            )}
            {totals && source.items.length > totals.people.length && (
              <>
                <SectionHeading title="By person" />
                {totals.people.map((person) => (
                  <TakingsCard key={person.staffId} title={person.staffName} takings={person} />
                ))}
                <SectionHeading title="By day" />
              </>
            )}
          </>
        }
        empty={
          <EmptyState
            icon="cash-outline"
            title="No collections"
            hint="Nothing was taken in this range."
          />
        }
      />
    </Screen>
  );
}
