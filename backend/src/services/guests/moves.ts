import type { User } from '@neeljyot/domain/contracts/auth';
import type { InviteMove } from '@neeljyot/domain/contracts/guests';
import { DAY } from '@neeljyot/domain/dates';
import { and, eq, lt, ne, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { accountLinks } from '../../db/schema/accounts';
import { guestInvites, type InviteRow } from '../../db/schema/people';
import { statement } from '../../db/statement';
import { checkRole } from '../accounts/access';
import { withAccountsLocked } from '../accounts/lock';
import { withUserLocked } from '../auth/lock';
import { removeMember, roleOf } from '../people/members';
import { notFound } from '../refusal';
import { inviteEnded, inviteeOnly, inviteExpired } from './words';

const KEPT_AFTER_ENDING = 14 * DAY;

async function getInvite({ db }: Context, id: string): Promise<InviteRow> {
  const [invite] = await db.select().from(guestInvites).where(eq(guestInvites.id, id));
  if (!invite) throw notFound();
  return invite;
}

const save = ({ db }: Context, { id }: InviteRow, changes: Partial<InviteRow>) =>
  db.update(guestInvites).set(changes).where(eq(guestInvites.id, id));

// Someone invited by both mobile and e-mail takes one place, and has no second way back in.
const dropSpareInvites = statement<[customerNo: string, userId: string]>(`
  delete from guest_invites i using users u
  where i.customer_no = $1 and i.status = 'pending' and u.id = $2 and i.target in (u.mobile, u.email)`);

async function revoke(tx: Context, user: User, invite: InviteRow) {
  const { customerNo, guestId, status } = invite;
  checkRole(await roleOf(tx, { userId: user.id, customerNo }), 'owner');
  if (status !== 'pending' && status !== 'accepted') return;
  await save(tx, invite, { status: 'revoked', endedAt: tx.clock.now() });
  if (!guestId) return;
  await removeMember(tx, { userId: guestId, customerNo });
  await dropSpareInvites(tx, customerNo, guestId);
}

async function answer(tx: Context, user: User, invite: InviteRow, status: 'accepted' | 'declined') {
  const { customerNo, guestId, target } = invite;
  const member = { userId: user.id, customerNo };
  const role = await roleOf(tx, member);
  const isTheirs = guestId ? guestId === user.id : [user.mobile, user.email].includes(target);
  if (!isTheirs) throw role === 'owner' ? inviteeOnly() : notFound();

  if (invite.status === status) return;
  if (invite.status !== 'pending' || role) throw inviteEnded();
  const now = tx.clock.now();
  if (invite.expiresAt <= now) throw inviteExpired();

  if (status === 'declined') {
    await save(tx, invite, { status, guestId: user.id, endedAt: now });
    return;
  }
  await save(tx, invite, { status, guestId: user.id, acceptedAt: now });
  await tx.db.insert(accountLinks).values({ ...member, role: 'guest', createdAt: now });
  await dropSpareInvites(tx, customerNo, user.id);
}

/** Repeating a move changes nothing, so a try that timed out can be made again. */
export function moveInviteTo(ctx: Context, userId: string, id: string, status: InviteMove) {
  return withUserLocked(ctx, userId, async (outer, user) => {
    const { customerNo } = await getInvite(outer, id);
    await withAccountsLocked(outer, [customerNo], async (tx) => {
      const invite = await getInvite(tx, id);
      await (status === 'revoked' ? revoke(tx, user, invite) : answer(tx, user, invite, status));
    });
  });
}

/** An invitation holds the contact of someone who may never have used the app. */
export async function forgetEndedInvites({ db, clock }: Context): Promise<void> {
  const endedAt = sql`coalesce(${guestInvites.endedAt}, ${guestInvites.expiresAt})`;
  const longAgo = new Date(clock.now().getTime() - KEPT_AFTER_ENDING);
  await db
    .delete(guestInvites)
    .where(and(ne(guestInvites.status, 'accepted'), lt(endedAt, longAgo)));
}
