import { z } from 'zod';
import { setUpSteps } from '../accounts/set-up';
import { alertSchema } from './alerts';
import { bookingSchema } from './bookings';
import { drawerSchema, moneyAttentionSchema } from './cash';
import { endpoint } from './endpoint';
import { dayOut } from './fields';
import { orderCountsSchema, orderSummarySchema } from './orders';
import { revenueSchema } from './revenue';

const orderList = z.array(orderSummarySchema);

const everyHome = z.object({
  day: dayOut,
  counts: orderCountsSchema,
  panics: z.array(alertSchema),
  late: orderList,
  bookings: z.array(bookingSchema),
  pendingBookings: z.number(),
});

const homeSchema = z
  .discriminatedUnion('role', [
    everyHome.extend({ role: z.literal('technician'), bench: orderList }),
    everyHome.extend({
      role: z.literal('frontdesk'),
      expected: orderList,
      recollect: orderList,
      drawer: drawerSchema,
    }),
    everyHome.extend({
      role: z.literal('owner'),
      revenue: revenueSchema,
      money: moneyAttentionSchema,
      failedPayouts: z.number(),
      pendingDisposals: z.number(),
      drawers: z.array(drawerSchema),
      setUp: z.record(z.enum(setUpSteps), z.boolean()).describe('Which steps are done'),
    }),
  ])
  .meta({ id: 'Home' });

export type Home = z.infer<typeof homeSchema>;
export type HomeOf<R extends Home['role']> = Extract<Home, { role: R }>;

export const getHome = endpoint({
  method: 'get',
  path: '/home',
  summary: "Everything on the caller's Home. Each list holds its most urgent rows only",
  access: 'seeWork',
  response: homeSchema,
});
