import type { Station } from '@neeljyot/domain/contracts/cng';
import type { Line } from '@neeljyot/domain/geo/line';
import type { Point } from '@neeljyot/domain/geo/point';

/** A station in a list: near somewhere, on a route, or neither. */
export interface Entry {
  place: Station;
  km?: number;
  alongKm?: number;
  offKm?: number;
}

/** A place that the user named: where they are, or a stop on their way. */
export interface Landmark extends Point {
  name: string;
}

/** What one of the locator's views puts in the list and on the map. */
export interface Listing {
  entries: Entry[];
  /** The map opens on all of these. */
  inView: Line;
  landmarks?: Landmark[];
  route?: Line;
}

export const NOTHING_LISTED: Listing = { entries: [], inView: [] };
