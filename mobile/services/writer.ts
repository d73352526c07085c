import type { Answer, Endpoint, Sent } from '@vialdesk/domain/contracts/endpoint';
import type { Topic } from '@vialdesk/domain/contracts/live';
import type { Backend } from './backend';
import { asCallError, type CallError } from './http/errors';
import type { CallOptions } from './http/transport';
import { within } from './timing';

export type Written<T> = { ok: true; answer: T } | { ok: false; error: CallError };

type Options = Pick<CallOptions, 'file' | 'onProgress'> & { refreshes: readonly Topic[] };

type Writer = <E extends Endpoint>(
  endpoint: E,
  input: Sent<E>,
  options: Options,
) => Promise<Written<Answer<E>>>;

interface Attempt extends Pick<CallOptions, 'file' | 'idempotencyKey'> {
  underWay?: Promise<Written<unknown>>;
}

const REFRESH_MS = 2_000;

/** Until the server has said yes or no, sending the same thing again is the same write. */
export function createWriter({ session, publicApi, surroundings }: Backend): Writer {
  const unanswered = new Map<string, Attempt>();

  return <E extends Endpoint>(endpoint: E, input: Sent<E>, { refreshes, ...options }: Options) => {
    const { file } = options;
    const what = JSON.stringify([endpoint.path, input]);
    const earlier = unanswered.get(what);
    const attempt: Attempt =
      earlier && earlier.file === file ? earlier : { file, idempotencyKey: surroundings.newId() };
    unanswered.set(what, attempt);

    async function send(): Promise<Written<unknown>> {
      const { workspace } = session.getState();
      try {
        const { idempotencyKey } = attempt;
        const api = workspace?.api ?? publicApi;
        const answer = await api.call(endpoint, input, { ...options, idempotencyKey });
        if (workspace) await within(REFRESH_MS, workspace.refresh(refreshes));
        unanswered.delete(what);
        return { ok: true, answer };
      } catch (thrown) {
        const error = asCallError(thrown);
        if (error.isRefusal) unanswered.delete(what);
        return { ok: false, error };
      } finally {
        attempt.underWay = undefined;
      }
    }

    attempt.underWay ??= send();
    return attempt.underWay as Promise<Written<Answer<E>>>;
  };
}
