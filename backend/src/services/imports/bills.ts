import { daysBetween, type IsoDate } from '@neeljyot/domain/dates';
import { LARGEST_READING } from '@neeljyot/domain/meter';
import { SCM_DECIMALS } from '@neeljyot/domain/rates';

import * as cell from '../tables/cells';
import type { RowOf } from '../tables/row';
import { settleLines } from './bill-lines';
import { bookBills } from './book-bills';
import { UNKNOWN_ACCOUNT } from './checks';
import { tableImport, type RowFault } from './table-import';

const columns = {
  billNo: cell.identifier,
  customerNo: cell.customerNo,
  periodFrom: cell.date,
  periodTo: cell.date,
  issuedOn: cell.date,
  dueDate: cell.date,
  openReading: cell.reading,
  closeReading: cell.reading,
  scm: cell.number({ min: -LARGEST_READING, max: LARGEST_READING, decimals: SCM_DECIMALS }),
  total: cell.money,
  lines: { prefix: 'line', cell: cell.optional(cell.money) },
};
type Bill = RowOf<typeof columns>;

const MOST_DAYS_AHEAD = 92;
// An account's bills are compared in pairs.
const MOST_BILLS_AN_ACCOUNT = 300;

function checkDates(bill: Bill, fault: RowFault, today: IsoDate) {
  const inOrder = (
    earlier: 'periodFrom' | 'issuedOn',
    later: 'periodTo' | 'issuedOn' | 'dueDate',
  ) => {
    if (bill[later] < bill[earlier])
      fault(later, `${bill[later]} is before ${earlier}, ${bill[earlier]}`);
  };
  inOrder('periodFrom', 'periodTo');
  inOrder('periodFrom', 'issuedOn');
  inOrder('issuedOn', 'dueDate');
  for (const column of ['periodTo', 'issuedOn'] as const)
    if (bill[column] > today && daysBetween(today, bill[column]) > MOST_DAYS_AHEAD)
      fault(column, `${bill[column]} is months in the future. Dates are read day first`);
}

const sortedAmounts = (bill: string) =>
  `array(select line -> 'amount' from jsonb_array_elements(${bill}.lines) charge (line)
    where line -> 'amount' <> '0' order by 1)`;

const KNOWN_WITH_OTHER_FIGURES = `
  select line, 'billNo', format('bill %s is already booked, and differs in %s', bill_no, differing)
  from (
    select s.line, bill_no, concat_ws(', ',
      case when s.customer_no <> b.customer_no then 'customerNo' end,
      case when s.period_from <> b.period_from then 'periodFrom' end,
      case when s.period_to <> b.period_to then 'periodTo' end,
      case when s.issued_on <> b.issued_on then 'issuedOn' end,
      case when s.due_date <> b.due_date then 'dueDate' end,
      case when s.open_reading <> b.open_reading then 'openReading' end,
      case when s.close_reading <> b.close_reading then 'closeReading' end,
      case when s.scm <> b.scm then 'scm' end,
      case when s.total <> b.total then 'total' end,
      case when s.lines <> b.lines and ${sortedAmounts('s')} <> ${sortedAmounts('b')} then 'its lines' end
    ) as differing
    from staged s join bills b using (bill_no)
  ) known where differing <> ''`;

/** Days alone may be shared, as by a supplementary bill or a credit note. The gas may not. */
const SAME_GAS = `
  s.customer_no = b.customer_no and s.bill_no <> b.bill_no
  and s.period_from <= b.period_to and b.period_from <= s.period_to
  and (
    (s.period_from, s.period_to, s.open_reading, s.total) = (b.period_from, b.period_to, b.open_reading, b.total)
    or s.total > 0 and b.total > 0 and s.scm > 0 and b.scm > 0 and (
      s.open_reading = b.open_reading
      or s.open_reading < b.close_reading and b.open_reading < s.close_reading))`;

const IS_NEW = 'not exists (select from bills where bill_no = s.bill_no)';

const BILLED_ALREADY = `
  select s.line, 'periodFrom',
    format('it overlaps bill %s, which already charges for this gas. Void that one first', b.bill_no)
  from staged s join bills b on ${SAME_GAS}
  where b.source = 'system' and b.voided_at is null and ${IS_NEW}`;

const TOO_MANY_FOR_ONE_ACCOUNT = `
  select min(line), 'customerNo',
    format('account %s has more than ${MOST_BILLS_AN_ACCOUNT} bills in this file', customer_no)
  from staged group by customer_no having count(customer_no) > ${MOST_BILLS_AN_ACCOUNT}`;

const BILLED_TWICE_IN_FILE = `
  with sibling as materialized (
    select line, bill_no, customer_no, period_from, period_to, open_reading, close_reading, scm, total
    from staged s
    where ${IS_NEW} and customer_no in (
      select customer_no from staged group by 1 having count(*) between 2 and ${MOST_BILLS_AN_ACCOUNT})
  )
  select s.line, 'periodFrom',
    format('it overlaps the bill on line %s, which charges for the same gas', min(b.line))
  from sibling s join sibling b on b.line < s.line and ${SAME_GAS}
  group by s.line`;

// After a rollover or a new meter, all that the dial shows is part of what was used.
const DIAL_RUNS_BACKWARDS = `
  select line, 'closeReading', 'it is below openReading. If the meter was changed, record that first'
  from staged s
  where close_reading < open_reading and total >= 0
    and (scm < close_reading or scm = open_reading - close_reading)
    and not exists (
      select from meter_changes m
      where m.customer_no = s.customer_no and m.changed_on between s.period_from - 1 and s.period_to)`;

export const billsImport = tableImport({
  name: 'bills',
  about: 'bills from the billing system',
  columns,
  key: ['billNo'],
  checkRow(bill, fault, today) {
    checkDates(bill, fault, today);
    settleLines(bill, fault);
    if (bill.scm < 0 && bill.total >= 0) fault('scm', 'only a credit note can give gas back');
  },
  checkSql: [
    UNKNOWN_ACCOUNT,
    KNOWN_WITH_OTHER_FIGURES,
    BILLED_ALREADY,
    TOO_MANY_FOR_ONE_ACCOUNT,
    BILLED_TWICE_IN_FILE,
    DIAL_RUNS_BACKWARDS,
  ],
  batchBy: 'customerNo',
  write: bookBills,
});
