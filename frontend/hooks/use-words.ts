import { dateFormats } from '@neeljyot/domain/date-format';
import { pickLanguage } from '@neeljyot/domain/language';
import { useTranslation } from 'react-i18next';

/** Text and dates in the reader's language. */
export function useWords() {
  const { t, i18n } = useTranslation();
  const language = pickLanguage([i18n.language]);
  return { t, language, dates: dateFormats(language) };
}
