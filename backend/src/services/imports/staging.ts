import { pipeline } from 'node:stream/promises';

import { toSnakeCase } from 'drizzle-orm/casing';
import type { PoolClient, QueryResultRow } from 'pg';
import { from as copyFrom } from 'pg-copy-streams';

import type { Context } from '../../context';
import { MOST_FAULTS_SHOWN, type Fault, type Faults } from '../tables/faults';
import type { Columns } from '../tables/header';

// A file waits in the table `staged` while it is checked, so that memory does not grow with it.
// The table is not temporary, because several connections write from it at once.

/** The rows whose batching column is between `first` and `last`, both included. */
export interface Span {
  first: string | number;
  last: string | number;
  size: number;
}

const sqlName = (name: string) => `"${toSnakeCase(name)}"`;
const sqlNames = (names: readonly string[], table = 'staged') =>
  names.map((name) => `${table}.${sqlName(name)}`).join(', ');

const SPECIAL_IN_COPY = /[\\\t\n\r]/g;

function copyText(value: unknown): string {
  if (value === null) return '\\N';
  if (typeof value === 'number') return String(value);
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return text.search(SPECIAL_IN_COPY) < 0 ? text : text.replace(SPECIAL_IN_COPY, '\\$&');
}

export async function dropStaged(connection: PoolClient): Promise<void> {
  await connection.query('drop table if exists staged');
}

/** Answers how many rows there were. */
export async function stage(
  connection: PoolClient,
  columns: Columns,
  chunks: AsyncIterable<Record<string, unknown>[]>,
): Promise<number> {
  const definitions = Object.entries(columns).map(
    ([name, column]) => `${sqlName(name)} ${'prefix' in column ? 'jsonb' : column.sqlType}`,
  );
  await dropStaged(connection);
  await connection.query(`
    create unlogged table staged (line integer, ${definitions.join(', ')})
    with (autovacuum_enabled = false)`);

  const names = ['line', ...Object.keys(columns)];
  const copy = connection.query(copyFrom('copy staged from stdin'));
  await pipeline(async function* () {
    for await (const rows of chunks)
      yield rows.map((row) => `${names.map((name) => copyText(row[name])).join('\t')}\n`).join('');
  }, copy);
  return copy.rowCount;
}

export async function indexStaged(connection: PoolClient, by: string, key: readonly string[]) {
  const analysed = [...new Set([by, ...key])].map(sqlName).join(', ');
  await connection.query(`create index on staged (${sqlName(by)}); analyze staged (${analysed})`);
}

/** `check` selects the line, the column and the cause of each fault, in that order. */
export async function runCheck(connection: PoolClient, check: string, faults: Faults) {
  const { rows } = await connection.query<Fault & { found: number }>(`
    select *, count(*) over () as found from (${check}) fault (line, "column", cause)
    order by line limit ${MOST_FAULTS_SHOWN}`);
  for (const fault of rows) faults.add(fault);
  faults.count += (rows[0]?.found ?? 0) - rows.length;
}

/** Drops each row that only repeats an earlier one, and faults a key that has two meanings. */
export async function dropRepeats(
  connection: PoolClient,
  { columns, key }: { columns: Columns; key: readonly string[] },
  faults: Faults,
): Promise<number> {
  const { rowCount } = await connection.query(`
    create temporary table repeats as
    select min(line) as first, unnest(array_agg(line)) as line
    from staged group by ${sqlNames(key)} having count(*) > 1`);
  if (!rowCount) return 0;

  const names = Object.keys(columns);
  await runCheck(
    connection,
    `select later.line, '${key[0] ?? ''}',
      format('line %s has the same ${key.join(', ')} with other values', earlier.line)
    from repeats join staged later using (line) join staged earlier on earlier.line = repeats.first
    where row(${sqlNames(names, 'later')}) is distinct from row(${sqlNames(names, 'earlier')})`,
    faults,
  );
  const dropped = await connection.query(
    'delete from staged using repeats where staged.line = repeats.line and repeats.line <> first',
  );
  return dropped.rowCount ?? 0;
}

/** Cuts the rows into spans of about `size`, never between two that share a value of `by`. */
export async function spansOf(connection: PoolClient, by: string, size: number): Promise<Span[]> {
  const { rows } = await connection.query<Span>(`
    select min(value) as first, max(value) as last, count(*) as size
    from (select ${sqlName(by)} as value, rank() over (order by ${sqlName(by)}) from staged) ranked
    group by (rank - 1) / ${size} order by 1`);
  return rows;
}

export async function stagedRows<Row extends QueryResultRow>(
  { db }: Context,
  columns: Columns,
  by: string,
  { first, last }: Span,
): Promise<Row[]> {
  const fields = Object.keys(columns).map((name) => `${sqlName(name)} as "${name}"`);
  const { rows } = await db.$client.query<Row>(
    `select line, ${fields.join(', ')} from staged where ${sqlName(by)} between $1 and $2 order by line`,
    [first, last],
  );
  return rows;
}
