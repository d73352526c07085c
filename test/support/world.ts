import { deadlineSweeps, tidySweeps } from '@vialdesk/server/features';
import { createLogger } from '@vialdesk/server/log';
import { createFolderStore } from '@vialdesk/server/media/store';
import { startServer } from '@vialdesk/server/server';
import { readSettings } from '@vialdesk/server/settings';
import { sourceDocumentScript } from '../../dev/server/document-script';
import { createMailbox } from '../../dev/server/stand-ins/mailbox';
import { createClient } from './client';
import { createEnvironment, freeAddress } from './environment';
import { createLab } from './lab';

/** A clock that keeps running and can be moved. */
function createClock() {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    advanceMinutes: (minutes) => void (offset += minutes * 60_000),
    set: (time) => void (offset = new Date(time).getTime() - Date.now()),
    reset: () => void (offset = 0),
  };
}

/**
 * The real server on a database of its own, with a mailbox and a movable clock. Sweeps run only
 * when a test asks. `env` overrides settings, and anything else overrides the server's parts.
 */
export async function startWorld({ env: overrides, ...parts } = {}) {
  const { env, remove } = await createEnvironment();
  const clock = createClock();
  const mailbox = createMailbox();
  const servers = [];

  /** Starts one more server on the same database, and answers with its address. */
  async function addServer() {
    const settings = readSettings({ ...env, ...(await freeAddress()), ...overrides });
    servers.push(
      await startServer({
        settings,
        clock: clock.now,
        log: createLogger('error'),
        mail: mailbox,
        sms: null,
        media: createFolderStore(settings.MEDIA_DIR),
        documentScript: sourceDocumentScript,
        webRoot: null,
        ...parts,
      }),
    );
    return settings.PUBLIC_URL;
  }

  const url = await addServer();
  const { deps } = servers[0];

  async function runAll(sweeps) {
    for (const sweep of sweeps) await sweep(deps);
  }

  const world = {
    url,
    env,
    deps,
    clock,
    mailbox,
    addServer,
    anyone: createClient(url),
    network: createClient(url, env.NETWORK_API_KEY),
    createLab: (fields) => createLab(world, fields),
    sql: async (text, values) => (await deps.db.$client.query(text, values)).rows,
    sweep: () => runAll(deadlineSweeps),
    tidy: () => runAll(tidySweeps),
    async stop() {
      await Promise.all(servers.map((server) => server.stop()));
      await remove();
    },
  };
  return world;
}
