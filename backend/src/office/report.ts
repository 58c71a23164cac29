import { addDays, indianWallTime, startOfIndianDay, type IsoDate } from '@neeljyot/domain/dates';
import { Option } from 'commander';

import type { Context } from '../context';
import * as cell from '../services/tables/cells';
import { parsedAs } from './command';

/** One KIND, which `office list` prints and `office export` writes as CSV. */
export interface Report<Row = Record<string, unknown>, Options = never> {
  name: string;
  about: string;
  columns: (keyof Row & string)[];
  options?: Option[];
  rows: (ctx: Context, options: Options) => AsyncIterable<Row> | Promise<Row[]>;
}

/** Checks the columns against the rows, then forgets their type so that reports fit one list. */
export const report = <Row, Options>(kind: Report<Row, Options>) => kind as unknown as Report;

export interface Period {
  from?: IsoDate;
  to?: IsoDate;
}

export const PERIOD_OPTIONS = [
  new Option('--from <date>', 'the first day').argParser(parsedAs(cell.date)),
  new Option('--to <date>', 'the last day').argParser(parsedAs(cell.date)),
];

/** A period's Indian days as instants, from `start` up to but not including `end`. */
export const instantsOf = ({ from = '1970-01-01', to = '2999-12-31' }: Period) => ({
  start: startOfIndianDay(from),
  end: startOfIndianDay(addDays(to, 1)),
});

function valueText(value: unknown): string {
  if (value === null || value === undefined) return '';
  if (value instanceof Date) return indianWallTime(value).replace('T', ' ');
  return typeof value === 'string' ? value : JSON.stringify(value);
}

/** The report's rows as text, with instants in Indian time. */
export async function* textRows(ctx: Context, { rows, columns }: Report, options: unknown) {
  for await (const row of await rows(ctx, options as never))
    yield columns.map((column) => valueText(row[column]));
}
