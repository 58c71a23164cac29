import { LANGUAGE_NAMES, LANGUAGES } from '@neeljyot/domain/language';

import { Segmented } from '@/components/ui/Choices';
import { Stack } from '@/components/ui/Layout';
import { Caption } from '@/components/ui/Text';
import { useWords } from '@/hooks/use-words';
import { chooseLanguage } from '@/stores/preferences';

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguagePicker() {
  const { t, language } = useWords();
  return (
    <Stack gap="sm">
      <Caption>{t('common.language')}</Caption>
      <Segmented
        label={t('common.language')}
        options={OPTIONS}
        value={language}
        onChange={chooseLanguage}
      />
    </Stack>
  );
}
