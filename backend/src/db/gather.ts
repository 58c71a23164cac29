import DataLoader from 'dataloader';
import type { QueryResultRow } from 'pg';

import type { Db } from './connect';
import { statement } from './statement';

// A trip to PostgreSQL costs more than the look-up that it carries. So calls that come in the same
// turn of the event loop share one. None waits for company, and no answer is kept for a later call.

const READS_A_TRIP = 10;

const passengers = new WeakMap<Db, number>();

/** Calls that are on another call's trip, and so are missing from the pool's own count. */
export const passengersOn = (db: Db): number => passengers.get(db) ?? 0;

/** Makes a function of one item from `work`, which answers for many, in their order. */
export function gathered<Ctx extends { db: Db }, Item, Result>(
  largestGroup: number,
  work: (ctx: Ctx, items: readonly Item[]) => Promise<Result[]>,
) {
  const loaders = new WeakMap<Ctx, DataLoader<Item, Result>>();

  function newLoader(ctx: Ctx) {
    const board = (count: number) => passengers.set(ctx.db, passengersOn(ctx.db) + count);
    const loader = new DataLoader<Item, Result>(
      (items) => {
        board(items.length - 1);
        return work(ctx, items).finally(() => board(1 - items.length));
      },
      { cache: false, maxBatchSize: largestGroup, batchScheduleFn: setImmediate },
    );
    loaders.set(ctx, loader);
    return loader;
  }

  return (ctx: Ctx, item: Item) => (loaders.get(ctx) ?? newLoader(ctx)).load(item);
}

type SqlType = 'text' | 'uuid' | 'date' | 'timestamptz';

/**
 * A `statement` for a SELECT that many requests make at once. Write it for one call, and name its
 * parameters' types. Pass only validated values: one that PostgreSQL refuses fails its whole group.
 */
export function gatheredRead<Values extends unknown[], Row extends QueryResultRow>(
  types: { [At in keyof Values]: SqlType },
  text: string,
) {
  // The subqueries hide the arrays' length, so that one plan serves every group. `offset 0` keeps
  // the planner from making a join of it, which would lose the order of each call's rows.
  const select = statement<unknown[][], Row & { call: number }>(`
    select calls.call, found.*
    from unnest(${types.map((type, at) => `(select $${at + 1}::${type}[])`).join()})
      with ordinality as calls (${types.map((_, at) => `"$${at + 1}"`).join()}, call),
    lateral (${text.replaceAll(/\$\d+/g, 'calls."$&"')} offset 0) found`);

  const read = gathered(READS_A_TRIP, async (ctx, calls: readonly Values[]) => {
    const columns = types.map((_, at) => calls.map((values) => values[at]));
    const answers = calls.map((): unknown[] => []);
    for (const { call, ...row } of await select(ctx, ...columns)) answers[call - 1]?.push(row);
    return answers as Row[][];
  });
  return (ctx: { db: Db }, ...values: Values) => read(ctx, values);
}
