import { use } from 'react';
import { NavContext, PlaceContext } from '@/contexts/PlaceContext';
import type { Nav } from '@/types/navigation';

export function useNav(): Nav {
  const nav = use(NavContext);
  if (!nav) throw new Error('useNav works only while someone is signed in.');
  return nav;
}

/** The id of the record that is open beside this list on a wide screen. */
export function useOpenId(): string | undefined {
  return use(PlaceContext).openId;
}
