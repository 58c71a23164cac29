import { PAYMENT_FAILURES } from '@neeljyot/domain/contracts/payments';
import { LANGUAGES } from '@neeljyot/domain/language';
import { PAYMENT_CHANNELS, PAYMENT_STATUSES, REFUND_STATUSES } from '@neeljyot/domain/vocabulary';
import { sql } from 'drizzle-orm';
import { check, index, pgSequence, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant, paise, randomId } from '../columns';
import { ofAccount } from './accounts';
import { bills } from './bills';
import { serviceRequests } from './requests';
import { madeByUser } from './users';

export const receiptSerials = pgSequence('receipt_serials');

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

    // The rest are for online payments only.
    /** A keyed hash of the user, or of a visitor's device: who may resume the payment. */
    payerHash: text(),
    language: text({ enum: LANGUAGES }),
    pageUrl: text(),
    failure: text({ enum: PAYMENT_FAILURES }),
    /** When the sweep next asks the provider. Null once there is nothing left to learn. */
    askAt: instant(),
    /** When the office stopped it from blocking its bills. Only success moves it after that. */
    releasedAt: instant(),
    refund: text({ enum: REFUND_STATUSES }),
    refundStartedAt: instant(),
  },
  (table) => [
    index().on(table.customerNo, table.createdAt),
    index('payments_by_time').on(sql`coalesce(paid_at, created_at)`),
    index('payments_open')
      .on(table.customerNo)
      .where(sql`status in ('initiated', 'pending')`),
    index()
      .on(table.askAt)
      .where(sql`ask_at is not null`),
    index()
      .on(table.serviceRequestId)
      .where(sql`service_request_id is not null`),
    index()
      .on(table.byUserId)
      .where(sql`by_user_id is not null`),
    check('payments_positive', sql`amount > 0`),
  ],
);
export type PaymentRow = typeof payments.$inferSelect;
