import { createHmac, timingSafeEqual } from 'node:crypto';
import { Readable } from 'node:stream';
import {
  pathTo,
  type Endpoint,
  type Received,
  type Sent,
} from '@vialdesk/domain/contracts/endpoint';
import type { bySignedLink, Link } from '@vialdesk/domain/contracts/media';
import { Refusal } from '@vialdesk/domain/refusal';
import { addMinutes } from 'date-fns/addMinutes';
import { getMimeType } from 'hono/utils/mime';
import type { Deps } from '../deps';
import type { Api } from '../http/api';
import type { StoredFile } from './store';

type Linked = Endpoint & typeof bySignedLink;
type Params<T> = T extends { params: infer P } ? P : never;

/** The name's extension gives the media type. It goes in a header, so keep patients out of it. */
export interface Download {
  name: string;
  content: Uint8Array | StoredFile;
}

const LINK_MINUTES = 10;

/** Any other kind of file could be a page, and must not run on our origin. */
const SHOWN_INLINE = /\.(pdf|jpe?g|png|webp)$/i;

function signatureOf({ settings }: Deps, path: string, expires: string): string {
  return createHmac('sha256', settings.TOKEN_SECRET)
    .update(`link ${path} ${expires}`)
    .digest('hex');
}

/** Whoever holds the link can use it, so check the caller's lab and role before making one. */
export function signLink<E extends Linked>(deps: Deps, endpoint: E, params: Params<Sent<E>>): Link {
  const path = pathTo(endpoint, params);
  const expiresAt = addMinutes(deps.clock(), LINK_MINUTES);
  const expires = String(expiresAt.getTime());
  const query = new URLSearchParams({ expires, signature: signatureOf(deps, path, expires) });
  return { url: `${deps.settings.PUBLIC_URL}${path}?${query}`, expiresAt: expiresAt.toISOString() };
}

function checkLink(deps: Deps, path: string, { query }: Received<Linked>): void {
  const given = Buffer.from(query.signature);
  const wanted = Buffer.from(signatureOf(deps, path, query.expires));
  if (given.length !== wanted.length || !timingSafeEqual(given, wanted)) {
    throw new Refusal('LINK_INVALID', 'This link is not valid.');
  }
  if (Number(query.expires) < deps.clock().getTime()) {
    throw new Refusal('LINK_INVALID', 'This link has expired. Open the file again for a new one.');
  }
}

function fileResponse({ name, content }: Download): Response {
  const inline = SHOWN_INLINE.test(name);
  const whole = content instanceof Uint8Array;
  return new Response((whole ? content : Readable.toWeb(content.stream)) as BodyInit, {
    headers: {
      'Content-Type': inline ? getMimeType(name.toLowerCase())! : 'application/octet-stream',
      'Content-Length': String(whole ? content.length : content.size),
      'Content-Disposition': `${inline ? 'inline' : 'attachment'}; filename="${name.replace(/[^\w.-]+/g, '-')}"`,
    },
  });
}

/** Adds the route that `signLink`'s links lead to. `find` runs only for a valid, unexpired link. */
export function serveLinked<E extends Linked>(
  api: Api,
  deps: Deps,
  endpoint: E,
  find: (params: Params<Received<E>>) => Promise<Download>,
): void {
  api.handle(endpoint, async (call) => {
    checkLink(deps, pathTo(endpoint, call.c.req.param()), call as never);
    const download = await find((call as unknown as { params: Params<Received<E>> }).params);
    // Nothing reads the body of a HEAD request's answer, so its file would stay open.
    const { content } = download;
    if ('stream' in content) call.c.env.outgoing.once('close', () => content.stream.destroy());
    return fileResponse(download);
  });
}
