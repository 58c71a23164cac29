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

const FEW_KEYS = 20;

/**
 * A statement over `= any($1::type[])` that serves one key as well as a whole import. PostgreSQL
 * plans a short array anew on every call, which costs more than running it. So a few keys go in a
 * subquery, which hides how many they are.
 */
export function batchStatement<
  Values extends [keys: readonly string[], ...unknown[]],
  Row extends QueryResultRow = never,
>(text: string) {
  const forMany = statement<Values, Row>(text);
  const forFew = statement<Values, Row>(text.replaceAll(/\$1(::\w+\[])/g, '(select $&)$1'));
  return (ctx: { db: Db }, ...values: Values) =>
    (values[0].length <= FEW_KEYS ? forFew : forMany)(ctx, ...values);
}
