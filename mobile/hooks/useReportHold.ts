import type { Order } from '@vialdesk/domain/contracts/orders';
import { whyNoReport } from '@vialdesk/domain/pipeline/closing';
import { isPastQc } from '@vialdesk/domain/pipeline/progress';
import type { ComponentProps } from 'react';
import type { EmptyState } from '@/components/ui/EmptyState';
import { isMoney } from '@/services/outbox/item';
import { useIsOnline } from './useConnection';
import { useNav } from './useNav';
import { usePending } from './useOutbox';

/** Why no report can go out yet. It must not overtake the steps and values that it reports. */
export function useReportHold(
  order: Order,
  isBehind: boolean,
): ComponentProps<typeof EmptyState> | null {
  const { id } = order;
  const nav = useNav();
  const isOnline = useIsOnline();
  const unsent = usePending(id).filter((item) => !isMoney(item));
  const refusal = whyNoReport(order);

  if (!isOnline) {
    return {
      icon: 'cloud-offline-outline',
      title: 'Report upload needs a connection',
      hint: 'So does releasing one. Steps and values stay on this phone until you are back online.',
    };
  }
  // A step that a colleague took first changes nothing in the report. A refused value would.
  if (unsent.some(({ state, kind }) => state === 'refused' && (refusal || kind === 'results'))) {
    return {
      icon: 'alert-circle-outline',
      title: 'A change to this order was refused',
      hint: 'Deal with it before the report goes out.',
      action: { label: 'See what was refused', onPress: () => nav.open('SyncTray') },
    };
  }
  if (isBehind || unsent.some(({ state }) => state === 'waiting')) {
    return {
      icon: 'sync-outline',
      title: 'Saving this order’s steps and values',
      hint: 'The preview follows in a moment.',
    };
  }
  if (!refusal) return null;
  return {
    icon: 'flask-outline',
    title: 'Not ready for a report',
    hint: refusal.message,
    action: isPastQc(order)
      ? { label: 'Open results', onPress: () => nav.open('Results', { id }) }
      : { label: 'Open order', onPress: () => nav.backTo('Order', { id }) },
  };
}
