import { STATION_STATUSES } from '@neeljyot/domain/vocabulary';
import { doublePrecision, pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from '../columns';

/** A station is withdrawn, never deleted, since complaints name it. */
export const stations = pgTable('stations', {
  id: text().primaryKey(),
  name: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  address: text().notNull().default(''),
  hours: text().notNull().default(''),
  status: text({ enum: STATION_STATUSES }).notNull().default('open'),
  withdrawnAt: instant(),
});
