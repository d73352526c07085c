import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { colours } from '@/constants/theme';

/** A capped vial standing on a desk. */
export function Mark({ size = 40 }: { size?: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Rect width={48} height={48} rx={12} fill={colours.ink} />
      <Path d="M19 13h10v10H19z" fill={colours.surface} />
      <Path d="M19 22h10v9a5 5 0 0 1-10 0z" fill={colours.brand} />
      <Rect x={17} y={7.5} width={14} height={6} rx={1.5} fill={colours.brand} />
      <Rect x={10} y={38.5} width={28} height={3} rx={1.5} fill={colours.surface} />
    </Svg>
  );
}
