import { formatMoney } from '@neeljyot/domain/money';

import type { Context } from '../../context';
import type { PaymentRow } from '../../db/schema/payments';
import { statement } from '../../db/statement';
import { withAccountsLocked } from '../accounts/lock';
import { raiseException } from '../exceptions';
import { postPayments } from '../ledger/posting';
import * as cell from '../tables/cells';
import { announce } from '../updates/announce';
import { BILL_OVERLAP } from './book-bills';
import { UNKNOWN_ACCOUNT } from './checks';
import type { Summary } from './importer';
import type { Span } from './staging';
import { tableImport } from './table-import';

/** A bank may quote an online payment by any of its three numbers. */
const SAME_REFERENCE = 's.reference in (p.reference, p.provider_ref, p.receipt_no)';

// Money for a bill that waits on the exception list is still booked, on the oldest dues.
const UNKNOWN_BILL = `
  select line, 'billNo', format('account %s has no bill %s', customer_no, bill_no)
  from staged s
  where bill_no is not null
    and not exists (select from bills where (bill_no, customer_no) = (s.bill_no, s.customer_no))
    and not exists (
      select from exceptions
      where (kind, subject, customer_no) = ('${BILL_OVERLAP}', s.bill_no, s.customer_no))`;

// A spreadsheet drops the zeros from 004512, after which it would pass for a new payment.
const BOOKED_UNDER_ANOTHER_SPELLING = `
  select line, 'reference', format('this payment is already booked as %s', p.reference)
  from staged s join payments p using (customer_no, amount)
  where s.reference <> p.reference and upper(ltrim(s.reference, '0')) = upper(ltrim(p.reference, '0'))`;

const accountsPaying = statement<unknown[], { customerNo: string }>(
  'select distinct customer_no as "customerNo" from staged where customer_no between $1 and $2',
);

type Disputed = Pick<PaymentRow, 'reference' | 'customerNo' | 'amount' | 'status'> & {
  line: number;
  ourCustomerNo: string;
  ourAmount: number;
};

const disputedPayments = statement<unknown[], Disputed>(`
  select s.line, s.reference, s.customer_no as "customerNo", s.amount,
    p.customer_no as "ourCustomerNo", p.amount as "ourAmount", p.status
  from staged s join payments p on ${SAME_REFERENCE}
  where s.customer_no between $1 and $2
    and (s.customer_no, s.amount, 'success') <> (p.customer_no, p.amount, p.status)
  order by s.line`);

// A counter gives no time of day, so the payment is dated from the start of its Indian day.
const insertPayments = statement<
  unknown[],
  Pick<PaymentRow, 'id' | 'customerNo' | 'amount'> & { visible: boolean }
>(`
  insert into payments as paid (reference, customer_no, amount, status, channel, created_at, paid_at, bill_id)
  select reference, customer_no, amount, 'success', 'counter', day_start, day_start,
    (select id from bills where bill_no = s.bill_no)
  from staged s, timezone(interval '+05:30', paid_on::timestamp) day_start
  where customer_no between $1 and $2 and not exists (select from payments p where ${SAME_REFERENCE})
  returning id, customer_no as "customerNo", amount,
    paid_at >= (select records_from from accounts where customer_no = paid.customer_no) as visible`);

/** A known reference is never booked again, but one that tells another story must not pass unseen. */
async function raiseDisputes(tx: Context, disputes: Disputed[], summary: Summary) {
  for (const {
    line,
    reference,
    customerNo,
    amount,
    ourCustomerNo,
    ourAmount,
    status,
  } of disputes) {
    const theirs = `${formatMoney(amount)} for ${customerNo}`;
    const ours = `${formatMoney(ourAmount)} for ${ourCustomerNo}, ${status}`;
    const detail = `payment ${reference} (${theirs}) was skipped: we have that reference as ${ours}`;
    await raiseException(tx, { kind: 'reference_reused', subject: reference, customerNo, detail });
    summary.note(`line ${line}: ${detail}`);
    summary.count('on the exception list');
  }
}

async function bookPayments(ctx: Context, { first, last, size }: Span, summary: Summary) {
  const customerNos = (await accountsPaying(ctx, first, last)).map((row) => row.customerNo);
  await withAccountsLocked(ctx, customerNos, async (tx) => {
    const disputes = await disputedPayments(tx, first, last);
    const added = await insertPayments(tx, first, last);
    await postPayments(
      tx,
      added.map(({ id }) => id),
    );
    await announce(
      tx,
      added
        .filter(({ visible }) => visible)
        .map(({ id, customerNo, amount }) => ({
          customerNo,
          amount,
          audience: 'member',
          kind: 'payment',
          subjectId: id,
          status: 'success',
        })),
    );
    summary.count('added', added.length);
    summary.count('unchanged', size - added.length - disputes.length);
    await raiseDisputes(tx, disputes, summary);
  });
}

export const paymentsImport = tableImport({
  name: 'payments',
  about: 'payments made at a counter or a bank',
  columns: {
    reference: cell.identifier,
    customerNo: cell.customerNo,
    paidOn: cell.date,
    amount: cell.money,
    billNo: cell.optional(cell.identifier),
  },
  key: ['reference'],
  checkRow({ amount, paidOn }, fault, today) {
    if (amount <= 0) fault('amount', 'a payment must be more than zero');
    if (paidOn > today) fault('paidOn', `${paidOn} is in the future. Dates are read day first`);
  },
  checkSql: [UNKNOWN_ACCOUNT, UNKNOWN_BILL, BOOKED_UNDER_ANOTHER_SPELLING],
  batchBy: 'customerNo',
  write: bookPayments,
});
