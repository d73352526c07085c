import Big from 'big.js';
import { z } from 'zod';
import { readAmount } from '../money/amount';
import { readNumber, type Reading } from '../typing';

// Answers only describe their fields: the app parses thousands of them, so checks stay on input.
export const amountOut = z.string().meta({ example: '1200.00' });
export const instantOut = z.string().meta({ format: 'date-time' });
export const dayOut = z.string().meta({ format: 'date' });

/** Turns one of the domain's readers into a zod transform that reports the reader's message. */
export function readWith<T>(
  read: (typed: string) => Reading<T>,
): (input: string | number, context: z.RefinementCtx) => T {
  return (input, context) => {
    const reading = read(typeof input === 'number' ? Big(input).toFixed() : input);
    if (reading.ok) return reading.value;
    context.addIssue({ code: 'custom', message: reading.message });
    return z.NEVER;
  };
}

const typedNumber = z.union(
  [
    z.string().max(40, { error: 'Use at most 40 characters.', abort: true }),
    z.number().min(-1e15, { abort: true }).max(1e15, { abort: true }),
  ],
  'Enter a number.',
);

export const amountIn = typedNumber.transform(readWith(readAmount));
export const decimalIn = typedNumber.transform(readWith(readNumber));

const inThisCentury = (text: string): boolean => text.startsWith('20');
const CENTURY = 'Use a year from 2000 to 2099.';

export const dayIn = z.iso.date('Use a real date, as YYYY-MM-DD.').refine(inThisCentury, CENTURY);
export const instantIn = z.iso
  .datetime({ offset: true, error: 'Use an ISO 8601 time with its zone.' })
  .refine(inThisCentury, CENTURY)
  .transform((text) => new Date(text).toISOString());

// Control characters other than tab and line breaks, and halves of a surrogate pair.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f\ud800-\udfff]/u;

/** Trimmed text that may be empty. */
export function noteIn(max: number): z.ZodString {
  return z
    .string({ error: (issue) => (issue.input == null ? 'This is required.' : 'Must be text.') })
    .trim()
    .normalize()
    .max(max, `Use at most ${max} characters.`)
    .refine((text) => !UNSTORABLE.test(text), 'Remove the hidden control characters.');
}

/** Trimmed text that must say something. */
export function textIn(max: number, whenEmpty = 'This is required.'): z.ZodString {
  return noteIn(max).min(1, whenEmpty);
}

export const idIn = textIn(100);
export const idParams = z.object({ id: idIn });

export const MAX_PAGE = 200;

export const pageQuery = z.object({
  cursor: noteIn(500).optional(),
  limit: z.coerce.number<number | string>().int().min(1).max(MAX_PAGE).default(50),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

export function pageOf<T extends z.ZodType>(
  item: T,
): z.ZodObject<{ items: z.ZodArray<T>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
