import { accountsRouter } from './accounts';
import { authRouter } from './auth';
import { billsRouter } from './bills';
import { cngRouter } from './cng';
import { healthRouter } from './health';
import { paymentReturnRouter } from './payment-return';
import { paymentsRouter } from './payments';
import type { Router } from './support/mount';

export const ROUTERS: Router[] = [
  healthRouter,
  authRouter,
  accountsRouter,
  billsRouter,
  paymentsRouter,
  paymentReturnRouter,
  cngRouter,
];
