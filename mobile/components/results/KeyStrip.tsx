import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { column } from '@/components/ui/column';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colours, radius, space, TOUCH } from '@/constants/theme';
import type { Cursor, Sign } from './cursor';

const signs: { sign: Sign; face: string; label: string }[] = [
  { sign: '-', face: '−', label: 'Minus' },
  { sign: '<', face: '<', label: 'Less than' },
  { sign: '>', face: '>', label: 'Greater than' },
];

// In a browser a press would take the focus from the field, and so save a half-typed value.
const keepsFocus: object = {
  onMouseDown: (event: { preventDefault(): void }) => event.preventDefault(),
};

/** The keys that number pads leave out. It sits in the footer, which rides on the keyboard. */
export function KeyStrip({ cursor }: { cursor: Cursor }): ReactNode {
  return (
    <View style={styles.strip} {...keepsFocus}>
      <View style={[column, styles.keys]}>
        {signs.map(({ sign, face, label }) => (
          <Touchable
            key={sign}
            aria-label={label}
            tabIndex={-1}
            style={styles.key}
            onPress={() => cursor.current()?.toggle(sign)}
          >
            <Text variant="figure">{face}</Text>
          </Touchable>
        ))}
        <Touchable
          aria-label="Next value"
          tabIndex={-1}
          style={[styles.key, styles.next]}
          onPress={cursor.next}
        >
          <Text variant="title">Next</Text>
          <Icon name="arrow-down" size={18} colour="ink" />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingVertical: space.xs, backgroundColor: colours.hairline },
  keys: { flexDirection: 'row', gap: 6 },
  key: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: TOUCH,
    borderRadius: radius.strip,
    backgroundColor: colours.surface,
  },
  next: { flex: 2 },
});
