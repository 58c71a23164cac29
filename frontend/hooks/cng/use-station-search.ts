import type { Station } from '@neeljyot/domain/contracts/cng';
import { positionOf } from '@neeljyot/domain/geo/line';
import { useDeferredValue, useState } from 'react';

import { searchStations } from '@/lib/station-search';

import type { Listing } from './listing';

function listingOf(stations: Station[], typed: string, isOpenOnly: boolean): Listing {
  const found = searchStations(stations, typed).filter(
    ({ status }) => !isOpenOnly || status === 'open',
  );
  return { entries: found.map((place) => ({ place })), inView: found.map(positionOf) };
}

export function useStationSearch(stations: Station[]) {
  const [typed, setTyped] = useState('');
  const [isOpenOnly, setOpenOnly] = useState(false);
  // Letters appear at once, however long thousands of stations take to follow them.
  const settled = useDeferredValue(typed);
  const listing = listingOf(stations, settled, isOpenOnly);
  return { listing, typed, setTyped, isOpenOnly, setOpenOnly };
}
