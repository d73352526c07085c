import type { ReactNode } from 'react';
import type { Order } from '@vialdesk/domain/contracts/orders';
import { isOpenPanic } from '@vialdesk/domain/pipeline/alerts';
import { alertsOf } from '@/services/queuedWork';
import { PanicBanner } from './PanicBanner';

export function OpenPanics({ order }: { order: Order }): ReactNode {
  return alertsOf(order)
    .filter(isOpenPanic)
    .map((alert) => <PanicBanner key={alert.id} alert={alert} />);
}
