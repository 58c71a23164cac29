import { officeRefusal } from '../office-refusal';
import { Misread, type Cell } from './cell';
import { CHUNK_BYTES, csvRows } from './csv';
import { Faults, quoted } from './faults';
import { checkFile, firstBytes, MB, type RawRow } from './files';
import {
  findHeader,
  headerFit,
  NOT_UTF8,
  UNDECODED,
  type Columns,
  type Field,
  type Header,
} from './header';

export type RowOf<Shape extends Columns> = { line: number } & {
  [Name in keyof Shape]: Shape[Name] extends Cell<infer Value> ? Value : Labelled[];
};

interface Labelled {
  label: string;
  amount: number;
}

const LARGEST_FILE = 1024 * MB;
const ZIP_SIGNATURE = '504b0304';
const OLD_EXCEL_SIGNATURE = 'd0cf11e0';

async function* rawRows(path: string, columns: Columns): AsyncGenerator<RawRow[]> {
  await checkFile(path, LARGEST_FILE);
  const head = await firstBytes(path, CHUNK_BYTES);
  const signature = head.toString('hex', 0, 4);
  if (signature === OLD_EXCEL_SIGNATURE)
    throw officeRefusal('This is an old xls workbook, or has a password. Save it as plain xlsx.');
  if (signature === ZIP_SIGNATURE)
    yield* (await import('./xlsx')).xlsxRows(path, headerFit(columns));
  else yield* csvRows(path, head.toString(), headerFit(columns));
}

// The two ways of making a spreadsheet leave digits alone: ="0123" and '0123.
const KEPT_AS_TEXT = /^="(.*)"$|^'(?=[\d+=@-])/;
const NO_VALUE = /^([-–—]|n\/a|null)?$/i;

function readCell({ cell }: Field, raw = ''): unknown {
  const written = raw.trim().replace(KEPT_AS_TEXT, '$1');
  if (cell.optional && NO_VALUE.test(written)) return null;
  if (!written) return new Misread('it is empty');
  if (UNDECODED.test(written)) return new Misread(NOT_UTF8);
  const value = cell.read(written);
  return value instanceof Misread ? new Misread(`${quoted(written)} ${value.cause}`) : value;
}

/**
 * A CSV or xlsx file, read as typed rows. A row that cannot be read is left out and noted in
 * `faults`, so end with `faults.refuseIfAny()`.
 */
export class Table<Shape extends Columns> {
  readonly faults = new Faults();
  private header?: Header;

  constructor(
    private readonly path: string,
    readonly columns: Shape,
  ) {}

  get ignoredColumns(): string[] {
    return this.header?.ignored ?? [];
  }

  /** Streams the rows, a few hundred at a time. */
  async *chunks(): AsyncGenerator<RowOf<Shape>[]> {
    for await (const rows of rawRows(this.path, this.columns)) {
      const header = this.header ?? this.takeHeader(rows);
      yield rows.map((row) => this.readRow(row, header)).filter((row) => row !== undefined);
    }
    if (!this.header) throw officeRefusal('The file is empty.');
  }

  private takeHeader(rows: RawRow[]): Header {
    this.header = findHeader(rows, this.columns);
    for (const fault of this.header.faults) this.faults.add(fault);
    this.faults.refuseIfAny();
    return this.header;
  }

  private readRow({ line, cells, damage }: RawRow, header: Header): RowOf<Shape> | undefined {
    const width = cells.findLastIndex((cell) => cell.trim()) + 1;
    if (!damage && (line <= header.line || width === 0)) return;
    if (damage || width > header.width) {
      const cause =
        damage ??
        'the row has more cells than the header. Put quotation marks around a value that holds a comma';
      this.faults.add({ line, cause });
      return;
    }

    const faultsBefore = this.faults.count;
    const row: Record<string, unknown> = { line };
    for (const field of header.fields) {
      const { name, label, title } = field;
      const value = readCell(field, cells[field.position]);
      if (value instanceof Misread) this.faults.add({ line, column: title, cause: value.cause });
      else if (label === undefined) row[name] = value;
      else {
        const amounts = (row[name] ??= []) as Labelled[];
        if (value) amounts.push({ label, amount: value as number });
      }
    }
    return this.faults.count === faultsBefore ? (row as RowOf<Shape>) : undefined;
  }
}
