import type { ReactNode } from 'react';
import { BookingCard } from '@/components/bookings/BookingCard';
import { Row } from '@/components/ui/Row';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useCan } from '@/contexts/SessionContext';
import type { HomeProps } from '@/hooks/useHome';
import { useNav } from '@/hooks/useNav';

export function WaitingBookings({ home, queued }: HomeProps): ReactNode {
  const nav = useNav();
  const title = useCan('answerBookings') ? 'Bookings to answer' : 'Bookings waiting';
  const count = home.pendingBookings;
  if (count === 0) {
    return (
      <Row
        icon="calendar-outline"
        title="No bookings waiting"
        subtitle="New ones appear here with their countdown"
      />
    );
  }

  return (
    <>
      <SectionHeading
        title={title}
        link={{
          label: `All ${count}`,
          'aria-label': `All ${count}: ${title}`,
          onPress: () => nav.open('Bookings'),
        }}
      />
      {home.bookings.map((booking) => (
        <BookingCard
          key={booking.id}
          booking={booking}
          queued={queued}
          onPress={() => nav.open('Booking', { id: booking.id })}
        />
      ))}
    </>
  );
}
