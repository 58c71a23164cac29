import { getBill, listBills } from '@neeljyot/domain/contracts/bills';

import { billHistory, viewBill } from '../services/bills/view';
import type { Router } from './support/mount';

export const billsRouter: Router = ({ route, ctx }) => {
  route(listBills, ({ params, query }) => billHistory(ctx, { ...params, ...query }));

  route(getBill, ({ params, user }) => viewBill(ctx, params.id, user.id));
};
