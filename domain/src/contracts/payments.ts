import { z } from 'zod';
import { chequeStatuses } from '../payments/cheques';
import { methods, totalOf } from '../payments/methods';
import { unappliedOutcomes } from '../payments/unapplied';
import { endpoint } from './endpoint';
import {
  amountOut,
  dayOut,
  idIn,
  idParams,
  instantIn,
  instantOut,
  noteIn,
  pageOf,
  pageQuery,
  textIn,
} from './fields';
import { bySignedLink, linkSchema } from './media';
import { checkTender, paymentAmountIn, tenderFields, tenderIn } from './tender';

export const MAX_COLLECTION_ORDERS = 20;
export const MAX_COLLECTION_TENDERS = 8;
export const MAX_MONEY_NOTE = 300;

export const reasonBody = z.object({ reason: textIn(MAX_MONEY_NOTE, 'Give a reason.') });

export const tallySchema = z.object({ count: z.number().int(), amount: amountOut });

export const byMethodSchema = z.object({
  cash: amountOut,
  upi: amountOut,
  card: amountOut,
  cheque: amountOut,
});

export const namedOrderSchema = z.object({ orderId: z.string(), patientName: z.string() });
export type NamedOrder = z.infer<typeof namedOrderSchema>;

const instrumentOut = {
  method: z.enum(methods),
  reference: z.string().nullable(),
  cardLast4: z.string().nullable(),
  chequeNo: z.string().nullable(),
  chequeDate: dayOut.nullable(),
};

export const paymentSchema = z
  .object({
    id: z.string(),
    orderId: z.string(),
    amount: amountOut.describe('Negative on a reversal'),
    ...instrumentOut,
    chequeStatus: z.enum(chequeStatuses).nullable(),
    receiptNo: z.string().describe('A reversal carries the number of the payment it reverses'),
    recordedBy: z.string().describe('A staff id'),
    recordedByName: z.string(),
    sentByName: z.string().nullable().describe('The owner who sent it from a shared phone'),
    recordedAt: instantOut.describe('When it reached the server'),
    takenAt: instantOut.describe('When the money changed hands'),
    reverses: z.string().nullable().describe('On a reversal, the id of the payment it takes back'),
    reason: z.string().nullable(),
    reversed: z.boolean().describe('Whether a later entry takes this one back'),
  })
  .meta({ id: 'Payment' });
export type Payment = z.infer<typeof paymentSchema>;

export const receiptSchema = z
  .object({
    receiptNo: z.string(),
    total: amountOut.describe('As first issued, before any reversal'),
    change: amountOut,
    orders: z.array(
      namedOrderSchema.extend({
        amount: amountOut,
        balanceLeft: amountOut.describe(
          'Just after this collection, plus any of it since reversed',
        ),
      }),
    ),
    payments: z.array(paymentSchema).describe('One for each order and method, then any reversals'),
  })
  .meta({ id: 'Receipt' });
export type Receipt = z.infer<typeof receiptSchema>;

const warnings = z.array(z.string()).describe('Unusual or already used references');
const takenAt = instantIn.optional().describe('When the money was taken, if it was queued');

export const recordPayment = endpoint({
  method: 'post',
  path: '/payments',
  summary: 'Record one payment against one order',
  access: 'collectDues',
  body: tenderFields.extend({ orderId: idIn, takenAt }).superRefine(checkTender),
  response: paymentSchema.extend({ warnings }),
});

const collectionFields = z.object({
  orders: z
    .array(z.object({ orderId: idIn, amount: paymentAmountIn }))
    .min(1, 'Name at least one order.')
    .max(MAX_COLLECTION_ORDERS, `One receipt covers at most ${MAX_COLLECTION_ORDERS} orders.`)
    .refine(
      (orders) => new Set(orders.map((order) => order.orderId)).size === orders.length,
      'Name each order once.',
    )
    .describe('What each order is paid'),
  tenders: z
    .array(tenderIn)
    .min(1, 'Name at least one method.')
    .max(MAX_COLLECTION_TENDERS, `One receipt covers at most ${MAX_COLLECTION_TENDERS} methods.`),
  takenAt,
});
export type Collection = z.output<typeof collectionFields>;

