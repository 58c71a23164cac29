import { cityById } from '@neeljyot/domain/geo/cities';
import { decodeLine } from '@neeljyot/domain/geo/line';
import { RoadGraph } from '@neeljyot/domain/geo/road-graph';
import { tellingTowns } from '@neeljyot/domain/geo/route-towns';
import { routesThrough } from '@neeljyot/domain/geo/routes';
import { expect, test } from 'vitest';

import { SAMPLE_ROADS } from '../../dev/data/roads';
import { httpClient } from '../support/http';
import { officeImport } from '../support/office';
import { at, pointAt, road, roadsFile } from '../support/roads';
import { useBackend } from './use-backend';

const backend = useBackend();

const served = async () => (await httpClient(backend.url).get('/roads')).body;
const load = (file, ...flags) => officeImport(backend, 'roads', file, ...flags);
const ONE_ROAD = road('trunk', at(0, 0), at(40, 0));

test('before any import there are no roads, and a dry run adds none', async () => {
  expect((await load(roadsFile([ONE_ROAD]), '--dry-run')).exitCode).toBe(0);
  expect(await served()).toEqual({ attribution: '', roads: [] });
});

test('a file replaces the network, and its credit is served with it', async () => {
  await load(roadsFile([ONE_ROAD]));
  expect((await served()).attribution).toBe('© OpenStreetMap contributors');
  await load(
    `\uFEFF${roadsFile([road('Primary', at(0, 0), at(9, 9))], { attribution: '© Our survey' })}`,
  );
  expect(await served()).toMatchObject({
    attribution: '© Our survey',
    roads: [{ highway: 'primary' }],
  });
});

test('ways are joined and thinned, however they are cut, turned or repeated', async () => {
  const { stdout } = await load(
    roadsFile([
      road('trunk', at(20, 0), at(10, 0)),
      road('trunk', at(0, 0), at(5, 0), at(5, 0), [...at(10, 0), 55]),
      road('trunk', at(10, 0), at(20, 0)),
      {
        ...ONE_ROAD,
        geometry: { type: 'MultiLineString', coordinates: [[at(20, 0), at(20, 10)]] },
      },
      road('residential', at(10, 0), at(10, 5)),
      { ...ONE_ROAD, geometry: { type: 'Point', coordinates: at(1, 1) } },
    ]),
  );
  expect(stdout).toContain('Left out 2 features');
  const [{ lines }] = (await served()).roads;
  expect(lines.map((line) => decodeLine(line).length)).toEqual([3]);
});

test('roads that share a point meet there, and a flyover does not', async () => {
  const turnAt = async (...crossing) => {
    const across = road('trunk', at(0, 0), at(40, 0), at(80, 0));
    await load(roadsFile([across, road('primary', at(40, -40), ...crossing, at(40, 40))]));
    const [route] = routesThrough([pointAt(0, 0), pointAt(40, 40)], new RoadGraph(await served()));
    return `${route.kind} ${Math.round(route.km)}`;
  };
  expect(await turnAt(at(40, 0))).toBe('main 80');
  expect(await turnAt()).toBe('straight 57');
});

const COUNTLESS = Array.from({ length: 60_000 }, (_, step) => [
  [70, 20 + step / 1e5],
  [71, 22 + step / 1e5],
]);

test.each([
  ['cut short', roadsFile([ONE_ROAD]).slice(0, -9), 'not JSON'],
  ['of another kind', '{"elements": []}', 'not a GeoJSON FeatureCollection'],
  [
    'without the highway property',
    roadsFile([{ ...ONE_ROAD, properties: { fclass: 'trunk' } }]),
    'no line whose highway property',
  ],
  [
    'with latitude first',
    roadsFile([ONE_ROAD, road('trunk', [22, 72], [23, 72])]),
    'Feature 2 has [22, 72]',
  ],
  [
    'with words for numbers',
    roadsFile([road('trunk', ['72', '22'], ['72', '23'])]),
    'not pairs of numbers',
  ],
  [
    'too large for a phone',
    roadsFile([{ ...ONE_ROAD, geometry: { type: 'MultiLineString', coordinates: COUNTLESS } }]),
    '1,000 kB allowed',
  ],
])('a file %s is refused, and the roads stay', async (_, file, cause) => {
  const before = await served();
  expect(await load(file)).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(cause) });
  expect(await served()).toEqual(before);
});

test('the sample roads give Ahmedabad to Vapi with and without the expressway', async () => {
  await load(SAMPLE_ROADS);
  const routes = routesThrough(['Ahmedabad', 'Vapi'].map(cityById), new RoadGraph(await served()));
  expect(routes.map(({ usesExpressway }) => usesExpressway)).toEqual([true, false]);
  expect(tellingTowns(routes)[1].map(({ id }) => id)).toEqual(['Nadiad', 'Anand']);
});
