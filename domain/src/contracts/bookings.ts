import { z } from 'zod';
import { readSex } from '../bookings/patient';
import { bookingStatuses, bookingTypes, declineReasons } from '../bookings/terms';
import { sampleStatuses, stages } from '../pipeline/terms';
import { MAX_NOTE, MAX_TESTS } from '../results/terms';
import { endpoint } from './endpoint';
import {
  amountIn,
  decimalIn,
  idIn,
  idParams,
  instantIn,
  instantOut,
  noteIn,
  pageOf,
  pageQuery,
  readWith,
  textIn,
} from './fields';
import { orNone, testIn } from './lab-tests';
import { orderSchema } from './orders';
import { visitFields } from './patient';

export const bookingSchema = z
  .object({
    id: z.string(),
    ...visitFields,
    createdAt: instantOut,
    respondBy: instantOut,
    status: z.enum(bookingStatuses),
    rejectReason: z.enum(declineReasons).nullable(),
    rejectNote: z.string().nullable(),
    respondedBy: z.string().nullable().describe("The staff member's name"),
    respondedAt: instantOut.nullable(),
    sentByName: z.string().nullable().describe('The owner who sent the answer from a shared phone'),
    orderId: z.string().nullable(),
  })
  .meta({ id: 'Booking' });
export type Booking = z.infer<typeof bookingSchema>;

const networkBookingSchema = z
  .object({
    ...bookingSchema.shape,
    stage: z.enum(stages).nullable().describe("The order's, once accepted"),
    sampleStatus: z.enum(sampleStatuses).nullable(),
    cancelledAt: instantOut.nullable(),
    reportUrl: z.string().nullable().describe('Short-lived, and only for a current report'),
  })
  .meta({ id: 'NetworkBooking' });
export type NetworkBooking = z.infer<typeof networkBookingSchema>;

const ageIn = decimalIn
  .transform(Number)
  .refine((age) => age >= 0 && age <= 150, 'Use an age from 0 to 150 years.');

export const putBooking = endpoint({
  method: 'put',
  path: '/network/bookings/{id}',
  summary: 'Send a booking to a lab, or change one that has not been answered',
  access: 'network',
  params: idParams,
  body: z.object({
    labId: idIn,
    type: z.enum(bookingTypes),
    patientName: textIn(200),
    patientPhoneMasked: noteIn(40),
    tests: z.array(testIn).min(1).max(MAX_TESTS),
    slotStart: instantIn,
    address: orNone(noteIn(1000)),
    amount: amountIn,
    createdAt: orNone(instantIn),
    prepaid: orNone(amountIn),
    patientRef: orNone(noteIn(100)),
    patientAge: orNone(ageIn),
    patientSex: orNone(noteIn(20).transform(readWith(readSex))),
    referrerName: orNone(noteIn(200)),
    callbackPhone: orNone(noteIn(40)),
  }),
  response: networkBookingSchema,
});
export type BookingOffer = z.output<typeof putBooking.body>;

export const getNetworkBooking = endpoint({
  method: 'get',
  path: '/network/bookings/{id}',
  summary: "A booking's status, its order's stage and a link to its current report",
  access: 'network',
  params: idParams,
  response: networkBookingSchema,
});

export const listBookings = endpoint({
  method: 'get',
  path: '/bookings',
  summary:
    'Bookings of one status. Without one, the inbox: pending bookings by deadline, then those ' +
    'that expired in the last 24 hours',
  access: 'seeWork',
  query: pageQuery.extend({ status: z.enum(bookingStatuses).optional() }),
  response: pageOf(bookingSchema),
});

export const getBooking = endpoint({
  method: 'get',
  path: '/bookings/{id}',
  summary: 'One booking',
  access: 'seeWork',
  params: idParams,
  response: bookingSchema,
});

export const acceptBooking = endpoint({
  method: 'post',
  path: '/bookings/{id}/accept',
  summary: 'Accept a booking, which makes its order. The first answer wins',
  access: 'answerBookings',
  params: idParams,
  response: orderSchema,
});

export const rejectBooking = endpoint({
  method: 'post',
  path: '/bookings/{id}/reject',
  summary: 'Reject a booking. The first answer wins',
  access: 'answerBookings',
  params: idParams,
  body: z.object({
    reason: z.enum(declineReasons, 'Choose a reason.'),
    note: noteIn(MAX_NOTE).nullish(),
  }),
  response: bookingSchema,
});
