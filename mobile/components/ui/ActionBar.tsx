import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, space } from '@/constants/theme';
import { Banner } from './Banner';
import { ButtonRow } from './ButtonRow';
import { column } from './column';
import { Text } from './Text';

interface Props {
  /** Why the main action is disabled. */
  reason?: string | null;
  /** Why it failed. */
  error?: string | null;
  children: ReactNode;
}

export function ActionBar({ reason, error, children }: Props): ReactNode {
  return (
    <View style={styles.bar}>
      <View style={column}>
        {error ? <Banner tone="error" title={error} /> : null}
        {reason ? (
          <Text role="status" variant="caption" align="center">
            {reason}
          </Text>
        ) : null}
        <ButtonRow>{children}</ButtonRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colours.hairline,
    backgroundColor: colours.surface,
  },
});
