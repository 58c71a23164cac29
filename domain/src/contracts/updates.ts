import * as z from 'zod';

import { BILL_STATUSES, COMPLAINT_STATUSES, REQUEST_TYPES } from '../vocabulary';
import { done, id, instant, isoDate, money } from './fields';
import { contract } from './route';

export const MOST_UPDATES = 200;

const common = z.object({ id: z.int(), subjectId: id, createdAt: instant, isRead: z.boolean() });
const ofAccount = common.extend({ customerNo: z.string() });

/** An update holds facts, and the app words them in the reader's language. */
const update = z.discriminatedUnion('kind', [
  ofAccount.extend({
    kind: z.literal('bill'),
    status: z.enum([...BILL_STATUSES, 'void']),
    amount: money,
  }),
  ofAccount.extend({
    kind: z.literal('payment'),
    status: z.enum(['success', 'failed']),
    amount: money,
  }),
  ofAccount.extend({
    kind: z.literal('request'),
    status: z.enum([
      'submitted',
      'scheduled',
      'completed',
      'cancelled',
      'refund_started',
      'refunded',
      'refund_failed',
    ]),
    type: z.enum(REQUEST_TYPES),
    /** Of a refund. */
    amount: money.nullable(),
    /** Of a visit. */
    date: isoDate.nullable(),
  }),
  common.extend({
    kind: z.literal('complaint'),
    status: z.enum(COMPLAINT_STATUSES),
    customerNo: z.string().nullable(),
    reference: z.string(),
  }),
]);
export type Update = z.output<typeof update>;

export const listUpdates = contract({
  method: 'GET',
  path: '/updates',
  summary: 'News of bills, payments, requests and complaints, newest first',
  access: 'user',
  response: z.array(update),
});

export const listUnreadUpdates = contract({
  method: 'GET',
  path: '/updates/unread',
  summary: 'The ids of the unread updates. An open app asks every few seconds',
  access: 'user',
  response: z.array(z.int()),
});

export const markUpdatesRead = contract({
  method: 'POST',
  path: '/updates/read',
  summary: 'Mark updates as read',
  access: 'user',
  body: z.object({ ids: z.array(z.int()).max(MOST_UPDATES) }),
  response: done,
});
