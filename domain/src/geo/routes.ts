import type { Highway } from '../contracts/cng';
import { sum } from '../numbers';
import { inPairs, positionOf, type Line } from './line';
import type { Point } from './point';
import { straightStep, type Cost, type RoadGraph, type Step, type Stretch } from './road-graph';

export type RouteKind = 'main' | 'noExpressway' | 'other' | 'straight';

export interface Route {
  kind: RouteKind;
  line: Line;
  km: number;
  usesExpressway: boolean;
  /** How much of it is drawn straight for want of a road, so is only approximate. */
  straightKm: number;
}

/** How long a kilometre takes, beside one on an expressway. */
const SLOWNESS: Record<Highway, number> = {
  motorway: 1,
  trunk: 1.25,
  primary: 1.625,
  secondary: 2,
};
const SHUNNED = 1000;
/** Another way is sought with the roads already offered made dearer, and must be worth a look. */
const OTHER_WAY = { dearer: 1.5, mostShared: 0.6, mostLonger: 1.25 };
/** From a town's centre to its main road is no cause to call a route approximate. */
const SHORT_HOP_KM = 5;

const time: Cost = ({ km, highway }) => km * SLOWNESS[highway ?? 'secondary'];
const isExpressway = ({ highway }: Stretch) => highway === 'motorway';

const kmOf = (steps: Step[], counts: (stretch: Stretch) => boolean = () => true) =>
  sum(steps.map(({ stretch }) => (counts(stretch) ? stretch.km : 0)));

function routeOf(kind: RouteKind, steps: Step[]): Route {
  return {
    kind,
    line: steps.flatMap(({ stretch: { line }, isBackwards }, index) =>
      (isBackwards ? [...line].reverse() : line).slice(index === 0 ? 0 : 1),
    ),
    km: kmOf(steps),
    usesExpressway: kmOf(steps, isExpressway) > 0,
    straightKm: kmOf(steps, ({ highway, km }) => highway === null && km > SHORT_HOP_KM),
  };
}

/** One to three ways through the stops, the quickest first. A leg that has no road is straight. */
export function routesThrough(stops: Point[], graph: RoadGraph | null): [Route, ...Route[]] {
  const drive = (dislikes: (stretch: Stretch) => boolean = () => false, factor = 1) => {
    const cost: Cost = (stretch) => time(stretch) * (dislikes(stretch) ? factor : 1);
    return inPairs(stops.map(positionOf)).flatMap(
      ([from, to]) => graph?.find(from, to, cost) ?? straightStep(from, to),
    );
  };

  const main = drive();
  if (main.every(({ stretch }) => stretch.highway === null)) return [routeOf('straight', main)];
  const routes: [Route, ...Route[]] = [routeOf('main', main)];
  const offered = new Set(main.map(({ stretch }) => stretch.roadId));

  if (routes[0].usesExpressway) {
    const steps = drive(isExpressway, SHUNNED);
    const route = routeOf('noExpressway', steps);
    if (!route.usesExpressway) {
      routes.push(route);
      for (const { stretch } of steps) offered.add(stretch.roadId);
    }
  }

  const isOffered = ({ roadId }: Stretch) => offered.has(roadId);
  const other = drive(isOffered, OTHER_WAY.dearer);
  if (
    kmOf(other, isOffered) < kmOf(other) * OTHER_WAY.mostShared &&
    kmOf(other) <= kmOf(main) * OTHER_WAY.mostLonger
  )
    routes.push(routeOf('other', other));
  return routes;
}
