import { z } from 'zod';
import { readIdentifier } from '../accounts/identifier';
import { plainTyping } from '../typing';
import { clearablePhoneIn, emailIn, MAX_EMAIL } from './contact-fields';
import { endpoint } from './endpoint';
import { idParams, readWith, textIn } from './fields';

export const CODE_DIGITS = 6;
export const CODE_MINUTES = 5;
const MAX_PASSWORD = 200;

export const SIGNED_OUT_MESSAGE = 'Your session has expired. Sign in again.';
export const NOT_STAFF_MESSAGE = 'This account is not linked to a center.';
export const DEACTIVATED_MESSAGE = "This account has been deactivated. Ask your lab's owner.";

export const identifierIn = textIn(MAX_EMAIL, 'Enter your email or phone number.').transform(
  readWith(readIdentifier),
);

/** Normalised, so that the same password typed on another keyboard still matches. */
export const passwordIn = z
  .string('Enter your password.')
  .max(MAX_PASSWORD, `Use at most ${MAX_PASSWORD} characters.`)
  .normalize('NFKC');

const codeIn = z
  .string('Enter the six-digit code.')
  .max(40, 'Enter the six-digit code.')
  .overwrite((typed) => plainTyping(typed).replace(/[ -]/g, ''))
  .refine((code) => code.length === CODE_DIGITS && /^\d+$/.test(code), 'Enter the six-digit code.');

export const tokensSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: 'Tokens' });
export type Tokens = z.infer<typeof tokensSchema>;

const refreshBody = z.object({ refreshToken: textIn(1000) });

export const login = endpoint({
  method: 'post',
  path: '/auth/login',
  summary: 'Sign in with a password',
  access: 'public',
  body: z.object({ identifier: identifierIn, password: passwordIn.min(1, 'Enter your password.') }),
  response: tokensSchema,
});

export const requestCode = endpoint({
  method: 'post',
  path: '/auth/otp/request',
  summary: 'Send a sign-in code. The answer is the same whether or not the account exists',
  access: 'public',
  body: z.object({ identifier: identifierIn }),
  response: z.object({ message: z.string() }),
});

export const verifyCode = endpoint({
  method: 'post',
  path: '/auth/otp/verify',
  summary: 'Sign in with a code, which works once, for five minutes and five tries',
  access: 'public',
  body: z.object({ identifier: identifierIn, code: codeIn }),
  response: tokensSchema,
});

export const refreshTokens = endpoint({
  method: 'post',
  path: '/auth/refresh',
  summary:
    'Exchange a refresh token for new tokens. It can be sent again until its successor has ' +
    'been used; after that, sending it ends the sign-in',
  access: 'public',
  body: refreshBody,
  response: tokensSchema,
});

export const logout = endpoint({
  method: 'post',
  path: '/auth/logout',
  summary: 'End a sign-in and clear its push token',
  access: 'public',
  body: refreshBody,
});

export const putPartnerAccount = endpoint({
  method: 'put',
  path: '/network/accounts/{id}',
  summary:
    'Register a partner who works at no center, such as a phlebotomist, so that signing in ' +
    'tells them so',
  access: 'network',
  params: idParams,
  body: z.object({ email: emailIn, phone: clearablePhoneIn }),
  response: z.object({ id: z.string(), email: z.string(), phone: z.string().nullable() }),
});
