import { StyleSheet } from 'react-native';
import { space, widths } from '@/constants/theme';

/** A screen's content: padded at the sides, and centred at a readable width. */
export const { column } = StyleSheet.create({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: widths.content,
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
});
