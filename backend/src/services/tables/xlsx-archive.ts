import { createReadStream } from 'node:fs';

import { formatNumber } from '@neeljyot/domain/numbers';
import { Unzip, UnzipInflate, zipSync } from 'fflate';

import { officeRefusal } from '../office-refusal';
import { MB } from './files';

// The workbook reader holds all of a file in memory and sets no limits, so they are set here.
const LARGEST_UNPACKED = 100 * MB;
const MOST_CELLS = 10_000_000;
const MOST_PARTS = 1000;
// Each piece can unpack to a thousand times its size before it is counted.
const PIECE_BYTES = 16 * 1024;

const tooLarge = (how: string) =>
  officeRefusal(`The workbook ${how}. Save the sheet as "CSV UTF-8".`);

async function unpack(path: string): Promise<Map<string, Uint8Array[]>> {
  const parts = new Map<string, Uint8Array[]>();
  let bytes = 0;
  const archive = new Unzip((part) => {
    if (!/\.(xml|rels)$/.test(part.name)) return;
    const pieces: Uint8Array[] = [];
    parts.set(part.name, pieces);
    part.ondata = (error, piece) => {
      if (error) throw error;
      bytes += piece.length;
      pieces.push(piece);
    };
    part.start();
  });
  archive.register(UnzipInflate);

  for await (const piece of createReadStream(path, { highWaterMark: PIECE_BYTES })) {
    archive.push(piece as Buffer);
    if (bytes > LARGEST_UNPACKED)
      throw tooLarge(`unpacks to more than ${LARGEST_UNPACKED / MB} MB`);
    if (parts.size > MOST_PARTS) throw tooLarge('has too many sheets');
  }
  archive.push(new Uint8Array(), true);
  return parts;
}

const ROW_OR_CELL = /<(?:\w+:)?(?:c|row)\s[^<>]*>/g;
const ADDRESS = /\sr\s*=\s*["']([^\d"']*)([^"']*)/;

const columnNumber = (letters: string) =>
  Array.from(letters).reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** The reader fills in every cell up to the furthest, so one stray value can cost gigabytes. */
function cellsSpanned(xml: string): number {
  let [lastRow, lastFilledRow, lastColumn] = [0, 0, 0];
  for (const [tag] of xml.matchAll(ROW_OR_CELL)) {
    const [, letters, row] = ADDRESS.exec(tag) ?? [];
    lastRow = Math.max(lastRow, Number(row) || 0);
    if (!letters || tag.endsWith('/>')) continue;
    lastFilledRow = lastRow;
    lastColumn = Math.max(lastColumn, columnNumber(letters));
  }
  return Math.max(lastRow, lastFilledRow * lastColumn);
}

/** The workbook packed again, once it is known to be within the limits. */
export async function boundedWorkbook(path: string): Promise<Uint8Array> {
  const files = new Map<string, Uint8Array>();
  let cells = 0;
  for (const [name, pieces] of await unpack(path)) {
    const xml = Buffer.concat(pieces.splice(0)).toString('latin1');
    cells += cellsSpanned(xml);
    if (cells > MOST_CELLS) throw tooLarge(`spans more than ${formatNumber(MOST_CELLS)} cells`);
    // The reader would give #N/A as an empty cell. As text it can be refused by line and column.
    files.set(name, Buffer.from(xml.replace(/ t="e"(?=[^<>]{0,200}>)/g, ' t="str"'), 'latin1'));
  }
  return zipSync(Object.fromEntries(files), { level: 0 });
}
