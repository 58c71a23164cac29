import type { Language } from '@neeljyot/domain/language';

import { SAMPLE_ACCOUNTS } from './accounts';

interface SampleLogin {
  /** What to type on Sign in. */
  contact: string;
  who: string;
  about: string;
  language: Language;
}

export const SAMPLE_LOGINS: SampleLogin[] = [
  {
    contact: '9825012345',
    who: 'A household',
    about: 'A home with a bill to pay, an overdue shop, and a flat as its guest',
    language: 'en',
  },
  {
    contact: '9898054321',
    who: 'A landlord',
    about: 'Six accounts: paid, due, part-paid, far behind, new and in credit',
    language: 'en',
  },
  {
    contact: 'accounts@suryakiran.example',
    who: 'A factory',
    about: 'Signs in by e-mail, and is billed in lakhs and crores',
    language: 'en',
  },
  {
    contact: '9825067890',
    who: 'The household’s mother',
    about: 'One flat in a Gujarati name, with nothing due',
    language: 'gu',
  },
];

export const accountsOwnedBy = ({ contact }: SampleLogin) =>
  SAMPLE_ACCOUNTS.filter(({ registeredMobile, email }) =>
    [registeredMobile, email].includes(contact),
  );

const owned = new Set(SAMPLE_LOGINS.flatMap(accountsOwnedBy));

/** Nobody owns these, so any user can link one with its registered mobile. */
export const FREE_ACCOUNTS = SAMPLE_ACCOUNTS.filter((account) => !owned.has(account));
