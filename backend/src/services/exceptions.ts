import { and, eq, isNull } from 'drizzle-orm';

import type { Context } from '../context';
import { exceptions } from '../db/schema/exceptions';
import { officeRefusal } from './office-refusal';

type Matter = Pick<typeof exceptions.$inferInsert, 'kind' | 'subject' | 'customerNo' | 'detail'>;

/** Puts a matter on the office's list. Raising it again changes nothing. */
export async function raiseException({ db, clock }: Context, matter: Matter): Promise<void> {
  await db
    .insert(exceptions)
    .values({ ...matter, raisedAt: clock.now() })
    .onConflictDoNothing();
}

const isOpen = isNull(exceptions.resolvedAt);

export const openExceptions = ({ db }: Context) =>
  db.select().from(exceptions).where(isOpen).orderBy(exceptions.id);

export async function getOpenException({ db }: Context, id: number): Promise<Matter> {
  const [matter] = await db
    .select()
    .from(exceptions)
    .where(and(eq(exceptions.id, id), isOpen));
  if (!matter) throw officeRefusal(`There is no open exception ${id}.`);
  return matter;
}

export async function resolveException(
  { db, clock }: Context,
  { kind, subject }: Pick<Matter, 'kind' | 'subject'>,
): Promise<void> {
  await db
    .update(exceptions)
    .set({ resolvedAt: clock.now() })
    .where(and(eq(exceptions.kind, kind), eq(exceptions.subject, subject), isOpen));
}
