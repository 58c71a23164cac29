import type { Box, Line, Position } from '@neeljyot/domain/geo/line';
import type { ComponentType, ReactElement } from 'react';

export interface MapMarker {
  /** Changes whenever the face does, since a phone draws each marker only once. */
  key: string;
  at: Position;
  /** Drawn centred on the place. */
  face: ReactElement;
  label: string;
  /** A marker of a higher layer covers one of a lower. */
  layer: number;
  onPress?: () => void;
}

export interface MapViewProps {
  /** The map moves to show the box whenever the key changes. Otherwise its user moves it. */
  focus: { box: Box; key: string };
  markers: MapMarker[];
  route?: Line;
  /** Tells what is in view, once the map is at rest. */
  onMove: (view: Box) => void;
  onFail: () => void;
}

/** A map that fills its parent. It may be lazy, and it may throw. */
export type MapView = ComponentType<MapViewProps>;
