import type { RoadNetwork } from '@neeljyot/domain/contracts/cng';
import { STATION_STATUSES } from '@neeljyot/domain/vocabulary';
import { boolean, doublePrecision, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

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

/** One row, since the network is only ever read and replaced whole. */
export const roadNetwork = pgTable('road_network', {
  only: boolean().primaryKey().default(true),
  attribution: text().notNull(),
  roads: jsonb().$type<RoadNetwork['roads']>().notNull(),
});
