import type { Endpoint } from '@vialdesk/domain/contracts/endpoint';
import { invalid, Refusal } from '@vialdesk/domain/refusal';
import type { Context, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import type { z } from 'zod';

export interface UploadedFile {
  name: string;
  bytes: Buffer;
}

export interface Input {
  params?: unknown;
  query?: unknown;
  body?: unknown;
  file?: UploadedFile;
}

const MAX_JSON_BYTES = 512 * 1024;
const MULTIPART_OVERHEAD_BYTES = 64 * 1024;

export function limitBody({ upload }: Endpoint): MiddlewareHandler {
  return bodyLimit({
    maxSize: upload ? upload.maxBytes + MULTIPART_OVERHEAD_BYTES : MAX_JSON_BYTES,
    onError(c) {
      // The rest of a chunked body cannot be skipped, so its connection cannot be used again.
      if (c.req.header('transfer-encoding')) c.header('Connection', 'close');
      throw new Refusal('TOO_LARGE', upload?.tooLarge ?? 'The request is larger than 512 KB.');
    },
  });
}

/** Parses a value, or refuses it with the first field at fault. */
export function checked<S extends z.ZodType>(schema: S, value: unknown, name: string): z.output<S> {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  const { path, message } = parsed.error.issues[0]!;
  const field = path.join('.') || name;
  throw invalid(field, `${field}: ${message}`);
}

export async function jsonBody(c: Context): Promise<unknown> {
  try {
    return JSON.parse((await c.req.text()) || '{}');
  } catch {
    throw invalid('body', 'The request body is not valid JSON.');
  }
}

async function multipartBody(
  c: Context,
  upload: NonNullable<Endpoint['upload']>,
): Promise<{ fields: object; file: UploadedFile }> {
  const { file, ...fields } = await c.req.parseBody().catch(() => {
    throw invalid('file', 'The upload arrived damaged. Send it again.');
  });
  if (!(file instanceof File)) throw invalid('file', 'Attach the file as the form field "file".');
  if (file.size > upload.maxBytes) throw new Refusal('TOO_LARGE', upload.tooLarge);
  return { fields, file: { name: file.name, bytes: Buffer.from(await file.arrayBuffer()) } };
}

export async function readInput(c: Context, endpoint: Endpoint): Promise<Input> {
  const { params, query, body, upload } = endpoint;
  const form = upload && (await multipartBody(c, upload));
  // `?date=&stage=` means the same as leaving them out.
  const filled = Object.entries(c.req.query()).filter(([, value]) => value !== '');
  return {
    params: params && checked(params, c.req.param(), 'path'),
    query: query && checked(query, Object.fromEntries(filled), 'query'),
    body: body && checked(body, form ? form.fields : await jsonBody(c), 'body'),
    file: form?.file,
  };
}
