import { formatRupees, type Amount } from '@vialdesk/domain/money/amount';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colours, radius, space } from '@/constants/theme';

/** A grey strip of amounts, each under its label. */
export function Figures({ amounts }: { amounts: Record<string, Amount> }): ReactNode {
  return (
    <View style={styles.strip}>
      {Object.entries(amounts).map(([label, amount]) => (
        <View key={label} accessible style={styles.figure}>
          <Text variant="caption">{label}</Text>
          <Text variant="small" tabular>
            {formatRupees(amount)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.strip,
    backgroundColor: colours.strip,
  },
  figure: { flexGrow: 1, minWidth: '17%' },
});
