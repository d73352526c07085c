import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, tones, type Tone } from '@/constants/theme';
import { Icon, type IconName } from './Icon';

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ name, tone, size = 36 }: Props): ReactNode {
  const { ground, ink } = tone ? tones[tone] : ({ ground: 'tint', ink: 'brandEdge' } as const);
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colours[ground] }]}>
      <Icon name={name} size={Math.round(size * 0.52)} colour={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
