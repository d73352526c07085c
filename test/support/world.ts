import { deadlineSweeps, tidySweeps } from '@vialdesk/server/features';
import { createLogger } from '@vialdesk/server/log';
import { createFolderStore } from '@vialdesk/server/media/store';
import { startServer } from '@vialdesk/server/server';
import { readSettings } from '@vialdesk/server/settings';
import { sourceDocumentScript } from '../../dev/server/document-script';
import { createMovableClock } from '../../dev/server/stand-ins/clock';
import { createMailbox } from '../../dev/server/stand-ins/mailbox';
import { createClient } from './client';
import { createEnvironment, freeAddress } from './environment';
import { createLab } from './lab';

/**
 * The real server on a database of its own, with a mailbox and a movable clock. Sweeps run only
 * when a test asks. `env` overrides settings, and anything else overrides the server's parts.
 */
export async function startWorld({ env: overrides, ...parts } = {}) {
  const { env, remove } = await createEnvironment();
  const clock = createMovableClock();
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
