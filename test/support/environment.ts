import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import getPort from 'get-port';
import { dropDatabase, ensureDatabase, siblingUrl } from '../../dev/server/postgres';

/** Settings that put a server on a loopback port nobody is using. */
export async function freeAddress() {
  const port = await getPort({ host: '127.0.0.1' });
  return { HOST: '127.0.0.1', PORT: String(port), PUBLIC_URL: `http://127.0.0.1:${port}` };
}

/** A server's settings, with an empty database and media folder of their own. */
export async function createEnvironment() {
  const env = {
    DATABASE_URL: siblingUrl(`vialdesk_test_${crypto.randomUUID().slice(0, 8)}`),
    DATABASE_POOL_SIZE: '8',
    TOKEN_SECRET: crypto.randomUUID(),
    NETWORK_API_KEY: crypto.randomUUID(),
    PLATFORM_STATE_CODE: '29',
    SMTP_URL: 'smtp://127.0.0.1:2525',
    MAIL_FROM: 'Vialdesk <desk@network.example>',
    MEDIA_DIR: await mkdtemp(join(tmpdir(), 'vialdesk-media-')),
  };
  await ensureDatabase(env.DATABASE_URL);

  async function remove() {
    await dropDatabase(env.DATABASE_URL);
    await rm(env.MEDIA_DIR, { recursive: true, force: true });
  }

  return { env, remove };
}
