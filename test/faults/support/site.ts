import pg from 'pg';
import { test as base, vi } from 'vitest';
import { createEnvironment } from '../../support/environment';
import { createLab } from '../../support/lab';
import { startProduction } from '../../support/production';
import { startSmtp } from '../../support/smtp';
import { startRelay } from './relay';

/** An empty database, a media folder and a mail server, which built servers reach through relays. */
async function openSite() {
  const { env: direct, remove } = await createEnvironment();
  const mailbox = await startSmtp();
  const database = await startRelay(direct.DATABASE_URL, 5432);
  const smtp = await startRelay(mailbox.url);
  const env = { ...direct, DATABASE_URL: database.url, SMTP_URL: smtp.url };
  const admin = new pg.Client(direct.DATABASE_URL);
  await admin.connect();
  const sql = async (text, values) => (await admin.query(text, values)).rows;
  const servers = [];

  return {
    env,
    database,
    smtp,
    mailbox,
    servers,
    /** Runs on one connection of its own, which no outage touches. */
    sql,
    /** Makes every write to a table wait. Answers with the function that lets them go on. */
    async holdWritesTo(table) {
      await sql(`begin; lock table ${table} in share mode`);
      return () => sql('rollback');
    },
    writesAreWaiting: (count) =>
      vi.waitUntil(
        async () => {
          await sql('select pg_stat_clear_snapshot()');
          const waiting = await sql(`select from pg_stat_activity
            where datname = current_database() and wait_event_type = 'Lock'`);
          return waiting.length >= count;
        },
        { timeout: 40_000 },
      ),
    async addServer() {
      const server = await startProduction(env);
      servers.push(server);
      return server;
    },
    createLab: (server) => createLab({ ...server, mailbox, clock: { now: () => new Date() } }),
    async close() {
      await Promise.all(servers.map((server) => server.stop('SIGKILL')));
      await Promise.all([admin.end(), database.close(), smtp.close(), mailbox.close()]);
      await remove();
    },
  };
}

/** Vitest's `test`, with a new `site` for each test. */
export const test = base.extend({
  site: async ({}, provide) => {
    const site = await openSite();
    await provide(site);
    await site.close();
  },
});
