import * as z from 'zod';

import { contact, done, id, language, oneTimeCode } from './fields';
import { contract } from './route';

export const CODE_RULES = { length: 6, attempts: 3, minutesValid: 5, secondsBetweenSends: 30 };

const user = z.object({
  id,
  mobile: z.string().nullable(),
  email: z.string().nullable(),
  language,
});
export type User = z.output<typeof user>;

export const requestSignInCode = contract({
  method: 'POST',
  path: '/auth/otp/request',
  summary: 'Send a sign-in code by SMS or e-mail',
  access: 'public',
  body: z.object({ mobileOrEmail: contact }),
  response: done,
});

export const verifySignInCode = contract({
  method: 'POST',
  path: '/auth/otp/verify',
  summary: 'Trade a code for a session, signing up a new user',
  access: 'public',
  body: z.object({ target: contact, code: oneTimeCode }),
  response: z.object({ token: z.string(), user, isNew: z.boolean() }),
});

export const signOut = contract({
  method: 'POST',
  path: '/auth/sign-out',
  summary: 'End this session',
  access: 'user',
  response: done,
});

export const getMe = contract({
  method: 'GET',
  path: '/me',
  summary: 'The signed-in user',
  access: 'user',
  response: user,
});

export const setLanguage = contract({
  method: 'PATCH',
  path: '/me',
  summary: 'Choose the language of SMS and e-mail',
  access: 'user',
  body: z.object({ language }),
  response: user,
});
