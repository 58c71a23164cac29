import * as z from 'zod';

import { failsWith } from '../field-errors';
import {
  BILL_STATUSES,
  PAYMENT_CHANNELS,
  PAYMENT_STATUSES,
  REFUND_STATUSES,
  REQUEST_TYPES,
} from '../vocabulary';
import {
  byCustomerNo,
  byId,
  customerNo,
  id,
  inFinancialYear,
  inLanguage,
  instant,
  isoDate,
  money,
} from './fields';
import { contract } from './route';

const paymentSummary = z.object({
  id,
  /** What a customer quotes to the office. */
  reference: z.string(),
  customerNo: z.string(),
  billId: id.nullable(),
  serviceRequestId: id.nullable(),
  /** Set when this is a service fee. */
  feeFor: z.enum(REQUEST_TYPES).nullable(),
  amount: money,
  currency: z.literal('INR'),
  status: z.enum(PAYMENT_STATUSES),
  channel: z.enum(PAYMENT_CHANNELS),
  createdAt: instant,
  paidAt: instant.nullable(),
  receiptNo: z.string().nullable(),
  refund: z.enum(REFUND_STATUSES).nullable(),
});
export type PaymentSummary = z.output<typeof paymentSummary>;

/**
 * - `declined`: the provider said no.
 * - `expired`: the payment page was never used.
 * - `unconfirmed`: it waited on the payer too long. Money that did leave is still credited.
 */
export const PAYMENT_FAILURES = ['declined', 'expired', 'unconfirmed'] as const;

const payment = paymentSummary.extend({
  /** Masked, unless the caller is linked to the account. */
  accountName: z.string(),
  failure: z.enum(PAYMENT_FAILURES).nullable(),
  /** The payment page, while its payer can still resume it. */
  redirectUrl: z.string().nullable(),
  /** Where the money went. Empty for a caller who is not linked. */
  appliedTo: z.array(
    z.object({
      billId: id,
      periodFrom: isoDate,
      periodTo: isoDate,
      amount: money,
      billStatus: z.enum(BILL_STATUSES),
    }),
  ),
  /** What no bill has used yet. Null for a caller who is not linked. */
  advance: money.nullable(),
  /** The account's dues now. Null for a caller who is not linked. */
  outstanding: money.nullable(),
  /** The provider was asked just now and did not answer, so the status may be behind. */
  providerSilent: z.boolean().optional(),
});
export type Payment = z.output<typeof payment>;

export const startPayment = contract({
  method: 'POST',
  path: '/payments',
  summary: 'Start or resume a payment of dues or of a service fee',
  access: 'anyone',
  body: z
    .object({
      customerNo,
      billId: id.optional(),
      serviceRequestId: id.optional(),
      amount: money.refine((paise) => paise > 0, failsWith('amount')),
      /** The dues that the payer saw. If less is due by now, the answer is 409 `dues_changed`. */
      expectedDue: money.optional(),
    })
    .refine((body) => !(body.billId && body.serviceRequestId), { path: ['serviceRequestId'] }),
  response: z.object({ id, redirectUrl: z.string() }),
});

export const getPayment = contract({
  method: 'GET',
  path: '/payments/:id',
  summary: 'A payment, after asking the provider if it is still unsettled',
  access: 'anyone',
  params: byId,
  response: payment,
});

export const getReceiptPdf = contract({
  method: 'GET',
  path: '/payments/:id/receipt',
  summary: 'The receipt of a successful payment, as a PDF',
  access: 'anyone',
  params: byId,
  query: inLanguage,
});

export const listPayments = contract({
  method: 'GET',
  path: '/accounts/:customerNo/payments',
  summary: 'Payments of the current or previous financial year, or both, newest first',
  access: 'member',
  params: byCustomerNo,
  query: inFinancialYear,
  response: z.array(paymentSummary),
});

export const lookUpDues = contract({
  method: 'GET',
  path: '/quickpay/:customerNo',
  summary: 'A masked name and the amount due. Needs X-Device-Id; 10 look-ups a device an hour',
  access: 'public',
  params: byCustomerNo,
  response: z.object({
    maskedName: z.string(),
    amountDue: money,
    billId: id.nullable(),
    paymentPending: z.boolean(),
  }),
});
