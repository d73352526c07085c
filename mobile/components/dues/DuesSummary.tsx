import type { DuesTotals } from '@vialdesk/domain/contracts/dues';
import { formatRupees } from '@vialdesk/domain/money/amount';
import { ageBandLabels, ageBands, type AgeBand } from '@vialdesk/domain/payments/ageing';
import type { ReactNode } from 'react';
import { PixelRatio, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Inline';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colours, radius, space, TOUCH } from '@/constants/theme';
import { useNav } from '@/hooks/useNav';
import { counted } from '@/utils/words';

interface Props {
  totals: DuesTotals;
  band: AgeBand | undefined;
  onChangeBand(band: AgeBand | undefined): void;
}

// In pairs, so that four tiles that do not fit become two rows of two.
const pairs = [ageBands.slice(0, 2), ageBands.slice(2)];

export function DuesSummary({ totals, band: chosen, onChangeBand }: Props): ReactNode {
  const nav = useNav();
  const isNarrow = useWindowDimensions().width < 360;

  function tile(band: AgeBand): ReactNode {
    const { amount, count } = totals.bands[band];
    const label = ageBandLabels[band];
    return (
      <Touchable
        key={band}
        role="checkbox"
        aria-checked={band === chosen}
        aria-label={`${label}: ${formatRupees(amount)} on ${counted(count, 'order')}`}
        onPress={() => onChangeBand(band === chosen ? undefined : band)}
        style={[styles.band, band === chosen && styles.chosen]}
      >
        <Text variant="label">{formatRupees(amount).replace(/\.00$/, '')}</Text>
        <Text variant="caption" colour={band === chosen ? 'brandText' : undefined}>
          {band === ageBands[0] ? label : label.replace(' days', '')}
        </Text>
      </Touchable>
    );
  }

  return (
    <Card variant="outlined" label="Outstanding">
      <Inline spread wrap>
        <View>
          <Text variant="caption">Outstanding on {counted(totals.count, 'order')}</Text>
          <Text variant={isNarrow ? 'figure' : 'display'}>{formatRupees(totals.amount)}</Text>
        </View>
        <Button variant="secondary" compact label="Cheques" onPress={() => nav.open('Cheques')} />
      </Inline>
      <View style={[styles.bands, styles.wrapping]}>
        {pairs.map((pair) => (
          <View key={pair[0]} style={[styles.bands, styles.pair]}>
            {pair.map(tile)}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bands: { flexDirection: 'row', gap: 6 },
  wrapping: { flexWrap: 'wrap' },
  // A phone measures a row of growing tiles as a whole line, so there the pairs need a width.
  pair: {
    flexGrow: 1,
    flexBasis: Platform.OS === 'web' ? 'auto' : 145 * PixelRatio.getFontScale(),
  },
  band: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 60,
    minHeight: TOUCH + space.xs,
    padding: 2,
    borderWidth: 1,
    borderColor: colours.strip,
    borderRadius: radius.control,
    backgroundColor: colours.strip,
  },
  chosen: { borderColor: colours.brandEdge, backgroundColor: colours.tint },
});
