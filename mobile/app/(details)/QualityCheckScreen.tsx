import type { ReactNode } from 'react';
import { QualityForm } from '@/components/orders/QualityForm';
import { WithOrder } from '@/components/orders/WithOrder';

export function QualityCheckScreen({ id }: { id: string }): ReactNode {
  return <WithOrder id={id}>{(order) => <QualityForm order={order} />}</WithOrder>;
}
