import { createContext } from 'react';
import type { Nav } from '@/types/navigation';

/** Where a screen is being shown. */
interface Place {
  title: string;
  isTab: boolean;
  /** A list in its own pane on a wide screen. */
  isBeside?: boolean;
  /** The record that is open beside this list. */
  openId?: string;
}

export const PlaceContext = createContext<Place>({ title: 'Vialdesk', isTab: false });

export const NavContext = createContext<Nav | null>(null);

/** True for a screen that lies under another, or behind the current tab. */
export const CoveredContext = createContext(false);
