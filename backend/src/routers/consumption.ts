import { listConsumption } from '@neeljyot/domain/contracts/consumption';

import { consumptionOf } from '../services/consumption';
import type { Router } from './support/mount';

export const consumptionRouter: Router = ({ route, ctx }) => {
  route(listConsumption, ({ params }) => consumptionOf(ctx, params.customerNo));
};
