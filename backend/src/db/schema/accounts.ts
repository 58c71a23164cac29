import { ROLES, SEGMENTS } from '@neeljyot/domain/vocabulary';
import { sql } from 'drizzle-orm';
import { date, index, integer, pgTable, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core';

import { instant, paise } from '../columns';
import { ownedByUser } from './users';

export const accounts = pgTable('accounts', {
  customerNo: text().primaryKey(),
  segment: text({ enum: SEGMENTS }).notNull(),
  name: text().notNull(),
  address: text().notNull(),
  areaCode: text().notNull(),
  registeredMobile: text().notNull(),
  email: text(),
  /** What the accounts file last said. Repeating it must not undo a change made in the app. */
  importedMobile: text(),
  importedEmail: text(),
  /** What earlier files said before it was changed here. No file brings one of these back. */
  replacedContacts: text().array().notNull().default([]),
  cycleMonths: integer().notNull(),
  /** The meter as the accounts file gave it. It counts only until the first bill or meter change. */
  seedReading: integer().notNull(),
  seedReadingOn: date(),
  /** The sum of the account's ledger. Only the ledger writes it. */
  outstanding: paise().notNull().default(0),
  /** Records from before this, the last sale of the premises, are not shown to its users. */
  recordsFrom: instant()
    .notNull()
    .default(sql`'epoch'`),
});
export type AccountRow = typeof accounts.$inferSelect;

export const ofAccount = () =>
  text()
    .notNull()
    .references(() => accounts.customerNo);

export const accountLinks = pgTable(
  'account_links',
  {
    userId: ownedByUser(),
    customerNo: ofAccount(),
    role: text({ enum: ROLES }).notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.customerNo] }),
    index().on(table.customerNo),
    uniqueIndex('account_links_one_owner')
      .on(table.customerNo)
      .where(sql`role = 'owner'`),
  ],
);
