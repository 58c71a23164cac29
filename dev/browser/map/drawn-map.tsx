import { useEffect, useEffectEvent, useState, type PointerEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { TARGET } from '@/constants/layout';
import type { MapViewProps } from '@/lib/ports/map-view';

import { cameraOn, pixelOf, viewOf, zoomed, type Camera, type Size } from './camera';
import { Drawing } from './drawing';

const WHEEL_PIXELS_TO_DOUBLE = 200;
const SURFACE = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
  cursor: 'grab',
  touchAction: 'none',
  userSelect: 'none',
} as const;

function SizedMap({ focus, markers, route, onMove, size }: MapViewProps & { size: Size }) {
  const [moved, setMoved] = useState<{ camera: Camera; from: string } | null>(null);
  if (moved && moved.from !== focus.key) setMoved(null);
  const camera = moved?.camera ?? cameraOn(focus.box, size);
  const moveTo = (next: Camera) => setMoved({ camera: next, from: focus.key });

  const { x, y, scale } = camera;
  const tellView = useEffectEvent(() => onMove(viewOf(camera, size)));
  useEffect(() => tellView(), [x, y, scale, size]);

  function drag({ buttons, movementX, movementY }: PointerEvent) {
    if (buttons === 1) moveTo({ x: x - movementX / scale, y: y - movementY / scale, scale });
  }

  const placed = markers.map((marker) => ({ marker, ...pixelOf(marker.at, camera, size) }));
  return (
    <div
      style={SURFACE}
      onPointerMove={drag}
      onDoubleClick={({ shiftKey }) => moveTo(zoomed(camera, shiftKey ? 0.5 : 2))}
      onWheel={({ deltaY }) => moveTo(zoomed(camera, 2 ** (-deltaY / WHEEL_PIXELS_TO_DOUBLE)))}
    >
      <Drawing camera={camera} size={size} taken={placed} route={route} />
      {placed.map(({ marker: { key, label, layer, face, onPress }, left, top }) => {
        const style = [styles.marker, { left, top, zIndex: layer }];
        return onPress ? (
          <Touchable key={key} aria-label={label} onPress={onPress} style={style}>
            {face}
          </Touchable>
        ) : (
          <View key={key} role="img" aria-label={label} style={[style, styles.inert]}>
            {face}
          </View>
        );
      })}
    </div>
  );
}

/** A map with no tiles: the imported roads and the bundled towns. Drag moves it; the wheel zooms. */
export default function DrawnMap(props: MapViewProps) {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      style={StyleSheet.absoluteFill}
      // A screen that is behind another measures nothing.
      onLayout={({
        nativeEvent: {
          layout: { width, height },
        },
      }) => width > 0 && setSize({ width, height })}
    >
      {size && <SizedMap {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: TARGET,
    height: TARGET,
    margin: -TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  inert: { pointerEvents: 'none' },
});
