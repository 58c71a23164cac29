import { SEGMENTS } from '@neeljyot/domain/vocabulary';
import { date, numeric, pgTable, text, unique } from 'drizzle-orm/pg-core';

import { randomId } from '../columns';

export const rates = pgTable(
  'rates',
  {
    id: randomId(),
    code: text().notNull(),
    segment: text({ enum: SEGMENTS }),
    label: text().notNull(),
    labelGu: text(),
    labelHi: text(),
    unit: text().notNull(),
    price: numeric({ precision: 14, scale: 4, mode: 'number' }).notNull(),
    effectiveFrom: date().notNull(),
  },
  (table) => [
    unique('rates_one_per_day')
      .on(table.code, table.segment, table.effectiveFrom)
      .nullsNotDistinct(),
  ],
);
