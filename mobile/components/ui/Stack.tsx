import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space, type Space } from '@/constants/theme';

interface Props extends ViewProps {
  gap?: Space;
  grow?: boolean;
}

export function Stack({ gap = 'sm', grow, style, ...rest }: Props): ReactNode {
  return <View style={[{ gap: space[gap] }, grow && styles.grow, style]} {...rest} />;
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
