import { searchCities } from '@neeljyot/domain/geo/cities';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { ListScreen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { Message } from '@/components/ui/Message';
import { LinkRow } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { HERE, PLACE_SLOTS, usePlaces } from '@/hooks/cng/use-places';
import { goBack } from '@/hooks/use-back';
import { useWords } from '@/hooks/use-words';

export default function PlaceScreen() {
  const { t, language } = useWords();
  const params = useLocalSearchParams<{ slot?: string }>();
  const slot = PLACE_SLOTS.find((known) => known === params.slot) ?? 'near';
  const { choose } = usePlaces();
  const [typed, setTyped] = useState('');
  const cities = searchCities(typed);

  const pick = (id: string) => {
    choose(slot, id);
    goBack();
  };

  return (
    <ListScreen
      title={t(`cng.question.${slot}`)}
      subtitle={t('cng.place.credit')}
      items={cities}
      keyOf={({ id }) => id}
      renderItem={({ id, names }) => (
        <RowsCard>
          <LinkRow
            isStrong
            label={names[language]}
            value={<Text colour="secondary">{names[language === 'en' ? 'gu' : 'en']}</Text>}
            spokenLabel={names[language]}
            onPress={() => pick(id)}
          />
        </RowsCard>
      )}
    >
      <SearchField label={t('cng.place.search')} value={typed} onChangeText={setTyped} />
      {(slot === 'near' || slot === 'from') && typed === '' && (
        <Button
          kind="tonal"
          icon="locate-outline"
          label={t('cng.place.here')}
          onPress={() => pick(HERE)}
        />
      )}
      {cities.length === 0 && (
        <Message
          icon="search-outline"
          title={t('cng.place.noMatch')}
          body={t('cng.place.noMatchBody')}
        />
      )}
    </ListScreen>
  );
}
