import type { ReactNode } from 'react';
import type { Order } from '@vialdesk/domain/contracts/orders';
import { needsNewReport, statusLabel } from '@vialdesk/domain/pipeline/progress';
import { rejectionReasonLabels } from '@vialdesk/domain/pipeline/terms';
import { Banner } from '@/components/ui/Banner';
import { OpenPanics } from './OpenPanics';

export function OrderNotices({ order }: { order: Order }): ReactNode {
  const reasons = order.tubes.flatMap(({ status, reason }) =>
    status === 'rejected' && reason ? [rejectionReasonLabels[reason]] : [],
  );
  return (
    <>
      <OpenPanics order={order} />
      {order.cancelledAt ? (
        <Banner
          tone="error"
          icon="close-circle"
          title="This order was cancelled"
          message={order.cancelReason}
        />
      ) : (
        order.redraw.length > 0 && (
          <Banner
            tone="warning"
            icon="refresh"
            title={`Draw again: ${order.redraw.join(', ')}`}
            message={[...new Set(reasons)].join(', ')}
          />
        )
      )}
      {needsNewReport(order) && (
        <Banner
          tone="warning"
          title={statusLabel(order)}
          message="It cannot be shared until it is replaced."
        />
      )}
    </>
  );
}
