import { useDeferredValue, useState } from 'react';

import { Loaded } from '@/components/shell/Loaded';
import { ListScreen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { Message } from '@/components/ui/Message';
import { LinkRow } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { useStationWords } from '@/hooks/cng/use-station-words';
import { useStations } from '@/hooks/cng/use-stations';
import { useWords } from '@/hooks/use-words';
import { searchStations } from '@/lib/station-search';

interface Props {
  onChoose: (stationId: string | null) => void;
  onBack: () => void;
}

export function StationStep({ onChoose, onBack }: Props) {
  const { t } = useWords();
  const { addressOf } = useStationWords();
  const stations = useStations();
  const [typed, setTyped] = useState('');
  const found = searchStations(stations.data ?? [], useDeferredValue(typed));

  return (
    <ListScreen
      title={t('complaints.station.question')}
      onBack={onBack}
      items={found}
      keyOf={({ id }) => id}
      renderItem={(station) => (
        <RowsCard>
          <LinkRow
            isStrong
            label={station.name}
            hint={addressOf(station)}
            onPress={() => onChoose(station.id)}
          />
        </RowsCard>
      )}
      footer={
        <Button kind="tonal" label={t('complaints.station.skip')} onPress={() => onChoose(null)} />
      }
    >
      <SearchField label={t('complaints.station.search')} value={typed} onChangeText={setTyped} />
      <Loaded query={stations}>
        {() =>
          found.length === 0 && (
            <Message
              icon="search-outline"
              title={t('complaints.station.noMatch')}
              body={t('complaints.station.noMatchBody')}
            />
          )
        }
      </Loaded>
    </ListScreen>
  );
}
