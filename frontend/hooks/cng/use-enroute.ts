import type { RoadNetwork, Station } from '@neeljyot/domain/contracts/cng';
import { longestGap, placesAlong } from '@neeljyot/domain/geo/corridor';
import { RoadGraph } from '@neeljyot/domain/geo/road-graph';
import { tellingTowns } from '@neeljyot/domain/geo/route-towns';
import { routesThrough, type Route, type RouteKind } from '@neeljyot/domain/geo/routes';
import { useMemo, useState } from 'react';

import { NOTHING_LISTED, type Landmark, type Listing } from './listing';
import { useLandmarks, usePlaces } from './use-places';
import { useRoads } from './use-roads';

const graphs = new WeakMap<RoadNetwork, RoadGraph>();

function graphOf(network: RoadNetwork): RoadGraph {
  const graph = graphs.get(network) ?? new RoadGraph(network);
  graphs.set(network, graph);
  return graph;
}

function useRoutes(stops: Landmark[] | null, isShown: boolean) {
  const { data: network, isFetched } = useRoads();
  // Built as the view opens, so that it is ready by the time that the places are picked.
  const graph = isShown && network?.roads.length ? graphOf(network) : null;
  return {
    routes: stops && isFetched ? routesThrough(stops, graph) : null,
    isLoading: stops !== null && !isFetched,
    attribution: graph && network?.attribution,
  };
}

function journeysOn(stations: Station[], routes: Route[] | null, stops: Landmark[] | null) {
  if (!routes || !stops) return [];
  const towns = tellingTowns(routes);
  return routes.map((route, index) => {
    const entries = placesAlong(route.line, stations);
    const listing: Listing = { entries, inView: route.line, route: route.line, landmarks: stops };
    return { ...route, listing, towns: towns[index] ?? [], gap: longestGap(entries, route.km) };
  });
}

/** A route, with what lies along it. */
export type Journey = ReturnType<typeof journeysOn>[number];

export function useEnroute(stations: Station[], isShown: boolean) {
  const { from, via, to } = usePlaces();
  const goesNowhere = from !== '' && [...via, to].every((stop) => stop === from);
  const { landmarks, locating } = useLandmarks([from, ...via, to], isShown && !goesNowhere);
  const { routes, isLoading, attribution } = useRoutes(landmarks, isShown);
  // Said outright, or the compiler would work them out again with each choice among them.
  const journeys = useMemo(
    () => journeysOn(stations, routes, landmarks),
    [stations, routes, landmarks],
  );

  const [wanted, choose] = useState<RouteKind>('main');
  const chosen = journeys.find(({ kind }) => kind === wanted) ?? journeys[0];
  const listing = chosen?.listing ?? NOTHING_LISTED;

  return { listing, journeys, chosen, choose, attribution, goesNowhere, locating, isLoading };
}
