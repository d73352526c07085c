import type { ReactNode } from 'react';
import { BookingCard } from '@/components/bookings/BookingCard';
import { BookingFacts } from '@/components/bookings/BookingFacts';
import { Screen } from '@/components/shell/Screen';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Loadable } from '@/components/ui/Loadable';
import { useBooking } from '@/hooks/useBookings';
import { useNav } from '@/hooks/useNav';

export function BookingScreen({ id }: { id: string }): ReactNode {
  const source = useBooking(id);
  const nav = useNav();
  const orderId = source.data?.orderId;
  const footer = orderId ? (
    <ActionBar>
      <Button label={`Open ${orderId}`} onPress={() => nav.open('Order', { id: orderId })} />
    </ActionBar>
  ) : null;

  return (
    <Screen footer={footer} onRefresh={source.refetch}>
      <Loadable source={source}>
        {(booking) => (
          <>
            <BookingCard booking={booking} queued={source.queued} />
            <BookingFacts booking={booking} />
          </>
        )}
      </Loadable>
    </Screen>
  );
}
