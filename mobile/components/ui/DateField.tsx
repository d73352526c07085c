import { formatDay, type Day } from '@vialdesk/domain/calendar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useDevice } from '@/contexts/DeviceContext';
import { Field, fieldStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';

export interface DateFieldProps extends FieldProps {
  value: Day | null | undefined;
  onChange(day: Day): void;
}

export function DateField({ value, onChange, ...field }: DateFieldProps): ReactNode {
  const device = useDevice();
  return (
    <Field {...field}>
      <device.DateField label={field.label} value={value || null} onChange={onChange}>
        <View style={[fieldStyles.box, styles.face, Boolean(field.error) && fieldStyles.invalid]}>
          <Icon name="calendar-outline" size={18} />
          <Text colour={value ? 'ink' : 'inkSoft'}>{value ? formatDay(value) : 'Choose…'}</Text>
        </View>
      </device.DateField>
    </Field>
  );
}

const styles = StyleSheet.create({
  face: { gap: space.sm, paddingLeft: space.md, paddingRight: space.sm },
});
