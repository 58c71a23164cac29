import * as z from 'zod';

import { categoryNamed, COMPLAINT_CATEGORIES, kindFor, LONGEST_COMPLAINT } from '../complaints';
import { failsWith } from '../field-errors';
import { COMPLAINT_KINDS, COMPLAINT_STATUSES } from '../vocabulary';
import { customerNo, id, instant, optionalText, requiredText } from './fields';
import { contract } from './route';
import { historyOf } from './tracking';

const LONGEST_REFERENCE = 100;

const category = z.enum(Object.values(COMPLAINT_CATEGORIES).flat(), failsWith('choose'));

const complaint = z.object({
  id,
  reference: z.string(),
  kind: z.enum(COMPLAINT_KINDS),
  customerNo: z.string().nullable(),
  stationId: z.string().nullable(),
  stationName: z.string().nullable(),
  category,
  text: z.string(),
  about: z.string(),
  /** Null, as `photoUri` is, for anyone but the user who sent the photo. */
  photoId: id.nullable(),
  photoUri: z.string().nullable(),
  status: z.enum(COMPLAINT_STATUSES),
  createdAt: instant,
  history: historyOf(COMPLAINT_STATUSES),
});
export type Complaint = z.output<typeof complaint>;

export const complaintText = z.object({ text: requiredText(LONGEST_COMPLAINT) });

export const createComplaint = contract({
  method: 'POST',
  path: '/complaints',
  summary: 'Complain about an account, as its owner, or without a customerNo about CNG',
  access: 'user',
  body: complaintText
    .extend({
      kind: z.enum(COMPLAINT_KINDS).optional(),
      customerNo: customerNo.nullish(),
      stationId: requiredText(LONGEST_REFERENCE).nullish(),
      category,
      /** The reference of the payment, request or bill that went wrong. */
      about: optionalText(LONGEST_REFERENCE).optional(),
      photoId: id.optional(),
    })
    .refine((body) => !body.kind || body.kind === kindFor(body.customerNo), {
      path: ['customerNo'],
      ...failsWith('invalid'),
    })
    .refine((body) => !body.customerNo || !body.stationId, {
      path: ['stationId'],
      ...failsWith('invalid'),
    })
    .refine((body) => categoryNamed(kindFor(body.customerNo), body.category), {
      path: ['category'],
      ...failsWith('choose'),
    }),
  response: complaint,
});

export const listComplaints = contract({
  method: 'GET',
  path: '/complaints',
  summary: 'An account’s complaints, for its owner, or else the user’s about CNG. Newest first',
  access: 'user',
  query: z.object({ customerNo: customerNo.optional() }),
  response: z.array(complaint),
});
