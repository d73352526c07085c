import Big from 'big.js';
import { z } from 'zod';
import { flags, MAX_PARAMS, paramKinds } from '../results/terms';
import { amountIn, amountOut, decimalIn, noteIn, textIn } from './fields';

const limit = z.string().nullable();

export const paramSchema = z
  .object({
    key: z.string(),
    name: z.string().describe('The key, where the network gave no name'),
    unit: z.string(),
    kind: z.enum(paramKinds),
    refLow: limit,
    refHigh: limit,
    critLow: limit,
    critHigh: limit,
    options: z.array(z.object({ value: z.string(), flag: z.enum(flags) })),
  })
  .meta({ id: 'Param' });
export type Param = z.infer<typeof paramSchema>;

export const testSchema = z
  .object({
    code: z.string(),
    name: z.string(),
    price: amountOut,
    tatHours: z.number(),
    specimen: z.string().nullable(),
    params: z.array(paramSchema),
  })
  .meta({ id: 'TestRef' });
export type TestRef = z.infer<typeof testSchema>;

/** Left out, null and blank all mean "none". */
export function orNone<T, I>(field: z.ZodType<T, I>): z.ZodDefault<z.ZodType<T | null, I | null>> {
  return z
    .preprocess(
      (given: I | null) => (typeof given === 'string' && !given.trim() ? null : given),
      field.nullable(),
    )
    .default(null);
}

const inOrder = (low: string | null, high: string | null): boolean =>
  low === null || high === null || Big(low).lte(high);

const optionIn = z.object({ value: textIn(100), flag: z.enum(flags).default('normal') });

const paramIn = z
  .object({
    key: textIn(100),
    name: orNone(noteIn(200)),
    unit: orNone(noteIn(50)),
    kind: orNone(z.enum(paramKinds)),
    refLow: orNone(decimalIn),
    refHigh: orNone(decimalIn),
    critLow: orNone(decimalIn),
    critHigh: orNone(decimalIn),
    options: orNone(z.array(optionIn).max(50)),
  })
  .transform((param): Param => ({
    ...param,
    name: param.name ?? param.key,
    unit: param.unit ?? '',
    kind: param.kind ?? (param.options?.length ? 'choice' : 'numeric'),
    options: param.options ?? [],
  }))
  .refine((param) => inOrder(param.refLow, param.refHigh), 'refLow is above refHigh.')
  .refine((param) => inOrder(param.critLow, param.critHigh), 'critLow is above critHigh.')
  .refine(
    (param) => param.kind !== 'choice' || param.options.length > 0,
    'A choice needs options.',
  );

export const testIn = z.object({
  code: textIn(100),
  name: textIn(200),
  price: amountIn,
  tatHours: decimalIn.transform(Number).pipe(z.number().min(0).max(8760)),
  specimen: orNone(noteIn(100)),
  params: z.array(paramIn).max(MAX_PARAMS).default([]),
});
