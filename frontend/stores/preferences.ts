import { LANGUAGES, pickLanguage, type Language } from '@neeljyot/domain/language';
import { getLocales } from 'expo-localization';
import * as z from 'zod';

import { savedStore } from './saved-store';

/** Choices that belong to the phone, and stay when a user signs out. */
export const usePreferences = savedStore('preferences', {
  language: z
    .enum(LANGUAGES)
    .catch(pickLanguage(getLocales().map(({ languageTag }) => languageTag))),
  /** Random, and made on the first launch. The server counts Quick Pay look-ups by it. */
  deviceId: z.string().nullable().catch(null),
  notificationsOn: z.boolean().catch(true),
  chartUnit: z.enum(['scm', 'rupees']).catch('scm'),
  emergencyAreaCode: z.string().nullable().catch(null),
});

export const chooseLanguage = (language: Language) => void usePreferences.setState({ language });
