import type { Context } from '../context';
import { exceptions } from '../db/schema/exceptions';

type Matter = Pick<typeof exceptions.$inferInsert, 'kind' | 'subject' | 'customerNo' | 'detail'>;

/** Puts a matter on the office's list. Raising it again changes nothing. */
export async function raiseException({ db, clock }: Context, matter: Matter): Promise<void> {
  await db
    .insert(exceptions)
    .values({ ...matter, raisedAt: clock.now() })
    .onConflictDoNothing();
}
