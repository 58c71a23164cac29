import { isEmail } from '@neeljyot/domain/contact';
import type { Language } from '@neeljyot/domain/language';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { users } from '../../db/schema/users';

export const contactKind = (contact: string) => (isEmail(contact) ? 'email' : 'mobile');

export async function findUser({ db }: Context, contact: string) {
  const [user] = await db
    .select()
    .from(users)
    .where(eq(users[contactKind(contact)], contact));
  return user;
}

export async function findOrSignUp(ctx: Context, contact: string, language: Language) {
  const [created] = await ctx.db
    .insert(users)
    .values({ [contactKind(contact)]: contact, language, createdAt: ctx.clock.now() })
    .onConflictDoNothing()
    .returning();
  const user = created ?? (await findUser(ctx, contact));
  if (!user) throw new Error('A contact was given up in the middle of its sign-in');
  return { user, isNew: created !== undefined };
}

export async function saveLanguage({ db }: Context, userId: string, language: Language) {
  await db.update(users).set({ language }).where(eq(users.id, userId));
}
