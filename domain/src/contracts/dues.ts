import { z } from 'zod';
import { ageBands } from '../payments/ageing';
import { endpoint } from './endpoint';
import { CSV, exportQuery } from './exports';
import { amountOut, dayOut, instantOut, pageOf, textIn } from './fields';
import { searchIn } from './orders';
import { MAX_COLLECTION_ORDERS, tallySchema } from './payments';

export const dueSchema = z
  .object({
    id: z.string().describe("The order's id"),
    orderId: z.string(),
    patientName: z.string(),
    date: dayOut.describe('The day the order was accepted'),
    ageDays: z.number().int(),
    amount: amountOut,
    paid: amountOut,
    balance: amountOut,
    cashPaid: amountOut,
    chequeBounced: z.boolean(),
    cancelledAt: instantOut.nullable(),
  })
  .meta({ id: 'Due' });
export type Due = z.infer<typeof dueSchema>;

const totalsSchema = tallySchema.extend({ bands: z.record(z.enum(ageBands), tallySchema) });
export type DuesTotals = z.infer<typeof totalsSchema>;

export const listDues = endpoint({
  method: 'get',
  path: '/dues',
  summary: 'Orders with a balance above zero. `from` and `to` are days of acceptance',
  access: 'collectDues',
  query: exportQuery.safeExtend({
    q: searchIn.optional(),
    band: z.enum(ageBands).optional(),
    sort: z.enum(['oldest', 'newest']).default('oldest'),
  }),
  response: pageOf(dueSchema).extend({
    totals: totalsSchema.nullable().describe('On the first page, unless `q` or `band` narrows it'),
  }),
  file: CSV,
});
export type DuesQuery = z.output<typeof listDues.query>;
export type DuesPage = z.infer<typeof listDues.response>;

export const getBalances = endpoint({
  method: 'get',
  path: '/balances',
  summary: 'What some orders owe, whether or not anything is due',
  access: 'collectDues',
  query: z.object({
    orderIds: textIn(2000)
      .describe(`Up to ${MAX_COLLECTION_ORDERS} order IDs, joined by commas`)
      .transform((text) => text.split(','))
      .pipe(z.array(z.string()).max(MAX_COLLECTION_ORDERS)),
  }),
  response: z.object({ items: z.array(dueSchema) }),
});
