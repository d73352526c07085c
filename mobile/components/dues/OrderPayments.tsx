import type { Order } from '@vialdesk/domain/contracts/orders';
import { formatRupees, ZERO } from '@vialdesk/domain/money/amount';
import { balanceOf, paymentStatusLabels, paymentStatusOf } from '@vialdesk/domain/payments/limits';
import { methodLabels } from '@vialdesk/domain/payments/methods';
import { describeInstrument } from '@vialdesk/domain/payments/references';
import { Fragment, type ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Inline } from '@/components/ui/Inline';
import { KeyValue } from '@/components/ui/KeyValue';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { useCan } from '@/contexts/SessionContext';
import { useNav } from '@/hooks/useNav';
import { isPending, type Item } from '@/services/outbox/item';
import { paidWithQueued, queuedLines } from '@/services/queuedMoney';
import { PaymentRow } from './PaymentRow';
import { TitledAmount } from './TitledAmount';

export function OrderPayments({ order, queued }: { order: Order; queued: Item[] }): ReactNode {
  const nav = useNav();
  const mayCollect = useCan('collectDues');
  const bill = { ...order, paid: paidWithQueued(order, queued) };
  const due = balanceOf(bill);
  const status = paymentStatusOf(bill);

  return (
    <>
      <SectionHeading title="Payment" />
      <Card label="Payment">
        <Inline spread>
          <Text variant="detail">Status</Text>
          <Badge
            label={paymentStatusLabels[status]}
            tone={status === 'paid' ? 'success' : 'neutral'}
            icon={status === 'paid' ? 'checkmark' : undefined}
          />
        </Inline>
        <KeyValue label="Amount" value={formatRupees(order.amount)} />
        <KeyValue label="Paid" value={formatRupees(bill.paid)} />
        <KeyValue label="Due" value={formatRupees(due)} strong />
        {mayCollect && due !== ZERO && (
          <Button
            variant="secondary"
            icon="cash-outline"
            label={`Collect ${formatRupees(due)}`}
            onPress={() => nav.open('Collect', { id: order.id })}
          />
        )}
        {order.prepaid !== ZERO && (
          <>
            <Divider />
            <TitledAmount title="Prepaid" amount={order.prepaid}>
              {order.cancelledAt ? 'The network refunds this.' : 'Paid to the network when booking'}
            </TitledAmount>
          </>
        )}
        {order.payments.map((payment) => (
          <PaymentRow key={payment.id} payment={payment} linksToReceipt />
        ))}
        {queuedLines(queued, order.id).map(({ item, method, amount, tender }, place) => (
          <Fragment key={`${item.id} ${place}`}>
            <Divider />
            <TitledAmount title={methodLabels[method]} amount={amount}>
              {describeInstrument(tender)}
            </TitledAmount>
            {isPending(item) && (
              <Inline wrap>
                <Badge tone="info" icon="sync" label="Pending sync" />
                <Text variant="caption">The receipt number follows.</Text>
              </Inline>
            )}
          </Fragment>
        ))}
      </Card>
    </>
  );
}
