import type { ReactNode } from 'react';
import { PanicBanner } from '@/components/orders/PanicBanner';
import type { HomeProps } from '@/hooks/useHome';
import { useOpenPanics } from '@/hooks/useOrders';

export function Panics({ home, queued }: HomeProps): ReactNode {
  const panics = useOpenPanics(home.panics, queued);
  return panics.map((alert) => <PanicBanner key={alert.id} alert={alert} />);
}
