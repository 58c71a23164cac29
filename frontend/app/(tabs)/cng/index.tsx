import { formatPrice } from '@neeljyot/domain/bill-lines';
import type { Station } from '@neeljyot/domain/contracts/cng';
import { router, useLocalSearchParams } from 'expo-router';

import { EnrouteControls } from '@/components/cng/EnrouteControls';
import { NearbyControls } from '@/components/cng/NearbyControls';
import { SearchControls } from '@/components/cng/SearchControls';
import { StationBrowser } from '@/components/cng/StationBrowser';
import { Loaded } from '@/components/shell/Loaded';
import { Button, IconButton } from '@/components/ui/Button';
import { Segmented } from '@/components/ui/Choices';
import { Inline } from '@/components/ui/Layout';
import { Message } from '@/components/ui/Message';
import { useCngPrice } from '@/hooks/cng/use-cng-price';
import { useEnroute } from '@/hooks/cng/use-enroute';
import { useNearby } from '@/hooks/cng/use-nearby';
import { useStationSearch } from '@/hooks/cng/use-station-search';
import { useStations } from '@/hooks/cng/use-stations';
import { useLargeText } from '@/hooks/use-line-width';
import { useWords } from '@/hooks/use-words';
import { openCngComplaints } from '@/lib/complaint-links';

const VIEWS = ['list', 'nearby', 'enroute'] as const;
const NO_STATIONS: Station[] = [];

function Shortcuts() {
  const { t } = useWords();
  const hasRoom = !useLargeText();
  const savings = {
    icon: 'calculator-outline',
    label: t('savings.short'),
    onPress: () => router.navigate('/cng/savings'),
  } as const;
  return (
    <Inline gap="sm">
      {hasRoom ? <Button kind="tonal" {...savings} /> : <IconButton {...savings} />}
      <IconButton
        icon="chatbox-ellipses-outline"
        label={t('complaints.mineCng')}
        onPress={openCngComplaints}
      />
    </Inline>
  );
}

export default function LocatorScreen() {
  const { t } = useWords();
  const params = useLocalSearchParams<{ view?: string }>();
  const view = VIEWS.find((known) => known === params.view) ?? 'list';
  const { price } = useCngPrice();

  const query = useStations();
  const stations = query.data ?? NO_STATIONS;
  const list = useStationSearch(stations);
  const nearby = useNearby(stations, view === 'nearby' && stations.length > 0);
  const enroute = useEnroute(stations, view === 'enroute' && stations.length > 0);
  const controls = {
    list: <SearchControls search={list} />,
    nearby: <NearbyControls locating={nearby.locating} />,
    enroute: <EnrouteControls enroute={enroute} />,
  };

  return (
    <StationBrowser
      isTabRoot
      title={t('common.tabs.cng')}
      subtitle={price === undefined ? undefined : t('cng.price', { price: formatPrice(price) })}
      action={<Shortcuts />}
      view={view}
      listing={{ list, nearby, enroute }[view].listing}
      tabs={
        <Segmented
          label={t('cng.find')}
          options={VIEWS.map((value) => ({ value, label: t(`cng.view.${value}`) }))}
          value={view}
          onChange={(chosen) => router.setParams({ view: chosen })}
        />
      }
    >
      <Loaded query={query}>
        {({ length }) =>
          length > 0 ? (
            controls[view]
          ) : (
            <Message icon="car-outline" title={t('cng.none')} body={t('cng.noneBody')} />
          )
        }
      </Loaded>
    </StationBrowser>
  );
}
