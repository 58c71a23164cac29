import { accountsRouter } from './accounts';
import { authRouter } from './auth';
import { billsRouter } from './bills';
import { cngRouter } from './cng';
import { complaintsRouter } from './complaints';
import { connectionsRouter } from './connections';
import { contentRouter } from './content';
import { consumptionRouter } from './consumption';
import { guestsRouter } from './guests';
import { healthRouter } from './health';
import { paymentReturnRouter } from './payment-return';
import { paymentsRouter } from './payments';
import { peopleRouter } from './people';
import { photosRouter } from './photos';
import { readingsRouter } from './readings';
import { requestsRouter } from './requests';
import type { Router } from './support/mount';
import { updatesRouter } from './updates';

export const ROUTERS: Router[] = [
  healthRouter,
  authRouter,
  accountsRouter,
  guestsRouter,
  peopleRouter,
  billsRouter,
  consumptionRouter,
  paymentsRouter,
  paymentReturnRouter,
  requestsRouter,
  complaintsRouter,
  connectionsRouter,
  updatesRouter,
  photosRouter,
  readingsRouter,
  contentRouter,
  cngRouter,
];
