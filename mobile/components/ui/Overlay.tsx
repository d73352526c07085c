import { createContext, use, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, radius, shadows, space, widths } from '@/constants/theme';
import { useDoubleTapShield } from '@/hooks/useDoubleTapShield';
import { useIsWide } from '@/hooks/useIsWide';

interface Props {
  label: string;
  visible?: boolean;
  /** On a phone, sits at the foot of the screen instead of its middle. */
  low?: boolean;
  /** A tap outside, Escape or Android's Back. */
  onClose(): void;
  onDismiss?(): void;
  /** Drawn over the panel, on the whole screen. */
  above?: ReactNode;
  children: ReactNode;
}

const InModal = createContext(false);

/** A raised panel over the dimmed screen. */
export function Overlay({
  label,
  visible = true,
  low,
  onClose,
  onDismiss,
  above,
  children,
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const isInModal = use(InModal);
  const shield = useDoubleTapShield();
  const margins = { marginTop: insets.top + space.md, marginBottom: insets.bottom + space.md };

  const sheet = (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.scrim, low && !isWide && styles.low]}
    >
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        style={[StyleSheet.absoluteFill, shield]}
      />
      <View onAccessibilityEscape={onClose} style={[styles.panel, margins]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );

  // iOS leaves a modal stuck on the screen when it closes together with one that it presents.
  if (isInModal && Platform.OS === 'ios') {
    return (
      <View aria-modal style={StyleSheet.absoluteFill}>
        {sheet}
      </View>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      visible={visible}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      {sheet}
      <InModal value>{above}</InModal>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    backgroundColor: colours.scrim,
  },
  low: { justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: widths.dialog,
    borderRadius: radius.dialog,
    backgroundColor: colours.surface,
    boxShadow: shadows.raised,
    overflow: 'hidden',
  },
});
