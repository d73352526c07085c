import type { ReactNode } from 'react';
import type { OrderSummary } from '@vialdesk/domain/contracts/orders';
import { tatOf } from '@vialdesk/domain/pipeline/tat';
import { Badge } from '@/components/ui/Badge';
import { useNow } from '@/hooks/useClock';
import { formatWhen } from '@/utils/time';

/** The time left, or the slot of a sample that has yet to come. */
export function TatBadge({ order }: { order: OrderSummary }): ReactNode {
  const now = useNow(15_000);
  const tat = tatOf(order, now);
  if (order.doneAt || order.cancelledAt) return null;
  if (!tat) {
    const isExpected = order.sampleStatus === 'awaiting' && order.attempt === 1;
    return isExpected && <Badge icon="calendar-outline" label={formatWhen(order.slotStart, now)} />;
  }
  if (tat.state === 'running') return <Badge icon="time-outline" label={tat.label} />;
  return (
    <Badge
      tone="warning"
      icon={tat.state === 'late' ? 'alarm' : 'hourglass-outline'}
      label={tat.label}
    />
  );
}
