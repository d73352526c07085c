import { logout, type Tokens } from '@vialdesk/domain/contracts/auth';
import type { Me } from '@vialdesk/domain/contracts/me';
import type { Api } from '../http/api';
import { asCallError } from '../http/errors';
import { readJson } from '../storage';
import type { Surroundings } from '../surroundings';
import { createTurns } from '../timing';

/** What lets the app open signed in, with no connection. */
interface Vault {
  read(): Promise<{ tokens: Tokens; me: Me } | null>;
  saveTokens(staffId: string, tokens: Tokens): Promise<void>;
  /** The tokens that a copy of this tab has renewed since this one stored its own. */
  renewedElsewhere(staffId: string): Promise<Tokens | null>;
  saveMe(me: Me): Promise<void>;
  forget(staffId: string): Promise<void>;
  /** Ends a sign-in on the server, now or at the next `finishRevoking` that gets through. */
  revoke(refreshToken: string): Promise<void>;
  finishRevoking(): Promise<void>;
}

type StoredTokens = Tokens & { staffId: string };

const TOKENS = 'vialdesk.tokens';
const TO_REVOKE = 'vialdesk.revoke';
const profileKey = (staffId: string): string => `vialdesk/profile/${staffId}`;

export function createVault({ secrets, storage }: Surroundings, publicApi: Api): Vault {
  const inTurn = createTurns();
  const readTokens = (): Promise<StoredTokens | null> => readJson(secrets.get(TOKENS));
  let ownRefreshToken: string | undefined;
  // A phone that cannot store the sign-in still works until the app closes.
  const write = (job: () => Promise<unknown>): Promise<void> =>
    inTurn(job).then(
      () => undefined,
      () => undefined,
    );

  async function finishRevoking(): Promise<void> {
    const refreshToken = await inTurn(() => secrets.get(TO_REVOKE)).catch(() => null);
    if (!refreshToken) return;
    try {
      await publicApi.call(logout, { body: { refreshToken } });
    } catch (error) {
      if (asCallError(error).status !== 401) return;
    }
    await write(async () => {
      if ((await secrets.get(TO_REVOKE)) === refreshToken) await secrets.remove(TO_REVOKE);
    });
  }

  return {
    async read() {
      const tokens = await readTokens();
      ownRefreshToken = tokens?.refreshToken;
      const me = tokens && (await readJson<Me>(storage.getItem(profileKey(tokens.staffId))));
      return tokens && me && { tokens, me };
    },
    saveTokens: (staffId, tokens) =>
      write(async () => {
        await secrets.set(TOKENS, JSON.stringify({ ...tokens, staffId }));
        ownRefreshToken = tokens.refreshToken;
      }),
    async renewedElsewhere(staffId) {
      const tokens = await inTurn(readTokens);
      return tokens?.staffId === staffId && tokens.refreshToken !== ownRefreshToken ? tokens : null;
    },
    saveMe: (me) => write(() => storage.setItem(profileKey(me.staff.id), JSON.stringify(me))),
    forget: (staffId) =>
      write(() =>
        Promise.all([secrets.remove(TOKENS), storage.multiRemove([profileKey(staffId)])]),
      ),
    async revoke(refreshToken) {
      await write(() => secrets.set(TO_REVOKE, refreshToken));
      void finishRevoking();
    },
    finishRevoking,
  };
}
