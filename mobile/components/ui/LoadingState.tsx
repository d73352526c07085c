import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colours } from '@/constants/theme';

export function LoadingState(): ReactNode {
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={colours.brandEdge}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { paddingVertical: 40 } });
