import { z } from 'zod';
import { endpoint } from './endpoint';
import { idIn, instantOut, pageOf, pageQuery } from './fields';

export const auditFields = [
  'added',
  'active',
  'role',
  'name',
  'email',
  'phone',
  'qualification',
  'registrationNo',
  'address',
  'upiId',
] as const;
export type AuditField = (typeof auditFields)[number];

export const auditEntrySchema = z
  .object({
    id: z.string(),
    at: instantOut,
    byName: z.string(),
    staffId: z.string().nullable().describe("Who was changed, or null for the lab's details"),
    staffName: z.string().nullable(),
    field: z.enum(auditFields),
    before: z.string().nullable(),
    after: z.string().nullable(),
  })
  .meta({ id: 'AuditEntry' });
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const listAuditEntries = endpoint({
  method: 'get',
  path: '/lab/changes',
  summary: "Every change to the lab's staff, letterhead and UPI ID, newest first",
  access: 'manageLab',
  query: pageQuery.extend({ staffId: idIn.optional() }),
  response: pageOf(auditEntrySchema),
});
