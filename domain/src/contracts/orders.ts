import { z } from 'zod';
import { MIN_SEARCH } from '../pipeline/search';
import { orderViews, rejectionReasons, sampleStatuses, stages, steps } from '../pipeline/terms';
import { MAX_NOTE, MAX_PARAMS, MAX_TESTS, MAX_TEXT_VALUE } from '../results/terms';
import { endpoint } from './endpoint';
import {
  amountOut,
  dayIn,
  idParams,
  instantIn,
  instantOut,
  noteIn,
  pageOf,
  pageQuery,
  textIn,
} from './fields';
import {
  orderAlertSchema,
  previousValueSchema,
  resultSchema,
  stepEventSchema,
  tubeSchema,
} from './order-parts';
import { patientFields, visitFields } from './patient';
import { paymentSchema } from './payments';
import { reportVersionSchema } from './report-version';

export const orderSummarySchema = z
  .object({
    id: z.string().meta({ example: 'ORD-24081' }),
    bookingId: z.string(),
    labId: z.string(),
    ...patientFields,
    type: visitFields.type,
    testNames: z.array(z.string()),
    slotStart: instantOut,
    acceptedAt: instantOut,
    stage: z.enum(stages),
    sampleStatus: z.enum(sampleStatuses),
    attempt: z.number().describe('The sample attempt: 1, and one more after each rejection'),
    redraw: z.array(z.string()).describe('The specimens to collect again'),
    receivedAt: instantOut.nullable(),
    tatDueAt: instantOut.nullable(),
    doneAt: instantOut.nullable().describe('When its first report went out'),
    breached: z.boolean().describe('Its one turnaround alert has been raised'),
    hasOpenPanic: z.boolean(),
    reportKey: z.string().nullable(),
    reportUploadedAt: instantOut.nullable(),
    reportStatus: z.enum(['current', 'outdated', 'withdrawn']).nullable(),
    amount: amountOut,
    paid: amountOut,
    cancelledAt: instantOut.nullable(),
  })
  .meta({ id: 'OrderSummary' });
export type OrderSummary = z.infer<typeof orderSummarySchema>;

export const orderSchema = z
  .object({
    ...orderSummarySchema.shape,
    ...visitFields,
    cancelReason: z.string().nullable(),
    tubes: z.array(tubeSchema),
    results: z.array(resultSchema),
    previous: z.array(previousValueSchema).describe('From earlier orders with this `patientRef`'),
    history: z.array(stepEventSchema).describe('Oldest first'),
    alerts: z.array(orderAlertSchema).describe('Oldest first, closed ones included'),
    reports: z.array(reportVersionSchema).describe('Newest first'),
    payments: z.array(paymentSchema),
  })
  .meta({ id: 'Order' });
export type Order = z.infer<typeof orderSchema>;

export const searchIn = noteIn(200).min(MIN_SEARCH, `Type at least ${MIN_SEARCH} characters.`);

export const listOrders = endpoint({
  method: 'get',
  path: '/orders',
  summary: 'The orders of a day, of a named view, or found by a search',
  access: 'seeWork',
  query: pageQuery.extend({
    date: dayIn.optional().describe('Accepted on this day, or with a slot on it. Today by default'),
    stage: z.enum(stages).optional(),
    view: z.enum(orderViews).optional().describe('A worklist, in place of `date`'),
    q: searchIn.optional().describe("A patient's name, order ID or tube barcode, on any date"),
  }),
  response: pageOf(orderSummarySchema),
});
export type OrdersQuery = z.output<typeof listOrders.query>;

export const orderCountsSchema = z
  .object({
    stages: z.record(z.enum(stages), z.number()),
    views: z.record(z.enum(orderViews), z.number()),
  })
  .meta({ id: 'OrderCounts' });
export type OrderCounts = z.infer<typeof orderCountsSchema>;

export const getOrderCounts = endpoint({
  method: 'get',
  path: '/order-counts',
  summary: "How many orders each of a day's stages holds, and each named view",
  access: 'seeWork',
  query: z.object({ date: dayIn.optional() }),
  response: orderCountsSchema,
});

export const MAX_ORDERS_ASKED = 50;

export const listOpenOrders = endpoint({
  method: 'get',
  path: '/open-orders',
  summary: "The bench's orders in full, for a phone to keep for offline work",
  access: 'seeWork',
  query: pageQuery.extend({
    ids: textIn(2000)
      .describe(`Only these, of up to ${MAX_ORDERS_ASKED} order IDs joined by commas`)
      .transform((text) => text.split(','))
      .pipe(z.array(z.string()).max(MAX_ORDERS_ASKED))
      .optional(),
  }),
  response: pageOf(orderSchema),
});

export const getOrder = endpoint({
  method: 'get',
  path: '/orders/{id}',
  summary: 'One order in full',
  access: 'seeWork',
  params: idParams,
  response: orderSchema,
});

export const doneAtIn = instantIn.optional().describe('When it was done, if it waited in a queue');
const attemptIn = z
  .number()
  .int()
  .min(1)
  .max(1000)
  .optional()
  .describe('The sample attempt it is meant for');
const tubeNumber = z.number().int().min(1).max(MAX_TESTS);
const rejectionReason = z.enum(rejectionReasons, 'Choose a reason.');

export const takeStep = endpoint({
  method: 'post',
  path: '/orders/{id}/steps',
  summary: "Take an order's next step, reject its sample, or go on without a redraw",
  access: 'runPipeline',
  params: idParams,
  body: z.object({
    step: z.enum(steps),
    note: noteIn(MAX_NOTE).nullish().describe('Required for `no_redraw`: the report prints it'),
    reason: rejectionReason.nullish(),
    tubes: z
      .array(z.object({ number: tubeNumber, reason: rejectionReason.optional() }))
      .max(MAX_TESTS)
      .optional()
      .describe('The tubes to reject, the others having passed. All of them by default'),
    attempt: attemptIn,
    doneAt: doneAtIn,
  }),
  response: orderSchema,
});
export type StepCommand = z.input<typeof takeStep.body>;

const resultIn = z.object({
  paramKey: textIn(100),
  value: z
    .union([noteIn(MAX_TEXT_VALUE), z.number().min(-1e15).max(1e15)])
    .nullish()
    .describe('As typed. Blank clears it. Left out, the value stays and only the note is saved'),
  ackNote: noteIn(MAX_NOTE).nullish(),
  notPerformed: textIn(MAX_NOTE, 'Say why it was not performed.').nullish(),
  seen: z
    .array(noteIn(MAX_TEXT_VALUE).nullable())
    .max(50)
    .optional()
    .describe(
      "The values the sender saw on this row. A colleague's value that is not among them is kept " +
        'beside the new one. Without this the new value replaces it, and the history names both',
    ),
});
export type ResultInput = z.input<typeof resultIn>;

export const saveResults = endpoint({
  method: 'post',
  path: '/orders/{id}/results',
  summary: 'Save some or all values. A panic value raises its alert even if the write is refused',
  access: 'runPipeline',
  params: idParams,
  body: z.object({
    results: z.array(resultIn).max(MAX_PARAMS),
    reason: noteIn(MAX_NOTE).nullish().describe('Required to correct a value after QC'),
    alertOnly: z.boolean().optional().describe('Save nothing, and raise the panic alerts'),
    attempt: attemptIn,
    doneAt: doneAtIn,
  }),
  response: orderSchema,
});
export type ResultsCommand = z.input<typeof saveResults.body>;
