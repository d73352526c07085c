import { z } from 'zod';
import { endpoint } from './endpoint';
import { idIn, textIn } from './fields';
import { bySignedLink, linkSchema } from './media';

export const MAX_LABELLED = 200;
export const TOO_MANY_LABELS = `Print labels for at most ${MAX_LABELLED} orders at a time.`;

const orders = textIn(4000)
  .describe(`Up to ${MAX_LABELLED} order IDs, joined by commas`)
  .transform((list) => [...new Set(list.split(',').map((id) => id.trim()))])
  .refine((ids) => ids.length <= MAX_LABELLED, TOO_MANY_LABELS);

export const getLabelsLink = endpoint({
  method: 'get',
  path: '/labels',
  summary: "A short-lived link to some orders' tube labels",
  access: 'seeWork',
  query: z.object({ orders }),
  response: linkSchema,
});

export const downloadLabels = endpoint({
  ...bySignedLink,
  path: '/files/labels/{labId}/{orders}',
  summary: 'The labels that a link from `GET /labels` leads to: a 50 × 25 mm page for each tube',
  params: z.object({ labId: idIn, orders }),
  file: 'application/pdf',
});
