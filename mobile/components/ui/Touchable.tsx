import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { noteTap } from '@/hooks/useDoubleTapShield';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
}

interface KeyEvent {
  nativeEvent: { key: string };
  preventDefault(): void;
}

/** Anything that can be tapped. It shrinks and fades while it is held. */
export function Touchable({ role = 'button', style, onPress, ...rest }: Props): ReactNode {
  // In a browser Pressable answers the space bar only for buttons.
  const spaceBar = (role === 'checkbox' || role === 'radio') && {
    onKeyDown(event: KeyEvent) {
      if (event.nativeEvent.key !== ' ' || rest.disabled) return;
      event.preventDefault();
      onPress?.();
    },
  };

  return (
    <Pressable
      role={role}
      onPress={() => {
        noteTap();
        onPress?.();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...spaceBar}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.75, transform: [{ scale: 0.97 }] } });
