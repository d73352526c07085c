import { z } from 'zod';
import { entryKinds } from '../money/earnings';
import { endpoint, type Answer } from './endpoint';
import { CSV, exportQuery } from './exports';
import { amountOut, dayOut, pageOf } from './fields';

const taxes = { taxable: amountOut, cgst: amountOut, sgst: amountOut, igst: amountOut };
const earnings = { gross: amountOut, commission: amountOut, ...taxes, net: amountOut };

const ledgerEntrySchema = z
  .object({
    id: z.string(),
    orderId: z.string(),
    date: dayOut,
    ...earnings,
    kind: z.enum(entryKinds).describe("A cancellation is the opposite of its order's entry"),
    patientName: z.string(),
  })
  .meta({ id: 'LedgerEntry' });
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

const ledgerTotalsSchema = z.object({ entries: z.int(), ...earnings }).meta({ id: 'LedgerTotals' });
export type LedgerTotals = z.infer<typeof ledgerTotalsSchema>;

const totals = ledgerTotalsSchema.optional().describe('Of the whole range, on the first page');

const gstMonthSchema = z
  .object({ month: z.string().meta({ example: '2027-01' }), ...taxes })
  .meta({ id: 'GstMonth' });
export type GstMonth = z.infer<typeof gstMonthSchema>;

export const listLedger = endpoint({
  method: 'get',
  path: '/ledger',
  summary: "The lab's earnings on each order, newest first",
  access: 'seeAccounts',
  query: exportQuery,
  response: pageOf(ledgerEntrySchema).extend({ totals }),
  file: CSV,
});
export type LedgerPage = Answer<typeof listLedger>;

export const listGst = endpoint({
  method: 'get',
  path: '/gst',
  summary: "GST on the network's commission for each month that has entries, newest first",
  access: 'seeAccounts',
  query: exportQuery,
  response: pageOf(gstMonthSchema).extend({ totals }),
  file: CSV,
});
export type GstPage = Answer<typeof listGst>;
