import { sql } from 'drizzle-orm';

import type { Context } from '../../context';

const MOST_SHOWN = 50;

const rupees = (paise: string) => `'₹' || round(coalesce(${paise}, 0) / 100.0, 2)`;

/** What a bill or a payment is called in the office. */
const nameOf = (id: string) => `coalesce(
  (select 'bill ' || bill_no from bills where id = ${id}),
  (select 'payment ' || reference from payments where id = ${id}),
  'unknown record ' || ${id})`;

/** Each selects an account and what is wrong with it. */
const CHECKS = [
  `select customer_no, format('the balance is %s, but the ledger adds up to %s',
    ${rupees('a.outstanding')}, ${rupees('l.amount')})
  from accounts a
  full join (select customer_no, sum(amount) as amount from ledger_entries group by 1) l using (customer_no)
  where coalesce(a.outstanding, 0) <> coalesce(l.amount, 0)`,

  `select customer_no, format('the %s entry for %s is %s, and should be %s',
    kind, ${nameOf('source_id')}, ${rupees('l.amount')}, ${rupees('due.amount')})
  from (
    select id, 'bill', customer_no, total from bills
    union all select id, 'reversal', customer_no, -total from bills where voided_at is not null
    union all select id, 'payment', customer_no, -amount from payments
      where status = 'success' and service_request_id is null
  ) due (source_id, kind, customer_no, amount)
  full join ledger_entries l using (source_id, kind, customer_no)
  where due.amount is distinct from l.amount`,

  `select b.customer_no, format('%s of %s shows %s paid, and %s was put on it', ${nameOf('coalesce(b.id, bill_id)')},
    ${rupees('b.total')}, ${rupees('b.paid')}, ${rupees('put.amount')})
  from bills b
  full join (select bill_id, sum(amount) as amount from allocations group by 1) put on bill_id = b.id
  where coalesce(b.paid, 0) <> coalesce(put.amount, 0)
    or b.paid > case when b.voided_at is null then greatest(b.total, 0) else 0 end`,

  `select customer_no, format('%s brought %s, but %s is on bills or in credit', ${nameOf('source_id')},
    ${rupees('sum(brought)')}, ${rupees('sum(used)')})
  from (
    select id, customer_no, amount, 0 from payments where status = 'success' and service_request_id is null
    union all select id, customer_no, -total, 0 from bills where total < 0 and voided_at is null
    union all select source_id, customer_no, 0, amount from credits
    union all select source_id, customer_no, 0, amount from allocations join bills on id = bill_id
  ) money (source_id, customer_no, brought, used)
  group by source_id, customer_no having sum(brought) <> sum(used)`,

  `select customer_no, format('bill %s is unpaid while the account has credit', bill_no)
  from bills where voided_at is null and paid < total and customer_no in (select customer_no from credits)`,
];

type Totals = Record<'accounts' | 'bills' | 'payments' | 'outstanding', number>;

const TOTALS = sql`
  select count(*) as accounts, coalesce(sum(outstanding), 0) as outstanding,
    (select count(*) from bills) as bills,
    (select count(*) from payments where status = 'success') as payments
  from accounts`;

/** Reads one snapshot and locks nothing, so it can run while payments arrive. */
export function verifyBooks({ db }: Context) {
  return db.transaction(
    async (snapshot) => {
      const differences: string[] = [];
      let found = 0;
      for (const check of CHECKS) {
        const { rows } = await snapshot.execute<{ line: string; found: number }>(
          sql.raw(`
            select format('account %s: %s', customer_no, fault) as line, (count(*) over ())::int as found
            from (${check}) difference (customer_no, fault) order by 1 limit ${MOST_SHOWN}`),
        );
        differences.push(...rows.map(({ line }) => line));
        found += rows[0]?.found ?? 0;
      }
      const { rows } = await snapshot.execute(
        sql`select to_json(totals) as totals from (${TOTALS}) totals`,
      );
      return { differences, found, totals: rows[0]?.totals as Totals };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
