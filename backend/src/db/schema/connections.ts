import { LANGUAGES } from '@neeljyot/domain/language';
import { CONNECTION_STATUSES, SEGMENTS } from '@neeljyot/domain/vocabulary';
import { index, pgTable, text } from 'drizzle-orm/pg-core';

import { instant, randomId } from '../columns';

/** An application belongs to the mobile that it names, and to no user. */
export const connectionRequests = pgTable(
  'connection_requests',
  {
    id: randomId(),
    reference: text().notNull().unique(),
    name: text().notNull(),
    mobile: text().notNull(),
    address: text().notNull(),
    pincode: text().notNull(),
    segment: text({ enum: SEGMENTS }).notNull(),
    language: text({ enum: LANGUAGES }).notNull(),
    status: text({ enum: CONNECTION_STATUSES }).notNull(),
    consentedAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.mobile)],
);
