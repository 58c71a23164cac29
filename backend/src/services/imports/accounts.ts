import { SEGMENTS } from '@neeljyot/domain/vocabulary';

import { statement } from '../../db/statement';
import * as cell from '../tables/cells';
import { tableImport } from './table-import';
import { upsert } from './upsert';

const CYCLES = [1, 2, 3, 4, 6, 12];

/** The file's contact counts only when it is news: not what it said last, nor one since replaced. */
const contact = (current: string, imported: string) => `
  case when excluded.${imported} <> all (a.replaced_contacts || coalesce(a.${imported}, ''))
    then excluded.${imported} else a.${current} end`;

/** As the file moves on from a contact that was changed here, remember it: old files come back. */
const replaced = (current: string, imported: string) => `
  case when a.${imported} <> excluded.${imported} and a.${imported} is distinct from a.${current}
    and a.${imported} <> all (a.replaced_contacts) then array[a.${imported}] end`;

const METER_MOVES_ON = `
  (excluded.seed_reading, coalesce(excluded.seed_reading_on, '-infinity'))
    > (a.seed_reading, coalesce(a.seed_reading_on, '-infinity'))
  and (select count(*) from bills where customer_no = a.customer_no) = 0
  and (select count(*) from meter_changes where customer_no = a.customer_no) = 0`;

const seed = (column: string) =>
  `case when ${METER_MOVES_ON} then excluded.${column} else a.${column} end`;

/** Until the billing system hears of a sale, its row has the seller's mobile and name. */
const IS_SELLERS_ROW = `
  a.records_from > 'epoch' and excluded.imported_mobile = any (a.replaced_contacts)`;

const NEW_VALUES = {
  segment: 'excluded.segment',
  name: `case when ${IS_SELLERS_ROW} then a.name else excluded.name end`,
  address: 'excluded.address',
  area_code: 'excluded.area_code',
  cycle_months: 'excluded.cycle_months',
  registered_mobile: contact('registered_mobile', 'imported_mobile'),
  email: contact('email', 'imported_email'),
  imported_mobile: 'excluded.imported_mobile',
  imported_email: 'coalesce(excluded.imported_email, a.imported_email)',
  replaced_contacts: `a.replaced_contacts
    || ${replaced('registered_mobile', 'imported_mobile')} || ${replaced('email', 'imported_email')}`,
  seed_reading: seed('seed_reading'),
  seed_reading_on: seed('seed_reading_on'),
};
const columns = Object.keys(NEW_VALUES);
const values = Object.values(NEW_VALUES).join(', ');

// Rows are taken in the order in which every other writer locks accounts.
const saveAccounts = upsert(`
  insert into accounts as a (
    customer_no, segment, name, address, area_code, registered_mobile, imported_mobile,
    email, imported_email, seed_reading, seed_reading_on, cycle_months)
  select customer_no, segment, name, address, area_code, registered_mobile, registered_mobile,
    email, email, last_reading, last_reading_on,
    coalesce(
      cycle_months,
      (select cycle_months from accounts where (customer_no, segment) = (s.customer_no, s.segment)),
      case segment when 'domestic' then 2 else 1 end)
  from staged s where customer_no between $1 and $2 order by customer_no
  on conflict (customer_no) do update set (${columns.join(', ')}) = (${values})
  where (a.${columns.join(', a.')}) is distinct from (${values})`);

const keptContacts = statement<unknown[], { line: number; customerNo: string }>(`
  select s.line, customer_no as "customerNo" from staged s join accounts a using (customer_no)
  where s.customer_no between $1 and $2 and a.customer_no between $1 and $2
    and (s.registered_mobile <> a.registered_mobile or s.email <> coalesce(a.email, ''))
  order by s.line`);

export const accountsImport = tableImport({
  name: 'accounts',
  about: 'customer accounts, new and changed',
  columns: {
    customerNo: cell.customerNo,
    segment: cell.oneOf(SEGMENTS),
    name: cell.text(200),
    address: cell.text(500),
    areaCode: cell.identifier,
    registeredMobile: cell.mobile,
    lastReading: cell.reading,
    lastReadingOn: cell.optional(cell.date),
    email: cell.optional(cell.email),
    cycleMonths: cell.optional(cell.number({ min: 1, max: 12 })),
  },
  key: ['customerNo'],
  checkRow({ cycleMonths, lastReadingOn }, fault, today) {
    if (cycleMonths && !CYCLES.includes(cycleMonths))
      fault('cycleMonths', `a cycle must divide the year: ${CYCLES.join(', ')}`);
    if (lastReadingOn && lastReadingOn > today)
      fault('lastReadingOn', `${lastReadingOn} is in the future. Dates are read day first`);
  },
  batchBy: 'customerNo',
  async write(tx, batch, summary) {
    await saveAccounts(tx, batch, summary);
    for (const { line, customerNo } of await keptContacts(tx, batch.first, batch.last))
      summary.note(`line ${line}: account ${customerNo} keeps its newer contact details`);
  },
});
