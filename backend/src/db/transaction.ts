import pg from 'pg';

import { databaseOn, type Db } from './connect';
import { isOutage } from './outage';

/** Runs `work` with a context bound to one transaction, joining the caller's if there is one. */
export async function inTransaction<Ctx extends { db: Db }, Result>(
  ctx: Ctx,
  work: (tx: Ctx) => Promise<Result>,
): Promise<Result> {
  if (!(ctx.db.$client instanceof pg.Pool)) return work(ctx);
  const connection = await ctx.db.$client.connect();
  let isInDoubt = false;
  try {
    const db = databaseOn(connection);
    return await db.transaction(() => work({ ...ctx, db }));
  } catch (error) {
    // Its rollback may never have arrived, and the next borrower must not inherit the transaction.
    isInDoubt = isOutage(error);
    throw error;
  } finally {
    connection.release(isInDoubt);
  }
}
