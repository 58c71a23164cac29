import { estimateReading, getMeter, submitReading } from '@neeljyot/domain/contracts/readings';

import { readMeter } from '../services/readings/meter';
import { billReading, estimateBill, readingBehind } from '../services/readings/self-bill';
import type { Router } from './support/mount';

export const readingsRouter: Router = ({ route, ctx }) => {
  route(getMeter, ({ params }) => readMeter(ctx, params.customerNo));

  route(estimateReading, ({ params, body }) => estimateBill(ctx, params.customerNo, body.value));

  route(submitReading, async ({ user, params, body, once }) => {
    const billId = await once((tx) => billReading(tx, { ...params, ...body, userId: user.id }));
    return readingBehind(ctx, billId);
  });
};
