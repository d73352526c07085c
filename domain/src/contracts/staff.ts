import { z } from 'zod';
import { roles } from '../permissions';
import { clearableEmailIn, clearableIn, clearablePhoneIn, personNameIn } from './contact-fields';
import { endpoint } from './endpoint';
import { idParams, pageOf, pageQuery } from './fields';

export const staffSchema = z
  .object({
    id: z.string(),
    labId: z.string(),
    authSubject: z.string(),
    name: z.string(),
    role: z.enum(roles),
    active: z.boolean(),
    pushToken: z.string().nullable(),
    email: z.string().nullable(),
    phone: z.string().nullable().meta({ example: '+919845000000' }),
    qualification: z.string().nullable(),
    registrationNo: z.string().nullable(),
  })
  .meta({ id: 'Staff' });
export type Staff = z.infer<typeof staffSchema>;

export const newStaffSchema = z.object({
  name: personNameIn,
  role: z.enum(roles, 'Choose a role.'),
  email: clearableEmailIn,
  phone: clearablePhoneIn,
  qualification: clearableIn(100),
  registrationNo: clearableIn(50),
});
export type NewStaff = z.output<typeof newStaffSchema>;

const staffEditSchema = newStaffSchema.extend({ active: z.boolean() }).partial();
export type StaffEdit = z.output<typeof staffEditSchema>;

export const listStaff = endpoint({
  method: 'get',
  path: '/staff',
  summary: "The lab's staff by name, the active ones first",
  access: 'manageLab',
  query: pageQuery,
  response: pageOf(staffSchema),
});

export const getStaff = endpoint({
  method: 'get',
  path: '/staff/{id}',
  summary: 'One staff member',
  access: 'manageLab',
  params: idParams,
  response: staffSchema,
});

export const addStaff = endpoint({
  method: 'post',
  path: '/staff',
  summary: 'Add a person and invite them. A phone alone will do where SMS is set up',
  access: 'manageLab',
  body: newStaffSchema,
  response: staffSchema,
});

export const updateStaff = endpoint({
  method: 'patch',
  path: '/staff/{id}',
  summary: 'Change, deactivate or reactivate a person. A lab always keeps one active owner',
  access: 'manageLab',
  params: idParams,
  body: staffEditSchema,
  response: staffSchema,
});
