import { HIGHWAYS } from '@neeljyot/domain/contracts/cng';
import { encodeLine } from '@neeljyot/domain/geo/line';
import { formatNumber } from '@neeljyot/domain/numbers';

import { readRoadFile } from '../cng/road-file';
import { piecesOf } from '../cng/road-pieces';
import { replaceRoads } from '../cng/roads';
import { counted, officeRefusal } from '../office-refusal';
import { commitUnlessDry, type Importer } from './importer';

/** Half of what Android keeps in one row, and what 1 Mbit/s brings within the app's 10 seconds. */
const LARGEST_NETWORK_KB = 1000;

export const roadsImport: Importer = {
  name: 'roads',
  about: 'the main roads, as GeoJSON, in place of those loaded before',
  async run(ctx, run) {
    const { ways, leftOut, attribution } = await readRoadFile(run.path);
    const pieces = piecesOf(ways);
    if (pieces.length === 0)
      throw officeRefusal(
        `The file has no line whose highway property is one of ${HIGHWAYS.join(', ')}. Nothing was changed.`,
      );

    const roads = HIGHWAYS.map((highway) => ({
      highway,
      lines: pieces
        .filter((piece) => piece.highway === highway)
        .map(({ line }) => encodeLine(line)),
    })).filter(({ lines }) => lines.length > 0);
    const kilobytes = Math.ceil(JSON.stringify(roads).length / 1000);
    const size = `The roads take ${formatNumber(kilobytes)} kB on a phone, of ${formatNumber(LARGEST_NETWORK_KB)} kB allowed.`;
    if (kilobytes > LARGEST_NETWORK_KB)
      throw officeRefusal(
        `${size} Leave out the smallest class of road, or cut the area. Nothing was changed.`,
      );

    await commitUnlessDry(ctx, run, (tx) => replaceRoads(tx, { attribution, roads }));
    run.summary.count('pieces of road', pieces.length);
    run.summary.note(`${size} Their credit reads: ${attribution}`);
    if (leftOut > 0)
      run.summary.note(`Left out ${counted(leftOut, 'feature')} besides main roads.`);
  },
};
