import { login, verifyCode, type Tokens } from '@vialdesk/domain/contracts/auth';
import type { Sent } from '@vialdesk/domain/contracts/endpoint';
import { getMe, type Me } from '@vialdesk/domain/contracts/me';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { clearStoredLists } from './cache/persistence';
import { createApi, type Api } from './http/api';
import { createConnection, type Connection } from './http/connection';
import { createTransport } from './http/transport';
import { createOutboxStore, type OutboxStore } from './outbox/store';
import { createCredentials } from './session/credentials';
import { createVault } from './session/vault';
import { openWorkspace, type Workspace } from './session/workspace';
import type { Surroundings } from './surroundings';

export interface SessionState {
  status: 'opening' | 'signedOut' | 'signedIn';
  me: Me | null;
  /** Why the last person was signed out, unless they chose to be. */
  notice: string | null;
  workspace: Workspace | null;
}

/** The app's side of the server: who is signed in, and all that outlives a sign-in. */
export interface Backend {
  session: StoreApi<SessionState>;
  connection: Connection;
  outbox: OutboxStore;
  publicApi: Api;
  surroundings: Surroundings;
  signInWithPassword(body: Sent<typeof login>['body']): Promise<void>;
  signInWithCode(body: Sent<typeof verifyCode>['body']): Promise<void>;
  signOut(): Promise<void>;
  /** Tries everything again at once, when the app comes forward or the network changes. */
  wake(): void;
}

export function createBackend(surroundings: Surroundings): Backend {
  const { apiUrl, storage } = surroundings;
  const nobody = { me: null, notice: null, workspace: null };
  const session = createStore<SessionState>(() => ({ ...nobody, status: 'opening' }));
  const connection = createConnection(storage);
  const transport = createTransport(apiUrl, connection);
  const publicApi = createApi(apiUrl, transport);
  const vault = createVault(surroundings, publicApi);
  const outbox = createOutboxStore(storage, () => clearStoredLists(storage));
  let leaving: Promise<unknown> = Promise.resolve();
  let signingIn: Promise<void> | null = null;

  async function leave(notice: string | null): Promise<void> {
    const { workspace, me } = session.getState();
    if (!workspace || !me) return;
    const refreshToken = workspace.credentials.close();
    session.setState({ ...nobody, status: 'signedOut', notice });
    leaving = Promise.allSettled([
      vault.forget(me.staff.id),
      vault.revoke(refreshToken),
      workspace.close(),
    ]);
    await leaving;
  }

  async function enter(tokens: Tokens, first: Me): Promise<void> {
    let me = first;
    const credentials = createCredentials(publicApi, tokens, {
      renewed: (next) => vault.saveTokens(me.staff.id, next),
      renewedElsewhere: () => vault.renewedElsewhere(me.staff.id),
      ended: (notice) => void leave(notice),
      roleChanged: () => void reloadMe(),
    });
    const api = createApi(apiUrl, (endpoint, input, options) =>
      credentials.withToken((token) => transport(endpoint, input, { ...options, token })),
    );

    async function reloadMe(): Promise<boolean> {
      const fresh = await api.call(getMe, {}).catch(() => null);
      const { workspace } = session.getState();
      if (!fresh || workspace?.api !== api) return false;
      const next = replaceEqualDeep(me, fresh);
      if (next === me) return true;
      const hasNewRole = next.staff.role !== me.staff.role;
      me = next;
      if (hasNewRole) workspace.takeNewRole();
      session.setState({ me });
      await vault.saveMe(me);
      return true;
    }

    const parts = { surroundings, connection, outbox, credentials, api, reloadMe };
    const workspace = await openWorkspace({ ...parts, staff: () => me.staff });
    session.setState({ status: 'signedIn', me, notice: null, workspace });
  }

  async function admit(tokens: Tokens): Promise<void> {
    const me = await publicApi.call(getMe, {}, { token: tokens.accessToken });
    await Promise.all([opened, leaving]);
    await vault.finishRevoking();
    await leave(null);
    await Promise.all([vault.saveMe(me), vault.saveTokens(me.staff.id, tokens)]);
    await enter(tokens, me);
  }

  function signIn(prove: () => Promise<Tokens>): Promise<void> {
    signingIn ??= prove()
      .then(admit)
      .finally(() => (signingIn = null));
    return signingIn;
  }

  async function open(): Promise<void> {
    const [stored] = await Promise.all([vault.read(), connection.restore(), outbox.reload()]);
    void vault.finishRevoking();
    if (stored) return enter(stored.tokens, stored.me);
    session.setState({ status: 'signedOut' });
    // A sign-in that ended with its browser tab had no chance to clear its lists.
    await clearStoredLists(storage).catch(() => undefined);
  }

  const opened = open();
  return {
    session,
    connection,
    outbox,
    publicApi,
    surroundings,
    signInWithPassword: (body) => signIn(() => publicApi.call(login, { body })),
    signInWithCode: (body) => signIn(() => publicApi.call(verifyCode, { body })),
    signOut: () => leave(null),
    wake() {
      session.getState().workspace?.wake();
      void vault.finishRevoking();
    },
  };
}
