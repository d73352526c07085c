import type { HttpBindings } from '@hono/node-server';
import type { Endpoint } from '@vialdesk/domain/contracts/endpoint';
import { invalid } from '@vialdesk/domain/refusal';
import type { HonoRequest } from 'hono';
import type { z } from 'zod';
import { readJson, readUpload, type SentBody } from './body';

export interface Input extends Partial<Omit<SentBody, 'fields'>> {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

/** Parses a value, or refuses it with the first field at fault. */
export function checked<S extends z.ZodType>(schema: S, value: unknown, name: string): z.output<S> {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  const { path, message } = parsed.error.issues[0]!;
  const field = path.join('.') || name;
  throw invalid(field, `${field}: ${message}`);
}

export async function readInput(
  { req, env: { incoming } }: { req: HonoRequest; env: HttpBindings },
  { method, params, query, body, upload }: Endpoint,
): Promise<Input> {
  const sent =
    method === 'get' ? null : await (upload ? readUpload(incoming, upload) : readJson(incoming));
  // `?date=&stage=` means the same as leaving them out.
  const filled = Object.entries(req.query()).filter(([, value]) => value !== '');
  return {
    params: params && checked(params, req.param(), 'path'),
    query: query && checked(query, Object.fromEntries(filled), 'query'),
    body: body && checked(body, sent?.fields, 'body'),
    asSent: sent?.asSent,
    file: sent?.file,
  };
}
