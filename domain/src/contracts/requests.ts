import * as z from 'zod';

import { failsWith } from '../field-errors';
import { LONGEST_REQUEST_NOTE } from '../requests';
import { PAYMENT_STATUSES, REFUND_STATUSES, REQUEST_STATUSES, REQUEST_TYPES } from '../vocabulary';
import { billLine } from './bills';
import {
  byCustomerNo,
  byId,
  customerNo,
  id,
  instant,
  isoDate,
  money,
  optionalText,
} from './fields';
import { PAYMENT_FAILURES } from './payments';
import { contract } from './route';
import { historyOf } from './tracking';

const REQUEST_EVENTS = [
  ...REQUEST_STATUSES,
  'fee_paid',
  'date_changed',
  'refund_started',
  'refunded',
  'refund_failed',
] as const;
export type RequestEvent = (typeof REQUEST_EVENTS)[number];

const feeQuote = z.object({
  type: z.enum(REQUEST_TYPES),
  fee: money,
  feeLines: z.array(billLine),
});
export type FeeQuote = z.output<typeof feeQuote>;

const serviceRequest = feeQuote.extend({
  id,
  reference: z.string(),
  customerNo: z.string(),
  status: z.enum(REQUEST_STATUSES),
  preferredDate: isoDate,
  /** The day that the office has scheduled. */
  visitDate: isoDate.nullable(),
  note: z.string(),
  createdAt: instant,
  history: historyOf(REQUEST_EVENTS),
  /** The payment that paid the fee, or else one that is pending, or else the latest try. */
  payment: z
    .object({
      id,
      status: z.enum(PAYMENT_STATUSES),
      failure: z.enum(PAYMENT_FAILURES).nullable(),
      refund: z.enum(REFUND_STATUSES).nullable(),
    })
    .nullable(),
});
export type ServiceRequest = z.output<typeof serviceRequest>;

export const requestNote = optionalText(LONGEST_REQUEST_NOTE);

export const listFees = contract({
  method: 'GET',
  path: '/service-requests/fees',
  summary: 'The services that the account can ask for, with today’s fees',
  access: 'owner',
  query: byCustomerNo,
  response: z.array(feeQuote),
});

export const listRequests = contract({
  method: 'GET',
  path: '/service-requests',
  summary: 'The account’s service requests with their history, newest first',
  access: 'owner',
  query: byCustomerNo,
  response: z.array(serviceRequest),
});

export const createRequest = contract({
  method: 'POST',
  path: '/service-requests',
  summary: 'Ask for a service. Paying its fee submits it',
  access: 'owner',
  body: z.object({
    customerNo,
    type: z.enum(REQUEST_TYPES, failsWith('choose')),
    preferredDate: isoDate,
    note: requestNote.optional(),
    /** The fee that the owner saw. If it has moved, the answer is 409 `fee_changed`. */
    expectedFee: money.optional(),
  }),
  response: serviceRequest,
});

export const changeRequestDate = contract({
  method: 'PATCH',
  path: '/service-requests/:id',
  summary: 'Change the preferred date, until the visit is scheduled. For the account’s owner',
  access: 'user',
  params: byId,
  body: z.object({ preferredDate: isoDate }),
  response: serviceRequest,
});

export const cancelRequest = contract({
  method: 'POST',
  path: '/service-requests/:id/cancel',
  summary: 'Cancel and refund, until the visit is scheduled. For the account’s owner',
  access: 'user',
  params: byId,
  response: serviceRequest,
});
