import { and, eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { accountLinks } from '../../db/schema/accounts';
import { guestInvites } from '../../db/schema/people';
import { updates } from '../../db/schema/tracking';
import { checkRole } from '../accounts/access';
import { withAccountsLocked } from '../accounts/lock';

export interface Member {
  userId: string;
  customerNo: string;
}

const linkOf = ({ userId, customerNo }: Member) =>
  and(eq(accountLinks.userId, userId), eq(accountLinks.customerNo, customerNo));

/** The guard read the role before the account was locked, so a writer reads it again. */
export async function roleOf({ db }: Context, member: Member) {
  const [link] = await db.select().from(accountLinks).where(linkOf(member));
  return link?.role ?? null;
}

export const linksOf = ({ db }: Context, userId: string) =>
  db.select().from(accountLinks).where(eq(accountLinks.userId, userId));

export const membersOf = ({ db }: Context, customerNo: string) =>
  db.select().from(accountLinks).where(eq(accountLinks.customerNo, customerNo));

/** Their updates go too, since those quote the account's amounts. */
export async function removeMember({ db }: Context, member: Member): Promise<void> {
  await db.delete(accountLinks).where(linkOf(member));
  await db
    .delete(updates)
    .where(and(eq(updates.userId, member.userId), eq(updates.customerNo, member.customerNo)));
}

/** Leaves the account with nobody, and its next owner with no trace of who was there. */
export async function removeEveryone(tx: Context, customerNo: string) {
  await tx.db.delete(guestInvites).where(eq(guestInvites.customerNo, customerNo));
  const members = await membersOf(tx, customerNo);
  for (const member of members) await removeMember(tx, member);
  return members;
}

export function leaveAccount(ctx: Context, member: Member): Promise<void> {
  const { userId, customerNo } = member;
  return withAccountsLocked(ctx, [customerNo], async (tx) => {
    const role = await roleOf(tx, member);
    if (role === 'owner') await removeEveryone(tx, customerNo);
    if (role !== 'guest') return;
    await removeMember(tx, member);
    await tx.db
      .update(guestInvites)
      .set({ status: 'declined', endedAt: tx.clock.now() })
      .where(
        and(
          eq(guestInvites.customerNo, customerNo),
          eq(guestInvites.guestId, userId),
          eq(guestInvites.status, 'accepted'),
        ),
      );
  });
}

/** Runs `work` under the account's lock, if the user still owns it. */
export function asOwner<Ctx extends Context, Result>(
  ctx: Ctx,
  owner: Member,
  work: (tx: Ctx) => Promise<Result>,
): Promise<Result> {
  return withAccountsLocked(ctx, [owner.customerNo], async (tx) => {
    checkRole(await roleOf(tx, owner), 'owner');
    return work(tx);
  });
}
