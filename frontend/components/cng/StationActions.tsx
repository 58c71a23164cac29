import type { Station } from '@neeljyot/domain/contracts/cng';
import { router } from 'expo-router';

import { Button, ButtonRow, IconButton } from '@/components/ui/Button';
import { Inline, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useStationWords } from '@/hooks/cng/use-station-words';
import { useWords } from '@/hooks/use-words';
import { openDirections } from '@/lib/directions';

import { STATION_LOOKS } from './StationStatus';

export const openStation = ({ id }: Station) =>
  router.navigate({ pathname: '/cng/stations/[id]', params: { id } });

export function NavigateButton({ station }: { station: Station }) {
  const { t } = useWords();
  return (
    <Button
      icon="navigate-outline"
      label={t('cng.station.navigate')}
      onPress={() => openDirections(station)}
    />
  );
}

/** The footer for the station that is picked on the map and in the list. */
export function PickedStation({ station, onClose }: { station: Station; onClose: () => void }) {
  const { t } = useWords();
  const { hoursOf } = useStationWords();
  const { name, status, hours } = station;
  const standing = t(`cng.status.${status}`);
  return (
    <>
      <Inline>
        <Stack fills accessible aria-live="polite">
          <Text role="heading" aria-level={2} variant="subheading" maxFontSizeMultiplier={1.3}>
            {name}
          </Text>
          <Text variant="smallStrong" tone={STATION_LOOKS[status].tone} maxFontSizeMultiplier={1.3}>
            {status === 'open' && hours ? `${standing} · ${hoursOf(station)}` : standing}
          </Text>
        </Stack>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </Inline>
      <ButtonRow>
        <Button
          kind="tonal"
          label={t('cng.station.details')}
          onPress={() => openStation(station)}
        />
        <NavigateButton station={station} />
      </ButtonRow>
    </>
  );
}
