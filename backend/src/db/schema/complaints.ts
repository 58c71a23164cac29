import type { ComplaintCategory } from '@neeljyot/domain/complaints';
import { COMPLAINT_KINDS, COMPLAINT_STATUSES } from '@neeljyot/domain/vocabulary';
import { sql } from 'drizzle-orm';
import { check, index, pgTable, text } from 'drizzle-orm/pg-core';

import { instant, randomId } from '../columns';
import { accounts } from './accounts';
import { stations } from './cng';
import { attachedPhoto } from './photos';
import { madeByUser } from './users';

export const complaints = pgTable(
  'complaints',
  {
    id: randomId(),
    reference: text().notNull().unique(),
    kind: text({ enum: COMPLAINT_KINDS }).notNull(),
    customerNo: text().references(() => accounts.customerNo),
    stationId: text().references(() => stations.id),
    byUserId: madeByUser(),
    category: text().$type<ComplaintCategory>().notNull(),
    text: text().notNull(),
    about: text().notNull().default(''),
    photoId: attachedPhoto(),
    status: text({ enum: COMPLAINT_STATUSES }).notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.customerNo),
    index().on(table.byUserId),
    index().on(table.photoId),
    check('complaints_png_has_account', sql`(kind = 'png') = (customer_no is not null)`),
  ],
);
