import * as z from 'zod';

import { ROLES, SEGMENTS } from '../vocabulary';
import { customerNo, done, id, isoDate, mobile, money, oneTimeCode } from './fields';
import { contract } from './route';

const billAtAGlance = z.object({
  id,
  billNo: z.string(),
  periodFrom: isoDate,
  periodTo: isoDate,
  dueDate: isoDate,
  scm: z.number(),
  total: money,
  due: money,
});
export type BillAtAGlance = z.output<typeof billAtAGlance>;

const account = z.object({
  customerNo: z.string(),
  role: z.enum(ROLES),
  segment: z.enum(SEGMENTS),
  name: z.string(),
  address: z.string(),
  areaCode: z.string(),
  cycleMonths: z.int(),
  lastReading: z.int(),
  /** Negative when the account is in credit. */
  outstanding: money,
  /** The earliest due date among the unpaid bills. */
  dueDate: isoDate.nullable(),
  latestBill: billAtAGlance.nullable(),
  /** Oldest first: the order in which money reaches them. */
  unpaidBills: z.array(billAtAGlance),
  /** A payment of dues that the bank has yet to confirm. */
  pendingPayment: z.object({ id, amount: money }).nullable(),
});
export type Account = z.output<typeof account>;

export const listAccounts = contract({
  method: 'GET',
  path: '/accounts',
  summary: 'The linked accounts and their dues',
  access: 'user',
  response: z.array(account),
});

export const requestLinkCode = contract({
  method: 'POST',
  path: '/accounts/link',
  summary: 'Send a code to the registered mobile. Answers alike whether or not the details match',
  access: 'user',
  body: z.object({ customerNo, mobile }),
  response: done,
});

export const verifyLinkCode = contract({
  method: 'POST',
  path: '/accounts/link/verify',
  summary: 'Link the account, as its owner',
  access: 'user',
  body: z.object({ customerNo, code: oneTimeCode }),
  response: account,
});
