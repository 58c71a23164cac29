import CheapRuler from 'cheap-ruler';

export interface Point {
  lat: number;
  lng: number;
}

/** As the crow flies. */
export function kmBetween(a: Point, b: Point): number {
  return new CheapRuler((a.lat + b.lat) / 2).distance([a.lng, a.lat], [b.lng, b.lat]);
}

export function nearestFirst<Place extends Point>(places: readonly Place[], from: Point) {
  return places.map((place) => ({ place, km: kmBetween(from, place) })).sort((a, b) => a.km - b.km);
}
