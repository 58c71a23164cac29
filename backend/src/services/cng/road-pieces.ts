import type { Highway } from '@neeljyot/domain/contracts/cng';
import type { Line, Position } from '@neeljyot/domain/geo/line';
import simplify from 'simplify-js';

import type { Way } from './road-file';

// A map's ways start and stop wherever a tag changes, and cross in their middles. A phone wants
// few pieces, which meet only at their ends.

/** A position to five decimals (a metre) as one number, so that ways can be matched by it. */
type Spot = number;

interface Piece {
  highway: Highway;
  spots: Spot[];
}

const SCALE = 1e5;
const SHIFT = 1e7;
/** About 20 m. */
const TOLERANCE = 20;
/** Simplifying recurses, and at worst takes the square of its points, so it is given few at once. */
const LONGEST_RUN = 250;

const spotOf = ([lng, lat]: Position): Spot =>
  Math.round(lng * SCALE) * SHIFT + Math.round(lat * SCALE);

const endsOf = (spots: Spot[]) => [spots[0], spots.at(-1)] as [Spot, Spot];

function simplifiedLine(spots: Spot[]): Line {
  const points = spots.map((spot) => ({ x: Math.floor(spot / SHIFT), y: spot % SHIFT }));
  const kept = points.slice(0, 1);
  for (let start = 0; start < points.length - 1; start += LONGEST_RUN)
    kept.push(...simplify(points.slice(start, start + LONGEST_RUN + 1), TOLERANCE).slice(1));
  return kept.map(({ x, y }) => [x / SCALE, y / SCALE]);
}

/** A piece that the file has twice comes out once. */
function cutAtJunctions(ways: Piece[]): Piece[] {
  const uses = new Map<Spot, number>();
  for (const { spots } of ways) for (const spot of spots) uses.set(spot, (uses.get(spot) ?? 0) + 1);

  const pieces = new Map<string, Piece>();
  for (const { highway, spots } of ways) {
    let start = 0;
    spots.forEach((spot, index) => {
      if (index === 0 || (uses.get(spot) === 1 && index < spots.length - 1)) return;
      const piece = spots.slice(start, index + 1);
      if (endsOf(piece)[0] > spot) piece.reverse();
      pieces.set(`${highway} ${piece.join()}`, { highway, spots: piece });
      start = index;
    });
  }
  return [...pieces.values()];
}

function joinBetweenJunctions(pieces: Piece[]): Piece[] {
  const meetingAt = new Map<Spot, Piece[]>();
  for (const piece of pieces)
    for (const end of endsOf(piece.spots)) {
      if (!meetingAt.has(end)) meetingAt.set(end, []);
      meetingAt.get(end)?.push(piece);
    }

  const unused = new Set(pieces);
  function extend({ highway, spots }: Piece) {
    for (;;) {
      const [, tip] = endsOf(spots);
      const meeting = meetingAt.get(tip) ?? [];
      const next = meeting.length === 2 ? meeting.find((piece) => unused.has(piece)) : undefined;
      if (next?.highway !== highway) return;
      unused.delete(next);
      const onward = next.spots[0] === tip ? next.spots : next.spots.toReversed();
      for (const spot of onward.slice(1)) spots.push(spot);
    }
  }

  const joined: Piece[] = [];
  for (const piece of unused) {
    unused.delete(piece);
    extend(piece);
    piece.spots.reverse();
    extend(piece);
    joined.push(piece);
  }
  return joined;
}

/** One simplified line from each junction to the next. Ways join where they share a position. */
export function piecesOf(ways: Way[]): Way[] {
  const spotted = ways.map(({ highway, line }) => ({
    highway,
    spots: line.map(spotOf).filter((spot, index, spots) => spot !== spots[index - 1]),
  }));
  return joinBetweenJunctions(cutAtJunctions(spotted)).map(({ highway, spots }) => ({
    highway,
    line: simplifiedLine(spots),
  }));
}
