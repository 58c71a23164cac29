import { setStringAsync } from 'expo-clipboard';

import { useWords } from '@/hooks/use-words';
import { showSuccess } from '@/lib/toast';

import { Figure } from './Figure';
import { LinkRow } from './Row';

/** Room for the icon, and for capitals being wider than digits. */
const ICON_AND_CAPITALS = 72;

/** A reference that a tap copies. */
export function CopyRow({ label, value }: { label: string; value: string }) {
  const { t } = useWords();
  const copy = async () => {
    if (await setStringAsync(value)) showSuccess(t('common.copied'));
  };
  return (
    <LinkRow
      label={label}
      value={
        <Figure variant="strong" beside={ICON_AND_CAPITALS}>
          {value}
        </Figure>
      }
      actionIcon="copy-outline"
      spokenLabel={t('common.copy', { label, value })}
      onPress={() => void copy()}
    />
  );
}
