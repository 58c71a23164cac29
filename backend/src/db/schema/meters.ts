import { date, index, integer, pgSequence, pgTable, uuid } from 'drizzle-orm/pg-core';

import { instant, randomId, serialId } from '../columns';
import { ofAccount } from './accounts';
import { bills } from './bills';
import { attachedPhoto } from './photos';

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

export const selfBillSerials = pgSequence('self_bill_serials');

/** What a customer read off the meter. It is a billing record, so it names no user. */
export const meterReadings = pgTable(
  'meter_readings',
  {
    id: randomId(),
    customerNo: ofAccount(),
    value: integer().notNull(),
    photoId: attachedPhoto(),
    submittedAt: instant().notNull(),
    billId: uuid()
      .notNull()
      .unique('meter_readings_one_a_bill')
      .references(() => bills.id),
  },
  (table) => [index().on(table.submittedAt), index().on(table.photoId)],
);
