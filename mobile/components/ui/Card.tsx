import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colours, radius, shadows, space } from '@/constants/theme';
import { Touchable } from './Touchable';

interface Props extends ViewProps {
  variant?: 'plain' | 'outlined' | 'panic';
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: () => unknown;
  label?: string;
  ref?: Ref<View>;
}

export function Card({ variant = 'plain', onPress, label, style, ...rest }: Props): ReactNode {
  const look = [styles.card, styles[variant], style];
  if (onPress) return <Touchable aria-label={label} onPress={onPress} style={look} {...rest} />;
  return <View role={label ? 'group' : undefined} aria-label={label} style={look} {...rest} />;
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
    backgroundColor: colours.surface,
  },
  plain: { borderColor: colours.hairline },
  outlined: { borderColor: colours.brand, borderRadius: radius.card, boxShadow: shadows.card },
  panic: { borderColor: colours.panic, borderWidth: 2, padding: space.md - 1 },
});
