import type { ReactNode } from 'react';
import { formatDayAndTime } from '@vialdesk/domain/calendar';
import type { Order } from '@vialdesk/domain/contracts/orders';
import { Card } from '@/components/ui/Card';
import { KeyValue } from '@/components/ui/KeyValue';
import { Strip } from '@/components/ui/Strip';

export function VisitCard({ order }: { order: Order }): ReactNode {
  return (
    <Card>
      <KeyValue label="Slot" value={formatDayAndTime(order.slotStart)} />
      <KeyValue label="Patient's phone" value={order.patientPhoneMasked} />
      {order.referrerName ? <KeyValue label="Referred by" value={order.referrerName} /> : null}
      {order.address ? <Strip icon="location-outline" text={order.address} /> : null}
    </Card>
  );
}
