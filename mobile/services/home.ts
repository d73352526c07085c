import type { Answer } from '@vialdesk/domain/contracts/endpoint';
import { getHome, type Home } from '@vialdesk/domain/contracts/home';
import { getLabQuality } from '@vialdesk/domain/contracts/quality';
import { bookingResource } from './bookings';
import { filling, resource, type Resource } from './cache/resource';

export const homeResource: Resource<Home> = resource(
  getHome,
  {},
  {
    topics: ['bookings', 'orders', 'alerts', 'money', 'disposals', 'staff', 'lab'],
    fills: (home) => home.bookings.map((booking) => filling(bookingResource(booking.id), booking)),
  },
);

export const qualityResource: Resource<Answer<typeof getLabQuality>> = resource(
  getLabQuality,
  {},
  { topics: ['orders', 'alerts'] },
);
