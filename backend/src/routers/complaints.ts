import { createComplaint, listComplaints } from '@neeljyot/domain/contracts/complaints';

import { COMPLAINTS_A_USER, lodgeComplaint } from '../services/complaints/create';
import { complaintsOf } from '../services/complaints/view';
import { spendQuota } from '../services/quota';
import { notFound } from '../services/refusal';
import type { Router } from './support/mount';

export const complaintsRouter: Router = ({ route, ctx }) => {
  route(listComplaints, ({ user, query }) => complaintsOf(ctx, user.id, query.customerNo));

  route(createComplaint, async ({ user, body, once }) => {
    const id = await once(async (tx) => {
      await spendQuota(tx, COMPLAINTS_A_USER, user.id);
      return (await lodgeComplaint(tx, user.id, body)).id;
    });
    // Read from the list, so that a replay shows nothing to someone who has since lost the account.
    const made = (await complaintsOf(ctx, user.id, body.customerNo)).find((each) => each.id === id);
    if (!made) throw notFound();
    return made;
  });
};
