import { StyleSheet, type ViewStyle } from 'react-native';
import { createStore, useStore } from 'zustand';

const DOUBLE_TAP_MS = 450;

const justTapped = createStore(() => false);
let timer: ReturnType<typeof setTimeout> | undefined;

export function noteTap(): void {
  justTapped.setState(true);
  clearTimeout(timer);
  timer = setTimeout(() => justTapped.setState(false), DOUBLE_TAP_MS);
}

/** A style for a button that one tap can bring under the finger, so that a double tap misses it. */
export function useDoubleTapShield(): ViewStyle | undefined {
  return useStore(justTapped) ? styles.shielded : undefined;
}

const styles = StyleSheet.create({ shielded: { pointerEvents: 'none' } });
