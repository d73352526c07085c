import { reminderTime } from '@vialdesk/domain/bookings/deadline';
import type { Booking } from '@vialdesk/domain/contracts/bookings';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { useNow } from '@/hooks/useClock';
import { formatCountdown } from '@/utils/time';

export function Countdown({ booking }: { booking: Booking }): ReactNode {
  const now = useNow();
  const isExpiring = now >= reminderTime(booking).getTime();
  return (
    <Badge
      tone={isExpiring ? 'warning' : 'neutral'}
      icon={isExpiring ? 'alarm' : 'timer-outline'}
      label={formatCountdown(Date.parse(booking.respondBy) - now)}
    />
  );
}
