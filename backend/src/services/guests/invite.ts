import { randomUUID } from 'node:crypto';

import { GUEST_RULES } from '@neeljyot/domain/contracts/guests';
import { DAY } from '@neeljyot/domain/dates';
import type { Language } from '@neeljyot/domain/language';
import { and, eq, gt } from 'drizzle-orm';

import type { Context, ServerContext } from '../../context';
import { guestInvites } from '../../db/schema/people';
import { getAccount } from '../accounts/find';
import { findUser } from '../auth/users';
import { queueMessage } from '../messages';
import { asOwner, membersOf, type Member } from '../people/members';
import { spendQuota } from '../quota';
import { alreadyGuest, alreadyInvited, invitationMessage, noPlaceLeft, ownContact } from './words';

const BY_ONE_OWNER = { name: 'invites_by_owner', limit: 30, per: DAY };
const TO_ONE_PERSON = { name: 'invites_to_target', limit: 10, per: DAY };
const REPEATS = { name: 'invites_repeated', limit: 3, per: DAY };

async function checkInvitable(tx: Context, customerNo: string, target: string) {
  const members = await membersOf(tx, customerNo);
  const invitee = await findUser(tx, target);
  const role = members.find(({ userId }) => userId === invitee?.id)?.role;
  if (role) throw role === 'owner' ? ownContact() : alreadyGuest();

  const waiting = await tx.db
    .select()
    .from(guestInvites)
    .where(
      and(
        eq(guestInvites.customerNo, customerNo),
        eq(guestInvites.status, 'pending'),
        gt(guestInvites.expiresAt, tx.clock.now()),
      ),
    );
  if (waiting.some((invite) => invite.target === target)) throw alreadyInvited();
  const guests = members.filter((member) => member.role === 'guest');
  if (guests.length + waiting.length >= GUEST_RULES.places) throw noPlaceLeft();
}

/** Takes a place for the target, in place of any invitation of theirs that has ended. */
export function addInvite(ctx: Context, owner: Member, target: string): Promise<string> {
  const { customerNo, userId: invitedBy } = owner;
  return asOwner(ctx, owner, async (tx) => {
    await checkInvitable(tx, customerNo, target);
    const [earlier] = await tx.db
      .delete(guestInvites)
      .where(and(eq(guestInvites.customerNo, customerNo), eq(guestInvites.target, target)))
      .returning();
    // A guest who has since moved to another number is still listed under this one.
    if (earlier?.status === 'accepted') throw alreadyGuest();

    const id = randomUUID();
    const createdAt = tx.clock.now();
    const expiresAt = new Date(createdAt.getTime() + GUEST_RULES.daysValid * DAY);
    await tx.db
      .insert(guestInvites)
      .values({ id, customerNo, invitedBy, target, status: 'pending', createdAt, expiresAt });
    return id;
  });
}

/** Call it in a transaction: only an invitation that really goes out counts against the limits. */
export async function sendInvite(
  tx: ServerContext,
  owner: Member,
  { target, language }: { target: string; language: Language },
): Promise<string> {
  const id = await addInvite(tx, owner, target);
  await spendQuota(tx, BY_ONE_OWNER, owner.userId);
  await spendQuota(tx, TO_ONE_PERSON, target);
  await spendQuota(tx, REPEATS, `${owner.customerNo}/${target}`);

  const { name } = await getAccount(tx, owner.customerNo);
  const invitee = await findUser(tx, target);
  const recipient = { to: target, language: invitee?.language ?? language };
  await queueMessage(tx, recipient, invitationMessage(name));
  return id;
}
