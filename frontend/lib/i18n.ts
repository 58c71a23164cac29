import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import en from '@/locales/en';
import gu from '@/locales/gu';
import hi from '@/locales/hi';
import { usePreferences } from '@/stores/preferences';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export async function startTranslations(): Promise<void> {
  await i18next.use(initReactI18next).init({
    lng: usePreferences.getState().language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, gu: { translation: gu }, hi: { translation: hi } },
    // React never treats text as markup.
    interpolation: { escapeValue: false },
  });
  usePreferences.subscribe(({ language }) => {
    if (language !== i18next.language) void i18next.changeLanguage(language);
  });
}
