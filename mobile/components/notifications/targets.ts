import type { TargetType } from '@vialdesk/domain/notifications/kinds';
import type { IconName } from '@/components/ui/Icon';
import type { Destination } from '@/types/navigation';

export const targets: Record<TargetType, { icon: IconName; at(id: string): Destination }> = {
  booking: { icon: 'calendar-outline', at: (id) => ['Booking', { id }] },
  order: { icon: 'flask-outline', at: (id) => ['Order', { id }] },
  alert: { icon: 'warning', at: (id) => ['Alert', { id }] },
  settlement: { icon: 'wallet-outline', at: () => ['Settlements'] },
  cheque: { icon: 'document-text-outline', at: () => ['Cheques', { status: 'bounced' }] },
  unapplied: { icon: 'cash-outline', at: () => ['Unapplied'] },
  handover: { icon: 'swap-horizontal-outline', at: () => ['Handovers'] },
  cash: { icon: 'cash-outline', at: () => ['Cash'] },
  disposal: { icon: 'trash-outline', at: (id) => ['Disposal', { id }] },
};

export function destinationOf(targetType: string, targetId: string): Destination {
  return targetType in targets ? targets[targetType as TargetType].at(targetId) : ['Notifications'];
}
