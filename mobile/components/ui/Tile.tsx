import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { colours, radius, shadows, space } from '@/constants/theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends Action {
  icon: IconName;
  value?: string | number;
}

export function Tile({ icon, label, value, onPress }: Props): ReactNode {
  const isNarrow = useWindowDimensions().width < 360;
  return (
    <Touchable
      aria-label={value === undefined ? label : `${label}, ${value}`}
      onPress={onPress}
      style={[styles.tile, !isNarrow && styles.even]}
    >
      <Icon name={icon} size={value === undefined ? 24 : 20} />
      {value !== undefined && (
        <Text variant="figure" tabular numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Text>
      )}
      <Text
        variant="small"
        align="center"
        numberOfLines={label.includes(' ') ? 2 : 1}
        adjustsFontSizeToFit
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone a long label needs more than an even share of the row.
  even: { flexBasis: 0 },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '21%',
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 3,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colours.brand,
    borderRadius: radius.control,
    backgroundColor: colours.surface,
    boxShadow: shadows.card,
  },
});
