import { longestGap, placesAlong } from '@neeljyot/domain/geo/corridor';
import { encodeLine } from '@neeljyot/domain/geo/line';
import { RoadGraph } from '@neeljyot/domain/geo/road-graph';
import { routesThrough } from '@neeljyot/domain/geo/routes';
import CheapRuler from 'cheap-ruler';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { at, pointAt } from '../support/roads';

const station = (id, east, north, status = 'open') => ({ id, status, ...pointAt(east, north) });
const passed = (line, stations) =>
  placesAlong(line, stations).map(({ place, alongKm }) => `${place.id} at ${Math.round(alongKm)}`);

describe('the corridor', () => {
  const EAST_THEN_NORTH = [at(0, 0), at(100, 0), at(100, 20)];

  test('1.99 km is in and 2.01 km is out, on either side and in either direction of road', () => {
    const stations = [1.99, 2.01, -1.99, -2.01].flatMap((off, index) => [
      station(`${off} north`, 10 + index, off),
      station(`${off} east`, 100 + off, 10 + index),
    ]);
    expect(passed(EAST_THEN_NORTH, stations)).toEqual([
      '1.99 north at 10',
      '-1.99 north at 12',
      '1.99 east at 110',
      '-1.99 east at 112',
    ]);
  });

  test('the limit holds at both ends of a route as long as the state', () => {
    // Kilometres in a degree of longitude, on the WGS 84 ellipsoid.
    const stations = [
      [20, 104.647],
      [25, 100.95],
    ].flatMap(([lat, degree]) =>
      [1.99, 2.01].map((off) => ({ id: off, lat, lng: 72 + off / degree })),
    );
    expect(
      passed(
        [
          [72, 20],
          [72, 25],
        ],
        stations,
      ),
    ).toEqual(['1.99 at 0', '1.99 at 554']);
  });

  test('beyond an end, it is the distance to that end that counts', () => {
    const stations = [
      station('just behind', -1.99, 0),
      station('far behind', -2.01, 0),
      station('behind and aside', -1.5, 1.5),
      station('just past', 100, 21.99),
      station('far past', 100, 22.01),
    ];
    expect(passed(EAST_THEN_NORTH, stations)).toEqual(['just behind at 0', 'just past at 120']);
  });

  test('the order follows the road, not the crow, and turns round with it', () => {
    const hairpin = [at(0, 0), at(50, 0), at(50, 10), at(0, 10)];
    const stations = [station('C', 5, 10), station('A', 40, 1), station('B', 51, 5)];
    expect(passed(hairpin, stations)).toEqual(['A at 40', 'B at 55', 'C at 105']);
    expect(passed(hairpin.toReversed(), stations)).toEqual(['C at 5', 'B at 55', 'A at 70']);
  });

  test('there and back passes a station twice, but not one at the turn', () => {
    const stations = [station('A', 20, 0), station('B', 49, 0)];
    expect(passed([at(0, 0), at(50, 0), at(0, 0)], stations)).toEqual([
      'A at 20',
      'B at 49',
      'A at 80',
    ]);
  });

  test('only an open station ends a gap, and the ends of the route count', () => {
    const gapAmong = (...stations) => {
      const { km, after, before } = longestGap(placesAlong(EAST_THEN_NORTH, stations), 120);
      return [Math.round(km), after?.id, before?.id];
    };
    const [a, b] = [station('A', 10, 0), station('B', 90, 0)];
    expect(
      gapAmong(a, station('shut', 40, 0, 'closed'), station('mending', 60, 0, 'maintenance'), b),
    ).toEqual([80, 'A', 'B']);
    expect(gapAmong(a)).toEqual([110, 'A', undefined]);
    expect(gapAmong(b)).toEqual([90, undefined, 'B']);
    expect(gapAmong()).toEqual([120, undefined, undefined]);
  });
});

