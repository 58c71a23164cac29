import * as z from 'zod';

import { byCustomerNo, id, isoDate, money } from './fields';
import { contract } from './route';

const usage = { periodFrom: isoDate, periodTo: isoDate, scm: z.number(), amount: money };

const chartedBill = z.object({
  id,
  billNo: z.string(),
  ...usage,
  /** What the gas itself cost, before tax. */
  gas: money,
  /** Every charge but tax, the gas included, before any deduction. */
  charges: money,
  tax: money,
});
export type ChartedBill = z.output<typeof chartedBill>;

/** One billing period. Its dates are the calendar cycle's, and its figures are its bills' sums. */
const billedPeriod = z.object({
  ...usage,
  billedFrom: isoDate,
  billedTo: isoDate,
  /** How many days its bills cover, each counted once. */
  days: z.int(),
  isPartial: z.boolean(),
  bills: z.array(chartedBill),
});
export type BilledPeriod = z.output<typeof billedPeriod>;

export const listConsumption = contract({
  method: 'GET',
  path: '/accounts/:customerNo/consumption',
  summary: 'Gas used and charged in each billed period of two financial years, oldest first',
  access: 'member',
  params: byCustomerNo,
  response: z.array(billedPeriod),
});
