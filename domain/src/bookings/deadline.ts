import { addMinutes } from 'date-fns/addMinutes';
import type { Instant } from '../calendar';
import { alreadyHandled, Refusal } from '../refusal';
import type { BookingStatus } from './terms';

interface Answerable {
  status: BookingStatus;
  respondBy: Instant;
}

/** How long the inbox goes on showing an expired booking. */
export const EXPIRED_SHOWN_HOURS = 24;

export function respondByFor(createdAt: Instant, slaAcceptMinutes: number): Date {
  return addMinutes(createdAt, slaAcceptMinutes);
}

/** When two thirds of the time to answer are used up. */
export function reminderTime(booking: { createdAt: Instant; respondBy: Instant }): Date {
  const start = new Date(booking.createdAt).getTime();
  return new Date(start + ((new Date(booking.respondBy).getTime() - start) * 2) / 3);
}

/** A booking past its deadline is expired, whether or not it has been marked yet. */
export function statusAt({ status, respondBy }: Answerable, now: Instant): BookingStatus {
  return status === 'pending' && new Date(now) > new Date(respondBy) ? 'expired' : status;
}

export function whyNoAnswer(
  booking: Answerable & { respondedBy: string | null },
  now: Instant,
): Refusal | null {
  if (booking.respondedBy !== null) return alreadyHandled(booking.respondedBy);
  return statusAt(booking, now) === 'expired'
    ? new Refusal('BOOKING_EXPIRED', 'Booking expired')
    : null;
}
