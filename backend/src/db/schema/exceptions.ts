import { pgTable, text, unique } from 'drizzle-orm/pg-core';

import { instant, serialId } from '../columns';

/** Matters that no rule can settle, kept for someone in the office. */
export const exceptions = pgTable(
  'exceptions',
  {
    id: serialId(),
    kind: text().notNull(),
    /** A payment's reference, or a bill's number. */
    subject: text().notNull(),
    customerNo: text().notNull(),
    detail: text().notNull(),
    raisedAt: instant().notNull(),
    resolvedAt: instant(),
  },
  (table) => [unique().on(table.kind, table.subject)],
);
