import { CITIES, type City } from './cities';
import { placesAlong } from './corridor';
import type { Route } from './routes';

const PASSES_THROUGH_KM = 3;
const CLEAR_OF_THE_ENDS_KM = 10;
const TOWNS_NAMED = 2;

/** For each route, the towns by which a driver knows it: those that others miss, then the largest. */
export function tellingTowns(routes: Route[]): City[][] {
  const passed = routes.map(({ line, km, kind }) =>
    placesAlong(line, kind === 'straight' ? [] : CITIES, PASSES_THROUGH_KM)
      .filter(({ alongKm }) => Math.min(alongKm, km - alongKm) > CLEAR_OF_THE_ENDS_KM)
      .map(({ place }) => place),
  );
  const rank = (town: City) =>
    passed.filter((towns) => towns.includes(town)).length * CITIES.length + CITIES.indexOf(town);

  return passed.map((towns) =>
    [...new Set(towns)]
      .sort((a, b) => rank(a) - rank(b))
      .slice(0, TOWNS_NAMED)
      .sort((a, b) => towns.indexOf(a) - towns.indexOf(b)),
  );
}
