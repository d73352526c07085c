import type { RevenueOverview } from '@vialdesk/domain/contracts/revenue';
import { formatRupees } from '@vialdesk/domain/money/amount';
import { periodLabels } from '@vialdesk/domain/money/periods';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Inline } from '@/components/ui/Inline';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colours, radius, space } from '@/constants/theme';

const periods = ['today', 'thisWeek', 'thisMonth'] as const;
export type RevenuePeriod = (typeof periods)[number];

interface Props {
  overview: RevenueOverview;
  value: RevenuePeriod;
  onChange(period: RevenuePeriod): void;
}

export function PeriodTiles({ overview, value, onChange }: Props): ReactNode {
  return (
    <Inline wrap role="radiogroup" aria-label="Revenue period">
      {periods.map((period) => {
        const amount = formatRupees(overview[period].revenue);
        const selected = period === value;
        return (
          <Touchable
            key={period}
            role="radio"
            aria-label={`${periodLabels[period]}, ${amount}`}
            aria-checked={selected}
            onPress={() => onChange(period)}
            style={[styles.tile, selected && styles.selected]}
          >
            <Text variant="small" colour={selected ? 'brandText' : 'inkSoft'}>
              {periodLabels[period]}
            </Text>
            <Text variant="label">{amount}</Text>
          </Touchable>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderWidth: 2,
    borderColor: colours.surface,
    borderRadius: radius.control,
    backgroundColor: colours.surface,
  },
  selected: { borderColor: colours.brandEdge, backgroundColor: colours.tint },
});
