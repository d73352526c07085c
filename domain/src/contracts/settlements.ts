import { z } from 'zod';
import { settlementStatuses } from '../money/settlements';
import { endpoint } from './endpoint';
import { CSV, exportQuery } from './exports';
import {
  amountIn,
  amountOut,
  dayIn,
  dayOut,
  idIn,
  idParams,
  instantIn,
  instantOut,
  noteIn,
  pageOf,
} from './fields';

const status = z.enum(settlementStatuses);

const settlementSchema = z
  .object({
    id: z.string(),
    labId: z.string(),
    periodFrom: dayOut,
    periodTo: dayOut,
    amount: amountOut,
    status,
    bankRef: z.string().nullable(),
    paidAt: instantOut.nullable(),
  })
  .meta({ id: 'Settlement' });
export type Settlement = z.infer<typeof settlementSchema>;

export const listSettlements = endpoint({
  method: 'get',
  path: '/settlements',
  summary: "The network's payouts whose period touches the range, latest period first",
  access: 'seeAccounts',
  query: exportQuery.safeExtend({ status: status.optional() }),
  response: pageOf(settlementSchema),
  file: CSV,
});
export type SettlementsQuery = z.output<typeof listSettlements.query>;

export const putSettlement = endpoint({
  method: 'put',
  path: '/network/settlements/{id}',
  summary: "Posts or updates a payout. The lab's owners are notified of each change",
  access: 'network',
  params: idParams,
  body: z
    .object({
      labId: idIn,
      periodFrom: dayIn,
      periodTo: dayIn,
      amount: amountIn,
      status,
      bankRef: noteIn(100).nullish(),
      paidAt: instantIn.nullish(),
    })
    .refine(({ periodFrom, periodTo }) => periodFrom <= periodTo, {
      path: ['periodTo'],
      error: 'The period ends before it starts.',
    }),
  response: settlementSchema,
});
export type SettlementInput = z.output<typeof putSettlement.body>;
