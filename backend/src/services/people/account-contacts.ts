import type { Language } from '@neeljyot/domain/language';
import { eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { gatheredRead } from '../../db/gather';
import { accounts } from '../../db/schema/accounts';
import { contactChanges, type ContactChangeRow } from '../../db/schema/people';
import { streamRows } from '../../db/stream';
import { getAccount } from '../accounts/find';
import { queueMessage } from '../messages';
import { notFound } from '../refusal';
import { accountContactChanged } from './words';

const COLUMNS = { mobile: 'registeredMobile', email: 'email' } as const;

const selectContacts = gatheredRead<[customerNo: string], { mobile: string; email: string | null }>(
  ['text'],
  'select registered_mobile as mobile, email from accounts where customer_no = $1',
);

export async function contactsOf(ctx: Context, customerNo: string) {
  const [contacts] = await selectContacts(ctx, customerNo);
  if (!contacts) throw notFound();
  return contacts;
}

/** Saves and records the change, and tells the old contact. Call it under the account's lock. */
export async function replaceContact(
  tx: Context,
  change: Pick<ContactChangeRow, 'customerNo' | 'kind' | 'newValue' | 'reason'>,
  language: Language,
): Promise<void> {
  const { customerNo, kind, newValue } = change;
  const account = await getAccount(tx, customerNo);
  const oldValue = account[COLUMNS[kind]];
  if (oldValue === newValue) return;

  const replaced = new Set(account.replacedContacts);
  if (oldValue) replaced.add(oldValue);
  if (newValue) replaced.delete(newValue);
  await tx.db
    .update(accounts)
    .set({ [COLUMNS[kind]]: newValue, replacedContacts: [...replaced] })
    .where(eq(accounts.customerNo, customerNo));
  await tx.db.insert(contactChanges).values({ ...change, oldValue, at: tx.clock.now() });
  if (oldValue)
    await queueMessage(tx, { to: oldValue, language }, accountContactChanged(customerNo));
}

export const contactChangesBetween = (ctx: Context, { start, end }: { start: Date; end: Date }) =>
  streamRows<Omit<ContactChangeRow, 'id'>>(
    ctx,
    sql`
      select at, customer_no as "customerNo", kind, old_value as "oldValue",
        new_value as "newValue", reason
      from contact_changes where at >= ${start} and at < ${end} order by id`,
  );
