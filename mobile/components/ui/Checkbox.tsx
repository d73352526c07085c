import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, TOUCH } from '@/constants/theme';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface CheckboxProps {
  label: string;
  hint?: string;
  hideLabel?: boolean;
  checked: boolean;
  disabled?: boolean;
  onChange(checked: boolean): void;
}

export function Checkbox({
  label,
  hint,
  hideLabel,
  checked,
  disabled,
  onChange,
}: CheckboxProps): ReactNode {
  const colour = checked ? 'brandEdge' : 'fieldEdge';
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={[styles.line, hideLabel && styles.alone]}
    >
      <Icon
        name={checked ? 'checkbox' : 'square-outline'}
        size={26}
        colour={disabled ? 'track' : colour}
      />
      {!hideLabel && (
        <Stack grow gap="none">
          <Text>{label}</Text>
          {hint ? <Text variant="caption">{hint}</Text> : null}
        </Stack>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH,
    borderRadius: radius.control,
  },
  alone: { width: TOUCH, justifyContent: 'center' },
});
