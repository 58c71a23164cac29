import { SECOND } from '@neeljyot/domain/dates';
import readWorkbook from 'read-excel-file/node';

import { officeRefusal } from '../office-refusal';
import { Refusal } from '../refusal';
import { quoted } from './faults';
import { bestBy, checkFile, MB, type Fit, type RawRow } from './files';
import { boundedWorkbook } from './xlsx-archive';

const LARGEST_WORKBOOK = 20 * MB;
const SPREADSHEET_DIGITS = 15;
const CHUNK_ROWS = 500;

function cellText(value: unknown): string {
  if (typeof value === 'string' || typeof value === 'boolean') return String(value);
  if (value instanceof Date) {
    // A date that a formula made can fall a hair short of midnight.
    const moment = new Date(Math.round(value.getTime() / SECOND) * SECOND);
    return Number.isNaN(moment.getTime()) ? '#####' : moment.toISOString().slice(0, 10);
  }
  if (typeof value !== 'number') return '';
  // Past 15 digits a spreadsheet holds only noise: a long reference is lost, and 0.1 + 0.2 is 0.3.
  if (Math.abs(value) >= 10 ** SPREADSHEET_DIGITS) return value.toExponential();
  return String(Number(value.toPrecision(SPREADSHEET_DIGITS)));
}

const chunkAt = (rows: unknown[][], start: number) =>
  rows.slice(start, start + CHUNK_ROWS).map((row) => row.map(cellText));

async function readSheets(path: string) {
  await checkFile(path, LARGEST_WORKBOOK);
  try {
    return await readWorkbook(await boundedWorkbook(path));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw officeRefusal('The file is damaged, or is not an xlsx workbook. Save it again.');
  }
}

/** The rows of the one sheet that has the wanted columns. */
export async function* xlsxRows(path: string, fit: Fit): AsyncGenerator<RawRow[]> {
  const sheets = (await readSheets(path))
    .filter(({ data }) => data.length > 0)
    .map(({ sheet, data }) => ({ name: sheet, rows: data, share: fit(chunkAt(data, 0)) }));
  const fitting = sheets.filter(({ share }) => share === 1).map(({ name }) => quoted(name));
  if (fitting.length > 1)
    throw officeRefusal(
      `The sheets ${fitting.join(', ')} each have these columns. Save each as its own file.`,
    );

  const rows = bestBy(sheets, ({ share }) => share)?.rows ?? [];
  for (let start = 0; start < rows.length; start += CHUNK_ROWS)
    yield chunkAt(rows, start).map((cells, index) => ({ line: start + index + 1, cells }));
}
