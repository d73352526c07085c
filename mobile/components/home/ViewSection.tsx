import type { OrderSummary } from '@vialdesk/domain/contracts/orders';
import { orderViewLabels, type OrderView } from '@vialdesk/domain/pipeline/terms';
import type { ReactNode } from 'react';
import { OrderRow } from '@/components/orders/OrderRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import type { HomeProps } from '@/hooks/useHome';
import { useNav } from '@/hooks/useNav';
import { useListed } from '@/hooks/useOrders';

interface Props extends HomeProps {
  view: OrderView;
  rows: OrderSummary[];
  title?: string;
  action?: 'step' | 'collect';
}

/** The first rows of a worklist, under a heading that opens the rest. */
export function ViewSection({ home, queued, view, rows, action, ...props }: Props): ReactNode {
  const nav = useNav();
  const orders = useListed(rows, queued);
  const title = props.title ?? orderViewLabels[view];
  const label = `All ${home.counts.views[view]}`;
  if (orders.length === 0) return null;

  return (
    <>
      <SectionHeading
        title={title}
        link={{
          label,
          'aria-label': `${label}: ${title}`,
          onPress: () => nav.open('Orders', { view }),
        }}
      />
      {orders.map((order) => (
        <OrderRow key={order.id} order={order} action={action} />
      ))}
    </>
  );
}
