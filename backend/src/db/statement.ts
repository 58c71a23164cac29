import { hash } from 'node:crypto';

import type { QueryResultRow } from 'pg';

import type { Db } from './connect';

/**
 * SQL that each connection prepares once. It is for hot paths and for set-based work that the
 * query builder cannot say plainly; everything else uses Drizzle.
 */
export function statement<Values extends unknown[], Row extends QueryResultRow = never>(
  text: string,
) {
  const name = hash('sha1', text);
  return async ({ db }: { db: Db }, ...values: Values): Promise<Row[]> =>
    (await db.$client.query<Row, unknown[]>({ name, text, values })).rows;
}
