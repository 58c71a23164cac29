import type { Cell } from './cell';
import { simplified } from './cells';
import type { Fault } from './faults';
import { bestBy, type Fit, type RawRow } from './files';

/** Any number of columns headed `prefix:LABEL`, read into one list. */
interface LabelledAmounts {
  prefix: string;
  cell: Cell<number | null>;
}

export type Columns = Record<string, Cell<unknown> | LabelledAmounts>;

/** One column of the file, and where its values go in a row. */
export interface Field {
  position: number;
  name: string;
  label?: string;
  /** What messages call it. */
  title: string;
  cell: Cell<unknown>;
}

export interface Header {
  line: number;
  headings: string[];
  /** How many cells reach to its last heading. */
  width: number;
  fields: Field[];
  /** Every column as null, which is what one that the file lacks stays. */
  blankRow: Record<string, null>;
  ignored: string[];
  faults: Fault[];
}

const ROWS_SEARCHED = 50;
const LONGEST_HEADING = 100;
const UNIT = /\((rs\.?|inr|scm)\)/i;

/** What decoding leaves of bytes that are not UTF-8. */
export const UNDECODED = /[\uFFFD\0]/;
export const NOT_UTF8 = 'the text is not UTF-8. Save the file as "CSV UTF-8" or xlsx';

const ACRONYM = /\b(vat|[csi]?gst|[pc]ng|scm|emi|amc|t[cd]s)\b/gi;

/** Customers read these, so a heading that is all in one case is given its capitals back. */
function tidyLabel(written: string, heading: string): string {
  const label = written
    .replace(/[\s_]+/g, ' ')
    .trim()
    .normalize();
  if (heading !== heading.toUpperCase() && heading !== heading.toLowerCase()) return label;
  const capitals = (letters: string) => letters.toUpperCase();
  return label.toLowerCase().replace(/^./, capitals).replace(ACRONYM, capitals);
}

function fieldsIn(cells: string[], columns: Columns): Field[] {
  const wanted = Object.entries(columns);
  return cells.flatMap((heading, position) => {
    if (!heading || heading.length > LONGEST_HEADING) return [];
    const plain = simplified(heading.replace(UNIT, '')).replace(/number$/, 'no');
    const [prefix = '', ...rest] = heading.split(':');
    const label = tidyLabel(rest.join(':'), heading);
    return wanted.flatMap(([name, column]): Field[] => {
      if (!('prefix' in column))
        return plain === simplified(name) ? [{ position, name, title: name, cell: column }] : [];
      if (!label || simplified(prefix) !== column.prefix) return [];
      return [{ position, name, label, title: `${column.prefix}:${label}`, cell: column.cell }];
    });
  });
}

export function headerFit(columns: Columns): Fit {
  const needed = missingTitles([], columns).length;
  const share = (cells: string[]) =>
    1 - missingTitles(fieldsIn(cells, columns), columns).length / needed;
  return (top) => Math.max(0, ...top.slice(0, ROWS_SEARCHED).map(share));
}

function missingTitles(fields: Field[], columns: Columns): string[] {
  return Object.entries(columns).flatMap(([name, column]) => {
    if (fields.some((field) => field.name === name)) return [];
    if ('prefix' in column) return [`${column.prefix}:LABEL`];
    return column.optional ? [] : [name];
  });
}

function faultsOf(fields: Field[], columns: Columns, top: RawRow[]): Omit<Fault, 'line'>[] {
  const missing = missingTitles(fields, columns);
  if (missing.length > 0 && top.some(({ cells }) => cells.some((cell) => cell.includes('\0'))))
    return [{ cause: NOT_UTF8 }];
  if (fields.length === 0)
    return [{ cause: `there is no header row naming ${missing.join(', ')}` }];

  const seen = new Set<string>();
  const repeated = fields.filter(({ title }) => seen.size === seen.add(title.toLowerCase()).size);
  return [
    ...missing.map((column) => ({ column, cause: 'the header does not have this column' })),
    ...repeated.map(({ title }) => ({ column: title, cause: 'the header has this column twice' })),
  ];
}

/** The header is the row near the top that names most of the columns. What is above it is a title. */
export function findHeader(rows: RawRow[], columns: Columns): Header {
  const top = rows.slice(0, ROWS_SEARCHED);
  const { line = 1, cells = [] } = bestBy(top, (row) => fieldsIn(row.cells, columns).length) ?? {};
  const fields = fieldsIn(cells, columns);
  const used = new Set(fields.map(({ position }) => position));
  const headings = cells.map((heading) => heading.trim());
  const undecoded = headings.some((heading) => UNDECODED.test(heading));
  const faults = undecoded ? [{ cause: NOT_UTF8 }] : faultsOf(fields, columns, top);
  return {
    line,
    fields,
    headings,
    blankRow: Object.fromEntries(['line', ...Object.keys(columns)].map((name) => [name, null])),
    width: headings.findLastIndex(Boolean) + 1,
    ignored: headings.filter((heading, position) => heading && !used.has(position)),
    faults: faults.map((fault) => ({ line, ...fault })),
  };
}