describe('routes', () => {
  const graphOf = (...roads) =>
    new RoadGraph({
      attribution: '',
      roads: roads.map(([highway, ...line]) => ({ highway, lines: [encodeLine(line)] })),
    });
  const ways = (graph, ...stops) =>
    routesThrough(
      stops.map(([east, north]) => pointAt(east, north)),
      graph,
    ).map(
      ({ kind, km, straightKm }) =>
        `${kind} ${Math.round(km)}${straightKm ? `, ${Math.round(straightKm)} straight` : ''}`,
    );

  const EXPRESSWAY = ['motorway', at(0, 0), at(80, 0)];
  const OLD_ROAD = ['trunk', at(80, 0), at(40, 9), at(0, 0)];

  test('the expressway comes first, and the old road is offered too, in both directions', () => {
    const graph = graphOf(OLD_ROAD, EXPRESSWAY);
    expect(ways(graph, [-1, 0], [81, 0])).toEqual(['main 82', 'noExpressway 84']);
    expect(ways(graph, [81, 0], [-1, 0])).toEqual(['main 82', 'noExpressway 84']);
  });

  test('no way without the expressway is offered where there is none', () => {
    expect(ways(graphOf(EXPRESSWAY), [0, 0], [80, 0])).toEqual(['main 80']);
  });

  test('only someone who is on the expressway joins it between its junctions', () => {
    const graph = graphOf(OLD_ROAD, EXPRESSWAY);
    const usesIt = (north) =>
      routesThrough([pointAt(40, north), pointAt(81, 0)], graph)[0].usesExpressway;
    expect([usesIt(0.03), usesIt(2)]).toEqual([true, false]);
  });

  test('another way is offered only when it is not much longer', () => {
    const direct = ['trunk', at(0, 0), at(80, 0)];
    expect(ways(graphOf(direct, OLD_ROAD), [0, 0], [80, 0])).toEqual(['main 80', 'other 82']);
    const detour = ['trunk', at(0, 0), at(40, 36), at(80, 0)];
    expect(ways(graphOf(direct, detour), [0, 0], [80, 0])).toEqual(['main 80']);
  });

  test('a via city draws the route through it', () => {
    expect(ways(graphOf(OLD_ROAD, EXPRESSWAY), [0, 0], [40, 9], [80, 0])).toEqual(['main 82']);
  });

  test('two places on one piece of road, or either side of a ring’s join, go the short way', () => {
    const ring = graphOf(['trunk', at(0, 0), at(40, 0), at(40, 40), at(0, 40), at(0, 0)]);
    expect(ways(ring, [40, 10], [30, 0])).toEqual(['main 20']);
    expect(ways(ring, [0, 10], [5, 0])).toEqual(['main 15']);
  });

  test('with no road between two places, or no roads at all, the legs are straight', () => {
    const islands = graphOf(['trunk', at(0, 0), at(40, 0)], ['trunk', at(100, 0), at(140, 0)]);
    expect(ways(islands, [0, 0], [140, 0])).toEqual(['straight 140, 140 straight']);
    expect(ways(islands, [0, 0], [0, 60])).toEqual(['straight 60, 60 straight']);
    expect(ways(islands, [0, 0], [40, 0], [140, 0])).toEqual(['main 140, 100 straight']);
    expect(ways(null, [0, 0], [30, 0], [30, 40])).toEqual(['straight 70, 70 straight']);
  });

  test('a stray piece of road in town does not hide the highway outside it', () => {
    const graph = graphOf(['primary', at(0, 3), at(1, 3)], ['trunk', at(0, 0), at(80, 0)]);
    expect(ways(graph, [0, 3], [80, 0])).toEqual(['main 83']);
  });

  test('any route is one unbroken line from start to end, as long as it says, and as long back', () => {
    const graph = graphOf(OLD_ROAD, EXPRESSWAY, [
      'primary',
      at(0, 0),
      at(10, -20),
      at(70, -25),
      at(80, 0),
    ]);
    const place = fc.tuple(fc.integer({ min: -10, max: 90 }), fc.integer({ min: -30, max: 15 }));
    fc.assert(
      fc.property(place, place, (from, to) => {
        const stops = [pointAt(...from), pointAt(...to)];
        const routes = routesThrough(stops, graph);
        for (const { line, km } of routes) {
          expect([line[0], line.at(-1)]).toEqual([at(...from), at(...to)]);
          expect(new CheapRuler(22).lineDistance(line)).toBeCloseTo(km, 0);
        }
        expect(routesThrough(stops.toReversed(), graph)[0].km).toBeCloseTo(routes[0].km, 1);
      }),
      { seed: 8, numRuns: 500 },
    );
  });
});
