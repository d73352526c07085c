import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colours, radius, TOUCH, type Colour } from '@/constants/theme';
import { useBusy } from '@/hooks/useBusy';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props extends Action {
  icon: IconName;
  colour?: Colour;
}

export function IconButton({ icon, label, onPress, colour = 'ink' }: Props): ReactNode {
  const [busy, run] = useBusy(onPress);
  return (
    <Touchable aria-label={label} aria-busy={busy} onPress={run} style={styles.button}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colours[colour]} />
      ) : (
        <Icon name={icon} size={22} colour={colour} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
