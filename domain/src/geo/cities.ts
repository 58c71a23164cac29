import type { Translated } from '../language';
import { searchForm } from '../search';
import { CITY_TABLE } from './city-table';
import type { Point } from './point';

export interface City extends Point {
  /** Its English name, by which the phone remembers it. */
  id: string;
  names: Translated;
  otherNames: string[];
}

/** The best known come first. */
export const CITIES: City[] = CITY_TABLE.map(([lat, lng, en, gu, hi, ...otherNames]) => ({
  id: en,
  lat,
  lng,
  names: { en, gu, hi },
  otherNames,
}));

export const cityById = (id: string) => CITIES.find((city) => city.id === id);

const SPELLINGS = CITIES.flatMap((city) =>
  [...Object.values(city.names), ...city.otherNames].map((name) => ({
    city,
    form: searchForm(name),
  })),
);

const citiesSpelt = (fits: (form: string) => boolean) =>
  SPELLINGS.filter(({ form }) => fits(form)).map(({ city }) => city);

/** By any of their names, in any script. A whole name hides the longer ones that it begins. */
export function citiesCalled(typed: string): City[] {
  const wanted = searchForm(typed);
  const whole = citiesSpelt((form) => form === wanted);
  return [...new Set(whole.length > 0 ? whole : citiesSpelt((form) => form.startsWith(wanted)))];
}

/** Every city with the letters anywhere in a name, the likeliest first. */
export function searchCities(typed: string): City[] {
  const wanted = searchForm(typed);
  return [...new Set([...citiesCalled(typed), ...citiesSpelt((form) => form.includes(wanted))])];
}
