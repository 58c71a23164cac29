import * as z from 'zod';

import { BILL_SOURCES, BILL_STATUSES, PAYMENT_CHANNELS } from '../vocabulary';
import { byCustomerNo, byId, id, inFinancialYear, inLanguage, isoDate, money } from './fields';
import { contract } from './route';

export const billLine = z.object({
  label: z.string(),
  labelGu: z.string().nullish(),
  labelHi: z.string().nullish(),
  amount: money,
  /** The rate card's code for the charge, such as `gas`, `fixed` or `tax`, where it is known. */
  code: z.string().optional(),
  /** Rupees a unit, or a percentage. It is given only where it yields the amount exactly. */
  price: z.number().optional(),
});

const bill = z.object({
  id,
  billNo: z.string(),
  customerNo: z.string(),
  source: z.enum(BILL_SOURCES),
  periodFrom: isoDate,
  periodTo: isoDate,
  issuedOn: isoDate,
  dueDate: isoDate,
  openReading: z.int(),
  closeReading: z.int(),
  scm: z.number(),
  lines: z.array(billLine),
  /** This period's charges alone. */
  total: money,
  paid: money,
  due: money,
  status: z.enum(BILL_STATUSES),
  pdfUrl: z.string(),
});
export type Bill = z.output<typeof bill>;

const billDetail = bill.extend({
  /** What older bills still owe today. */
  earlierDues: money,
  /** The part of each payment that went to this bill. The rest of `paid` came from credit. */
  payments: z.array(
    z.object({ id, paidOn: isoDate, channel: z.enum(PAYMENT_CHANNELS), amount: money }),
  ),
  isVoid: z.boolean(),
  replacedBy: z.object({ id, billNo: z.string() }).nullable(),
});
export type BillDetail = z.output<typeof billDetail>;

export const listBills = contract({
  method: 'GET',
  path: '/accounts/:customerNo/bills',
  summary: 'Bills issued in the current or previous financial year, or both, newest first',
  access: 'member',
  params: byCustomerNo,
  query: inFinancialYear,
  response: z.array(bill),
});

export const getBill = contract({
  method: 'GET',
  path: '/bills/:id',
  summary: 'One bill of a linked account, of any age, with the payments that went to it',
  access: 'user',
  params: byId,
  response: billDetail,
});

export const getBillPdf = contract({
  method: 'GET',
  path: '/bills/:id/pdf',
  summary: 'A bill as a PDF, showing what is paid and due on it today',
  access: 'user',
  params: byId,
  query: inLanguage,
});

export const getStatement = contract({
  method: 'GET',
  path: '/accounts/:customerNo/statement',
  summary: 'The statement of the current or previous financial year, as a PDF or CSV',
  access: 'member',
  params: byCustomerNo,
  query: z.object({
    ...inFinancialYear.shape,
    ...inLanguage.shape,
    format: z.enum(['pdf', 'csv']).default('pdf'),
  }),
});
