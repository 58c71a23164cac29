import * as z from 'zod';

import { failsWith } from '../field-errors';
import { LARGEST_READING } from '../meter';
import { getBill } from './bills';
import { byCustomerNo, id, instant, isoDate, money } from './fields';
import { contract } from './route';

const value = z
  .int(failsWith('reading'))
  .min(0, failsWith('reading'))
  .max(LARGEST_READING, failsWith('reading'));

const meter = z.object({
  lastReading: z.int(),
  lastReadOn: isoDate.nullable(),
  /** Unbilled gas from a meter that was changed. The next bill includes it. */
  carriedScm: z.int(),
  averageScm: z.number(),
  /** When a reading is next possible. Null when one is possible today. */
  nextOn: isoDate.nullable(),
  /** The bill made from this period's reading. */
  selfBillId: id.nullable(),
});
export type Meter = z.output<typeof meter>;

const estimate = getBill.response
  .pick({
    periodFrom: true,
    periodTo: true,
    dueDate: true,
    openReading: true,
    closeReading: true,
    scm: true,
    lines: true,
    total: true,
  })
  .extend({
    /** Such a reading is taken only with `highConfirmed` and a photo. */
    isHigh: z.boolean(),
    /** The reading that was probably meant, where the red digits were typed too. */
    suggestion: z.int().nullable(),
  });
export type Estimate = z.output<typeof estimate>;

export const getMeter = contract({
  method: 'GET',
  path: '/accounts/:customerNo/meter',
  summary: 'The last reading, the average use, and when a reading is next possible',
  access: 'owner',
  params: byCustomerNo,
  response: meter,
});

export const estimateReading = contract({
  method: 'POST',
  path: '/accounts/:customerNo/readings/estimate',
  summary: 'The bill that a reading would make. Nothing is stored',
  access: 'owner',
  params: byCustomerNo,
  body: z.object({ value }),
  response: estimate,
});

export const submitReading = contract({
  method: 'POST',
  path: '/accounts/:customerNo/readings',
  summary: 'Make a bill from a reading. If its total has moved, 409 carries a new estimate',
  access: 'owner',
  params: byCustomerNo,
  body: z.object({
    value,
    expectedTotal: money,
    photoId: id.optional(),
    highConfirmed: z.boolean().optional(),
  }),
  response: z.object({
    id,
    customerNo: z.string(),
    value: z.int(),
    photoUri: z.string().nullable(),
    submittedAt: instant,
    billId: id,
  }),
});
