import { hasEnded, type Course } from '@neeljyot/domain/tracking';
import { Option } from 'commander';

import type { Context } from '../context';
import * as cell from '../services/tables/cells';
import { parsedAs } from './command';

/** A report's `options` and `rows` for a work list: what has not ended, unless told otherwise. */
export function byStatus<Status extends string, Row>(
  course: Course<Status>,
  rowsIn: (ctx: Context, statuses: Status[]) => AsyncIterable<Row>,
) {
  const statuses = Object.keys(course.moves) as Status[];
  const open = statuses.filter((status) => !hasEnded(course, status));
  return {
    options: [
      new Option('--status <status>', 'only those in this status').argParser(
        parsedAs(cell.oneOf(statuses)),
      ),
      new Option('--all', 'also those that have ended').conflicts('status'),
    ],
    rows: (ctx: Context, { status, all }: { status?: Status; all?: boolean }) =>
      rowsIn(ctx, status ? [status] : all ? statuses : open),
  };
}
