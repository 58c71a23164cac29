import CheapRuler from 'cheap-ruler';

import type { Station } from '../contracts/cng';
import { boxAround, inPairs, lengthOf, positionOf, type Line } from './line';
import type { Point } from './point';

export const CORRIDOR_KM = 2;

/** A place as a route passes it. */
export interface Passing<Place> {
  place: Place;
  alongKm: number;
  offKm: number;
}

const MOST_POINTS_ON_ONE_RULER = 32;
const A_METRE = 0.001;
/** A route that is near a place again after this far has come back to it. */
const SECOND_PASS_KM = 10;

// A degree is shortest on the side nearer the pole, and only a little shorter within one state.
const BOX_ALLOWANCE = 1.25;

/** Plain comparisons, since a phone runs this over every station with no compiler to help. */
function placesAround<Place extends Point>(line: Line, places: readonly Place[], reachKm: number) {
  const [west, south, east, north] = boxAround(line, reachKm * BOX_ALLOWANCE);
  return places.filter(
    ({ lat, lng }) => lng >= west && lng <= east && lat >= south && lat <= north,
  );
}

/** Every time that a segment comes within reach of a place, from the line's start to its end. */
function approachesAlong<Place extends Point>(
  line: Line,
  places: readonly Place[],
  reachKm: number,
) {
  const approaches: Passing<Place>[] = [];
  let startKm = 0;

  // Each half of the line rules out about half of the places, so few are ever measured.
  function visit(part: Line, candidates: readonly Place[]) {
    const near = placesAround(part, candidates, reachKm);
    if (part.length > (near.length > 0 ? 2 : MOST_POINTS_ON_ONE_RULER)) {
      const middle = part.length >> 1;
      visit(part.slice(0, middle + 1), near);
      visit(part.slice(middle), near);
      return;
    }
    const km = lengthOf(part);
    for (const place of near) {
      const { dist: offKm, t } = new CheapRuler(place.lat).pointOnLine(part, positionOf(place));
      if (offKm <= reachKm) approaches.push({ place, alongKm: startKm + km * t, offKm });
    }
    startKm += km;
  }
  visit(line, places);
  return approaches;
}

/** The places within reach of a line, in the order that they are passed, twice if they are twice. */
export function placesAlong<Place extends Point>(
  line: Line,
  places: readonly Place[],
  reachKm = CORRIDOR_KM,
): Passing<Place>[] {
  const passings: Passing<Place>[] = [];
  const latest = new Map<Place, Passing<Place>>();
  for (const approach of approachesAlong(line, places, reachKm)) {
    const last = latest.get(approach.place);
    if (!last || approach.alongKm - last.alongKm > SECOND_PASS_KM) {
      passings.push(approach);
      latest.set(approach.place, approach);
    } else if (approach.offKm < last.offKm - A_METRE) Object.assign(last, approach);
  }
  return passings.sort((a, b) => a.alongKm - b.alongKm || a.offKm - b.offKm);
}

/** The longest stretch without an open station. With no `after` or `before`, it reaches an end. */
export function longestGap(passings: Passing<Station>[], routeKm: number) {
  const marks: { place?: Station; alongKm: number }[] = [
    { alongKm: 0 },
    ...passings.filter(({ place }) => place.status === 'open'),
    { alongKm: routeKm },
  ];
  return inPairs(marks)
    .map(([from, to]) => ({
      km: to.alongKm - from.alongKm,
      after: from.place,
      before: to.place,
    }))
    .reduce((longest, gap) => (gap.km > longest.km ? gap : longest));
}
