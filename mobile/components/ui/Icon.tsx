import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { colours, type Colour } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  colour?: Colour;
}

/** Decoration only: the text or control beside it carries the meaning. */
export function Icon({ name, size = 20, colour = 'brandEdge' }: Props): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={colours[colour]} />;
}
