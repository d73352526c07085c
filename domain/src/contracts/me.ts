import { z } from 'zod';
import { passwordIn } from './auth';
import { clearableIn } from './contact-fields';
import { endpoint } from './endpoint';
import { labSchema } from './labs';
import { staffSchema } from './staff';

export const MIN_PASSWORD = 8;

export const meSchema = z.object({ staff: staffSchema, lab: labSchema }).meta({ id: 'Me' });
export type Me = z.infer<typeof meSchema>;

export const getMe = endpoint({
  method: 'get',
  path: '/me',
  summary: 'The signed-in staff member and their lab',
  access: 'seeWork',
  response: meSchema,
});

export const updateMe = endpoint({
  method: 'patch',
  path: '/me',
  summary: "Set or clear one's push token",
  access: 'seeWork',
  body: z.object({ pushToken: clearableIn(500) }),
  response: meSchema,
});

const passwordStateSchema = z.object({
  isSet: z.boolean(),
  needsCurrent: z.boolean().describe('False for a first password, and just after a code sign-in'),
});
export type PasswordState = z.infer<typeof passwordStateSchema>;

export const getPasswordState = endpoint({
  method: 'get',
  path: '/me/password',
  summary: 'Whether one has a password, and whether changing it takes the current one',
  access: 'seeWork',
  response: passwordStateSchema,
});

export const newPasswordSchema = z.object({
  password: passwordIn.min(MIN_PASSWORD, `Use at least ${MIN_PASSWORD} characters.`),
  currentPassword: passwordIn.optional(),
});
export type NewPassword = z.output<typeof newPasswordSchema>;

export const setPassword = endpoint({
  method: 'post',
  path: '/me/password',
  summary: "Set a password. Replacing one ends the account's other sign-ins",
  access: 'seeWork',
  body: newPasswordSchema,
});
