import { GUEST_RULES } from '@neeljyot/domain/contracts/guests';

import { Card } from '@/components/ui/Card';
import { Notches } from '@/components/ui/Notches';
import { Text } from '@/components/ui/Text';
import { useWords } from '@/hooks/use-words';

export function PlacesCard({ taken }: { taken: number }) {
  const { t } = useWords();
  const { places } = GUEST_RULES;
  return (
    <Card>
      <Text variant="subheading">{t('guests.places', { taken, places })}</Text>
      <Notches filled={taken} of={places} />
      <Text variant="small" colour="secondary">
        {taken < places ? t('guests.placesHint') : t('guests.full')}
      </Text>
    </Card>
  );
}
