import { sql } from 'drizzle-orm';
import { check, date, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { instant, paise } from '../columns';

/** Append-only, which a trigger enforces. What is owed is positive. */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    /** The bill or payment. With `kind` it is the key, so nothing can be posted twice. */
    sourceId: uuid().notNull(),
    kind: text({ enum: ['bill', 'payment', 'reversal'] }).notNull(),
    customerNo: text().notNull(),
    amount: paise().notNull(),
    effectiveOn: date().notNull(),
    postedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sourceId, table.kind] }), index().on(table.customerNo)],
);

/** The part of a payment, or of a negative bill, that no bill has used yet. */
export const credits = pgTable(
  'credits',
  {
    sourceId: uuid().primaryKey(),
    customerNo: text().notNull(),
    namedBillId: uuid(),
    amount: paise().notNull(),
    receivedAt: instant().notNull(),
  },
  (table) => [index().on(table.customerNo), check('credits_positive', sql`amount > 0`)],
);

/** The part of a payment, or of a negative bill, that was put on a bill. */
export const allocations = pgTable(
  'allocations',
  { sourceId: uuid().notNull(), billId: uuid().notNull(), amount: paise().notNull() },
  (table) => [
    primaryKey({ columns: [table.sourceId, table.billId] }),
    index().on(table.billId),
    check('allocations_positive', sql`amount > 0`),
  ],
);
