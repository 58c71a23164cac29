import type { ServiceRequest } from '@neeljyot/domain/contracts/requests';

import type { Context } from '../../context';
import { gatheredRead } from '../../db/gather';
import { notFound } from '../refusal';
import { historySql } from '../tracking/timeline';

const requestsWhere = (condition: string, type: 'text' | 'uuid') =>
  gatheredRead<[value: string], ServiceRequest>(
    [type],
    `
    select r.id, r.reference, r.customer_no as "customerNo", r.type, r.status, r.fee,
      r.fee_lines as "feeLines", r.preferred_date as "preferredDate", r.visit_date as "visitDate",
      coalesce(r.note, '') as note, to_json(r.created_at) as "createdAt",
      ${historySql('r.id')} as history,
      (
        select json_build_object('id', id, 'status', status, 'failure', failure, 'refund', refund)
        from payments where service_request_id = r.id
        order by status <> 'success', refund is not null, paid_at, status <> 'pending',
          created_at desc
        limit 1
      ) as payment
    from service_requests r join accounts a using (customer_no)
    where ${condition} and r.created_at >= a.records_from
    order by r.created_at desc`,
  );

export const requestsOf = requestsWhere('r.customer_no = $1', 'text');

const selectRequest = requestsWhere('r.id = $1', 'uuid');

export async function viewRequest(ctx: Context, id: string): Promise<ServiceRequest> {
  const [request] = await selectRequest(ctx, id);
  if (!request) throw notFound();
  return request;
}
