import * as z from 'zod';

import { failsWith } from '../field-errors';
import { INVITE_STATUSES } from '../vocabulary';
import { byCustomerNo, byId, contact, customerNo, id, instant } from './fields';
import { contract } from './route';

/** A guest takes a place, and so does an invitation that is waiting. */
export const GUEST_RULES = { places: 5, daysValid: 7 };

const guest = z.object({
  id,
  target: z.string(),
  status: z.enum(INVITE_STATUSES),
  createdAt: instant,
  expiresAt: instant,
  /** With the status `declined`, it marks a guest who later left. */
  acceptedAt: instant.nullable(),
});
export type Guest = z.output<typeof guest>;

const invitation = z.object({
  id,
  accountName: z.string(),
  address: z.string(),
  expiresAt: instant,
});
export type Invitation = z.output<typeof invitation>;

const inviteMove = z.enum(['accepted', 'declined', 'revoked'], failsWith('choose'));
export type InviteMove = z.output<typeof inviteMove>;

export const listGuests = contract({
  method: 'GET',
  path: '/guests',
  summary: "An account's guests and invitations, newest first",
  access: 'owner',
  query: byCustomerNo,
  response: z.array(guest),
});

export const inviteGuest = contract({
  method: 'POST',
  path: '/guests/invite',
  summary: 'Invite a guest by mobile or e-mail',
  access: 'owner',
  body: z.object({ customerNo, target: contact }),
  response: byId,
});

export const moveInvite = contract({
  method: 'PATCH',
  path: '/guests/:id',
  summary: 'Accept or decline an invitation or, as the owner, revoke it',
  access: 'user',
  params: byId,
  body: z.object({ status: inviteMove }),
  response: z.object({ id, status: inviteMove }),
});

export const listInvitations = contract({
  method: 'GET',
  path: '/me/invitations',
  summary: "The invitations that wait for this user's answer",
  access: 'user',
  response: z.array(invitation),
});
