import { formatDay } from '@vialdesk/domain/calendar';
import { listGst, type GstMonth } from '@vialdesk/domain/contracts/ledger';
import { formatRupees, type Amount } from '@vialdesk/domain/money/amount';
import { gstOf } from '@vialdesk/domain/money/earnings';
import type { ReactNode } from 'react';
import { ExportCsv } from '@/components/money/ExportCsv';
import { Figures } from '@/components/money/Figures';
import { RangePicker } from '@/components/money/RangePicker';
import { TotalsCard } from '@/components/money/TotalsCard';
import { Screen } from '@/components/shell/Screen';
import { ActionBar } from '@/components/ui/ActionBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { EndlessList } from '@/components/ui/EndlessList';
import { Row } from '@/components/ui/Row';
import { useDayRange } from '@/hooks/useDayRange';
import { useGst } from '@/hooks/useMoney';

function breakdownOf({
  taxable,
  cgst,
  sgst,
  igst,
}: Omit<GstMonth, 'month'>): Record<string, Amount> {
  return { 'Taxable value': taxable, CGST: cgst, SGST: sgst, IGST: igst };
}

export function GstScreen(): ReactNode {
  const [range, setRange] = useDayRange('thisYear');
  const source = useGst(range);
  const totals = source.data?.totals;
  return (
    <Screen
      subtitle="On the network’s commission"
      scroll={false}
      footer={
        <ActionBar>
          <ExportCsv endpoint={listGst} query={range} />
        </ActionBar>
      }
    >
      <EndlessList
        source={source}
        keyOf={({ month }) => month}
        renderItem={(taxes) => (
          <Row
            title={formatDay(`${taxes.month}-01`, 'MMMM yyyy')}
            value={formatRupees(gstOf(taxes))}
          >
            <Figures amounts={breakdownOf(taxes)} />
          </Row>
        )}
        header={
          <>
            <RangePicker value={range} onChange={setRange} presets={['thisYear', 'lastYear']} />
            {totals && (
              <TotalsCard
                range={range}
                amounts={breakdownOf(totals)}
                total={{ label: 'Total GST', amount: gstOf(totals) }}
              />
            )}
          </>
        }
        empty={
          <EmptyState
            icon="calculator-outline"
            title="No GST for these dates"
            hint="A month appears once a booking is accepted in it."
          />
        }
      />
    </Screen>
  );
}
