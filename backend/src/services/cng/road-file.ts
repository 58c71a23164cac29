import { readFile } from 'node:fs/promises';

import { HIGHWAYS, type Highway } from '@neeljyot/domain/contracts/cng';
import { optionalText } from '@neeljyot/domain/contracts/fields';
import type { Line } from '@neeljyot/domain/geo/line';
import * as z from 'zod';

import { officeRefusal } from '../office-refusal';
import { INDIA } from '../tables/coordinates';
import { checkFile, MB } from '../tables/files';

export interface Way {
  highway: Highway;
  line: Line;
}

const LARGEST_FILE = 50 * MB;
const LONGEST_ATTRIBUTION = 200;
const USUAL_ATTRIBUTION = '© OpenStreetMap contributors';

const collection = z.object({
  attribution: z.unknown().optional(),
  features: z.array(z.unknown()),
});
const tagged = z.object({
  properties: z.object({ highway: z.string().trim().toLowerCase() }),
  geometry: z.object({ type: z.enum(['LineString', 'MultiLineString']), coordinates: z.unknown() }),
});
// A third number in a position is its height.
const lines = z.array(z.array(z.tuple([z.number(), z.number()], z.unknown())));

const refusal = (cause: string) => officeRefusal(`${cause}. Nothing was changed.`);

function parseCollection(text: string) {
  try {
    return collection.parse(JSON.parse(text));
  } catch (error) {
    throw refusal(
      error instanceof SyntaxError
        ? `The file is not JSON in UTF-8: ${error.message}`
        : 'The file is not a GeoJSON FeatureCollection',
    );
  }
}

/** Slip roads are slow, and one that leads to an expressway is not yet the expressway. */
function classOf(tag: string): Highway | undefined {
  if (HIGHWAYS.some((highway) => tag === `${highway}_link`)) return 'primary';
  return HIGHWAYS.find((highway) => highway === tag);
}

function linesOf({ type, coordinates }: z.output<typeof tagged>['geometry'], name: string): Line[] {
  const { data } = lines.safeParse(type === 'LineString' ? [coordinates] : coordinates);
  if (!data) throw refusal(`${name} has coordinates that are not pairs of numbers`);
  return data.map((line) =>
    line.map(([lng, lat]) => {
      if (lng < INDIA.west || lng > INDIA.east || lat < INDIA.south || lat > INDIA.north)
        throw refusal(
          `${name} has [${lng}, ${lat}], which is not in India. Write [longitude, latitude] in degrees`,
        );
      return [lng, lat];
    }),
  );
}

/** The main roads of a GeoJSON file, and how many of its features were something else. */
export async function readRoadFile(path: string) {
  await checkFile(path, LARGEST_FILE, 'Keep only the main roads, and only their highway property');
  const file = parseCollection(new TextDecoder().decode(await readFile(path)));

  const { data: credit } = optionalText(LONGEST_ATTRIBUTION).safeParse(file.attribution ?? '');
  if (credit === undefined || credit.includes('\uFFFD'))
    throw refusal(`The attribution is not UTF-8 text of at most ${LONGEST_ATTRIBUTION} characters`);

  let leftOut = 0;
  const ways = file.features.flatMap((feature, index): Way[] => {
    const { data } = tagged.safeParse(feature);
    const highway = data && classOf(data.properties.highway);
    if (highway)
      return linesOf(data.geometry, `Feature ${index + 1}`).map((line) => ({ highway, line }));
    leftOut++;
    return [];
  });
  return { ways, leftOut, attribution: credit || USUAL_ATTRIBUTION };
}
