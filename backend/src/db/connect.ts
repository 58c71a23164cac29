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

export const databaseOn = (client: Db['$client']): Db => drizzle({ client, casing: 'snake_case' });

export function connect(url: string, connections = 10) {
  const pool = new pg.Pool({
    connectionString: url,
    max: connections,
    connectionTimeoutMillis: 8 * SECOND,
    types,
  });
  // A cut connection fails its own query and leaves the pool. Unheard, it would end the process.
  const ignore = () => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return { db: databaseOn(pool), pool };
}
