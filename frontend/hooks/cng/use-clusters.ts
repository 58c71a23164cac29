import type { Station } from '@neeljyot/domain/contracts/cng';
import { positionOf, type Box, type Position } from '@neeljyot/domain/geo/line';
import { useMemo } from 'react';
import Supercluster from 'supercluster';

import type { Entry } from './listing';

/** Stations that would cover each other on the map, or one that stands alone. */
export interface Cluster {
  at: Position;
  count: number;
  alone?: Station;
  members: () => Station[];
}

const TILE_SIZE = 256;
// Beyond the last zoom, a few streets wide, every station stands alone.
const OPTIONS = { extent: TILE_SIZE, radius: 32, minZoom: 4, maxZoom: 14 };

function indexOf(entries: Entry[]) {
  const stations = [...new Set(entries.map(({ place }) => place))];
  return new Supercluster<Station, object>(OPTIONS).load(
    stations.map((station) => ({
      type: 'Feature',
      properties: station,
      geometry: { type: 'Point', coordinates: positionOf(station) },
    })),
  );
}

/** A few dozen at most, however many stations there are. `width` is the view's, in points. */
export function useClusters(entries: Entry[], view: Box, width: number): Cluster[] {
  // The compiler cannot tell that a search leaves the index alone, and would rebuild it on every move.
  const index = useMemo(() => indexOf(entries), [entries]);
  const zoom = Math.log2((360 * width) / TILE_SIZE / (view[2] - view[0]));
  return index.getClusters(view, Math.floor(zoom)).map(({ geometry, properties }) => {
    const at = geometry.coordinates as Position;
    if (!('cluster' in properties))
      return { at, count: 1, alone: properties, members: () => [properties] };
    const members = () =>
      index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties);
    return { at, count: properties.point_count, members };
  });
}
