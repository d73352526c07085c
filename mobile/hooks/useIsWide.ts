import { useWindowDimensions } from 'react-native';
import { widths } from '@/constants/theme';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= widths.wide;
}
