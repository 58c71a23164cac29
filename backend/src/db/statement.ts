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

/**
 * A statement over `= any($1)` that serves one key as well as a batch. PostgreSQL plans an array
 * of one anew on every call, which costs more than running it, so one key gets a plain `= $1`.
 */
export function batchStatement<
  Values extends [keys: readonly string[], ...unknown[]],
  Row extends QueryResultRow = never,
>(text: string) {
  const forMany = statement<Values, Row>(text);
  const forOne = statement<unknown[], Row>(text.replaceAll('any($1)', '$1'));
  return (ctx: { db: Db }, ...values: Values) => {
    const [keys, ...others] = values;
    return keys.length === 1 ? forOne(ctx, ...keys, ...others) : forMany(ctx, ...values);
  };
}
