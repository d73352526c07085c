import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';
import { colours, radius, shadows, space, widths } from '@/constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const icons = {
  success: 'checkmark-circle',
  info: 'information-circle',
  error: 'alert-circle',
} as const;

/** Clears the tab bar, or an action bar with its reason. */
const ABOVE_BARS = 108;

const showing = createStore<{ note?: { message: string; kind: keyof typeof icons } }>(() => ({}));

/** Says something briefly, over whichever screen is showing. */
export function toast(message: string, kind: keyof typeof icons = 'success'): void {
  showing.setState({ note: { message, kind } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function clearToast(): void {
  showing.setState({ note: undefined });
}

export function ToastOutlet(): ReactNode {
  const { note } = useStore(showing);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!note) return;
    const readingMs = (note.kind === 'error' ? 5000 : 2500) + note.message.length * 40;
    const timer = setTimeout(clearToast, readingMs);
    return () => clearTimeout(timer);
  }, [note]);

  const covered = (note && Keyboard.isVisible() && Keyboard.metrics()?.height) || insets.bottom;
  return (
    <View role="status" style={[styles.layer, { bottom: covered + ABOVE_BARS }]}>
      {note && (
        <View style={styles.toast}>
          <Icon
            name={icons[note.kind]}
            colour={note.kind === 'error' ? 'warning' : 'successSoft'}
          />
          <Text variant="label" colour="surface">
            {note.message}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: widths.dialog,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
    backgroundColor: colours.ink,
    boxShadow: shadows.raised,
  },
});
