import type { ChargeLine } from '@neeljyot/domain/rates';
import { REQUEST_STATUSES, REQUEST_TYPES } from '@neeljyot/domain/vocabulary';
import { sql } from 'drizzle-orm';
import { date, index, jsonb, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';

import { instant, paise, randomId } from '../columns';
import { ofAccount } from './accounts';

export const serviceRequests = pgTable(
  'service_requests',
  {
    id: randomId(),
    reference: text().notNull().unique(),
    customerNo: ofAccount(),
    type: text({ enum: REQUEST_TYPES }).notNull(),
    status: text({ enum: REQUEST_STATUSES }).notNull(),
    /** Frozen when the request is made, with its tax. */
    fee: paise().notNull(),
    feeLines: jsonb().$type<ChargeLine[]>().notNull(),
    preferredDate: date().notNull(),
    visitDate: date(),
    note: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.customerNo),
    uniqueIndex('service_requests_one_open')
      .on(table.customerNo, table.type)
      .where(sql`status not in ('completed', 'cancelled')`),
  ],
);
