import { officeRefusal } from '../office-refusal';
import { csvRows } from './csv';
import { Faults } from './faults';
import { checkFile, firstBytes, MB, type RawRow } from './files';
import { findHeader, headerFit, type Columns, type Header } from './header';
import { readRow, type RowOf } from './row';

const LARGEST_FILE = 1024 * MB;
const HEAD_BYTES = 16 * 1024;
const ZIP_SIGNATURE = '504b0304';
const OLD_EXCEL_SIGNATURE = 'd0cf11e0';

async function* rawRows(path: string, columns: Columns): AsyncGenerator<RawRow[]> {
  await checkFile(path, LARGEST_FILE);
  const head = await firstBytes(path, HEAD_BYTES);
  const signature = head.toString('hex', 0, 4);
  if (signature === OLD_EXCEL_SIGNATURE)
    throw officeRefusal('This is an old xls workbook, or has a password. Save it as plain xlsx.');
  if (signature === ZIP_SIGNATURE)
    yield* (await import('./xlsx')).xlsxRows(path, headerFit(columns));
  else yield* csvRows(path, head.toString(), headerFit(columns));
}

/**
 * A CSV or xlsx file, read as typed rows. What cannot be read is noted in `faults`, so end with
 * `faults.refuseIfAny()`. Such a row is still given if its `key` was read, with NaN for the rest,
 * so that its other faults are found too.
 */
export class Table<Shape extends Columns> {
  readonly faults = new Faults();
  private header?: Header;

  constructor(
    private readonly path: string,
    readonly columns: Shape,
    private readonly key: readonly string[] = Object.keys(columns),
  ) {}

  get ignoredColumns(): string[] {
    return this.header?.ignored ?? [];
  }

  /** Streams the rows, a few hundred at a time. */
  async *chunks(): AsyncGenerator<RowOf<Shape>[]> {
    for await (const rows of rawRows(this.path, this.columns)) {
      const header = this.header ?? this.takeHeader(rows);
      yield this.readRows(rows, header);
    }
    if (!this.header) throw officeRefusal('The file is empty.');
  }

  private takeHeader(rows: RawRow[]): Header {
    this.header = findHeader(rows, this.columns);
    for (const fault of this.header.faults) this.faults.add(fault);
    this.faults.refuseIfAny();
    return this.header;
  }

  private readRows(raw: RawRow[], header: Header): RowOf<Shape>[] {
    const rows: RowOf<Shape>[] = [];
    for (const cells of raw) {
      const before = this.faults.count;
      const row = readRow(cells, header, this.faults);
      if (row && (this.faults.count === before || this.hasKey(row))) rows.push(row as RowOf<Shape>);
    }
    return rows;
  }

  private hasKey(row: Record<string, unknown>): boolean {
    const values = this.key.map((name) => row[name]);
    return values.some((value) => value !== null) && !values.some(Number.isNaN);
  }
}
