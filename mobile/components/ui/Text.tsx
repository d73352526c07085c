import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { colours, typography, type Colour } from '@/constants/theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  colour?: Colour;
  align?: 'left' | 'center' | 'right';
  /** Digits of one width, for columns and countdowns. */
  tabular?: boolean;
  /** Takes the rest of its row. */
  grow?: boolean;
}

export function Text({
  variant = 'body',
  colour,
  align,
  tabular,
  grow,
  style,
  ...rest
}: Props): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        styles.text,
        typography[variant],
        colour && { color: colours[colour] },
        align && { textAlign: align },
        tabular && styles.tabular,
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  tabular: { fontVariant: ['tabular-nums'] },
  grow: { flex: 1 },
});
