import { z } from 'zod';
import { MAX_REPORT_BYTES, REPORT_TOO_LARGE } from '../reports/files';
import { endpoint } from './endpoint';
import { idIn, idParams, noteIn, textIn } from './fields';
import { bySignedLink, linkSchema } from './media';
import { orderSchema } from './orders';

export const MAX_REPORT_REASON = 300;

const version = z.coerce.number<number | string>().int().min(0).max(100_000);

const replacement = {
  reason: noteIn(MAX_REPORT_REASON).nullish().describe('Why, when it replaces a report'),
  after: version
    .optional()
    .describe('The newest version that the sender saw, or 0. Refused if there is a newer one'),
};
export type Replacement = z.output<z.ZodObject<typeof replacement>>;

export const uploadReport = endpoint({
  method: 'post',
  path: '/orders/{id}/report',
  summary: 'Uploads a PDF as the report, which finishes the order or replaces its report',
  access: 'runPipeline',
  params: idParams,
  upload: { maxBytes: MAX_REPORT_BYTES, tooLarge: REPORT_TOO_LARGE },
  body: z.object({
    ...replacement,
    confirm: noteIn(10)
      .pipe(z.stringbool())
      .optional()
      .describe('Send `true` to go on after `REPORT_MISMATCH`'),
  }),
  response: orderSchema,
});

export const previewReport = endpoint({
  method: 'get',
  path: '/orders/{id}/report/preview',
  summary: 'A short-lived link to the report that the caller would release, marked as a preview',
  access: 'runPipeline',
  params: idParams,
  response: linkSchema.extend({ basis: z.string().describe('Stands for the values previewed') }),
});

export const downloadPreview = endpoint({
  ...bySignedLink,
  path: '/files/previews/{labId}/{staffId}/{id}',
  summary: 'The preview that a link from `GET /orders/{id}/report/preview` leads to',
  params: z.object({ labId: idIn, staffId: idIn, id: idIn }),
  file: 'application/pdf',
});

export const generateReport = endpoint({
  method: 'post',
  path: '/orders/{id}/report/generate',
  summary: "Makes the report from the order's values and releases it, as an upload would",
  access: 'runPipeline',
  params: idParams,
  body: z.object({
    ...replacement,
    basis: noteIn(100).optional().describe('From the preview. Refused if the values have changed'),
  }),
  response: orderSchema,
});

export const withdrawReport = endpoint({
  method: 'post',
  path: '/orders/{id}/report/withdraw',
  summary: "Withdraws the order's newest report. Links to it stop working",
  access: 'runPipeline',
  params: idParams,
  body: z.object({ ...replacement, reason: textIn(MAX_REPORT_REASON, 'Give a reason.') }),
  response: orderSchema,
});

export const showReportStatus = endpoint({
  method: 'get',
  path: '/r/{code}',
  summary: "The page that a report's QR code opens. It says whether that version is current",
  access: 'public',
  params: z.object({ code: idIn }),
  file: 'text/html',
});
