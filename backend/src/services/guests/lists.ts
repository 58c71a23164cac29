import type { User } from '@neeljyot/domain/contracts/auth';
import type { Guest, Invitation } from '@neeljyot/domain/contracts/guests';

import type { Context } from '../../context';
import { gatheredRead } from '../../db/gather';

const selectGuests = gatheredRead<[customerNo: string, now: Date], Guest>(
  ['text', 'timestamptz'],
  `
  select id, target,
    case when status = 'pending' and expires_at <= $2 then 'expired' else status end as status,
    to_json(created_at) as "createdAt", to_json(expires_at) as "expiresAt",
    to_json(accepted_at) as "acceptedAt"
  from guest_invites where customer_no = $1 order by created_at desc`,
);

export const guestsOf = (ctx: Context, customerNo: string) =>
  selectGuests(ctx, customerNo, ctx.clock.now());

const selectInvitations = gatheredRead<
  [userId: string, mobile: string | null, email: string | null, now: Date],
  Invitation
>(
  ['uuid', 'text', 'text', 'timestamptz'],
  `
  select i.id, a.name as "accountName", a.address, to_json(i.expires_at) as "expiresAt"
  from guest_invites i join accounts a using (customer_no)
  where i.target in ($2, $3) and i.status = 'pending' and i.expires_at > $4
    and not exists (select from account_links where user_id = $1 and customer_no = i.customer_no)
  order by i.created_at`,
);

export const invitationsFor = (ctx: Context, { id, mobile, email }: User) =>
  selectInvitations(ctx, id, mobile, email, ctx.clock.now());
