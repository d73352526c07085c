import { reminderTime } from '@vialdesk/domain/bookings/deadline';
import type { Booking } from '@vialdesk/domain/contracts/bookings';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { useNow } from '@/hooks/useClock';
import { formatCountdown } from '@/utils/time';

interface Props {
  booking: Booking;
  /** Words before the time. */
  of?: string;
}

export function Countdown({ booking, of }: Props): ReactNode {
  const now = useNow();
  const isExpiring = now >= reminderTime(booking).getTime();
  const left = formatCountdown(Date.parse(booking.respondBy) - now);
  return (
    <Badge
      tone={isExpiring ? 'warning' : 'neutral'}
      icon={isExpiring ? 'alarm' : 'timer-outline'}
      label={of ? `${of} · ${left}` : left}
    />
  );
}
