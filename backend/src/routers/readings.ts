import { estimateReading, getMeter, submitReading } from '@neeljyot/domain/contracts/readings';

import { asOwner } from '../services/people/members';
import { readMeter } from '../services/readings/meter';
import { billReading, estimateBill, readingBehind } from '../services/readings/self-bill';
import type { Router } from './support/mount';

export const readingsRouter: Router = ({ route, ctx }) => {
  route(getMeter, ({ params }) => readMeter(ctx, params.customerNo));

  route(estimateReading, ({ params, body }) => estimateBill(ctx, params.customerNo, body.value));

  route(submitReading, async ({ user, params, body, once }) => {
    const owner = { ...params, userId: user.id };
    const billId = await once((tx) =>
      asOwner(tx, owner, () => billReading(tx, { ...owner, ...body })),
    );
    return readingBehind(ctx, billId);
  });
};
