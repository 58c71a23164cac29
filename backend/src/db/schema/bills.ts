import type { ChargeLine } from '@neeljyot/domain/rates';
import { BILL_SOURCES } from '@neeljyot/domain/vocabulary';
import { sql } from 'drizzle-orm';
import { date, index, integer, jsonb, numeric, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant, paise, randomId } from '../columns';
import { ofAccount } from './accounts';

export const bills = pgTable(
  'bills',
  {
    id: randomId(),
    billNo: text().notNull().unique('bills_bill_no_unique'),
    customerNo: ofAccount(),
    source: text({ enum: BILL_SOURCES }).notNull(),
    periodFrom: date().notNull(),
    periodTo: date().notNull(),
    issuedOn: date().notNull(),
    dueDate: date().notNull(),
    openReading: integer().notNull(),
    closeReading: integer().notNull(),
    scm: numeric({ precision: 15, scale: 3, mode: 'number' }).notNull(),
    lines: jsonb().$type<ChargeLine[]>().notNull(),
    total: paise().notNull(),
    createdAt: instant().notNull(),
    // Only the ledger writes these three. A bill that is not void is called live.
    paid: paise().notNull().default(0),
    voidedAt: instant(),
    replacedBy: uuid(),
  },
  (table) => [
    index().on(table.customerNo, table.periodTo),
    // So that finding the dues costs no more as an account grows old.
    index('bills_unpaid')
      .on(table.customerNo)
      .where(sql`voided_at is null and paid < total`),
  ],
);
export type BillRow = typeof bills.$inferSelect;
