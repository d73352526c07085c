import { useWindowDimensions } from 'react-native';

const NARROW = 360;

/** A small phone, with text of the usual size. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width <= NARROW && fontScale <= 1;
}
