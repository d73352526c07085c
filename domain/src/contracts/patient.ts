import { z } from 'zod';
import { bookingTypes, sexes } from '../bookings/terms';
import { amountOut, instantOut } from './fields';
import { testSchema } from './lab-tests';

export const patientFields = {
  patientName: z.string(),
  patientAge: z.number().nullable().describe('In years'),
  patientSex: z.enum(sexes).nullable(),
};

/** What the network says of a visit. Accepting the booking freezes it on the order. */
export const visitFields = {
  ...patientFields,
  labId: z.string(),
  type: z.enum(bookingTypes),
  patientPhoneMasked: z.string(),
  patientRef: z.string().nullable(),
  referrerName: z.string().nullable(),
  callbackPhone: z.string().nullable(),
  tests: z.array(testSchema),
  slotStart: instantOut,
  address: z.string().nullable(),
  amount: amountOut,
  prepaid: amountOut,
};
