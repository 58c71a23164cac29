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
      const row = readRow(cells, header);
      if (Array.isArray(row)) for (const fault of row) this.faults.add(fault);
      else rows.push(row as RowOf<Shape>);
    }
    return rows;
  }
}
