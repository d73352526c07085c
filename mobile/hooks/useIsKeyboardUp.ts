import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function onChange(redraw: () => void): () => void {
  const watches = [
    Keyboard.addListener('keyboardDidShow', redraw),
    Keyboard.addListener('keyboardDidHide', redraw),
  ];
  return () => watches.forEach((watch) => watch.remove());
}

export function useIsKeyboardUp(): boolean {
  return useSyncExternalStore(onChange, () => Keyboard.isVisible());
}
