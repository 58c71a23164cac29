import { ARTICLE_KINDS } from '@neeljyot/domain/contracts/content';
import { LANGUAGES } from '@neeljyot/domain/language';
import { date, doublePrecision, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { instant } from '../columns';

/** One translation of a news item, a question or a safety tip. */
export const articles = pgTable(
  'articles',
  {
    kind: text({ enum: ARTICLE_KINDS }).notNull(),
    id: text().notNull(),
    language: text({ enum: LANGUAGES }).notNull(),
    title: text().notNull(),
    body: text().notNull(),
    publishedAt: date().notNull(),
    /** Items of one day stand in the order in which they were first imported. */
    position: integer().generatedAlwaysAsIdentity(),
    withdrawnAt: instant(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.id, table.language] })],
);

/** One translation of one number of one area. */
export const emergencyContacts = pgTable(
  'emergency_contacts',
  {
    id: text().notNull(),
    language: text({ enum: LANGUAGES }).notNull(),
    areaCode: text().notNull(),
    areaName: text().notNull(),
    label: text().notNull(),
    phone: text().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    /** Its place among the area's numbers in the file that last listed it. */
    position: integer().notNull(),
    withdrawnAt: instant(),
  },
  (table) => [primaryKey({ columns: [table.id, table.language] })],
);
