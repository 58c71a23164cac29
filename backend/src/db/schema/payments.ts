import { PAYMENT_CHANNELS, PAYMENT_STATUSES } from '@neeljyot/domain/vocabulary';
import { sql } from 'drizzle-orm';
import { check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant, paise, randomId } from '../columns';
import { ofAccount } from './accounts';
import { bills } from './bills';
import { serviceRequests } from './requests';
import { madeByUser } from './users';

export const payments = pgTable(
  'payments',
  {
    id: randomId(),
    /** Ours for an online payment; the counter's or the bank's for an imported one. */
    reference: text().notNull().unique(),
    /** The payment's id at the provider. */
    providerRef: text().unique('payments_provider_ref_unique'),
    receiptNo: text().unique('payments_receipt_no_unique'),
    customerNo: ofAccount(),
    billId: uuid().references(() => bills.id),
    serviceRequestId: uuid().references(() => serviceRequests.id),
    amount: paise().notNull(),
    status: text({ enum: PAYMENT_STATUSES }).notNull(),
    channel: text({ enum: PAYMENT_CHANNELS }).notNull(),
    byUserId: madeByUser(),
    createdAt: instant().notNull(),
    paidAt: instant(),
  },
  (table) => [
    index().on(table.customerNo, table.createdAt),
    check('payments_positive', sql`amount > 0`),
  ],
);
export type PaymentRow = typeof payments.$inferSelect;
