import type { ReactNode } from 'react';
import { Inline } from './Inline';

export function TileRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Inline wrap align="stretch">
      {children}
    </Inline>
  );
}
