import { monthStart } from '@vialdesk/domain/calendar';
import type { DayRange } from '@vialdesk/domain/contracts/exports';
import { periodLabels } from '@vialdesk/domain/money/periods';
import { useState, type ReactNode } from 'react';
import { Choices } from '@/components/ui/Choices';
import { DateRangeField } from '@/components/ui/DateRangeField';
import { Stack } from '@/components/ui/Stack';
import { rangeOf, type RangeChoice, type RangePreset } from '@/hooks/useDayRange';
import { useToday } from '@/hooks/useToday';

interface Props {
  value: DayRange;
  onChange(choice: RangeChoice): void;
  presets: readonly RangePreset[];
}

const labels = { ...periodLabels, allTime: 'All time', dates: 'Dates' };
type Option = keyof typeof labels;

export function RangePicker({ value, onChange, presets }: Props): ReactNode {
  const today = useToday();
  // Remembered, because on a Monday "Today" and "This week" are the same range.
  const [chosen, setChosen] = useState<Option>(
    () =>
      presets.find((preset) => {
        const { from, to } = rangeOf(preset, today);
        return from === value.from && to === value.to;
      }) ?? 'dates',
  );
  const dates = { from: value.from ?? monthStart(today), to: value.to ?? today };

  function choose(option: Option): void {
    setChosen(option);
    onChange(option === 'dates' ? dates : option);
  }

  return (
    <Stack>
      <Choices
        label="Date range"
        layout={presets.length > 2 ? 'scroll' : 'segments'}
        options={[...presets, 'dates' as const].map((name) => ({
          value: name,
          label: labels[name],
        }))}
        value={chosen}
        onChange={choose}
      />
      {chosen === 'dates' && <DateRangeField value={dates} onChange={onChange} />}
    </Stack>
  );
}
