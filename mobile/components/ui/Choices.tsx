import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import type { Option } from '@/utils/options';
import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';
import type { IconName } from './Icon';

export interface ChoicesProps<Value extends string> extends Omit<FieldProps, 'hideLabel'> {
  options: readonly (Option<Value> & { icon?: IconName })[];
  value: Value | '' | null | undefined;
  onChange(value: Value): void;
  layout?: 'segments' | 'scroll' | 'wrap';
  showLabel?: boolean;
  disabled?: boolean;
}

/** Chips of which one is chosen. */
export function Choices<Value extends string>(props: ChoicesProps<Value>): ReactNode {
  const { options, value, onChange, layout = 'segments', showLabel, disabled, ...field } = props;
  const chips = (
    <View
      role="radiogroup"
      aria-label={field.label}
      style={[styles.group, layout === 'scroll' ? styles.filling : styles.wrapping]}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
          style={styles[layout]}
        />
      ))}
    </View>
  );

  return (
    <Field hideLabel={!showLabel} {...field}>
      {layout === 'scroll' ? (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.filling}
        >
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: 6 },
  filling: { flexGrow: 1 },
  wrapping: { flexWrap: 'wrap' },
  segments: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm - 2 },
  scroll: { flexGrow: 1, flexShrink: 0 },
  wrap: { flexShrink: 1 },
});
