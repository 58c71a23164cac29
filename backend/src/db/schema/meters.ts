import { date, index, integer, pgTable } from 'drizzle-orm/pg-core';

import { instant, serialId } from '../columns';
import { ofAccount } from './accounts';

export const meterChanges = pgTable(
  'meter_changes',
  {
    id: serialId(),
    customerNo: ofAccount(),
    changedOn: date().notNull(),
    oldMeterFinal: integer().notNull(),
    newMeterStart: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.customerNo)],
);
