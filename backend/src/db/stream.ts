import { sql, type SQL } from 'drizzle-orm';
import pg from 'pg';

import { databaseOn, type Db } from './connect';

/** For session state: a cursor, a COPY or an advisory lock. End it with `release(true)`. */
export function ownConnection({ db }: { db: Db }): Promise<pg.PoolClient> {
  if (!(db.$client instanceof pg.Pool)) throw new Error('This cannot run inside a transaction');
  return db.$client.connect();
}

/** Any number of rows from one snapshot, a thousand in memory at a time. */
export async function* streamRows<Row extends pg.QueryResultRow>(ctx: { db: Db }, query: SQL) {
  const connection = await ownConnection(ctx);
  try {
    await connection.query('begin read only');
    await databaseOn(connection).execute(sql`declare found no scroll cursor for ${query}`);
    for (;;) {
      const { rows } = await connection.query<Row>('fetch 1000 from found');
      if (rows.length === 0) return;
      yield* rows;
    }
  } finally {
    connection.release(true);
  }
}
