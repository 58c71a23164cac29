import { LANGUAGES } from '@neeljyot/domain/language';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant, randomId } from '../columns';

export const users = pgTable('users', {
  id: randomId(),
  mobile: text().unique(),
  email: text().unique(),
  language: text({ enum: LANGUAGES }).notNull(),
  createdAt: instant().notNull(),
  deletionRequestedAt: instant(),
});

/** A row that goes when its user is erased. */
export const ownedByUser = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** A row that the utility keeps, detached, when its user is erased. */
export const madeByUser = () => uuid().references(() => users.id, { onDelete: 'set null' });

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), userId: ownedByUser(), expiresAt: instant().notNull() },
  (table) => [index().on(table.userId)],
);

/** Both hashes are keyed, so the table gives away neither a code nor whom it went to. */
export const oneTimeCodes = pgTable('one_time_codes', {
  slotHash: text().primaryKey(),
  codeHash: text().notNull(),
  attempts: integer().notNull(),
  sentAt: instant().notNull(),
});
