import { and, eq, inArray, isNotNull, isNull, or } from 'drizzle-orm';

import type { Context } from '../../context';
import { payments } from '../../db/schema/payments';
import { guestInvites } from '../../db/schema/people';
import { sessions, users } from '../../db/schema/users';
import { withAccountsLocked } from '../accounts/lock';
import { withUserLocked } from '../auth/lock';
import { eraseApplications } from '../connections/applications';
import { forgetEndedInvites } from '../guests/moves';
import { dropAbandoned } from '../queue';
import { leaveAccount, linksOf } from './members';
import { redactContacts } from './redaction';

// One that a number's earlier holder accepted is theirs, and the owner's only way to remove them.
const unansweredTo = (contacts: string[]) =>
  and(inArray(guestInvites.target, contacts), isNull(guestInvites.guestId));

/** Whatever is found by contact goes now, because afterwards nothing knows the contacts. */
export function deleteUser(ctx: Context, userId: string): Promise<void> {
  return withUserLocked(ctx, userId, async (outer, { mobile, email }) => {
    const links = await linksOf(outer, userId);
    const customerNos = links.map(({ customerNo }) => customerNo);
    await withAccountsLocked(outer, customerNos, async (tx) => {
      for (const link of links) await leaveAccount(tx, link);
      const contacts = [mobile, email].filter((contact) => contact !== null);
      await tx.db
        .delete(guestInvites)
        .where(or(eq(guestInvites.guestId, userId), unansweredTo(contacts)));
      if (mobile) await eraseApplications(tx, mobile);
      await redactContacts(tx, { userId, customerNos }, contacts);
      await tx.db.delete(sessions).where(eq(sessions.userId, userId));
      await tx.db
        .update(users)
        .set({ mobile: null, email: null, deletionRequestedAt: tx.clock.now() })
        .where(eq(users.id, userId));
    });
  });
}

/** The schema does the rest: `ownedByUser` rows go with the user, and `madeByUser` rows stay. */
async function eraseDeletedUsers({ db }: Context) {
  const deleted = await db.select().from(users).where(isNotNull(users.deletionRequestedAt));
  for (const { id } of deleted) {
    await db.update(payments).set({ payerHash: null }).where(eq(payments.byUserId, id));
    await db.delete(users).where(eq(users.id, id));
  }
}

/** The nightly job: deleted users, and whatever else names a person and has had its use. */
export async function erasePersonalData(ctx: Context): Promise<void> {
  await eraseDeletedUsers(ctx);
  await forgetEndedInvites(ctx);
  await dropAbandoned(ctx);
}
