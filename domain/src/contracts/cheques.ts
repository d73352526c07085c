import { z } from 'zod';
import { chequeMarks, chequeStatuses } from '../payments/cheques';
import { endpoint } from './endpoint';
import { amountOut, dayOut, idParams, instantOut, noteIn, pageOf, pageQuery } from './fields';
import { MAX_MONEY_NOTE, namedOrderSchema, tallySchema } from './payments';

export const chequeSchema = z
  .object({
    id: z.string(),
    chequeNo: z.string(),
    chequeDate: dayOut,
    reference: z.string(),
    amount: amountOut,
    standing: amountOut.describe('The part that has not been reversed'),
    status: z.enum(chequeStatuses),
    orders: z.array(namedOrderSchema),
    history: z.array(
      z.object({
        mark: z.enum(chequeMarks),
        at: instantOut,
        staffName: z.string(),
        note: z.string().nullable(),
      }),
    ),
  })
  .meta({ id: 'Cheque' });
export type Cheque = z.infer<typeof chequeSchema>;

export const listCheques = endpoint({
  method: 'get',
  path: '/cheques',
  summary: 'The cheque register: uncleared cheques earliest first, and the others latest first',
  access: 'collectDues',
  query: pageQuery.extend({ status: z.enum(chequeStatuses).default('to_deposit') }),
  response: pageOf(chequeSchema).extend({ totals: z.record(z.enum(chequeStatuses), tallySchema) }),
});
export type ChequesPage = z.infer<typeof listCheques.response>;

export const markCheque = endpoint({
  method: 'post',
  path: '/cheques/{id}/mark',
  summary: 'Mark a cheque deposited, cleared or bounced. A bounce is sent to the owners',
  access: 'collectDues',
  params: idParams,
  body: z.object({ mark: z.enum(chequeMarks), note: noteIn(MAX_MONEY_NOTE).optional() }),
  response: chequeSchema,
});

export const reverseCheque = endpoint({
  method: 'post',
  path: '/cheques/{id}/reverse',
  summary: 'Reverse every payment made with a bounced cheque, which reopens its dues',
  access: 'correctAccounts',
  params: idParams,
  response: chequeSchema,
});
