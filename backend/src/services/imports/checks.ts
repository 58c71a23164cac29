import type { PoolClient } from 'pg';

import { MOST_FAULTS_SHOWN, type Fault, type Faults } from '../tables/faults';
import type { Columns } from '../tables/header';
import { sqlName } from './staging';

export const UNKNOWN_ACCOUNT = `
  select line, 'customerNo', format('there is no account %s. Import accounts first', customer_no)
  from staged s where customer_no is not null
    and not exists (select from accounts where customer_no = s.customer_no)`;

const sqlNames = (names: readonly string[], table = 'staged') =>
  names.map((name) => `${table}.${sqlName(name)}`).join(', ');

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
