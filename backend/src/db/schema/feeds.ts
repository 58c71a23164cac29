import { pgTable, text, uuid } from 'drizzle-orm/pg-core';

/** A feed's version is random, so that one from a restored backup never meets a later twin. */
export const feedVersions = pgTable('feed_versions', {
  feed: text().primaryKey(),
  version: uuid().notNull().defaultRandom(),
});
