import { SECOND } from '@neeljyot/domain/dates';
import type { Box, Position } from '@neeljyot/domain/geo/line';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import NativeMap, { Marker, Polyline, PROVIDER_GOOGLE, type Region } from 'react-native-maps';

import { colours } from '@/constants/colours';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import type { MapMarker, MapViewProps } from '@/lib/ports/map-view';

const LONGEST_LOAD = 20 * SECOND;
const GLIDE = 0.3 * SECOND;
const FACE_SETTLES_IN = 0.5 * SECOND;
const CENTRE = { x: 0.5, y: 0.5 };

const coordinateOf = ([longitude, latitude]: Position) => ({ latitude, longitude });

const regionOf = ([west, south, east, north]: Box): Region => ({
  latitude: (south + north) / 2,
  longitude: (west + east) / 2,
  latitudeDelta: north - south,
  longitudeDelta: east - west,
});

const boxOf = ({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Box => [
  longitude - longitudeDelta / 2,
  latitude - latitudeDelta / 2,
  longitude + longitudeDelta / 2,
  latitude + latitudeDelta / 2,
];

/** A marker that watches its face for changes is redrawn on every frame, so it soon stops. */
function SettledMarker({ marker: { at, face, label, layer, onPress } }: { marker: MapMarker }) {
  const [isSettled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), FACE_SETTLES_IN);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      accessibilityLabel={label}
      coordinate={coordinateOf(at)}
      anchor={CENTRE}
      zIndex={layer}
      tracksViewChanges={!isSettled}
      onPress={onPress}
    >
      {face}
    </Marker>
  );
}

export default function GoogleMap({ focus, markers, route, onMove, onFail }: MapViewProps) {
  const map = useRef<NativeMap>(null);
  const [isReady, setReady] = useState(false);
  const [hasTiles, setHasTiles] = useState(false);
  const isStill = useReducedMotion();

  const showFocus = useEffectEvent(() =>
    map.current?.animateToRegion(regionOf(focus.box), isStill ? 1 : GLIDE),
  );
  useEffect(() => {
    if (isReady) showFocus();
  }, [isReady, focus.key]);

  // A refused key and a dead network raise no error: the tiles just never come.
  const giveUp = useEffectEvent(onFail);
  useEffect(() => {
    if (hasTiles) return;
    const timer = setTimeout(() => giveUp(), LONGEST_LOAD);
    return () => clearTimeout(timer);
  }, [hasTiles]);

  return (
    <NativeMap
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle="light"
      initialRegion={regionOf(focus.box)}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onMapLoaded={() => setHasTiles(true)}
      onRegionChangeComplete={(region) => onMove(boxOf(region))}
    >
      {route && (
        <Polyline
          coordinates={route.map(coordinateOf)}
          strokeColor={colours.brand}
          strokeWidth={5}
        />
      )}
      {markers.map((marker) => (
        <SettledMarker key={marker.key} marker={marker} />
      ))}
    </NativeMap>
  );
}
