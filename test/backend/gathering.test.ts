import { connect } from '@neeljyot/backend/db/connect';
import { gatheredRead } from '@neeljyot/backend/db/gather';
import { inTransaction } from '@neeljyot/backend/db/transaction';
import { isOverloaded } from '@neeljyot/backend/services/health';
import { verifyBooks } from '@neeljyot/backend/services/ledger/verify';
import { refreshPayment } from '@neeljyot/backend/services/payments/settle';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { givenGuest, givenHousehold } from '../support/given';
import { simultaneously } from '../support/http';
import {
  givenUnpaidBill,
  givenUnpaidFee,
  outstandingOf,
  setOutcome,
  startPayment,
} from '../support/paying';
import { useBackend } from './use-backend';

const backend = useBackend();

describe('reads that arrive together', () => {
  const countDown = gatheredRead(
    ['text', 'text'],
    'select $1 as word, n from generate_series(1, $2::int) n order by n desc',
  );

  test('each get their own rows, in order, whatever their text', async () => {
    const word = fc.oneof(fc.string(), fc.constantFrom(null, 'NULL', '{"a",b}', '\\', 'શ્રી'));
    const calls = fc.array(fc.tuple(word, fc.nat(4)), { maxLength: 25, size: 'max' });
    const property = fc.asyncProperty(calls, async (asked) => {
      const answers = await Promise.all(asked.map((call) => countDown(backend.ctx, ...call)));
      expect(answers).toEqual(
        asked.map(([word, length]) =>
          Array.from({ length }, (_, at) => ({ word, n: length - at })),
        ),
      );
    });
    await fc.assert(property, { seed: 9, numRuns: 40 });
  });

  test('share their queries, and each caller is still judged alone', async () => {
    const [{ account, owner }, neighbours] = await simultaneously(2, () => givenHousehold(backend));
    const guest = await givenGuest(backend, account);
    const query = vi.spyOn(backend.ctx.db.$client, 'query');
    onTestFinished(() => query.mockRestore());
    const contactsFor = ({ token }, { customerNo }) =>
      backend.app.inject({
        url: `/accounts/${customerNo}/contacts`,
        headers: { authorization: `Bearer ${token}` },
      });

    const answers = await Promise.all([
      contactsFor({ token: 'unknown' }, account),
      contactsFor(owner, account),
      contactsFor(guest, account),
      contactsFor(neighbours.owner, account),
      contactsFor(neighbours.owner, neighbours.account),
    ]);

    expect(answers.map((answer) => [answer.statusCode, answer.json().mobile])).toEqual([
      [401, undefined],
      [200, account.registeredMobile],
      [403, undefined],
      [404, undefined],
      [200, neighbours.account.registeredMobile],
    ]);
    expect(query).toHaveBeenCalledTimes(2);
  });

  test('do not cross the edge of a transaction', async () => {
    const { customerNo, name } = (await givenHousehold(backend)).account;
    const nameOf = gatheredRead(['text'], 'select name from accounts where customer_no = $1');
    const seen = await inTransaction(backend.ctx, async (tx) => {
      await tx.db.$client.query(`update accounts set name = 'New' where customer_no = $1`, [
        customerNo,
      ]);
      return Promise.all([nameOf(tx, customerNo), nameOf(backend.ctx, customerNo)]);
    });
    expect(seen).toEqual([[{ name: 'New' }], [{ name }]]);
  });

  test('count one by one towards overload', async () => {
    const { db, pool } = connect(backend.databaseUrl, 1);
    onTestFinished(() => pool.end());
    const ctx = { db };
    const onlyConnection = await pool.connect();
    const queued = simultaneously(50, () => countDown(ctx, 'waiting', 1));
    await expect.poll(() => isOverloaded(ctx)).toBe(true);

    onlyConnection.release();
    await queued;
    expect(isOverloaded(ctx)).toBe(false);
  });
});

describe('payments that succeed together', () => {
  async function paid({ owner, order }, amount = order.amount) {
    return { id: await startPayment(owner, { ...order, amount }), owner };
  }
  async function settleTogether(payments) {
    for (const { id } of payments) await setOutcome(backend, id, 'succeeded');
    const outcomes = await Promise.allSettled(
      payments.map(({ id }) => refreshPayment(backend.ctx, id)),
    );
    return outcomes.map(({ status }) => status);
  }
  const stored = (payments) =>
    backend.query('select *, xmin from payments where id = any($1)', [
      payments.map(({ id }) => id),
    ]);

  test('are each booked once, in one transaction', async () => {
    const [home, other] = await simultaneously(2, () => givenUnpaidBill(backend));
    const fee = await givenUnpaidFee(backend);
    const payments = [
      await paid(home, 1000),
      await paid(home, 900),
      await paid(other),
      await paid(fee),
    ];

    await settleTogether([...payments, payments[0]]);
    await backend.runJobs();

    const rows = await stored(payments);
    expect(new Set(rows.map(({ xmin }) => xmin)).size).toBe(1);
    for (const { receipt_no, customer_no } of rows) {
      const { account } = [home, other, fee].find(({ order }) => order.customerNo === customer_no);
      const receipts = backend.outbox.sent.filter(({ text }) => text.includes(receipt_no));
      expect(receipts).toMatchObject([{ to: account.registeredMobile }]);
    }
    expect(await outstandingOf(home.owner)).toBe(1617 - 1900);
    expect(await outstandingOf(other.owner)).toBe(0);
    const requests = await fee.owner.get(`/service-requests?customerNo=${fee.order.customerNo}`);
    expect(requests.body).toMatchObject([{ status: 'submitted' }]);
    expect((await verifyBooks(backend.ctx)).differences).toEqual([]);
  });

  test('are not kept out by one that cannot be booked', async () => {
    const [bad, good] = await simultaneously(2, () => givenUnpaidBill(backend));
    const payments = [await paid(bad), await paid(good)];
    const ledger = 'alter table ledger_entries';
    await backend.query(`${ledger} add constraint fault check (source_id <> '${payments[0].id}')`);
    onTestFinished(() => backend.query(`${ledger} drop constraint fault`));

    expect(await settleTogether(payments)).toEqual(['rejected', 'fulfilled']);
    expect([await outstandingOf(bad.owner), await outstandingOf(good.owner)]).toEqual([1617, 0]);
  });
});
