import { z } from 'zod';
import { alertKinds, callOutcomes } from '../pipeline/terms';
import { MAX_NOTE } from '../results/terms';
import { endpoint } from './endpoint';
import { idParams, instantOut, noteIn, pageOf, pageQuery, textIn } from './fields';
import { orderAlertSchema } from './order-parts';
import { doneAtIn, orderSchema } from './orders';
import { patientFields } from './patient';

export const alertSchema = z
  .object({ ...orderAlertSchema.shape, ...patientFields, tatDueAt: instantOut.nullable() })
  .meta({ id: 'Alert' });
export type Alert = z.infer<typeof alertSchema>;

export const listAlerts = endpoint({
  method: 'get',
  path: '/alerts',
  summary: 'Open alerts: panic values, then turnaround breaches, each oldest first',
  access: 'seeWork',
  query: pageQuery.extend({ kind: z.enum(alertKinds).optional() }),
  response: pageOf(alertSchema),
});

export const getAlert = endpoint({
  method: 'get',
  path: '/alerts/{id}',
  summary: 'One alert, open or closed, with its calls',
  access: 'seeWork',
  params: idParams,
  response: alertSchema,
});

export const logCall = endpoint({
  method: 'post',
  path: '/orders/{id}/calls',
  summary:
    "Log a call about a parameter's panic value. Any outcome but `no_answer` closes its alert",
  access: 'runPipeline',
  params: idParams,
  body: z
    .object({
      paramKey: textIn(100),
      value: textIn(100)
        .optional()
        .describe("The value that was passed on. The alert's by default"),
      outcome: z.enum(callOutcomes, 'Choose what happened.'),
      whom: noteIn(200).optional(),
      readBack: z.boolean().optional(),
      note: noteIn(MAX_NOTE).optional(),
      doneAt: doneAtIn,
    })
    .refine((call) => call.outcome !== 'informed' || Boolean(call.whom), {
      path: ['whom'],
      message: 'Say who was informed.',
    }),
  response: orderSchema,
});
export type CallCommand = z.input<typeof logCall.body>;
