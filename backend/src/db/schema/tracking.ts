import { sql } from 'drizzle-orm';
import { date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant, paise, serialId } from '../columns';
import { ownedByUser } from './users';

/** The history of a service request, a complaint or a connection request. */
export const timelineEntries = pgTable(
  'timeline_entries',
  {
    id: serialId(),
    subjectId: uuid().notNull(),
    status: text().notNull(),
    note: text(),
    /** The day of the visit that this entry set or asked for. */
    date: date(),
    at: instant().notNull(),
  },
  (table) => [index().on(table.subjectId)],
);

/** What a user is told in the app. It holds facts, and the app words them. */
export const updates = pgTable(
  'updates',
  {
    id: serialId(),
    userId: ownedByUser(),
    customerNo: text(),
    kind: text({ enum: ['bill', 'payment', 'request', 'complaint'] }).notNull(),
    subjectId: uuid().notNull(),
    status: text().notNull(),
    reference: text(),
    amount: paise(),
    date: date(),
    createdAt: instant().notNull(),
    readAt: instant(),
  },
  (table) => [
    index().on(table.userId, table.id),
    index('updates_unread')
      .on(table.userId, table.id)
      .where(sql`read_at is null`),
  ],
);
