import { LANGUAGES, type Language } from '@neeljyot/domain/language';
import * as z from 'zod';

import { savedStore } from './saved-store';

/** Choices that belong to the phone, and stay when a user signs out. */
export const usePreferences = savedStore('preferences', {
  /** The first launch takes the phone's own. */
  language: z.enum(LANGUAGES).catch('en'),
  /** Random, and made on the first launch. The server counts Quick Pay look-ups by it. */
  deviceId: z.string().nullable().catch(null),
  notificationsOn: z.boolean().catch(true),
  chartUnit: z.enum(['scm', 'rupees']).catch('scm'),
  emergencyAreaCode: z.string().nullable().catch(null),
});

export const chooseLanguage = (language: Language) => void usePreferences.setState({ language });
