import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius } from '@/constants/theme';

export function Backdrop(): ReactNode {
  return (
    <LinearGradient colors={[colours.surface, colours.neutralTint]} style={styles.ground}>
      <View style={[styles.circle, styles.top]} />
      <View style={[styles.circle, styles.bottom]} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, overflow: 'hidden' },
  circle: {
    position: 'absolute',
    borderRadius: radius.pill,
    backgroundColor: colours.brand,
    opacity: 0.1,
  },
  top: { top: -80, left: -100, width: 250, height: 250 },
  bottom: { bottom: -70, right: -80, width: 200, height: 200 },
});
