import { formatPrice } from '@neeljyot/domain/bill-lines';
import type { Station } from '@neeljyot/domain/contracts/cng';
import { positionOf } from '@neeljyot/domain/geo/line';
import { nearestFirst } from '@neeljyot/domain/geo/point';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { NavigateButton, openStation } from '@/components/cng/StationActions';
import { focusOn, StationMap } from '@/components/cng/StationMap';
import { StationRow } from '@/components/cng/StationRow';
import { STATION_LOOKS, StationPill } from '@/components/cng/StationStatus';
import { Loaded } from '@/components/shell/Loaded';
import { NothingHere } from '@/components/shell/NothingHere';
import { Screen } from '@/components/shell/Screen';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card, RowsCard } from '@/components/ui/Card';
import { LeadingBadge } from '@/components/ui/Icon';
import { Inline, Stack } from '@/components/ui/Layout';
import { Row } from '@/components/ui/Row';
import { Caption, Text } from '@/components/ui/Text';
import { NOTHING_LISTED } from '@/hooks/cng/listing';
import { useCngPrice } from '@/hooks/cng/use-cng-price';
import { useStationWords } from '@/hooks/cng/use-station-words';
import { useStations } from '@/hooks/cng/use-stations';
import { useWords } from '@/hooks/use-words';
import { openComplaintForm } from '@/lib/complaint-links';

const MAP_HEIGHT = 190;

function About({ station }: { station: Station }) {
  const { t } = useWords();
  const { addressOf, hoursOf } = useStationWords();
  const { price } = useCngPrice();
  const [hasMap, setHasMap] = useState(true);
  const { icon, tone } = STATION_LOOKS[station.status];

  return (
    <>
      {hasMap && (
        <StationMap
          listing={NOTHING_LISTED}
          picked={station}
          focus={focusOn([positionOf(station)])}
          height={MAP_HEIGHT}
          onFail={() => setHasMap(false)}
        />
      )}
      <Card>
        <Inline>
          <LeadingBadge name={icon} tone={tone} />
          <Stack fills>
            <Text role="heading" aria-level={2} variant="subheading">
              {station.name}
            </Text>
            <Text selectable colour="secondary">
              {addressOf(station)}
            </Text>
          </Stack>
        </Inline>
      </Card>
      <RowsCard>
        <Row label={t('cng.station.status')} value={<StationPill status={station.status} />} />
        <Row label={t('cng.station.hours')} value={hoursOf(station)} />
        {price !== undefined && (
          <Row
            label={t('cng.station.price')}
            value={t('cng.price', { price: formatPrice(price) })}
          />
        )}
      </RowsCard>
    </>
  );
}

function NearestOpen({ to, among }: { to: Station; among: Station[] }) {
  const { t } = useWords();
  const [nearest] = nearestFirst(
    among.filter(({ status }) => status === 'open'),
    to,
  );
  if (!nearest) return null;
  return (
    <Stack gap="sm">
      <Caption>{t('cng.station.nearestOpen')}</Caption>
      <StationRow entry={nearest} isPicked={false} onPress={openStation} />
    </Stack>
  );
}

export default function StationScreen() {
  const { t } = useWords();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useStations();
  const station = query.data?.find((each) => each.id === id);

  return (
    <Screen
      isRefreshable
      title={t('cng.station.title')}
      footer={
        station && (
          <ButtonRow>
            <Button
              kind="tonal"
              label={t('complaints.report')}
              onPress={() => openComplaintForm({ stationId: id })}
            />
            <NavigateButton station={station} />
          </ButtonRow>
        )
      }
    >
      <Loaded query={query}>
        {(stations) =>
          station ? (
            <>
              <About station={station} />
              {station.status !== 'open' && <NearestOpen to={station} among={stations} />}
            </>
          ) : (
            <NothingHere />
          )
        }
      </Loaded>
    </Screen>
  );
}
