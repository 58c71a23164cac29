import { CITIES, searchCities } from '@neeljyot/domain/geo/cities';
import { expect, test } from 'vitest';

test.each([
  ['Baroda', 'Vadodara'],
  ['  vado', 'Vadodara'],
  ['વડોદરા', 'Vadodara'],
  ['बड़ौदा', 'Vadodara'],
  ['बडौदा', 'Vadodara'],
  ['જુનાગઢ', 'Junagadh'],
  ['सुरत', 'Surat'],
  ['chhotaudepur', 'Chhota Udepur'],
  ['Una', 'Una'],
  ['Dwārka', 'Dwarka'],
])('%s finds %s first', (typed, city) => {
  expect(searchCities(typed)[0].id).toBe(city);
});

test('nothing typed lists every city, and nonsense lists none', () => {
  expect(searchCities('')).toEqual(CITIES);
  expect(searchCities('[a-z]*')).toEqual([]);
});

test('each city is in Gujarat, and has a name of its own in each script', () => {
  for (const city of CITIES) {
    expect(city.names.gu).toMatch(/^[\p{Script=Gujarati} ()]+$/u);
    expect(city.names.hi).toMatch(/^[\p{Script=Devanagari} ()]+$/u);
    for (const name of Object.values(city.names)) expect(searchCities(name)[0]).toBe(city);
    expect(city.lat > 20 && city.lat < 24.8 && city.lng > 68.1 && city.lng < 74.5).toBe(true);
  }
});
