import pg from 'pg';

export const devDatabaseUrl =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/vialdesk_dev';

/** The address of another database on the same PostgreSQL server. */
export function siblingUrl(name: string): string {
  const url = new URL(devDatabaseUrl);
  url.pathname = name;
  return url.href;
}

function advice(error: Error): string {
  const { host, username } = new URL(devDatabaseUrl);
  const trouble =
    error instanceof pg.DatabaseError || /password/i.test(error.message)
      ? `PostgreSQL at ${host} refused the login "${username}" (${error.message}). Set`
      : `PostgreSQL does not answer at ${host}. Start it (version 15 or later), or set`;
  return (
    `${trouble} DATABASE_URL to a login that may create databases, such as ` +
    'postgres://user:password@127.0.0.1:5432/vialdesk_dev'
  );
}

async function asAdmin<T>(work: (client: pg.Client) => Promise<T>): Promise<T> {
  const client = new pg.Client({
    connectionString: siblingUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: Error) => {
    throw new Error(advice(error));
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

function nameIn(url: string): string {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}

export function ensureDatabase(url: string): Promise<void> {
  return asAdmin(async (client) => {
    const found = await client.query('select from pg_database where datname = $1', [nameIn(url)]);
    if (!found.rowCount) await client.query(`create database ${pg.escapeIdentifier(nameIn(url))}`);
  });
}

export async function dropDatabase(url: string): Promise<void> {
  await asAdmin((client) =>
    client.query(`drop database if exists ${pg.escapeIdentifier(nameIn(url))} with (force)`),
  );
}
