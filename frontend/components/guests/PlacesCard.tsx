import { GUEST_RULES } from '@neeljyot/domain/contracts/guests';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colours } from '@/constants/colours';
import { radius } from '@/constants/layout';
import { useWords } from '@/hooks/use-words';

export function PlacesCard({ taken }: { taken: number }) {
  const { t } = useWords();
  const { places } = GUEST_RULES;
  return (
    <Card>
      <Text variant="subheading">{t('guests.places', { taken, places })}</Text>
      <Inline aria-hidden gap="xs">
        {Array.from({ length: places }, (_, place) => (
          <View key={place} style={[styles.place, place < taken && styles.taken]} />
        ))}
      </Inline>
      <Text variant="small" colour="secondary">
        {taken < places ? t('guests.placesHint') : t('guests.full')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  place: { flex: 1, height: 8, borderRadius: radius.round, backgroundColor: colours.border },
  taken: { backgroundColor: colours.brand },
});
