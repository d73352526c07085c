import type { ReactNode } from 'react';
import { orderIdOfAlert } from '@vialdesk/domain/pipeline/alerts';
import { PanicAlert } from '@/components/alerts/PanicAlert';
import { OrderDetail } from '@/components/orders/OrderDetail';
import { WithOrder } from '@/components/orders/WithOrder';
import { alertsOf } from '@/services/queuedWork';

/** A turnaround alert has nothing to add to its order, so it shows that. */
export function AlertScreen({ id }: { id: string }): ReactNode {
  return (
    <WithOrder id={orderIdOfAlert(id)}>
      {(order, source) => {
        const alert = alertsOf(order).find((one) => one.id === id && one.kind === 'panic');
        return alert ? (
          <PanicAlert order={order} alert={alert} isPending={source.isPending} />
        ) : (
          <OrderDetail order={order} source={source} />
        );
      }}
    </WithOrder>
  );
}
