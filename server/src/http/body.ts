import type { IncomingMessage } from 'node:http';
import { finished } from 'node:stream/promises';
import type { Endpoint } from '@vialdesk/domain/contracts/endpoint';
import { invalid, Refusal } from '@vialdesk/domain/refusal';
import busboy from 'busboy';
import getRawBody, { type RawBodyError } from 'raw-body';

export interface UploadedFile {
  name: string;
  bytes: Buffer;
}

export interface SentBody {
  fields: unknown;
  /** The fields before any rule has read them, as JSON without its spacing. */
  asSent: string;
  file?: UploadedFile;
}

const MAX_JSON_BYTES = 512 * 1024;
const MULTIPART_OVERHEAD_BYTES = 64 * 1024;
const MAX_PARTS = 50;
const utf8 = new TextDecoder('utf-8', { fatal: true });

function readBytes(incoming: IncomingMessage, limit: number, tooLarge: string): Promise<Buffer> {
  const length = incoming.headers['content-length'];
  return getRawBody(incoming, { length, limit }).catch((error: RawBodyError) => {
    // The rest is thrown away as it comes, so that the sender gets to hear the refusal.
    incoming.resume();
    throw error.status === 413
      ? new Refusal('TOO_LARGE', tooLarge)
      : invalid('body', 'The request was cut short. Send it again.');
  });
}

export async function readJson(incoming: IncomingMessage): Promise<SentBody> {
  const bytes = await readBytes(incoming, MAX_JSON_BYTES, 'The request is larger than 512 KB.');
  try {
    const fields: unknown = JSON.parse(utf8.decode(bytes) || '{}') ?? {};
    return { fields, asSent: JSON.stringify(fields) };
  } catch {
    throw invalid('body', 'The request body is not valid JSON in UTF-8.');
  }
}

// `Request.formData()` would hold several copies of the file.
export async function readUpload(
  incoming: IncomingMessage,
  { maxBytes, tooLarge }: NonNullable<Endpoint['upload']>,
): Promise<SentBody> {
  const whole = await readBytes(incoming, maxBytes + MULTIPART_OVERHEAD_BYTES, tooLarge);
  const texts = new Map<string, string>();
  const pieces: Buffer[] = [];
  const names: string[] = [];
  try {
    const { headers } = incoming;
    const form = busboy({ headers, defParamCharset: 'utf8', limits: { parts: MAX_PARTS } });
    form.on('field', (field, text) => text && texts.set(field, text));
    form.on('file', (field, content, { filename = '' }) => {
      // The form reports the same error.
      content.on('error', () => undefined).resume();
      if (field !== 'file') return;
      names.push(filename);
      content.on('data', (piece: Buffer) => pieces.push(piece));
    });
    await Promise.all([finished(form), form.end(whole)]);
  } catch {
    throw invalid('file', 'The upload arrived damaged. Send it again, as multipart form data.');
  }
  if (names.length !== 1) throw invalid('file', 'Attach one file, as the form field "file".');
  const bytes = pieces.length === 1 ? pieces[0]! : Buffer.concat(pieces);
  if (bytes.length > maxBytes) throw new Refusal('TOO_LARGE', tooLarge);
  const fields = Object.fromEntries(texts);
  return { fields, asSent: JSON.stringify(fields), file: { name: names[0]!, bytes } };
}
