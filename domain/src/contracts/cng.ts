import * as z from 'zod';

import { STATION_STATUSES } from '../vocabulary';
import { inLanguage } from './fields';
import { contract } from './route';

const station = z.object({
  /** The office's own code for it. */
  id: z.string(),
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  /** Empty where the office has given none, as `hours` is. */
  address: z.string(),
  hours: z.string(),
  status: z.enum(STATION_STATUSES),
});
export type Station = z.output<typeof station>;

export const listStations = contract({
  method: 'GET',
  path: '/stations',
  summary: 'Every CNG station, by name',
  access: 'public',
  query: inLanguage,
  response: z.array(station),
});

/** OpenStreetMap's classes of road, largest first. A motorway is an expressway. */
export const HIGHWAYS = ['motorway', 'trunk', 'primary', 'secondary'] as const;
export type Highway = (typeof HIGHWAYS)[number];

const roadNetwork = z.object({
  attribution: z.string(),
  roads: z.array(
    z.object({
      highway: z.enum(HIGHWAYS),
      /** Encoded polylines, to five decimals. They meet only at their ends. */
      lines: z.array(z.string()),
    }),
  ),
});
export type RoadNetwork = z.output<typeof roadNetwork>;

export const getRoads = contract({
  method: 'GET',
  path: '/roads',
  summary: 'The main roads, on which the app works out routes',
  access: 'public',
  response: roadNetwork,
});
