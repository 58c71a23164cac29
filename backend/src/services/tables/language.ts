import { LANGUAGE_NAMES, LANGUAGES } from '@neeljyot/domain/language';

import { oneOf } from './cells';

export const language = oneOf(LANGUAGES, {
  English: 'en',
  Gujarati: 'gu',
  Hindi: 'hi',
  [LANGUAGE_NAMES.gu]: 'gu',
  [LANGUAGE_NAMES.hi]: 'hi',
  हिंदी: 'hi',
});
