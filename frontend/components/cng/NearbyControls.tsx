import { RowsCard } from '@/components/ui/Card';
import { Caption } from '@/components/ui/Text';
import { usePlaces, type Locating } from '@/hooks/cng/use-places';
import { useWords } from '@/hooks/use-words';

import { LocatingNotice } from './LocatingNotice';
import { PlaceRow } from './PlaceRow';

export function NearbyControls({ locating }: { locating: Locating | null }) {
  const { t } = useWords();
  const { near } = usePlaces();
  return (
    <>
      <RowsCard>
        <PlaceRow slot="near" id={near} />
      </RowsCard>
      {locating ? (
        <LocatingNotice {...locating} slot="near" />
      ) : (
        <Caption>{t('cng.nearestFirst')}</Caption>
      )}
    </>
  );
}
