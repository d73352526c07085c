import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';

/** Buttons side by side, the last one widest. They stack when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const last = Children.count(children) - 1;
  return (
    <View style={styles.row}>
      {Children.map(children, (button, place) =>
        button ? <View style={[styles.cell, place === last && styles.main]}>{button}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { flexGrow: 1, flexShrink: 1, gap: space.sm },
  main: { flexGrow: 3 },
});
