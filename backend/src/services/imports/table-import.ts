import type { IsoDate } from '@neeljyot/domain/dates';
import { formatNumber, sum } from '@neeljyot/domain/numbers';
import type { PoolClient } from 'pg';

import { today, type Context } from '../../context';
import { counted } from '../office-refusal';
import { quoted, type Fault } from '../tables/faults';
import type { Columns } from '../tables/header';
import type { RowOf } from '../tables/row';
import { Table } from '../tables/table';
import { dropRepeats, runCheck } from './checks';
import { commitUnlessDry, type Importer, type ImportRun, type Summary } from './importer';
import { indexStaged, inTurn, openStaged, spansOf, stage, stagedRows, type Span } from './staging';

export type RowFault = (column: string, cause: string) => void;

interface Batch<Row> extends Span {
  rows: () => Promise<Row[]>;
}

interface TableKind<Shape extends Columns, Name = keyof Shape & string> {
  name: string;
  about: string;
  columns: Shape;
  /** Rows that share these must be alike in all else, and count once. */
  key: Name[];
  /** Rules within one row. It may also complete the row. */
  checkRow?: (row: RowOf<Shape>, fault: RowFault, today: IsoDate) => void;
  /** Queries over `staged`, whose columns are in snake case, for each fault's line, column and cause. */
  checkSql?: string[];
  /** Checks against the database that are easier said in code. It must write nothing. */
  checkBatch?: (ctx: Context, rows: RowOf<Shape>[]) => Promise<Fault[]>;
  /** Keeps rows that share this column in one batch, and lets batches be written side by side. */
  batchBy?: Name;
  /** Runs in one transaction. Writing a batch again must change nothing. */
  write: (tx: Context, batch: Batch<RowOf<Shape>>, summary: Summary) => Promise<void>;
}

const BATCH_ROWS = 1000;
const PARALLEL_WRITERS = 3;
const ROWS_BETWEEN_REPORTS = 20_000;

/** Tells the running total each time that it passes another round number. */
function milestones(tell: (rows: number) => void) {
  let total = 0;
  return (rows: number) => {
    total += rows;
    if (total % ROWS_BETWEEN_REPORTS < rows) tell(total);
  };
}

/** As NaN breaks no rule in code, null breaks none in SQL. */
const withUnreadAsNull = (row: Record<string, unknown>) =>
  Object.fromEntries(
    Object.entries(row).map(([name, value]) => [name, Number.isNaN(value) ? null : value]),
  );

async function* checkedChunks<Shape extends Columns>(
  table: Table<Shape>,
  { checkRow }: TableKind<Shape>,
  { progress }: ImportRun,
  day: IsoDate,
) {
  const advance = milestones((rows) => progress(`Read ${counted(rows, 'row')}`));
  for await (const rows of table.chunks()) {
    for (const row of rows)
      checkRow?.(row, (column, cause) => table.faults.add({ line: row.line, column, cause }), day);
    advance(rows.length);
    yield table.faults.count > 0 ? rows.map(withUnreadAsNull) : rows;
  }
}

/** After a failure no more are started, and those under way are waited for. */
async function sideBySide<Item>(
  items: Item[],
  atOnce: number,
  work: (item: Item) => Promise<void>,
) {
  const queue = (function* () {
    yield* items;
  })();
  const workers = Array.from({ length: atOnce }, async () => {
    for (const item of queue) await work(item);
  });
  await Promise.allSettled(workers);
  await Promise.all(workers);
}

async function checkWhole<Shape extends Columns>(
  ctx: Context,
  kind: TableKind<Shape>,
  run: ImportRun,
  connection: PoolClient,
): Promise<Span[]> {
  const { columns, batchBy = 'line', checkSql = [], checkBatch } = kind;
  const table = new Table(run.path, columns, kind.key);
  const { faults } = table;
  await stage(connection, columns, checkedChunks(table, kind, run, today(ctx)));
  await indexStaged(connection, batchBy, kind.key);
  const repeats = await dropRepeats(connection, kind, faults);
  for (const query of checkSql) await runCheck(connection, query, faults);
  const spans = await spansOf(connection, batchBy, BATCH_ROWS);
  if (checkBatch)
    for (const span of spans) {
      const rows = await stagedRows<RowOf<Shape>>(connection, columns, batchBy, span);
      for (const fault of await checkBatch(ctx, rows)) faults.add(fault);
    }
  faults.refuseIfAny();

  if (repeats > 0) run.summary.note(`Left out ${counted(repeats, 'repeated row')}.`);
  if (table.ignoredColumns.length > 0)
    run.summary.note(`Ignored columns: ${table.ignoredColumns.map(quoted).join(', ')}.`);
  return spans;
}

async function checkThenWrite<Shape extends Columns>(
  ctx: Context,
  kind: TableKind<Shape>,
  run: ImportRun,
  connection: PoolClient,
) {
  const turn = new AbortController();
  // With its connection goes the import's turn, and `staged` may then hold someone else's file.
  connection.once('error', (error) => turn.abort(error));
  const spans = await checkWhole(ctx, kind, run, connection);

  const total = counted(sum(spans.map(({ size }) => size)), 'row');
  const verb = run.dryRun ? 'Tried' : 'Saved';
  const advance = milestones((rows) => run.progress(`${verb} ${formatNumber(rows)} of ${total}`));
  try {
    await sideBySide(spans, kind.batchBy ? PARALLEL_WRITERS : 1, async (span) => {
      await commitUnlessDry(ctx, run, async (tx) => {
        await openStaged(tx);
        const rows = () =>
          stagedRows<RowOf<Shape>>(tx.db.$client, kind.columns, kind.batchBy ?? 'line', span);
        await kind.write(tx, { ...span, rows }, run.summary);
        turn.signal.throwIfAborted();
      });
      advance(span.size);
    });
  } catch (error) {
    if (!run.dryRun) run.progress('The import stopped part of the way. Run it again to finish it.');
    throw error;
  }
}

/** An import that reads a table, checks all of it, and only then writes it in batches. */
export const tableImport = <Shape extends Columns>(kind: TableKind<Shape>): Importer => ({
  name: kind.name,
  about: kind.about,
  run: (ctx, run) =>
    inTurn(
      ctx,
      () => run.progress('Waiting for another import to finish…'),
      (connection) => checkThenWrite(ctx, kind, run, connection),
    ),
});
