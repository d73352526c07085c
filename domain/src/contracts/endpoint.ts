import type { z } from 'zod';
import type { Ability } from '../permissions';

/**
 * One HTTP route. The server's checks, the OpenAPI document and the app's typed calls are all
 * made from these.
 */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch';
  /** With parameters in braces: `/orders/{id}`. */
  path: string;
  summary: string;
  /** Anyone, the booking network's key, or staff with this ability. */
  access: 'public' | 'network' | Ability;
  /** Lets the booking network's key into a staff route. */
  alsoNetwork?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Makes the body multipart: `body`'s fields as text, beside one `file`. */
  upload?: { maxBytes: number; tooLarge: string };
  /** The JSON answer. A route with neither this nor `file` answers 204. */
  response?: z.ZodType;
  /** The media type of an answer that is not JSON. */
  file?: string;
}

export function endpoint<const E extends Endpoint>(definition: E): E {
  return definition;
}

/** The endpoint's path with its parameters filled in. */
export function pathTo({ path }: Endpoint, params: unknown): string {
  const values = params as Record<string, string>;
  return path.replace(/\{(\w+)\}/g, (_, name: string) => encodeURIComponent(values[name]!));
}

type Part = 'params' | 'query' | 'body';

/** What a caller gives. */
export type Sent<E extends Endpoint> = {
  [P in Part as E[P] extends z.ZodType ? P : never]: z.input<E[P]>;
};

/** What a route gets once it has been checked. */
export type Received<E extends Endpoint> = {
  [P in Part as E[P] extends z.ZodType ? P : never]: z.output<E[P]>;
};

export type Answer<E extends Endpoint> = E['response'] extends z.ZodType
  ? z.output<E['response']>
  : void;

export const headerNames = {
  idempotencyKey: 'Idempotency-Key',
  /** The id of the colleague whose queued item an owner is sending. */
  author: 'Vialdesk-Author',
  /** On every answer: the server's clock, in milliseconds since 1970. */
  serverTime: 'Vialdesk-Time',
} as const;
