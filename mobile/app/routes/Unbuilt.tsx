import type { ReactNode } from 'react';

export function Unbuilt(): ReactNode {
  return null;
}
