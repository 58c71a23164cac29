import CheapRuler from 'cheap-ruler';

const ORIGIN: [number, number] = [72, 22];

/** A `[lng, lat]` so many kilometres east and north of one spot in Gujarat. */
export const at = (east: number, north: number) => new CheapRuler(22).offset(ORIGIN, east, north);

export const pointAt = (east: number, north: number) => {
  const [lng, lat] = at(east, north);
  return { lat, lng };
};

export const road = (highway: string, ...coordinates) => ({
  type: 'Feature',
  properties: { highway },
  geometry: { type: 'LineString', coordinates },
});

export const roadsFile = (features, more = {}) =>
  JSON.stringify({ type: 'FeatureCollection', features, ...more });
