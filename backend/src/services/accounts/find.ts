import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { accounts, type AccountRow } from '../../db/schema/accounts';
import { notFound } from '../refusal';

export async function findAccount({ db }: Context, customerNo: string) {
  const [account] = await db.select().from(accounts).where(eq(accounts.customerNo, customerNo));
  return account;
}

export async function getAccount(ctx: Context, customerNo: string): Promise<AccountRow> {
  const account = await findAccount(ctx, customerNo);
  if (!account) throw notFound();
  return account;
}
