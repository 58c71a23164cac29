import { formatMoney } from '@neeljyot/domain/money';
import { and, eq, notInArray } from 'drizzle-orm';

import type { Context } from '../../context';
import { accounts } from '../../db/schema/accounts';
import { serviceRequests } from '../../db/schema/requests';
import { users } from '../../db/schema/users';
import { getAccount } from '../accounts/find';
import { withAccountsLocked } from '../accounts/lock';
import { queueMessage } from '../messages';
import { officeRefusal } from '../office-refusal';
import { moveStatus } from '../tracking/moves';
import { replaceContact } from './account-contacts';
import { linksOf, removeEveryone } from './members';
import { readyToLink } from './words';

export interface Release {
  customerNo: string;
  reason: 'lost' | 'sale';
  mobile: string;
  email?: string;
  /** The buyer's. */
  name?: string;
  /** The buyer takes over what is owed, or what was paid in advance. */
  carryBalance?: boolean;
}

/** A request that the buyer cannot see would stop them from making their own of its type. */
async function closeRequests(tx: Context, customerNo: string) {
  const isOpen = and(
    eq(serviceRequests.customerNo, customerNo),
    notInArray(serviceRequests.status, ['completed', 'cancelled']),
  );
  const open = await tx.db.select().from(serviceRequests).where(isOpen);
  // Whether the work was done or the fee goes back is for the office to say.
  const paid = open.filter(({ status }) => status !== 'awaiting_payment');
  if (paid.length > 0) {
    const references = paid.map(({ reference }) => reference).join(', ');
    throw officeRefusal(`Complete or cancel the seller's paid requests first: ${references}.`);
  }
  for (const { reference } of open) await moveStatus(tx, { reference, status: 'cancelled' });
}

async function handToBuyer(tx: Context, { customerNo, mobile, name, carryBalance }: Release) {
  const { outstanding, registeredMobile } = await getAccount(tx, customerNo);
  if (!name) throw officeRefusal("A sale needs the buyer's name: add --name.");
  if (mobile === registeredMobile)
    throw officeRefusal("That mobile is already the account's. A sale needs the buyer's.");
  if (outstanding !== 0 && !carryBalance) {
    const balance = `${formatMoney(Math.abs(outstanding))} ${outstanding > 0 ? 'due' : 'in credit'}`;
    throw officeRefusal(
      `The account has ${balance}. Settle it first, or add --carry-balance to pass it to the buyer.`,
    );
  }
  await closeRequests(tx, customerNo);
  await tx.db
    .update(accounts)
    .set({ name, recordsFrom: tx.clock.now() })
    .where(eq(accounts.customerNo, customerNo));
}

/** Frees an account for whoever holds its new mobile, and says who lost it. */
export function releaseAccount(ctx: Context, release: Release) {
  const { customerNo, reason, mobile, email = null } = release;
  return withAccountsLocked(ctx, [customerNo], async (tx) => {
    if (reason === 'sale') await handToBuyer(tx, release);
    else if (release.name ?? release.carryBalance)
      throw officeRefusal('--name and --carry-balance are only for a sale.');

    const removed = await removeEveryone(tx, customerNo);
    const ownerId = removed.find(({ role }) => role === 'owner')?.userId;
    const [owner] = ownerId ? await tx.db.select().from(users).where(eq(users.id, ownerId)) : [];
    const language = owner?.language ?? 'en';

    await replaceContact(tx, { customerNo, reason, kind: 'mobile', newValue: mobile }, language);
    if (email !== null || reason === 'sale')
      await replaceContact(tx, { customerNo, reason, kind: 'email', newValue: email }, language);
    await queueMessage(tx, { to: mobile, language }, readyToLink(customerNo));

    const ownersOtherLinks = owner ? await linksOf(tx, owner.id) : [];
    return { usersRemoved: removed.length, ownersOtherLinks };
  });
}
