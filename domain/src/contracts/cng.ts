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
