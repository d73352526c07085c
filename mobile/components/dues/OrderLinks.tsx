import type { NamedOrder } from '@vialdesk/domain/contracts/payments';
import type { ReactNode } from 'react';
import { Row } from '@/components/ui/Row';
import { useNav } from '@/hooks/useNav';

export function OrderLinks({ orders }: { orders: NamedOrder[] }): ReactNode {
  const nav = useNav();
  return orders.map(({ orderId, patientName }, place) => (
    <Row
      key={place}
      bare
      icon="person-outline"
      title={patientName}
      subtitle={orderId}
      onPress={() => nav.open('Order', { id: orderId })}
    />
  ));
}
