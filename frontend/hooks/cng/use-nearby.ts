import type { Station } from '@neeljyot/domain/contracts/cng';
import { positionOf } from '@neeljyot/domain/geo/line';
import { nearestFirst } from '@neeljyot/domain/geo/point';

import { NOTHING_LISTED, type Landmark, type Listing } from './listing';
import { useLandmarks, usePlaces } from './use-places';

const NEAREST_IN_VIEW = 4;

function listingNear(origin: Landmark, stations: Station[]): Listing {
  const entries = nearestFirst(stations, origin);
  const nearest = entries.slice(0, NEAREST_IN_VIEW).map(({ place }) => place);
  return { entries, inView: [origin, ...nearest].map(positionOf), landmarks: [origin] };
}

export function useNearby(stations: Station[], isShown: boolean) {
  const { near } = usePlaces();
  const { landmarks, locating } = useLandmarks([near], isShown);
  const origin = landmarks?.[0];
  return { listing: origin ? listingNear(origin, stations) : NOTHING_LISTED, locating };
}
