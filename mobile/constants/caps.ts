import type { Cap } from '@vialdesk/domain/pipeline/tubes';
import { colours } from './theme';

/** The colours of real tube caps, which are no part of the theme. */
export const capColours: Record<Cap, string> = {
  lavender: '#8E6FC7',
  grey: '#7D828C',
  blue: '#5FB0E5',
  green: '#2E9E5B',
  red: '#D2302C',
  gold: '#C9A227',
  container: '#F2CF1D',
  unknown: colours.track,
};
