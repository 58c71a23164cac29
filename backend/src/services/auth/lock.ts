import type { User } from '@neeljyot/domain/contracts/auth';
import { and, eq, isNull } from 'drizzle-orm';

import type { Context } from '../../context';
import { users } from '../../db/schema/users';
import { inTransaction } from '../../db/transaction';
import { badSession } from './words';

/**
 * Whatever gives a user a link or a contact runs here, so that none slips in behind their deletion.
 * Take it before any account's lock.
 */
export function withUserLocked<Ctx extends Context, Result>(
  ctx: Ctx,
  userId: string,
  work: (tx: Ctx, user: User) => Promise<Result>,
): Promise<Result> {
  return inTransaction(ctx, async (tx) => {
    const [user] = await tx.db
      .select()
      .from(users)
      .where(and(eq(users.id, userId), isNull(users.deletionRequestedAt)))
      .for('no key update');
    if (!user) throw badSession();
    return work(tx, user);
  });
}
