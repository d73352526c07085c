import { bookingStatusLabels, type BookingStatus } from '@vialdesk/domain/bookings/terms';
import type { Booking } from '@vialdesk/domain/contracts/bookings';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Countdown } from './Countdown';

interface Props {
  booking: Booking;
  status: BookingStatus;
}

export function BookingBadge({ booking, status }: Props): ReactNode {
  if (status === 'pending') return <Countdown booking={booking} />;
  const label = bookingStatusLabels[status];
  return status === 'accepted' ? (
    <Badge tone="success" icon="checkmark" label={label} />
  ) : (
    <Badge icon="close" label={label} />
  );
}
