import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, space, TOUCH } from '@/constants/theme';
import type { Option } from '@/utils/options';
import { Field, fieldStyles, type FieldProps } from './Field';

export interface SelectProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | '' | null | undefined;
  onChange(value: Value): void;
  placeholder?: string;
}

export function Select<Value extends string>(props: SelectProps<Value>): ReactNode {
  const { options, value, onChange, placeholder = 'Choose…', ...field } = props;
  const [focused, setFocused] = useState(false);
  return (
    <Field {...field}>
      <View
        style={[
          fieldStyles.box,
          styles.box,
          focused && fieldStyles.focused,
          Boolean(field.error) && fieldStyles.invalid,
        ]}
      >
        <Picker<Value | ''>
          accessibilityLabel={field.label}
          prompt={field.label}
          selectedValue={value ?? ''}
          onValueChange={(chosen) => chosen && onChange(chosen)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          dropdownIconColor={colours.ink}
          style={[fieldStyles.text, styles.picker]}
          itemStyle={[fieldStyles.text, styles.wheel]}
        >
          {!value && <Picker.Item value="" label={placeholder} />}
          {options.map((option) => (
            <Picker.Item key={option.value} value={option.value} label={option.label} />
          ))}
        </Picker>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: space.sm },
  picker: {
    flex: 1,
    width: '100%',
    minWidth: 0,
    minHeight: TOUCH,
    paddingHorizontal: space.sm,
    borderWidth: 0,
    borderRadius: radius.control,
    backgroundColor: 'transparent',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  wheel: { height: 132 },
});
