import { plainRupees } from '@neeljyot/domain/money';
import type { RequestStatus } from '@neeljyot/domain/vocabulary';
import { sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { AccountRow } from '../../db/schema/accounts';
import type { serviceRequests } from '../../db/schema/requests';
import { streamRows } from '../../db/stream';

type Entry = Omit<typeof serviceRequests.$inferSelect, 'id' | 'feeLines'> &
  Pick<AccountRow, 'name' | 'address' | 'areaCode'> & { mobile: string };

/** The office's work list, soonest day first, with all that a fitter needs to find the place. */
export async function* requestsIn(ctx: Context, statuses: readonly RequestStatus[]) {
  const entries = streamRows<Entry>(
    ctx,
    sql`
      select r.reference, r.status, r.type, r.preferred_date as "preferredDate",
        r.visit_date as "visitDate", r.customer_no as "customerNo", r.fee, r.note,
        r.created_at as "createdAt", a.name, a.registered_mobile as mobile, a.address,
        a.area_code as "areaCode"
      from service_requests r join accounts a using (customer_no)
      where r.status in ${statuses}
      order by coalesce(r.visit_date, r.preferred_date), r.created_at`,
  );
  for await (const entry of entries) yield { ...entry, fee: plainRupees(entry.fee) };
}
