import CheapRuler from 'cheap-ruler';
import createGraph, { type Node } from 'ngraph.graph';
import { aStar } from 'ngraph.path';

import type { Highway, RoadNetwork } from '../contracts/cng';
import {
  boxAround,
  decodeLine,
  inPairs,
  lengthOf,
  rulerFor,
  type Box,
  type Line,
  type Position,
} from './line';

/** Part of a journey. Where no road is known, it is a straight line that names none. */
export interface Stretch {
  roadId: number | null;
  highway: Highway | null;
  line: Line;
  km: number;
}

/** A stretch as it is driven, which may be against the way that it is drawn. */
export interface Step {
  stretch: Stretch;
  isBackwards?: boolean;
}

/** Never less than the stretch's length, or the search may miss the cheapest way. */
export type Cost = (stretch: Stretch) => number;

interface Road extends Stretch {
  from: number;
  to: number;
  box: Box;
}

/** Where a place joins a road. */
interface Approach {
  road: Road;
  at: Position;
  /** Of the road's last point before `at`. */
  index: number;
  effort: number;
}

const FURTHEST_FROM_ROAD_KM = 25;
// An expressway is fenced, so it is the nearest road only for someone who is already on it.
const EXPRESSWAY_RELUCTANCE = 20;
const START = -1;
const END = -2;

const overlap = (a: Box, b: Box) => a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];

const partOf = (road: Road, line: Line): Stretch => ({ ...road, line, km: lengthOf(line) });

export const straightStep = (...line: [Position, Position]): Step => ({
  stretch: { roadId: null, highway: null, line, km: lengthOf(line) },
});

/** Junctions, and the roads between them. Every road is taken to run both ways. */
export class RoadGraph {
  private readonly graph = createGraph<Position, Stretch>({ multigraph: true });
  private readonly roads: Road[] = [];
  /** Junctions that can be reached from each other share a number here. */
  private readonly islandOf: number[] = [];

  constructor({ roads }: RoadNetwork) {
    const junctions = new Map<number, number>();
    const junctionAt = (position: Position) => {
      const key = Math.round(position[0] * 1e5) * 1e8 + Math.round(position[1] * 1e5);
      const id = junctions.get(key) ?? junctions.size;
      if (id === junctions.size) {
        junctions.set(key, id);
        this.graph.addNode(id, position);
      }
      return id;
    };

    for (const { highway, lines } of roads)
      for (const line of lines.map(decodeLine)) {
        const from = junctionAt(line[0] as Position);
        const to = junctionAt(line.at(-1) as Position);
        const box = boxAround(line);
        const km = lengthOf(line, box);
        const road = { roadId: this.roads.length, highway, line, km, from, to, box };
        this.roads.push(road);
        this.graph.addLink(from, to, road);
      }
    for (const id of junctions.values()) if (!(id in this.islandOf)) this.markIsland(id);
  }

  /** The cheapest way, or null when no road joins the two places. */
  find(from: Position, to: Position, cost: Cost): Step[] | null {
    const ends = this.approachesOnOneIsland(from, to);
    if (!ends) return null;
    const [first, last] = ends;
    const toRoad = straightStep(from, first.at);
    const fromRoad = straightStep(last.at, to);
    // Two neighbours far from any main road would not go out to it and back.
    if (toRoad.stretch.km + fromRoad.stretch.km > lengthOf([from, to])) return null;

    this.attach(START, first);
    this.attach(END, last);
    const ruler = rulerFor(boxAround([from, to]));
    if (first.road === last.road) {
      const between = ruler.lineSlice(first.at, last.at, first.road.line);
      this.graph.addLink(START, END, partOf(first.road, between));
    }
    const junctions = aStar(this.graph, {
      distance: (_from, _to, link) => cost(link.data),
      heuristic: (a, b) => ruler.distance(a.data, b.data),
    }).find(START, END);
    const steps = inPairs(junctions.reverse()).map(([a, b]) => cheapestStep(a, b, cost));
    this.graph.removeNode(START);
    this.graph.removeNode(END);

    return [toRoad, ...steps, fromRoad];
  }

  private markIsland(seed: number) {
    const reached = new Set([seed]);
    for (const id of reached) {
      this.islandOf[id] = seed;
      this.graph.getLinks(id)?.forEach(({ fromId, toId }) => {
        reached.add(Number(fromId === id ? toId : fromId));
      });
    }
  }

  /** The nearest road may be a stray piece that leads nowhere, so each island has its own. */
  private approachesTo(place: Position): Map<number | undefined, Approach> {
    const ruler = new CheapRuler(place[1]);
    const reach = ruler.bufferPoint(place, FURTHEST_FROM_ROAD_KM);
    const best = new Map<number | undefined, Approach>();
    for (const road of this.roads) {
      if (!overlap(road.box, reach)) continue;
      const { point: at, index, dist: km } = ruler.pointOnLine(road.line, place);
      const effort = road.highway === 'motorway' ? km * EXPRESSWAY_RELUCTANCE : km;
      const island = this.islandOf[road.from];
      if (km <= FURTHEST_FROM_ROAD_KM && effort < (best.get(island)?.effort ?? Infinity))
        best.set(island, { road, at, index, effort });
    }
    return best;
  }

  private approachesOnOneIsland(from: Position, to: Position) {
    const arrivals = this.approachesTo(to);
    return [...this.approachesTo(from)]
      .flatMap(([island, first]) => {
        const last = arrivals.get(island);
        return last ? [[first, last] as const] : [];
      })
      .sort(([a, b], [c, d]) => a.effort + b.effort - c.effort - d.effort)[0];
  }

  private attach(id: number, { road, at, index }: Approach) {
    this.graph.addNode(id, at);
    this.graph.addLink(road.from, id, partOf(road, [...road.line.slice(0, index + 1), at]));
    this.graph.addLink(id, road.to, partOf(road, [at, ...road.line.slice(index + 1)]));
  }
}

/** The search names only junctions, and two of them may have several roads between them. */
function cheapestStep(from: Node<Position>, to: Node<Position>, cost: Cost): Step {
  const stretch = [...(from.links ?? [])]
    .filter(({ fromId, toId }) => fromId === to.id || toId === to.id)
    .map(({ data }) => data as Stretch)
    .reduce((best, other) => (cost(other) < cost(best) ? other : best));
  const ruler = new CheapRuler(from.data[1]);
  const head = stretch.line[0] as Position;
  return { stretch, isBackwards: ruler.distance(head, to.data) < ruler.distance(head, from.data) };
}
