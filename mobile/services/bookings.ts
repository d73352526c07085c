import { getBooking, listBookings, type Booking } from '@vialdesk/domain/contracts/bookings';
import type { Page } from '@vialdesk/domain/contracts/fields';
import {
  filling,
  pagedResource,
  resource,
  type PagedResource,
  type Resource,
} from './cache/resource';
import type { Item } from './outbox/item';

export function bookingResource(id: string): Resource<Booking> {
  return resource(getBooking, { params: { id } }, { topics: ['bookings'], id });
}

export const inboxResource: PagedResource<Page<Booking>> = pagedResource(
  listBookings,
  { query: {} },
  {
    topics: ['bookings'],
    fills: ({ items }) => items.map((booking) => filling(bookingResource(booking.id), booking)),
  },
);

export function queuedAnswer(id: string, queued: Item[]): Item | undefined {
  return queued.find(
    (item) => (item.kind === 'accept' || item.kind === 'reject') && item.input.params.id === id,
  );
}
