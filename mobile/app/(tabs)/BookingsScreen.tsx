import type { ReactNode } from 'react';
import { BookingCard } from '@/components/bookings/BookingCard';
import { Screen } from '@/components/shell/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { EndlessList } from '@/components/ui/EndlessList';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useInbox } from '@/hooks/useBookings';
import { useNav } from '@/hooks/useNav';

export function BookingsScreen(): ReactNode {
  const inbox = useInbox();
  const nav = useNav();

  return (
    <Screen scroll={false}>
      <EndlessList
        source={inbox}
        keyOf={(booking) => booking.id}
        renderItem={(booking, place) => (
          <>
            {inbox.items[place - 1]?.status !== booking.status && (
              <SectionHeading
                title={
                  booking.status === 'pending'
                    ? 'Least time left first'
                    : 'Missed in the last 24 hours'
                }
              />
            )}
            <BookingCard
              booking={booking}
              queued={inbox.queued}
              onPress={() => nav.open('Booking', { id: booking.id })}
            />
          </>
        )}
        empty={
          <EmptyState
            icon="calendar-outline"
            title="No bookings yet"
            hint="New bookings appear here as the network sends them. Accepted ones are in Orders."
          />
        }
      />
    </Screen>
  );
}
