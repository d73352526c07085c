import type { ReactNode } from 'react';
import { StyleSheet, View, type FlexAlignType, type ViewProps } from 'react-native';
import { space, type Space } from '@/constants/theme';

interface Props extends ViewProps {
  gap?: Space;
  wrap?: boolean;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
  align?: FlexAlignType;
}

export function Inline({
  gap = 'sm',
  wrap,
  spread,
  align = 'center',
  style,
  ...rest
}: Props): ReactNode {
  return (
    <View
      style={[
        styles.row,
        { gap: space[gap], alignItems: align },
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
