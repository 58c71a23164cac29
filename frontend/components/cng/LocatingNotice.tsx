import { openSettings } from 'expo-linking';

import { Button, ButtonRow } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { Locating, PlaceSlot } from '@/hooks/cng/use-places';
import { useWords } from '@/hooks/use-words';
import { showError } from '@/lib/toast';

import { pickPlace } from './PlaceRow';

/** Shown until the phone knows where it is. A city can always stand in for that. */
export function LocatingNotice({ trouble, locate, slot }: Locating & { slot: PlaceSlot }) {
  const { t } = useWords();
  if (!trouble) return <Notice tone="blue" icon="locate-outline" body={t('cng.locating.busy')} />;

  const toSettings = () => void openSettings().catch(() => showError(t('cng.locating.noSettings')));
  return (
    <Notice
      tone="orange"
      icon="locate-outline"
      title={t(trouble === 'unavailable' ? 'cng.locating.unavailable' : 'cng.locating.denied')}
      body={t('cng.locating.pickInstead')}
    >
      <ButtonRow>
        {trouble === 'blocked' ? (
          <Button kind="onBrand" label={t('cng.locating.settings')} onPress={toSettings} />
        ) : (
          <Button kind="onBrand" label={t('common.retry')} onPress={locate} />
        )}
        <Button label={t('cng.place.choose')} onPress={() => pickPlace(slot)} />
      </ButtonRow>
    </Notice>
  );
}
