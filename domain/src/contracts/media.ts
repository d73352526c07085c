import { z } from 'zod';
import { endpoint } from './endpoint';
import { instantOut, noteIn, textIn } from './fields';

export const linkSchema = z
  .object({ url: z.string().describe('Needs no token'), expiresAt: instantOut })
  .meta({ id: 'Link' });
export type Link = z.infer<typeof linkSchema>;

/** What every route that a signed link leads to has in common. */
export const bySignedLink = {
  method: 'get',
  access: 'public',
  query: z.object({ expires: noteIn(200).default(''), signature: noteIn(200).default('') }),
} as const;

export const linkPurposes = ['view', 'share', 'review'] as const;
export type LinkPurpose = (typeof linkPurposes)[number];

const key = textIn(200);

export const getMediaLink = endpoint({
  method: 'get',
  path: '/media/{key}',
  summary: "A short-lived link to one of the lab's reports or disposal photos",
  access: 'seeWork',
  params: z.object({ key }),
  query: z.object({
    purpose: z
      .enum(linkPurposes)
      .default('view')
      .describe(
        'For a report: `view` works until it is withdrawn, and `share` only while it is ' +
          'current. With `review`, a technician or owner can open a withdrawn one',
      ),
  }),
  response: linkSchema,
});

export const downloadMedia = endpoint({
  ...bySignedLink,
  path: '/files/media/{purpose}/{key}',
  summary: 'The report or photo that a link from `GET /media/{key}` leads to',
  params: z.object({ purpose: z.enum(linkPurposes), key }),
  file: 'application/octet-stream',
});
