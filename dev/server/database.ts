import { userInfo } from 'node:os';

import pg from 'pg';

export class SetupProblem extends Error {}

/** DATABASE_URL gives only the server and the login, so a stand-in never touches real bills. */
export function databaseUrl(name: string): string {
  const localLogin = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  const url = new URL(process.env.DATABASE_URL ?? `postgres://${localLogin}@127.0.0.1:5432`);
  url.pathname = `/${name}`;
  return url.href;
}

async function onServer(work: (client: pg.Client) => Promise<unknown>): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    await work(client);
  } catch (error) {
    const { message, code = '' } = error as NodeJS.ErrnoException;
    throw new SetupProblem(
      `Cannot use PostgreSQL at ${client.host}:${client.port} (${message || code}). Start it, or set DATABASE_URL=postgres://user:password@host:port for a user who may create databases.`,
    );
  } finally {
    await client.end();
  }
}

export async function ensureDatabase(name: string): Promise<string> {
  await onServer(async (client) => {
    const known = await client.query('select 1 from pg_database where datname = $1', [name]);
    if (known.rowCount) return;
    const quoted = client.escapeIdentifier(name);
    await client.query(`create database ${quoted} template template0 encoding 'UTF8'`);
  });
  return databaseUrl(name);
}

export function dropDatabase(name: string): Promise<void> {
  return onServer((client) =>
    client.query(`drop database if exists ${client.escapeIdentifier(name)} with (force)`),
  );
}
