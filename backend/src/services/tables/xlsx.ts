import readWorkbook from 'read-excel-file/node';

import { officeRefusal } from '../office-refusal';
import { bestBy, checkFile, MB, type Fit, type RawRow } from './files';

const LARGEST_WORKBOOK = 10 * MB;
const SPREADSHEET_DIGITS = 15;

function cellText(value: unknown): string {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  if (typeof value === 'string' || typeof value === 'boolean') return String(value);
  if (typeof value !== 'number') return '';
  // Past its 15 digits a spreadsheet holds only noise: a long reference is lost, and 0.1 + 0.2 is 0.3.
  if (Math.abs(value) >= 10 ** SPREADSHEET_DIGITS) return value.toExponential();
  return String(Number(value.toPrecision(SPREADSHEET_DIGITS)));
}

export async function* xlsxRows(path: string, fit: Fit): AsyncGenerator<RawRow[]> {
  await checkFile(path, LARGEST_WORKBOOK);
  const workbook = await readWorkbook(path).catch(() => {
    throw officeRefusal('The file is damaged, or is not an xlsx workbook. Save it again.');
  });
  const sheets = workbook.map(({ data }) => data.map((row) => row.map(cellText)));
  yield (bestBy(sheets, fit) ?? []).map((cells, index) => ({ line: index + 1, cells }));
}
