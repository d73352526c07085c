import type { ReactNode } from 'react';
import { WithOrder } from '@/components/orders/WithOrder';
import { ResultEntry } from '@/components/results/ResultEntry';

export function ResultsScreen({ id }: { id: string }): ReactNode {
  return (
    <WithOrder id={id}>
      {(order, { isPending }) => <ResultEntry order={order} isPending={isPending} />}
    </WithOrder>
  );
}
