import CheapRuler from 'cheap-ruler';

import type { Station } from '../contracts/cng';
import { boxAround, inPairs, positionOf, rulerFor, type Line, type Position } from './line';
import type { Point } from './point';

export const CORRIDOR_KM = 2;

/** A place as a route passes it. */
export interface Passing<Place> {
  place: Place;
  alongKm: number;
  offKm: number;
}

const SEGMENTS_IN_A_BOX = 16;
/** A route that is near a place again after this far has come back to it. */
const SECOND_PASS_KM = 10;

/** The line's segments in boxes, so that most places are ruled out without being measured. */
function boxedSegments(line: Line, marginKm: number) {
  let startKm = 0;
  const segments = inPairs(line).map((ends) => {
    const km = rulerFor(boxAround(ends)).distance(...ends);
    const segment = { ends, startKm, km };
    startKm += km;
    return segment;
  });
  return Array.from({ length: Math.ceil(segments.length / SEGMENTS_IN_A_BOX) }, (_, index) => {
    const [first, last] = [index * SEGMENTS_IN_A_BOX, (index + 1) * SEGMENTS_IN_A_BOX];
    return {
      box: boxAround(line.slice(first, last + 1), marginKm),
      segments: segments.slice(first, last),
    };
  });
}

/** The places within reach of a line, in the order that they are passed, twice if they are twice. */
export function placesAlong<Place extends Point>(
  line: Line,
  places: readonly Place[],
  reachKm = CORRIDOR_KM,
): Passing<Place>[] {
  // A box is measured at its middle, and a degree is a little shorter at its northern edge.
  const marginKm = reachKm * 1.25;
  const whole = boxAround(line, marginKm);
  const boxes = boxedSegments(line, marginKm);
  const rough = rulerFor(whole);

  function passingsOf(place: Place, position: Position) {
    const ruler = new CheapRuler(place.lat);
    const passings: Passing<Place>[] = [];
    for (const { box, segments } of boxes) {
      if (!rough.insideBBox(position, box)) continue;
      for (const { ends, startKm, km } of segments) {
        const offKm = ruler.pointToSegmentDistance(position, ends[0], ends[1]);
        if (offKm > reachKm) continue;
        const alongKm = startKm + km * ruler.pointOnLine(ends, position).t;
        const last = passings.at(-1);
        if (!last || alongKm - last.alongKm > SECOND_PASS_KM)
          passings.push({ place, alongKm, offKm });
        else if (offKm < last.offKm) Object.assign(last, { alongKm, offKm });
      }
    }
    return passings;
  }

  return places
    .filter((place) => rough.insideBBox(positionOf(place), whole))
    .flatMap((place) => passingsOf(place, positionOf(place)))
    .sort((a, b) => a.alongKm - b.alongKm || a.offKm - b.offKm);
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
