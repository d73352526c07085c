import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { Text } from './Text';

interface Props {
  label: string;
  value: ReactNode;
  /** For a total. */
  strong?: boolean;
}

export function KeyValue({ label, value, strong }: Props): ReactNode {
  return (
    <View style={styles.line}>
      <Text variant={strong ? 'title' : 'detail'} grow>
        {label}
      </Text>
      <Text
        variant={strong ? 'heading' : 'label'}
        align="right"
        // Inter's tabular set widens hyphens too, which would loosen words and order IDs.
        tabular={!/[a-z]/i.test(String(value))}
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', gap: space.md },
  value: { maxWidth: '64%' },
});
