import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Param } from '@vialdesk/domain/contracts/lab-tests';
import { barOf, criticalText, rangeText } from '@vialdesk/domain/results/ranges';
import { colours } from '@/constants/theme';

const DOT = 14;
const share = (part: number): `${number}%` => `${part * 100}%`;

/** `3.5–5.1 · critical 2.9 / 6.0` */
export function limitsText(param: Param): string {
  return [rangeText(param), criticalText(param)].filter(Boolean).join(' · ');
}

/** Where a value falls against its reference range. The flag says the same in words. */
export function RangeBar({ param, value }: { param: Param; value: string | null }): ReactNode {
  const bar = barOf(param, value);
  if (!bar) return null;
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.band, { left: share(bar.from), width: share(bar.to - bar.from) }]} />
      {bar.at !== null && <View style={[styles.dot, { left: share(bar.at) }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, marginVertical: 4, borderRadius: 3, backgroundColor: colours.hairline },
  band: { position: 'absolute', height: 6, backgroundColor: colours.successSoft },
  dot: {
    position: 'absolute',
    top: -4,
    width: DOT,
    height: DOT,
    marginLeft: -DOT / 2,
    borderWidth: 2,
    borderRadius: DOT / 2,
    borderColor: colours.surface,
    backgroundColor: colours.ink,
  },
});
