import { sql } from 'drizzle-orm';
import { boolean, customType, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import { instant, randomId } from '../columns';
import { madeByUser, users } from './users';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const photos = pgTable(
  'photos',
  {
    id: randomId(),
    uploadedBy: madeByUser(),
    /** The uploader again, until a billing record needs the photo to outlive them. */
    erasedWith: uuid().references(() => users.id, { onDelete: 'cascade' }),
    /** Of the bytes as they were sent. */
    digest: text().notNull(),
    jpeg: bytea().notNull(),
    uploadedAt: instant().notNull(),
    isAttached: boolean().notNull().default(false),
  },
  (table) => [
    unique('photos_once_a_user').on(table.uploadedBy, table.digest),
    index().on(table.erasedWith),
    index('photos_unattached')
      .on(table.uploadedAt)
      .where(sql`not is_attached`),
  ],
);

/** A record's photo. Fill it with what `attachPhoto` answers, and index it. */
export const attachedPhoto = () => uuid().references(() => photos.id, { onDelete: 'set null' });
