import type { Answer, Endpoint, Sent } from '@vialdesk/domain/contracts/endpoint';
import { parseJson } from '../storage';
import { unreadableAnswer } from './errors';
import { textOf, type CallInput, type CallOptions, type Transport } from './transport';

/** Typed calls to the server. Each rejects with a `CallError`. */
export interface Api {
  call<E extends Endpoint>(endpoint: E, input: Sent<E>, options?: CallOptions): Promise<Answer<E>>;
  /** A text file such as a CSV, with its byte-order mark. */
  fetchText<E extends Endpoint>(endpoint: E, input: Sent<E>): Promise<string>;
  /** The full address of a path on the server. */
  url(path: string): string;
}

export function createApi(apiUrl: string, send: Transport): Api {
  return {
    async call(endpoint, input, options) {
      const reply = await send(endpoint, input as CallInput, options);
      const parsed = endpoint.response?.safeParse(parseJson(textOf(reply)));
      if (parsed?.error) throw unreadableAnswer(reply.status);
      return parsed?.data as Answer<typeof endpoint>;
    },
    // As bytes, because reading a response as text drops the byte-order mark.
    fetchText: async (endpoint, input) =>
      textOf(await send(endpoint, input as CallInput, { asBytes: true })),
    url: (path) => `${apiUrl}${path}`,
  };
}
