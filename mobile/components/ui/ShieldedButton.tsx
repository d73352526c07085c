import type { ComponentProps, ReactNode } from 'react';
import { useDoubleTapShield } from '@/hooks/useDoubleTapShield';
import { Button } from './Button';

/** For what cannot be undone, where a list moves up or the next step takes the last one's place. */
export function ShieldedButton({ style, ...button }: ComponentProps<typeof Button>): ReactNode {
  const shield = useDoubleTapShield();
  return <Button {...button} style={[style, shield]} />;
}
