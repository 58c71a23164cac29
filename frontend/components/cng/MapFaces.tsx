import { formatNumber } from '@neeljyot/domain/numbers';
import type { StationStatus } from '@neeljyot/domain/vocabulary';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colours, tones } from '@/constants/colours';
import { radius, space } from '@/constants/layout';

import { STATION_LOOKS } from './StationStatus';

export function StationFace({ status, isPicked }: { status: StationStatus; isPicked: boolean }) {
  const { icon, tone } = STATION_LOOKS[status];
  return (
    <View style={[styles.disc, isPicked && styles.picked, { backgroundColor: tones[tone].text }]}>
      <Icon name={icon} size={isPicked ? 24 : 16} colour="onBrand" />
    </View>
  );
}

export function ClusterFace({ count }: { count: number }) {
  return (
    <View style={[styles.disc, styles.cluster]}>
      <Text variant="tag" colour="onBrand" maxFontSizeMultiplier={1}>
        {formatNumber(count)}
      </Text>
    </View>
  );
}

/** A pin, whose tip is at the middle of its box. */
export function LandmarkFace() {
  return (
    <View style={styles.landmark}>
      <Icon name="location" size={34} colour="text" />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    minWidth: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colours.card,
  },
  picked: { minWidth: 44, height: 44, borderWidth: 3 },
  cluster: { paddingHorizontal: space.xs, backgroundColor: colours.brandDeep },
  landmark: { height: 68 },
});
