import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colours, radius, space, TOUCH } from '@/constants/theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends Action {
  /** Left out, the chip is a plain button. */
  selected?: boolean;
  role?: 'checkbox' | 'radio';
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  selected,
  role = 'checkbox',
  icon,
  disabled,
  onPress,
  style,
}: Props): ReactNode {
  const ink = selected ? 'brandText' : 'inkSoft';
  return (
    <Touchable
      role={selected === undefined ? 'button' : role}
      aria-label={label}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={16} colour={ink} />}
      <Text variant="label" colour={ink} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH,
    minWidth: TOUCH,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colours.hairline,
    borderRadius: radius.card,
    backgroundColor: colours.surface,
  },
  selected: { borderColor: colours.brandEdge, backgroundColor: colours.tint },
});
