import { z } from 'zod';
import {
  alertKinds,
  callOutcomes,
  eventKinds,
  rejectionReasons,
  tubeStatuses,
} from '../pipeline/terms';
import { flags } from '../results/terms';
import { instantOut } from './fields';

export const tubeSchema = z
  .object({
    number: z.number().describe('From 1, within the order'),
    specimen: z.string(),
    barcode: z.string(),
    testCodes: z.array(z.string()),
    status: z.enum(tubeStatuses),
    attempt: z.number().describe('Values from an earlier sample attempt than this are void'),
    reason: z.enum(rejectionReasons).nullable().describe('Why it was last rejected'),
  })
  .meta({ id: 'Tube' });
export type Tube = z.infer<typeof tubeSchema>;

const entrySchema = z
  .object({
    value: z.string().nullable().describe('As printed. Null when not performed'),
    flag: z.enum(flags).nullable(),
    ackNote: z.string().nullable(),
    notPerformed: z.string().nullable().describe('The reason, which the report prints'),
    enteredBy: z.string(),
    enteredByName: z.string(),
    sentByName: z.string().nullable(),
    enteredAt: instantOut,
  })
  .meta({ id: 'ResultEntry' });
export type ResultEntry = z.infer<typeof entrySchema>;

export const resultSchema = z
  .object({
    paramKey: z.string(),
    ...entrySchema.shape,
    rivals: z.array(entrySchema).describe("Colleagues' differing values, until someone picks one"),
  })
  .meta({ id: 'Result' });
export type Result = z.infer<typeof resultSchema>;

export const previousValueSchema = z
  .object({ paramKey: z.string(), value: z.string(), at: instantOut, orderId: z.string() })
  .meta({ id: 'PreviousValue' });
export type PreviousValue = z.infer<typeof previousValueSchema>;

const stampSchema = z.object({
  at: instantOut,
  staffId: z.string(),
  staffName: z.string(),
  sentByName: z.string().nullable().describe('The owner who sent it from a shared phone'),
});
/** Who did something, and when. */
export type Stamp = z.infer<typeof stampSchema>;

export const stepEventSchema = z
  .object({
    step: z.enum(eventKinds),
    ...stampSchema.shape,
    attempt: z.number(),
    reason: z.enum(rejectionReasons).nullable(),
    detail: z.string().nullable().describe('The tubes or values concerned'),
    note: z.string().nullable(),
  })
  .meta({ id: 'StepEvent' });
export type StepEvent = z.infer<typeof stepEventSchema>;

export const panicCallSchema = z
  .object({
    ...stampSchema.shape,
    outcome: z.enum(callOutcomes),
    whom: z.string().nullable(),
    readBack: z.boolean(),
    value: z.string().nullable().describe('The value at the time of the call'),
    note: z.string().nullable(),
  })
  .meta({ id: 'PanicCall' });
export type PanicCall = z.infer<typeof panicCallSchema>;

export const orderAlertSchema = z
  .object({
    id: z.string(),
    kind: z.enum(alertKinds),
    orderId: z.string(),
    createdAt: instantOut,
    resolvedAt: instantOut.nullable(),
    paramKey: z.string().nullable(),
    paramName: z.string().nullable(),
    value: z.string().nullable(),
    unit: z.string().nullable(),
    attempt: z.number(),
    raisedByName: z.string().nullable(),
    outcome: z.enum(callOutcomes).nullable(),
    calls: z.array(panicCallSchema),
  })
  .meta({ id: 'OrderAlert' });
export type OrderAlert = z.infer<typeof orderAlertSchema>;
