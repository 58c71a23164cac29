import type { Role } from '@neeljyot/domain/vocabulary';

import type { Context } from '../../context';
import { statement } from '../../db/statement';
import { notFound } from '../refusal';
import { ownerOnly } from './words';

export type Standing = 'member' | 'owner';

/** A stranger gets 404, and a guest who needs to be the owner gets 403. */
export function checkRole(role: Role | null, needed: Standing): Role {
  if (!role) throw notFound();
  if (needed === 'owner' && role !== 'owner') throw ownerOnly();
  return role;
}

const selectRole = statement<
  [userId: string, customerNo: string, createdAt: Date],
  { role: Role }
>(`
  select l.role from account_links l join accounts a using (customer_no)
  where l.user_id = $1 and l.customer_no = $2 and a.records_from <= $3`);

interface AccountRecord {
  customerNo: string;
  createdAt: Date;
}

/** A user's role towards a record of an account. They have none if it predates the last sale. */
export async function roleTowards(ctx: Context, userId: string, record: AccountRecord) {
  const [link] = await selectRole(ctx, userId, record.customerNo, record.createdAt);
  return link?.role ?? null;
}
