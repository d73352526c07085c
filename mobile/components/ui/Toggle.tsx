import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Switch } from 'react-native';
import { colours, TOUCH } from '@/constants/theme';
import { Inline } from './Inline';
import { Text } from './Text';

interface Props {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The browser's switch takes the colour of its thumb when on from a prop of its own. */
const thumb = { thumbColor: colours.surface, activeThumbColor: colours.surface };

export function Toggle({ label, value, onChange }: Props): ReactNode {
  return (
    <Inline gap="md">
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.words}
      >
        <Text variant="title">{label}</Text>
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colours.fieldEdge, true: colours.brandEdge }}
        ios_backgroundColor={colours.fieldEdge}
        {...thumb}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, justifyContent: 'center', minHeight: TOUCH },
});
