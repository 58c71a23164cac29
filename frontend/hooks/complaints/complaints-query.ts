import { listComplaints } from '@neeljyot/domain/contracts/complaints';

import { accountScope, apiQuery } from '@/lib/query/api-query';

/** An account's complaints or, without one, the user's own about CNG. */
export const complaintsQuery = (customerNo?: string) =>
  customerNo
    ? apiQuery(accountScope(customerNo), listComplaints, { query: { customerNo } })
    : apiQuery('user', listComplaints, { query: {} });
