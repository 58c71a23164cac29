import { Misread, type Cell } from './cell';
import { quoted, type Fault, type Faults } from './faults';
import type { RawRow } from './files';
import { NOT_UTF8, UNDECODED, type Columns, type Field, type Header } from './header';

interface Labelled {
  label: string;
  amount: number;
}

export type RowOf<Shape extends Columns> = { line: number } & {
  [Name in keyof Shape]: Shape[Name] extends Cell<infer Value> ? Value : Labelled[];
};

// The two ways of making a spreadsheet leave digits alone: ="0123" and '0123.
const KEPT_AS_TEXT = /^="(.*)"$|^'(?=[\d+=@-])/;
const NO_VALUE = /^([-–—]|n\/a|null)?$/i;
const SPREADSHEET_ERROR = /^#(#+|N\/A|[A-Z/0]+[!?])$/;
const THOUSANDS_OR_DECIMALS = /^\d{1,3},\d{3}$/;
const TOTAL = /^(grand |sub.?)?totals?:?$/i;

/** Stands for a value that could not be read. No comparison with it holds, so it breaks no rule. */
const UNREAD = NaN;

const EMPTY = new Misread('it is empty');
const TOO_WIDE =
  'the row has more cells than the header. Put quotation marks around a value that holds a comma';

function readCell({ cell, position }: Field, { cells, delimiter }: RawRow): unknown {
  let written = cells[position]?.trim() ?? '';
  if (written.startsWith('=') || written.startsWith("'"))
    written = written.replace(KEPT_AS_TEXT, '$1');
  if (cell.optional && NO_VALUE.test(written)) return null;
  if (!written) return EMPTY;
  if (UNDECODED.test(written)) return new Misread(NOT_UTF8);
  if (written.startsWith('#') && SPREADSHEET_ERROR.test(written))
    return new Misread(`${quoted(written)} is a spreadsheet's error, not a value`);
  // Spreadsheets write semicolons in the places where a comma marks decimals.
  if (cell.hasThousandths && delimiter === ';' && THOUSANDS_OR_DECIMALS.test(written))
    return new Misread(
      `${quoted(written)} could be thousands or decimals. Drop the comma, or use a point`,
    );
  const value = cell.read(written);
  return value instanceof Misread ? new Misread(`${quoted(written)} ${value.cause}`) : value;
}

/** An unquoted 1,617.00 pushes the later cells along, and an ignored last column would hide that. */
function overflows(cells: string[], { headings, width, fields }: Header): boolean {
  const filled = cells.findLastIndex((cell) => cell.trim()) + 1;
  if (filled !== width) return filled > width;
  return cells.length > headings.length && fields.at(-1)?.position !== width - 1;
}

/** What a report holds besides records: an empty row, a total, or its header over again. */
function isFurniture(cells: string[], faults: Fault[], { headings }: Header): boolean {
  const first = cells.find((cell) => cell.trim())?.trim();
  if (first === undefined) return true;
  if (TOTAL.test(first) && faults.some(({ cause }) => cause === EMPTY.cause)) return true;
  return headings.every((heading, position) => heading === cells[position]?.trim());
}

/** The row's values, with all that is wrong with it added to `all`. Null where it has no record. */
export function readRow(raw: RawRow, header: Header, all: Faults): Record<string, unknown> | null {
  const { line, cells } = raw;
  if (line <= header.line && !raw.damage) return null;
  const damage = raw.damage ?? (overflows(cells, header) && TOO_WIDE);
  if (damage) {
    all.add({ line, cause: damage });
    return null;
  }

  const faults: Fault[] = [];
  const row: Record<string, unknown> = { ...header.blankRow };
  row.line = line;
  for (const field of header.fields) {
    const { name, label, title } = field;
    let value = readCell(field, raw);
    if (value instanceof Misread) {
      faults.push({ line, column: title, cause: value.cause });
      value = UNREAD;
    }
    if (label === undefined) row[name] = value;
    else {
      const amounts = (row[name] ??= []) as Labelled[];
      if (value !== null && value !== 0) amounts.push({ label, amount: value as number });
    }
  }
  if (faults.length > 0 && isFurniture(cells, faults, header)) return null;
  for (const fault of faults) all.add(fault);
  return row;
}
