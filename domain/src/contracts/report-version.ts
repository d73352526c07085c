import { z } from 'zod';
import { reportSources, reportStatuses } from '../reports/versions';
import { instantOut } from './fields';

export const reportVersionSchema = z
  .object({
    version: z.number(),
    key: z.string().describe('Give this to `GET /media/{key}` for a link'),
    status: z.enum(reportStatuses),
    source: z.enum(reportSources),
    fileName: z.string(),
    size: z.number().describe('In bytes'),
    releasedAt: instantOut,
    releasedByName: z.string(),
    reason: z.string().nullable().describe('Why it replaced the version before'),
    notice: z.string().nullable().describe("What the check for the patient's name found"),
    withdrawnAt: instantOut.nullable(),
    withdrawnByName: z.string().nullable(),
    withdrawalReason: z.string().nullable(),
  })
  .meta({ id: 'ReportVersion' });

export type ReportVersion = z.infer<typeof reportVersionSchema>;
