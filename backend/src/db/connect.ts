import { SECOND } from '@neeljyot/domain/dates';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

/** The pool or, inside a transaction, one of its connections. */
export type Db = NodePgDatabase & { $client: pg.Pool | pg.PoolClient };

const types = new pg.TypeOverrides();
// Left alone, pg makes a date into local midnight and a bigint into a string.
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

// Each instance works out its tables' column names afresh, which is too slow for every transaction.
const databases = new WeakMap<Db['$client'], Db>();

export function databaseOn(client: Db['$client']): Db {
  const db = databases.get(client) ?? drizzle({ client, casing: 'snake_case' });
  databases.set(client, db);
  return db;
}

const timeLimits = (longestQuery: number): pg.PoolConfig => ({
  statement_timeout: longestQuery,
  // For a database that has gone silent, and so cannot apply its own limit.
  query_timeout: longestQuery + SECOND,
  // A server that freezes or loses its network must not keep an account locked.
  idle_in_transaction_session_timeout: 30 * SECOND,
});

// On large tables PostgreSQL would stop to compile queries that go on to read only a few rows.
const turnOffJit = (client: pg.ClientBase): unknown => client.query('set jit = off');

export function connect(url: string, connections = 10, longestQuery?: number) {
  const pool = new pg.Pool({
    connectionString: url,
    max: connections,
    connectionTimeoutMillis: 8 * SECOND,
    types,
    onConnect: turnOffJit,
    ...(longestQuery && timeLimits(longestQuery)),
  });
  // A cut connection fails its own query and leaves the pool. Unheard, it would end the process.
  const ignore = () => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return { db: databaseOn(pool), pool };
}
