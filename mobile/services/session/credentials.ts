import { refreshTokens, SIGNED_OUT_MESSAGE, type Tokens } from '@vialdesk/domain/contracts/auth';
import type { Api } from '../http/api';
import { asCallError, CallError } from '../http/errors';

/** One sign-in's tokens. Nothing made for one staff member can ever use another's. */
export interface Credentials {
  /** Runs a request, and runs it once more with a renewed token if the first has expired. */
  withToken<T>(request: (token: string) => Promise<T>): Promise<T>;
  /** Refuses every later request, and answers with the refresh token to revoke. */
  close(): string;
}

interface Events {
  renewed(tokens: Tokens): Promise<void>;
  renewedElsewhere(): Promise<Tokens | null>;
  /** The server no longer accepts this sign-in. */
  ended(notice: string): void;
  roleChanged(): void;
}

export function createCredentials(publicApi: Api, first: Tokens, on: Events): Credentials {
  let tokens = first;
  let renewal: Promise<void> | null = null;
  let isClosed = false;

  function currentToken(): string {
    if (isClosed)
      throw new CallError({ code: 'UNAUTHENTICATED', message: SIGNED_OUT_MESSAGE }, 401);
    return tokens.accessToken;
  }

  async function renew(): Promise<void> {
    try {
      const { refreshToken } = (await on.renewedElsewhere()) ?? tokens;
      const next = await publicApi.call(refreshTokens, { body: { refreshToken } });
      if (!isClosed) await on.renewed(next);
      tokens = next;
    } catch (error) {
      if (asCallError(error).status === 401 && !isClosed) on.ended(SIGNED_OUT_MESSAGE);
      throw error;
    } finally {
      renewal = null;
    }
  }

  async function attempt<T>(request: (token: string) => Promise<T>): Promise<T> {
    const token = currentToken();
    try {
      return await request(token);
    } catch (error) {
      if (asCallError(error).status !== 401) throw error;
      if (currentToken() === token) {
        renewal ??= renew();
        await renewal;
      }
      return request(currentToken());
    }
  }

  return {
    withToken: (request) =>
      attempt(request).catch((thrown: unknown) => {
        const error = asCallError(thrown);
        if (error.barsAccount && !isClosed) on.ended(error.message);
        if (error.code === 'ROLE_FORBIDDEN' && !isClosed) on.roleChanged();
        throw error;
      }),
    close() {
      isClosed = true;
      return tokens.refreshToken;
    },
  };
}
