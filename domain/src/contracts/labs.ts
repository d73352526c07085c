import Big from 'big.js';
import { z } from 'zod';
import { readGstin, readStateCode } from '../accounts/gstin';
import { formatPhone, readPhone } from '../accounts/identifier';
import { readUpiId } from '../accounts/upi-id';
import {
  clearableEmailIn,
  clearableIn,
  clearablePhoneIn,
  emailIn,
  personNameIn,
} from './contact-fields';
import { endpoint } from './endpoint';
import { decimalIn, idParams, instantOut, readWith, textIn } from './fields';

export const labSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    gstin: z.string(),
    stateCode: z.string(),
    verified: z.boolean(),
    verifiedAt: instantOut.nullable(),
    slaAcceptMinutes: z.number(),
    commissionPct: z.string().meta({ description: 'A fraction: 0.10 is 10%', example: '0.10' }),
    address: z.string().nullable(),
    phone: z.string().nullable().meta({ example: '+91 80 4123 4567' }),
    email: z.string().nullable(),
    upiId: z.string().nullable(),
  })
  .meta({ id: 'Lab' });
export type Lab = z.infer<typeof labSchema>;

const SLA = 'Use a whole number of minutes from 1 to 1440.';

const networkLabSchema = z
  .object({
    name: textIn(150),
    gstin: textIn(40).transform(readWith(readGstin)),
    stateCode: z
      .union(
        [z.string().max(10), z.int().min(0).max(99)],
        'Use the two-digit GST state code, such as 29.',
      )
      .transform(readWith(readStateCode)),
    commissionPct: decimalIn.pipe(
      z
        .string()
        .refine(
          (rate) => Big(rate).gte(0) && Big(rate).lte(1),
          'Use a fraction from 0 to 1: 0.10 is 10%.',
        ),
    ),
    slaAcceptMinutes: decimalIn
      .transform(Number)
      .pipe(z.int(SLA).min(1, SLA).max(1440, SLA))
      .nullish(),
    verified: z.boolean().nullish(),
    owner: z
      .object({ name: personNameIn, email: emailIn, phone: clearablePhoneIn })
      .nullish()
      .describe('Needed when the lab is created, and ignored after that'),
  })
  .refine((lab) => lab.gstin.startsWith(lab.stateCode), {
    path: ['gstin'],
    message: 'A GSTIN starts with the code of its state, and this one does not match stateCode.',
    when: ({ issues }) => issues.length === 0,
  });
export type NetworkLab = z.output<typeof networkLabSchema>;

export const putLab = endpoint({
  method: 'put',
  path: '/network/labs/{id}',
  summary: 'Create a lab with its first owner, or update it. Optional fields left out are kept',
  access: 'network',
  params: idParams,
  body: networkLabSchema,
  response: labSchema,
});

export const labDetailsSchema = z.object({
  address: clearableIn(300),
  // Only ever printed, so it is kept the way it reads best.
  phone: clearableIn(40, (typed) => {
    const phone = readPhone(typed);
    return phone.ok ? { ok: true, value: formatPhone(phone.value) } : phone;
  }),
  email: clearableEmailIn,
  upiId: clearableIn(100, readUpiId),
});
export type LabDetails = z.output<typeof labDetailsSchema>;

export const updateLab = endpoint({
  method: 'patch',
  path: '/lab',
  summary: "Change the lab's letterhead or UPI ID",
  access: 'manageLab',
  body: labDetailsSchema,
  response: labSchema,
});
