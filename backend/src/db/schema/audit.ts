import { pgTable, text } from 'drizzle-orm/pg-core';

import { instant, serialId } from '../columns';

export const officeActions = pgTable('office_actions', {
  id: serialId(),
  at: instant().notNull(),
  operator: text().notNull(),
  action: text().notNull(),
  /** An action that was killed stays `started`. */
  outcome: text({ enum: ['started', 'done', 'refused', 'failed'] }).notNull(),
  detail: text(),
});
