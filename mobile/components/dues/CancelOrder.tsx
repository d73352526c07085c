import { cancelOrder } from '@vialdesk/domain/contracts/cancellation';
import type { Order } from '@vialdesk/domain/contracts/orders';
import { formatRupees, ZERO } from '@vialdesk/domain/money/amount';
import { whyNoCancel } from '@vialdesk/domain/pipeline/closing';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useCan } from '@/contexts/SessionContext';
import { useWrite } from '@/hooks/useWrite';
import type { Item } from '@/services/outbox/item';
import { paidWithQueued } from '@/services/queuedMoney';
import { ReasonDialog } from './ReasonDialog';

/** The owner's way to close a no-show. */
export function CancelOrder({ order, queued }: { order: Order; queued: Item[] }): ReactNode {
  const mayCancel = useCan('correctAccounts');
  const cancellation = useWrite(cancelOrder, { refreshes: ['orders', 'money', 'alerts'] });
  const [isAsking, setIsAsking] = useState(false);
  const obstacle = whyNoCancel({ ...order, paid: paidWithQueued(order, queued) });
  if (!mayCancel || order.cancelledAt || order.sampleStatus !== 'awaiting') return null;

  const refund =
    order.prepaid === ZERO
      ? ''
      : ` The network refunds the ${formatRupees(order.prepaid)} prepaid.`;
  return (
    <>
      <Button
        variant="link"
        icon="close-circle-outline"
        label="Cancel order"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ReasonDialog
          title={`Cancel ${order.id}?`}
          message={`It leaves the worklists and dues, and the ledger takes back its ${formatRupees(order.amount)}.${refund}`}
          icon="close-circle-outline"
          actionLabel="Cancel order"
          cancelLabel="Keep it"
          done={`${order.id} cancelled`}
          obstacle={obstacle?.message}
          send={(reason) => cancellation.send({ params: { id: order.id }, body: { reason } })}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
