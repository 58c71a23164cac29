import CheapRuler from 'cheap-ruler';
import polyline from 'google-polyline';

import type { Point } from './point';

/** In the order that GeoJSON and the geometry library use. */
export type Position = [lng: number, lat: number];
export type Line = Position[];
export type Box = [west: number, south: number, east: number, north: number];

export const positionOf = ({ lat, lng }: Point): Position => [lng, lat];

export const encodeLine = (line: Line) => polyline.encode(line.map(([lng, lat]) => [lat, lng]));
export const decodeLine = (text: string): Line =>
  polyline.decode(text).map((pair) => pair.reverse() as Position);

/** A ruler is true only near its own latitude. */
export const rulerFor = ([, south, , north]: Box) => new CheapRuler((south + north) / 2);

export function boxAround(positions: Line, marginKm = 0): Box {
  const box: Box = [Infinity, Infinity, -Infinity, -Infinity];
  for (const position of positions) {
    if (position[0] < box[0]) box[0] = position[0];
    if (position[1] < box[1]) box[1] = position[1];
    if (position[0] > box[2]) box[2] = position[0];
    if (position[1] > box[3]) box[3] = position[1];
  }
  return marginKm ? rulerFor(box).bufferBBox(box, marginKm) : box;
}

export const lengthOf = (line: Line, box = boxAround(line)) => rulerFor(box).lineDistance(line);

/** [a, b, c] gives [a, b] and [b, c]. */
export function inPairs<Item>(items: readonly Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index] as Item, item]);
}
