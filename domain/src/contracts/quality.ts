import { z } from 'zod';
import { rejectionReasons } from '../pipeline/terms';
import { endpoint } from './endpoint';
import { dayOut } from './fields';

export const qualityPeriods = [7, 30] as const;

const minutes = z.number().nullable();

const qualitySchema = z
  .object({
    days: z.number(),
    from: dayOut,
    to: dayOut,
    reports: z.number().describe('Orders whose first report went out in the period'),
    reportsOnTime: z.number(),
    medianTatMinutes: minutes.describe('From the last receipt of a sample to the first report'),
    samplesReceived: z.number(),
    samplesRejected: z.number(),
    rejections: z.array(z.object({ reason: z.enum(rejectionReasons), count: z.number() })),
    panics: z.number().describe('Panic alerts raised, less those closed as entry errors'),
    panicsInformed: z.number(),
    panicsOpen: z.number(),
    medianMinutesToInform: minutes,
    longestMinutesToInform: minutes,
  })
  .meta({ id: 'LabQuality' });
export type LabQuality = z.infer<typeof qualitySchema>;

export const getLabQuality = endpoint({
  method: 'get',
  path: '/quality',
  summary: "The lab's quality figures for the last 7 and 30 days, today included",
  access: 'seeAccounts',
  response: z.object({ periods: z.array(qualitySchema) }),
});
