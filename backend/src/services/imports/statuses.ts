import type { Context } from '../../context';
import { Refusal } from '../refusal';
import * as cell from '../tables/cells';
import type { Fault } from '../tables/faults';
import { noteCell, referenceCell, statusCell } from '../tracking/cells';
import { findMatters, withMattersLocked, type KnownMatter } from '../tracking/matters';
import { makeMove, matterFor, planMove, repeats, type Order } from '../tracking/moves';
import { tableImport } from './table-import';

const referencesOf = (rows: Order[]) => rows.map(({ reference }) => reference);

function asOrders<Row extends Order>(rows: Row[]): Row[] {
  const last = new Map(rows.map((row) => [row.reference, row]));
  return rows.map((row) => ({ ...row, isOvertaken: row !== last.get(row.reference) }));
}

/**
 * Moves the matter in memory, so that the file's next row about it starts from there.
 * A row that is anywhere in the history is no move: an old file must not undo a newer one.
 */
async function advance(ctx: Context, matter: KnownMatter, row: Order, make?: typeof makeMove) {
  if (matter.history.some((entry) => repeats(matter, row, entry))) return null;
  const move = await planMove(ctx, matter, row);
  await make?.(ctx, matter, move);
  matter.status = move.status;
  matter.usualDate = move.date ?? matter.usualDate;
  matter.history.push(move);
  return move;
}

export const statusesImport = tableImport({
  name: 'statuses',
  about: 'moves of requests, complaints and connections',
  columns: {
    reference: referenceCell,
    status: statusCell,
    note: cell.optional(noteCell),
    date: cell.optional(cell.date),
  },
  key: ['reference', 'status', 'date', 'note'],
  batchBy: 'reference',

  async checkBatch(ctx, rows) {
    const matters = await findMatters(ctx, referencesOf(rows));
    const faults: Fault[] = [];
    for (const row of asOrders(rows)) {
      try {
        await advance(ctx, matterFor(matters, row), row);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        faults.push({ line: row.line, cause: error.message });
      }
    }
    return faults;
  },

  async write(ctx, batch, summary) {
    const rows = await batch.rows();
    await withMattersLocked(ctx, referencesOf(rows), async (tx, matters) => {
      for (const row of asOrders(rows)) {
        const move = await advance(tx, matterFor(matters, row), row, makeMove);
        summary.count(move ? 'moved' : 'unchanged');
      }
    });
  },
});
