import { z } from 'zod';
import { endpoint } from './endpoint';
import { CSV, exportQuery } from './exports';
import { amountOut, dayOut, pageOf } from './fields';
import { byMethodSchema } from './payments';

const takingsSchema = byMethodSchema.extend({
  total: amountOut,
  reversed: amountOut.describe('Reversals, already taken off the other figures'),
  notApplied: amountOut.describe('Money taken and not applied, less what was settled; included'),
});
export type Takings = z.infer<typeof takingsSchema>;

const personsTakingsSchema = takingsSchema.extend({ staffId: z.string(), staffName: z.string() });

const daysTakingsSchema = personsTakingsSchema.extend({ date: dayOut });
export type DaysTakings = z.infer<typeof daysTakingsSchema>;

export const listCollections = endpoint({
  method: 'get',
  path: '/collections',
  summary: 'Money taken at the desk by day, person and method, newest first',
  access: 'seeAccounts',
  query: exportQuery,
  response: pageOf(daysTakingsSchema).extend({
    totals: takingsSchema
      .extend({ people: z.array(personsTakingsSchema) })
      .nullable()
      .describe('Of the whole range, on the first page'),
  }),
  file: CSV,
});
export type CollectionsPage = z.infer<typeof listCollections.response>;
