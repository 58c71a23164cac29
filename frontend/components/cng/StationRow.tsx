import type { Station } from '@neeljyot/domain/contracts/cng';
import { StyleSheet, View } from 'react-native';

import { cardSurface } from '@/components/ui/Card';
import { LeadingBadge } from '@/components/ui/Icon';
import { Stack, Wrap } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colours } from '@/constants/colours';
import { radius, space } from '@/constants/layout';
import type { Entry } from '@/hooks/cng/listing';
import { roundedKm, useStationWords } from '@/hooks/cng/use-station-words';
import { useWords } from '@/hooks/use-words';

import { STATION_LOOKS, StationPill } from './StationStatus';

interface Props {
  entry: Entry;
  isPicked: boolean;
  onPress: (station: Station) => void;
}

export function StationRow({ entry, isPicked, onPress }: Props) {
  const { t } = useWords();
  const { addressOf, distance } = useStationWords();
  const { place: station, offKm } = entry;
  const km = entry.km ?? entry.alongKm;
  const { icon, tone } = STATION_LOOKS[station.status];

  return (
    <Touchable onPress={() => onPress(station)} style={choiceCard(isPicked)}>
      {km === undefined ? (
        <LeadingBadge name={icon} tone={station.status === 'open' ? undefined : tone} />
      ) : (
        <View style={styles.milestone}>
          <Text variant="strong" colour="brandText" maxFontSizeMultiplier={1.5}>
            {roundedKm(km)}
          </Text>
          <Text variant="tag" colour="brandText" maxFontSizeMultiplier={1.5}>
            {t('cng.km')}
          </Text>
        </View>
      )}
      <Stack fills>
        <Wrap spread gap="xs">
          <Text variant="strong">{station.name}</Text>
          <StationPill status={station.status} />
        </Wrap>
        <Text variant="small" colour="secondary">
          {addressOf(station)}
        </Text>
        {offKm !== undefined && (
          <Text variant="small" colour="secondary">
            {roundedKm(offKm) === '0'
              ? t('cng.enroute.onRoute')
              : t('cng.enroute.offRoute', { distance: distance(offKm) })}
          </Text>
        )}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  picked: { borderColor: colours.brand, backgroundColor: colours.brandTint },
  milestone: {
    minWidth: 50,
    alignItems: 'center',
    padding: space.xs,
    borderRadius: radius.control,
    backgroundColor: colours.brandTint,
  },
});

/** A card that is one of several to pick from. */
export const choiceCard = (isPicked: boolean) => [
  cardSurface,
  styles.row,
  isPicked && styles.picked,
];