export const recordCollection = endpoint({
  method: 'post',
  path: '/collections',
  summary: 'Record several methods against several orders, all or nothing, under one receipt',
  access: 'collectDues',
  body: collectionFields.refine(({ orders, tenders }) => totalOf(orders) === totalOf(tenders), {
    path: ['tenders'],
    message: 'The methods must add up to what the orders are paid.',
  }),
  response: receiptSchema.extend({ warnings }),
});

export const reversePayment = endpoint({
  method: 'post',
  path: '/payments/{id}/reverse',
  summary: 'Take a whole payment back with a reversing entry',
  access: 'correctAccounts',
  params: idParams,
  body: reasonBody,
  response: paymentSchema,
});

export const findReferenceUse = endpoint({
  method: 'post',
  path: '/payments/reference-use',
  summary: 'The receipt that already carries a reference, if any. Changes nothing',
  access: 'collectDues',
  body: tenderFields.pick({ method: true, reference: true, chequeNo: true }),
  response: z.object({ receiptNo: z.string().nullable() }),
});

export const getReceipt = endpoint({
  method: 'get',
  path: '/receipts/{id}',
  summary: 'A receipt, by its number',
  access: 'collectDues',
  params: idParams,
  response: receiptSchema,
});

export const getReceiptLink = endpoint({
  method: 'get',
  path: '/receipts/{id}/link',
  summary: 'A short-lived link to a receipt as a PDF',
  access: 'collectDues',
  params: idParams,
  response: linkSchema,
});

export const downloadReceipt = endpoint({
  ...bySignedLink,
  path: '/files/receipts/{labId}/{id}',
  summary: 'A receipt as a PDF',
  params: z.object({ labId: idIn, id: idIn }),
  file: 'application/pdf',
});

export const unappliedSchema = z
  .object({
    id: z.string(),
    amount: amountOut,
    remaining: amountOut.describe('What the owner has yet to settle'),
    ...instrumentOut,
    meantFor: z.array(namedOrderSchema),
    refusal: z.string().nullable().describe('Why it could not be applied'),
    collectorId: z.string(),
    collectorName: z.string(),
    sentByName: z.string().nullable(),
    takenAt: instantOut,
    settlements: z.array(
      z.object({
        outcome: z.enum(unappliedOutcomes),
        amount: amountOut,
        orderId: z.string().nullable(),
        receiptNo: z.string().nullable(),
        note: z.string().nullable(),
        settledByName: z.string(),
        settledAt: instantOut,
      }),
    ),
  })
  .meta({ id: 'UnappliedMoney' });
export type Unapplied = z.infer<typeof unappliedSchema>;

export const recordUnapplied = endpoint({
  method: 'post',
  path: '/unapplied',
  summary: 'Keep the money of a refused collection as "taken, not applied", one record a method',
  // Money already taken must be recorded even if its collector has since been given another role.
  access: 'seeWork',
  body: collectionFields.extend({ refusal: noteIn(1000).optional() }),
  response: z.object({ items: z.array(unappliedSchema) }),
});

export const listUnapplied = endpoint({
  method: 'get',
  path: '/unapplied',
  summary: 'Money taken and not applied, newest first',
  access: 'correctAccounts',
  query: pageQuery.extend({ status: z.enum(['open', 'settled']).default('open') }),
  response: pageOf(unappliedSchema),
});

export const settleUnapplied = endpoint({
  method: 'post',
  path: '/unapplied/{id}/settle',
  summary: 'Apply the money to an order, as far as its balance goes, or write off what remains',
  access: 'correctAccounts',
  params: idParams,
  body: z
    .object({
      outcome: z.enum(unappliedOutcomes).exclude(['bounced']),
      orderId: idIn.optional(),
      note: noteIn(MAX_MONEY_NOTE).optional(),
    })
    .refine(({ outcome, orderId }) => (outcome === 'applied') === (orderId !== undefined), {
      path: ['orderId'],
      message: 'Name an order when the money is applied, and only then.',
    }),
  response: unappliedSchema,
});
