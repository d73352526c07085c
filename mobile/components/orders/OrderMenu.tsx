import { useState, type ReactNode } from 'react';
import type { Order } from '@vialdesk/domain/contracts/orders';
import { canTake, isPastQc } from '@vialdesk/domain/pipeline/progress';
import { stepLabels } from '@vialdesk/domain/pipeline/terms';
import { isInLab } from '@vialdesk/domain/pipeline/tubes';
import { paramsOf, whyNoEntry } from '@vialdesk/domain/results/rows';
import { ActionMenu, type MenuItem } from '@/components/ui/ActionMenu';
import { useNav } from '@/hooks/useNav';
import { NoRedrawDialog } from './NoRedrawDialog';

/** What the bench can do with an order besides its next step. */
export function OrderMenu({ order }: { order: Order }): ReactNode {
  const { id } = order;
  const nav = useNav();
  const [isForgoing, setForgoing] = useState(false);
  const takesValues = [...paramsOf(order).keys()].some((key) => !whyNoEntry(order, key));
  const offers: (MenuItem | false)[] = [
    takesValues && {
      label: isPastQc(order) ? 'Correct a value' : 'Enter values',
      icon: 'create-outline',
      onPress: () => nav.open('Results', { id }),
    },
    order.reports.length > 0 && {
      label: 'Report versions',
      icon: 'documents-outline',
      onPress: () => nav.open('Report', { id }),
    },
    canTake(order, 'no_redraw') &&
      order.tubes.some(isInLab) && {
        label: stepLabels.no_redraw,
        icon: 'play-skip-forward-outline',
        onPress: () => setForgoing(true),
      },
    canTake(order, 'reject') && {
      label: stepLabels.reject,
      icon: 'close-circle-outline',
      danger: true,
      onPress: () => nav.open('QualityCheck', { id }),
    },
  ];

  return (
    <>
      <ActionMenu items={offers.filter((offer) => offer !== false)} />
      {isForgoing && <NoRedrawDialog order={order} onClose={() => setForgoing(false)} />}
    </>
  );
}
