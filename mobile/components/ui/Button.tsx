import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colours, fonts, radius, space, TOUCH } from '@/constants/theme';
import { useBusy } from '@/hooks/useBusy';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  /** If it returns a promise, the button spins and ignores taps until that settles. */
  onPress: () => unknown;
}

const inks = {
  primary: 'ink',
  secondary: 'brandText',
  danger: 'surface',
  link: 'brandText',
} as const;

interface Props extends Action {
  variant?: keyof typeof inks;
  icon?: IconName;
  compact?: boolean;
  disabled?: boolean;
  busy?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: Props): ReactNode {
  const { label, variant = 'primary', icon, compact, disabled, style } = props;
  const [running, run] = useBusy(props.onPress);
  const busy = running || Boolean(props.busy);
  const greyed = disabled && !busy;
  const ink = greyed ? 'inkSoft' : inks[variant];

  return (
    <Touchable
      aria-label={props['aria-label'] ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={run}
      style={[
        styles.button,
        compact && styles.compact,
        styles[variant],
        greyed && variant !== 'link' && styles.greyed,
        style,
      ]}
    >
      <View style={[styles.face, busy && styles.hidden]}>
        {icon && <Icon name={icon} size={18} colour={ink} />}
        <Text
          variant={compact || variant === 'link' ? 'label' : 'title'}
          colour={ink}
          align="center"
          style={variant !== 'link' && styles.bold}
        >
          {label}
        </Text>
      </View>
      {busy && (
        <ActivityIndicator aria-hidden color={colours[ink]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  compact: { paddingHorizontal: space.md },
  primary: { backgroundColor: colours.brand },
  secondary: { backgroundColor: colours.surface, borderWidth: 1, borderColor: colours.brandEdge },
  danger: { backgroundColor: colours.panic },
  link: { paddingHorizontal: space.sm },
  greyed: { backgroundColor: colours.hairline, borderColor: colours.hairline },
  face: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  hidden: { opacity: 0 },
  bold: { fontFamily: fonts.bold },
});
