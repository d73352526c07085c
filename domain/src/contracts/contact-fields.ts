import type { z } from 'zod';
import { readEmail, readPhone } from '../accounts/identifier';
import type { Reading } from '../typing';
import { noteIn, readWith, textIn } from './fields';

export const MAX_EMAIL = 254;

type Clearable = z.ZodOptional<z.ZodType<string | null, string | null>>;

/** Text that is kept when left out, and cleared by null or a blank. */
export function clearableIn(
  max: number,
  read: (typed: string) => Reading<string> = (value) => ({ ok: true, value }),
): Clearable {
  return noteIn(max)
    .nullable()
    .transform((text, context) => (text ? readWith(read)(text, context) : null))
    .optional();
}

export const emailIn = textIn(MAX_EMAIL).transform(readWith(readEmail));
export const clearableEmailIn = clearableIn(MAX_EMAIL, readEmail);
export const clearablePhoneIn = clearableIn(40, readPhone);
export const personNameIn = textIn(100, 'Enter a name.').overwrite((name) =>
  name.replace(/\s+/g, ' '),
);
