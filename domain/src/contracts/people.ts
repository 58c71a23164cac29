import * as z from 'zod';

import { failsWith } from '../field-errors';
import { byCustomerNo, customerNo, done, email, mobile, oneTimeCode } from './fields';
import { contract } from './route';

export const CONTACT_KINDS = ['mobile', 'email'] as const;
export type ContactKind = (typeof CONTACT_KINDS)[number];

/** What users are promised. The job itself runs every night. */
export const DAYS_TO_ERASE = 30;

/** With a customer number it changes that account's contact; without, the user's own sign-in. */
const contactChange = z
  .object({ customerNo, mobile, email })
  .partial()
  .refine((change) => !change.mobile !== !change.email, failsWith('contact'));
export type ContactChange = z.output<typeof contactChange>;

export const getContacts = contract({
  method: 'GET',
  path: '/accounts/:customerNo/contacts',
  summary: "An account's registered mobile and e-mail",
  access: 'owner',
  params: byCustomerNo,
  response: z.object({ mobile: z.string(), email: z.string().nullable() }),
});

export const requestContactCode = contract({
  method: 'PATCH',
  path: '/me/contacts',
  summary: "Send a code to one new mobile or e-mail, for an account or for the user's own sign-in",
  access: 'user',
  body: contactChange,
  response: done,
});

export const verifyContactCode = contract({
  method: 'POST',
  path: '/me/contacts/verify',
  summary: 'Save the new mobile or e-mail, and tell the old one',
  access: 'user',
  body: contactChange.safeExtend({ code: oneTimeCode, alsoSignIn: z.boolean().optional() }),
  response: done,
});

export const unlinkAccount = contract({
  method: 'DELETE',
  path: '/accounts/:customerNo/link',
  summary: 'Leave an account. When its owner does, its guests and invitations end too',
  access: 'member',
  params: byCustomerNo,
  response: done,
});

export const requestDeletion = contract({
  method: 'POST',
  path: '/me/deletion',
  summary: "End the user's sessions and links now, and have their data erased",
  access: 'user',
  response: done,
});
