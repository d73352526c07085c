import type { ViewStyle } from 'react-native';

/**
 * Fills a wrapping row, and sends its neighbour to the next line rather than get narrower than this.
 * It has no `flexShrink`, because a phone ignores the basis of a row's only growing, shrinking child.
 */
export function wrapsBelow(width: number): ViewStyle {
  return { flexGrow: 1, flexBasis: width, maxWidth: '100%' };
}
