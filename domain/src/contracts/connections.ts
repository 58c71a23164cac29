import * as z from 'zod';

import { failsWith } from '../field-errors';
import { CONNECTION_STATUSES, SEGMENTS } from '../vocabulary';
import { instant, mobile, requiredText, typedDigits } from './fields';
import { contract } from './route';
import { historyOf } from './tracking';

const LONGEST_NAME = 100;
const LONGEST_ADDRESS = 300;
const LONGEST_TYPED_REFERENCE = 40;

export const connection = z.object({
  refNo: z.string(),
  name: z.string(),
  mobile: z.string(),
  address: z.string(),
  pincode: z.string(),
  segment: z.enum(SEGMENTS),
  status: z.enum(CONNECTION_STATUSES),
  createdAt: instant,
  history: historyOf(CONNECTION_STATUSES),
});
export type Connection = z.output<typeof connection>;

export const applyForConnection = contract({
  method: 'POST',
  path: '/connections',
  summary: 'Apply for a new connection. Its reference also goes by SMS',
  access: 'public',
  body: z.object({
    name: requiredText(LONGEST_NAME),
    mobile,
    address: requiredText(LONGEST_ADDRESS),
    pincode: typedDigits('pincode', /^[1-9]\d{5}$/),
    segment: z.enum(SEGMENTS, failsWith('choose')),
    consent: z.boolean(failsWith('consent')).refine(Boolean, failsWith('consent')),
  }),
  response: connection,
});

export const trackConnection = contract({
  method: 'POST',
  path: '/connections/track',
  summary: 'An application and its history. A POST, to keep the mobile out of logged URLs',
  access: 'public',
  body: z.object({ refNo: requiredText(LONGEST_TYPED_REFERENCE), mobile }),
  response: connection,
});
