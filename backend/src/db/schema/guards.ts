import { bigint, integer, pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from '../columns';

/** The columns, and their order, are rate-limiter-flexible's. */
export const quotas = pgTable('quotas', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

export const idempotencyKeys = pgTable('idempotency_keys', {
  keyHash: text().primaryKey(),
  bodyHash: text().notNull(),
  createdId: text().notNull(),
  createdAt: instant().notNull(),
});
