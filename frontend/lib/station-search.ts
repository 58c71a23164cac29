import type { Station } from '@neeljyot/domain/contracts/cng';
import { citiesCalled } from '@neeljyot/domain/geo/cities';
import { kmBetween } from '@neeljyot/domain/geo/point';
import { searchForm } from '@neeljyot/domain/search';

const CITY_RADIUS_KM = 8;

const searchForms = new WeakMap<Station, string>();

function textOf(station: Station): string {
  const text = searchForms.get(station) ?? searchForm(`${station.name}|${station.address}`);
  searchForms.set(station, text);
  return text;
}

/** A word that can mean only one city also finds its stations, whatever their addresses call it. */
function matcherFor(word: string) {
  const form = searchForm(word);
  const [city, rival] = citiesCalled(word);
  if (!city || rival) return (station: Station) => textOf(station).includes(form);
  const forms = [form, ...Object.values(city.names).map(searchForm)];
  return (station: Station) =>
    forms.some((each) => textOf(station).includes(each)) ||
    kmBetween(city, station) <= CITY_RADIUS_KM;
}

/** The stations that fit every typed word, by name, address or city. */
export function searchStations(stations: Station[], typed: string): Station[] {
  const matchers = typed.split(/\s+/).filter(Boolean).map(matcherFor);
  if (matchers.length === 0) return stations;
  return stations.filter((station) => matchers.every((fits) => fits(station)));
}
