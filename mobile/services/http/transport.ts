import { headerNames, pathTo, type Endpoint } from '@vialdesk/domain/contracts/endpoint';
import { errorBodySchema } from '@vialdesk/domain/refusal';
import { create, type AxiosProgressEvent } from 'axios';
import type { PickedFile } from '@/types/device';
import { parseJson } from '../storage';
import { createWatchdog } from '../timing';
import type { Connection } from './connection';
import { CallError, outageError, unreadableAnswer } from './errors';

export interface CallInput {
  params?: Record<string, unknown>;
  query?: unknown;
  body?: unknown;
}

export interface CallOptions {
  idempotencyKey?: string;
  /** The colleague whose queued item an owner is sending. */
  authorId?: string;
  file?: PickedFile;
  /** The share of the file that has been sent, from 0 to 1. */
  onProgress?(share: number): void;
  token?: string;
  asBytes?: boolean;
}

export interface Reply {
  status: number;
  data: string | ArrayBuffer;
}

/** Resolves only with a successful answer that came from our own server. */
export type Transport = (
  endpoint: Endpoint,
  input: CallInput,
  options?: CallOptions,
) => Promise<Reply>;

const TIMEOUT_MS = 15_000;
/** An upload counts as sent while its end still sits in the phone's buffers. */
const LAST_BYTES_MS = 45_000;

export function textOf({ data }: Reply): string {
  return typeof data === 'string'
    ? data
    : new TextDecoder('utf-8', { ignoreBOM: true }).decode(data);
}

function formOf(fields: unknown, file: PickedFile): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields ?? {})) {
    if (value != null) form.append(name, String(value));
  }
  form.append('file', file.part);
  return form;
}

export function failureOf(reply: Reply): CallError {
  const body = errorBodySchema.safeParse(parseJson(textOf(reply)));
  return body.data ? new CallError(body.data.error, reply.status) : unreadableAnswer(reply.status);
}

export function createTransport(baseURL: string, connection: Connection): Transport {
  const client = create({ baseURL, validateStatus: () => true });

  return async (endpoint, { params, query, body }, options = {}) => {
    const { file, token } = options;
    const sentAt = Date.now();
    const watchdog = createWatchdog(TIMEOUT_MS);
    const onUploadProgress = ({ progress }: AxiosProgressEvent): void => {
      watchdog.allow(progress === 1 ? LAST_BYTES_MS : TIMEOUT_MS);
      options.onProgress?.(progress ?? 0);
    };

    const reply = await client
      .request<Reply['data']>({
        method: endpoint.method,
        url: pathTo(endpoint, params),
        params: query,
        data: file ? formOf(body, file) : body,
        headers: {
          Authorization: token && `Bearer ${token}`,
          // False keeps axios from choosing one: only the platform knows a form's boundary.
          'Content-Type': !file && 'application/json',
          [headerNames.idempotencyKey]: options.idempotencyKey,
          [headerNames.author]: options.authorId,
        },
        responseType: options.asBytes ? 'arraybuffer' : 'text',
        signal: watchdog.signal,
        onUploadProgress: file && onUploadProgress,
        onDownloadProgress: () => watchdog.allow(TIMEOUT_MS),
      })
      .catch(() => {
        throw outageError(connection.lost(watchdog.signal.aborted ? 'TIMEOUT' : 'SERVER_DOWN'));
      })
      .finally(watchdog.stop);

    // Whatever lacks our header was written by something in between: a proxy or a Wi-Fi login page.
    const serverTime = Number(reply.headers[headerNames.serverTime.toLowerCase()]);
    if (!serverTime && reply.status === 413) {
      const message = 'This is too large for the network between you and the server.';
      throw new CallError({ code: 'TOO_LARGE', message });
    }
    if (!serverTime) {
      const isLoginPage = reply.status < 400 || reply.status === 511;
      throw outageError(connection.lost(isLoginPage ? 'WIFI_LOGIN' : 'SERVER_DOWN'));
    }
    // A server that cannot read its database leaves the lists as stale as one that is down.
    if (reply.status === 503 && endpoint.method === 'get') connection.lost('SERVER_DOWN');
    if (reply.status !== 503) connection.heard(serverTime, sentAt);
    if (reply.status >= 300) throw failureOf(reply);
    return reply;
  };
}
