import type { BookingStatus } from '@vialdesk/domain/bookings/terms';
import type { Booking } from '@vialdesk/domain/contracts/bookings';
import type { Page } from '@vialdesk/domain/contracts/fields';
import { bookingResource, inboxResource, queuedAnswer } from '@/services/bookings';
import { isPending, type Item } from '@/services/outbox/item';
import { useHasPassed } from './useClock';
import { usePagedResource, useResource, type Loaded, type LoadedPages } from './useResource';

export function useInbox(): LoadedPages<Page<Booking>> {
  return usePagedResource(inboxResource);
}

export function useBooking(id: string): Loaded<Booking> {
  return useResource(bookingResource(id));
}

interface Standing {
  status: BookingStatus;
  isUnsent: boolean;
}

/** A booking's status as this phone knows it: with a queued answer, and expiring on time. */
export function useStanding(booking: Booking, queued: Item[]): Standing {
  const isOverdue = useHasPassed(booking.respondBy);
  const answer = queuedAnswer(booking.id, queued);
  if (booking.status !== 'pending') return { status: booking.status, isUnsent: false };
  if (!answer) return { status: isOverdue ? 'expired' : 'pending', isUnsent: false };
  return {
    status: answer.kind === 'accept' ? 'accepted' : 'rejected',
    isUnsent: isPending(answer),
  };
}
