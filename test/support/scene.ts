import type { Backend } from './backend';
import { givenHousehold, givenRates } from './given';
import { givenFees } from './requests';

/** Once for a database: prices, and a trigger on every table that notes each committed write. */
export async function setStage(backend: Backend) {
  await givenRates(backend, { gas: 50 });
  await givenFees(backend);
  const tables = await backend.query(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname in ('public', 'graphile_worker')`);
  const triggers = tables.map(
    ({ name }) => `
      create trigger noted after insert or update or delete on ${name}
      for each row execute function note_write();`,
  );
  await backend.query(`
    create table writes (name text);
    create function note_write() returns trigger language plpgsql
      as $$ begin insert into public.writes values (tg_table_name); return null; end $$;
    ${triggers.join('')}`);
}

/** The tables written since the last call. Counted tries are not among them, and are forgotten. */
export async function takeWrites(backend: Backend): Promise<string[]> {
  const written = await backend.query(`
    with forgotten as (delete from quotas) delete from writes returning name`);
  return written.map(({ name }) => name).filter((name) => name !== 'quotas');
}

/** A household with a bill to pay, from which a row of the route table makes its request. */
export async function givenScene(backend: Backend) {
  const household = await givenHousehold(backend, { email: 'ramesh@example.com' });
  const { customerNo } = household.account;
  const order = { customerNo, billId: household.bill.id, amount: 100 };
  return { backend, ...household, customerNo, order };
}

/** A name of the table is a method, a path pattern and perhaps a remark. */
export function addressFor(name: string, { params = {}, query = {} }) {
  const [method, pattern] = name.split(' ');
  const escape = (value) => encodeURIComponent(String(value).toWellFormed());
  const path = pattern.replace(/:(\w+)/g, (_, key) => escape(params[key]));
  const pairs = Object.entries(query).flatMap(([key, values]) =>
    [values].flat().map((value) => `${key}=${escape(value)}`),
  );
  return { method, path: pairs.length > 0 ? `${path}?${pairs.join('&')}` : path };
}
