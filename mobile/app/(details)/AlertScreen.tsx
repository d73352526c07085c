import { useState, type ReactNode } from 'react';
import type { Order } from '@vialdesk/domain/contracts/orders';
import { orderIdOfAlert } from '@vialdesk/domain/pipeline/alerts';
import { PanicAlert } from '@/components/alerts/PanicAlert';
import { OrderDetail } from '@/components/orders/OrderDetail';
import { WithOrder } from '@/components/orders/WithOrder';
import type { LoadedOrder } from '@/hooks/useOrders';
import { alertsOf } from '@/services/queuedWork';

interface Props {
  id: string;
  order: Order;
  source: LoadedOrder;
}

function OrderAlert({ id, order, source }: Props): ReactNode {
  // The server may renumber an alert that was raised offline, so the screen follows its parameter.
  const [paramKey, setParamKey] = useState<string>();
  const named = order.alerts.find((one) => one.id === id)?.paramKey;
  if (named && !paramKey) setParamKey(named);
  const ofParam = alertsOf(order).filter((one) => one.paramKey === paramKey);
  const alert = ofParam.find((one) => one.id === id) ?? ofParam.at(-1);

  // A turnaround alert has nothing to add to its order.
  if (!alert) return <OrderDetail order={order} source={source} />;
  return <PanicAlert order={order} alert={alert} isPending={source.isPending} />;
}

export function AlertScreen({ id }: { id: string }): ReactNode {
  return (
    <WithOrder id={orderIdOfAlert(id)}>
      {(order, source) => <OrderAlert key={id} id={id} order={order} source={source} />}
    </WithOrder>
  );
}
