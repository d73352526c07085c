import type { ReactNode } from 'react';
import { OrderDetail } from '@/components/orders/OrderDetail';
import { WithOrder } from '@/components/orders/WithOrder';

export function OrderScreen({ id }: { id: string }): ReactNode {
  return (
    <WithOrder id={id}>
      {(order, source) => <OrderDetail order={order} source={source} />}
    </WithOrder>
  );
}
