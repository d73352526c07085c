import {
  login,
  logout,
  refreshTokens,
  requestCode,
  verifyCode,
} from '@vialdesk/domain/contracts/auth';
import { getMe, getPasswordState, setPassword, updateMe } from '@vialdesk/domain/contracts/me';
import type { Context } from 'hono';
import proxyAddress from 'proxy-addr';
import type { Deps } from '../deps';
import type { Api, Env } from '../http/api';
import { keyedHash } from './claimant';
import { sendCode, signInWithCode } from './codes';
import { findMe, savePushToken } from './me';
import { passwordStateOf, savePassword, signInWithPassword } from './passwords';
import { refreshSession, signOut } from './sessions';

export function authRoutes(api: Api, deps: Deps): void {
  const trusted = proxyAddress.compile(deps.settings.TRUSTED_PROXIES);
  const addressOf = (c: Context<Env>): string =>
    keyedHash(deps, 'address', proxyAddress(c.env.incoming, trusted));

  api.handle(login, ({ c, body }) => signInWithPassword(deps, addressOf(c), body));
  api.handle(requestCode, ({ c, body }) => sendCode(deps, addressOf(c), body.identifier));
  api.handle(verifyCode, ({ c, body }) => signInWithCode(deps, addressOf(c), body));
  api.handle(refreshTokens, ({ body }) => refreshSession(deps, body.refreshToken));
  api.handle(logout, ({ body }) => signOut(deps, body.refreshToken));

  api.handle(getMe, ({ actor }) => findMe(deps.db, actor));
  api.write(updateMe, async (tx, { actor, body }) => {
    if (body.pushToken !== undefined) await savePushToken(tx, actor, body.pushToken);
    return findMe(tx.db, actor);
  });
  api.handle(getPasswordState, ({ actor }) => passwordStateOf(deps, actor));
  // Not a keyed write: its stored fingerprint would be a fast hash of the password.
  api.handle(setPassword, ({ actor, body }) => savePassword(deps, actor, body));
}
