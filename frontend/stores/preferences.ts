import { pickLanguage, type Language } from '@neeljyot/domain/language';
import { getLocales } from 'expo-localization';

import { savedStore } from './saved-store';

interface Preferences {
  language: Language;
  /** Random, and made on the first launch. The server counts Quick Pay look-ups by it. */
  deviceId: string | null;
  notificationsOn: boolean;
  chartUnit: 'scm' | 'rupees';
  emergencyAreaCode: string | null;
}

/** Choices that belong to the phone, and stay when a user signs out. */
export const usePreferences = savedStore<Preferences>('preferences', {
  language: pickLanguage(getLocales().map(({ languageTag }) => languageTag)),
  deviceId: null,
  notificationsOn: true,
  chartUnit: 'scm',
  emergencyAreaCode: null,
});

export const chooseLanguage = (language: Language) => void usePreferences.setState({ language });
