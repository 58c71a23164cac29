import type { Station } from '@neeljyot/domain/contracts/cng';
import { CITIES } from '@neeljyot/domain/geo/cities';
import { boxAround, positionOf, type Box, type Line } from '@neeljyot/domain/geo/line';
import { Component, Suspense, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { cardSurface } from '@/components/ui/Card';
import { colours } from '@/constants/colours';
import type { Listing } from '@/hooks/cng/listing';
import { useClusters, type Cluster } from '@/hooks/cng/use-clusters';
import { useServices } from '@/hooks/use-services';
import { useWords } from '@/hooks/use-words';
import type { MapMarker, MapViewProps } from '@/lib/ports/map-view';

import { ClusterFace, LandmarkFace, StationFace } from './MapFaces';

/** Shares of the box's own size, so that the edge cuts no marker. A pin stands above its place. */
const MARGIN = { side: 0.15, below: 0.15, above: 0.27 };
const LAYERS = { landmark: 1, station: 2, picked: 3 };

/** A view of some positions with `leastKm` around them, or of all Gujarat when there are none. */
export function focusOn(positions: Line, leastKm = 3): MapViewProps['focus'] {
  const shown = positions.length > 0 ? positions : CITIES.map(positionOf);
  const [west, south, east, north] = boxAround(shown, leastKm);
  const [side, tall] = [(east - west) * MARGIN.side, north - south];
  const box: Box = [
    west - side,
    south - tall * MARGIN.below,
    east + side,
    north + tall * MARGIN.above,
  ];
  return { box, key: box.join() };
}

class MapGuard extends Component<{ onFail: () => void; children: ReactNode }> {
  override state = { hasFailed: false };
  static getDerivedStateFromError = () => ({ hasFailed: true });
  override componentDidCatch() {
    this.props.onFail();
  }
  override render() {
    return this.state.hasFailed ? null : <Suspense>{this.props.children}</Suspense>;
  }
}

interface Props extends Pick<MapViewProps, 'focus' | 'onFail'> {
  listing: Omit<Listing, 'inView'>;
  height: number;
  picked?: Station;
  onPick?: (station: Station) => void;
  onOpenCluster?: (stations: Station[]) => void;
}

export function StationMap({
  listing,
  focus,
  height,
  picked,
  onPick,
  onOpenCluster,
  onFail,
}: Props) {
  const { t } = useWords();
  const { MapView } = useServices();
  const [width, setWidth] = useState(height);
  const [view, setView] = useState(focus.box);
  const clusters = useClusters(listing.entries, view, width);
  if (!MapView) return null;

  const stationMarker = (station: Station, isPicked = false): MapMarker => ({
    key: `${station.id} ${station.status} ${isPicked}`,
    at: positionOf(station),
    face: <StationFace status={station.status} isPicked={isPicked} />,
    label: t(isPicked ? 'cng.map.picked' : 'cng.map.station', { name: station.name }),
    layer: isPicked ? LAYERS.picked : LAYERS.station,
    onPress: onPick && (() => onPick(station)),
  });
  const clusterMarker = ({ at, count, members }: Cluster): MapMarker => ({
    key: `${count} at ${at.join()}`,
    at,
    face: <ClusterFace count={count} />,
    label: t('cng.map.cluster', { number: count }),
    layer: LAYERS.station,
    onPress: () => onOpenCluster?.(members()),
  });
  const markers = [
    ...(listing.landmarks ?? []).map((landmark, index) => ({
      key: `landmark ${index}`,
      at: positionOf(landmark),
      face: <LandmarkFace />,
      label: landmark.name,
      layer: LAYERS.landmark,
    })),
    ...clusters
      .filter(({ alone }) => !alone || alone !== picked)
      .map((cluster) => (cluster.alone ? stationMarker(cluster.alone) : clusterMarker(cluster))),
    ...(picked ? [stationMarker(picked, true)] : []),
  ];

  return (
    <View
      role="region"
      aria-label={t('cng.map.label')}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[cardSurface, styles.ground, { height }]}
    >
      <MapGuard onFail={onFail}>
        <MapView
          focus={focus}
          markers={markers}
          route={listing.route}
          onMove={setView}
          onFail={onFail}
        />
      </MapGuard>
    </View>
  );
}

const styles = StyleSheet.create({ ground: { backgroundColor: colours.tonal } });
