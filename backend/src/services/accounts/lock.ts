import type { Context } from '../../context';
import { batchStatement } from '../../db/statement';
import { inTransaction } from '../../db/transaction';
import { notFound } from '../refusal';

// FOR UPDATE would deadlock with the key locks that inserts into child tables take.
// One order for everyone stops two batches from deadlocking each other.
const lock = batchStatement<[customerNos: readonly string[]]>(`
  select 1 from accounts where customer_no = any($1::text[])
  order by customer_no for no key update`);

/**
 * Every change to an account's money, bills or people runs here, one at a time across all servers.
 * Read inside `work`: what was read before the lock may be stale.
 */
export function withAccountsLocked<Ctx extends Context, Result>(
  ctx: Ctx,
  customerNos: readonly string[],
  work: (tx: Ctx) => Promise<Result>,
): Promise<Result> {
  return inTransaction(ctx, async (tx) => {
    const found = (await lock(tx, customerNos)).length;
    if (found < new Set(customerNos).size) throw notFound();
    return work(tx);
  });
}
