import { z } from 'zod';
import {
  disposalCategories,
  disposalDecisions,
  disposalLimits as limits,
  disposalStatuses,
  MAX_PHOTO_BYTES,
  PHOTO_TOO_LARGE,
} from '../disposals/rules';
import { endpoint } from './endpoint';
import { decimalIn, idIn, idParams, instantOut, noteIn, pageOf, pageQuery, textIn } from './fields';

const category = z.enum(disposalCategories);
const status = z.enum(disposalStatuses);

const photoSchema = z.object({
  key: z.string(),
  addedBy: z.string().nullable().describe("The owner's name, or null for a photo from the field"),
});
export type DisposalPhoto = z.infer<typeof photoSchema>;

const disposalSchema = z
  .object({
    id: z.string(),
    labId: z.string(),
    requesterName: z.string(),
    item: z.string(),
    quantity: z.string().meta({ example: '2.5' }),
    unit: z.string(),
    category,
    reason: z.string(),
    photoKeys: z.array(z.string()).describe('For `GET /media/{key}`'),
    photos: z.array(photoSchema),
    status,
    decidedBy: z.string().nullable().describe("The owner's name"),
    decisionNote: z.string().nullable(),
    decidedAt: instantOut.nullable(),
    createdAt: instantOut,
  })
  .meta({ id: 'DisposalRequest' });
export type DisposalRequest = z.infer<typeof disposalSchema>;

export const putDisposal = endpoint({
  method: 'put',
  path: '/network/disposals/{id}',
  summary: 'Raises a disposal request, or updates one that is still pending',
  access: 'network',
  params: idParams,
  body: z.object({
    labId: idIn,
    requesterName: textIn(limits.requesterName),
    item: textIn(limits.item),
    quantity: decimalIn.refine(
      (quantity) => Number(quantity) > 0 && Number(quantity) <= limits.quantity,
      `Use a number above 0 and at most ${limits.quantity}.`,
    ),
    unit: textIn(limits.unit),
    category,
    reason: textIn(limits.reason),
  }),
  response: disposalSchema,
});
export type DisposalInput = z.output<typeof putDisposal.body>;

export const listDisposals = endpoint({
  method: 'get',
  path: '/disposals',
  summary: "The lab's disposal requests, newest first",
  access: 'seeDisposals',
  query: pageQuery.extend({ status: status.optional() }),
  response: pageOf(disposalSchema),
});
export type DisposalsQuery = z.output<typeof listDisposals.query>;

export const getDisposal = endpoint({
  method: 'get',
  path: '/disposals/{id}',
  summary: 'One disposal request',
  access: 'seeDisposals',
  params: idParams,
  response: disposalSchema,
});

export const decideDisposal = endpoint({
  method: 'post',
  path: '/disposals/{id}/decide',
  summary: 'Approves a request that has a photo, or rejects one with a note',
  access: 'decideDisposals',
  params: idParams,
  body: z
    .object({ decision: z.enum(disposalDecisions), note: noteIn(500).nullish() })
    .refine(({ decision, note }) => decision === 'approved' || Boolean(note), {
      path: ['note'],
      error: 'Write a note saying why the request is rejected.',
    }),
  response: disposalSchema,
});
export type DecisionInput = z.output<typeof decideDisposal.body>;

export const addDisposalPhoto = endpoint({
  method: 'post',
  path: '/disposals/{id}/photos',
  summary:
    'Adds a JPEG, PNG or WebP photo to a pending request, without its location data. ' +
    'The same photo sent again adds nothing',
  access: 'decideDisposals',
  alsoNetwork: true,
  params: idParams,
  upload: { maxBytes: MAX_PHOTO_BYTES, tooLarge: PHOTO_TOO_LARGE },
  response: disposalSchema,
});
