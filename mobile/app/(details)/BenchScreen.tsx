import type { ReactNode } from 'react';
import { BenchList } from '@/components/orders/BenchList';

export function BenchScreen(): ReactNode {
  return <BenchList title="Most urgent first" />;
}
