import {
  cancelRequest,
  changeRequestDate,
  createRequest,
  listFees,
  listRequests,
} from '@neeljyot/domain/contracts/requests';

import { asOwner } from '../services/people/members';
import { preferAnotherDate, withdrawRequest } from '../services/requests/change';
import { feeQuotes, openRequest } from '../services/requests/create';
import { requestsOf, viewRequest } from '../services/requests/view';
import type { Router } from './support/mount';

export const requestsRouter: Router = ({ route, ctx }) => {
  route(listFees, ({ query }) => feeQuotes(ctx, query.customerNo));

  route(listRequests, ({ query }) => requestsOf(ctx, query.customerNo));

  route(createRequest, async ({ user, body, once }) => {
    const owner = { userId: user.id, customerNo: body.customerNo };
    return viewRequest(ctx, await once((tx) => asOwner(tx, owner, () => openRequest(tx, body))));
  });

  route(changeRequestDate, async ({ user, params: { id }, body }) => {
    await preferAnotherDate(ctx, { id, userId: user.id }, body.preferredDate);
    return viewRequest(ctx, id);
  });

  route(cancelRequest, async ({ user, params: { id } }) => {
    await withdrawRequest(ctx, { id, userId: user.id });
    return viewRequest(ctx, id);
  });
};
