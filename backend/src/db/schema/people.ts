import { CONTACT_KINDS } from '@neeljyot/domain/contracts/people';
import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import { instant, randomId, serialId } from '../columns';
import { ofAccount } from './accounts';
import { ownedByUser, users } from './users';

export const guestInvites = pgTable(
  'guest_invites',
  {
    id: randomId(),
    customerNo: ofAccount(),
    invitedBy: ownedByUser(),
    target: text().notNull(),
    /** `expired` is never stored: it is `pending`, read after `expiresAt`. */
    status: text({ enum: ['pending', 'accepted', 'declined', 'revoked'] }).notNull(),
    /** Who answered. They stay the guest even if they later give up the `target`. */
    guestId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
    acceptedAt: instant(),
    endedAt: instant(),
  },
  (table) => [
    unique().on(table.customerNo, table.target),
    index().on(table.target),
    index().on(table.guestId),
    index().on(table.invitedBy),
  ],
);
export type InviteRow = typeof guestInvites.$inferSelect;

/** Part of the utility's record of an account, so it names no user and outlives them. */
export const contactChanges = pgTable('contact_changes', {
  id: serialId(),
  customerNo: ofAccount(),
  kind: text({ enum: CONTACT_KINDS }).notNull(),
  oldValue: text(),
  newValue: text(),
  reason: text({ enum: ['owner', 'lost', 'sale'] }).notNull(),
  at: instant().notNull(),
});
export type ContactChangeRow = typeof contactChanges.$inferSelect;
