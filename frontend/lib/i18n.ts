import type { Language } from '@neeljyot/domain/language';
import i18next, { type BackendModule } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from '@/locales/en';
import { gu } from '@/locales/gu';
import { hi } from '@/locales/hi';
import { usePreferences } from '@/stores/preferences';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const WORDS = { en: () => en, gu: () => gu, hi: () => hi };

/** Every language is in the app, but is read only once it is chosen. */
const bundledWords: BackendModule = {
  type: 'backend',
  init: () => undefined,
  read: (language, _namespace, give) => give(null, WORDS[language as Language]()),
};

export async function startTranslations(): Promise<void> {
  await i18next
    .use(bundledWords)
    .use(initReactI18next)
    .init({
      lng: usePreferences.getState().language,
      fallbackLng: 'en',
      initAsync: false,
      // React never treats text as markup.
      interpolation: { escapeValue: false },
    });
  usePreferences.subscribe(({ language }) => {
    if (language !== i18next.language) void i18next.changeLanguage(language);
  });
}
