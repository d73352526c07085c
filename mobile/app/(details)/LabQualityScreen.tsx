import { qualityPeriods } from '@vialdesk/domain/contracts/quality';
import { useState, type ReactNode } from 'react';
import { QualityFigures } from '@/components/quality/QualityFigures';
import { Screen } from '@/components/shell/Screen';
import { Choices } from '@/components/ui/Choices';
import { Loadable } from '@/components/ui/Loadable';
import { useLabQuality } from '@/hooks/useHome';

const options = qualityPeriods.map((days) => ({ value: String(days), label: `Last ${days} days` }));

export function LabQualityScreen(): ReactNode {
  const source = useLabQuality();
  const [days, setDays] = useState(String(qualityPeriods[0]));

  return (
    <Screen onRefresh={source.refetch}>
      <Choices label="Period" options={options} value={days} onChange={setDays} />
      <Loadable source={source}>
        {({ periods }) =>
          periods
            .filter((period) => String(period.days) === days)
            .map((period) => <QualityFigures key={period.days} quality={period} />)
        }
      </Loadable>
    </Screen>
  );
}
