import { setTimeout as sleep } from 'node:timers/promises';
import { keyed } from '../../support/client';

export const WRITERS = 16;
const WRITES_PER_CUT = 35;

/**
 * Sends writes to two servers as a phone's outbox would, under one key until they are answered.
 * Meanwhile it kills and replaces the servers in turn, and cuts their database connections.
 */
export function createStorm(site, servers, writesPerKill) {
  const tally = { writes: 0, retries: 0, kills: 0, cuts: 0 };
  let replacing;

  // A cut may catch a server while it starts. It then exits, and its supervisor tries again.
  const start = (tries = 10) =>
    site.addServer().catch((error) => (tries ? start(tries - 1) : Promise.reject(error)));

  async function replaceOne() {
    const place = tally.kills++ % 2;
    await servers[place].stop('SIGKILL');
    servers[place] = await start();
  }

  function cutConnections() {
    if (tally.cuts++ % 2) return site.database.cut();
    return site.sql(`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()
      and backend_type = 'client backend'`);
  }

  async function write(caller, verb, path, body) {
    const turn = ++tally.writes;
    // Both servers are back, and busy, before the next one is killed.
    if (turn % writesPerKill > writesPerKill - 3 * WRITERS) await replacing;
    if (turn % writesPerKill === 0) replacing = replaceOne();
    if (turn % WRITES_PER_CUT === 0) await cutConnections();

    const key = keyed();
    for (let attempt = turn; ; attempt++) {
      const server = caller.at(servers[attempt % 2].url);
      const answer = await server[verb](path, body, key).catch(() => null);
      if (answer?.status === 200) return answer.body;
      if (answer && answer.status !== 503) {
        throw new Error(`${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
      }
      tally.retries++;
      await sleep(20);
    }
  }

  return { write, tally, end: () => replacing };
}
