import { setStringAsync } from 'expo-clipboard';

import { useWords } from '@/hooks/use-words';
import { showSuccess } from '@/lib/toast';

import { LinkRow } from './Row';

/** A reference that a tap copies. */
export function CopyRow({ label, value }: { label: string; value: string }) {
  const { t } = useWords();
  const copy = async () => {
    if (await setStringAsync(value)) showSuccess(t('common.copied'));
  };
  return (
    <LinkRow
      label={label}
      value={value}
      actionIcon="copy-outline"
      spokenLabel={t('common.copy', { label, value })}
      onPress={() => void copy()}
    />
  );
}
