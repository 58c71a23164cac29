import { withAccountsLocked } from '@neeljyot/backend/services/accounts/lock';
import { postBills, postPayments, reverseBill } from '@neeljyot/backend/services/ledger/posting';
import { sum } from '@neeljyot/domain/numbers';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import * as given from '../support/given';
import { useBackend } from './use-backend';

const backend = useBackend();

const overview = async (owner) => (await owner.get('/accounts')).body[0];
const locked = (account, work) => withAccountsLocked(backend.ctx, [account.customerNo], work);

test('money goes to the named bill, then the oldest, and the rest pays the next bill', async () => {
  const { account, bill: newest, owner } = await given.givenHousehold(backend);
  await given.givenBill(backend, account, { total: 50_000, issuedOn: '2026-09-03' });
  const middle = await given.givenBill(backend, account, { total: 60_000, issuedOn: '2026-11-03' });

  await given.givenCounterPayment(backend, account, { amount: 221_700, billId: newest.id });
  expect((await overview(owner)).unpaidBills).toMatchObject([{ id: middle.id, due: 500 }]);

  await given.givenCounterPayment(backend, account, { amount: 80_000 });
  expect(await overview(owner)).toMatchObject({ outstanding: -300, unpaidBills: [] });

  await given.givenBill(backend, account, { total: 100_000 });
  expect(await overview(owner)).toMatchObject({ outstanding: 700, unpaidBills: [{ due: 700 }] });
});

test('nothing is posted twice, and nothing posted can be changed', async () => {
  const { account, bill, owner } = await given.givenHousehold(backend);
  const payment = await given.givenCounterPayment(backend, account, { amount: 61_700 });
  await locked(account, (tx) => postBills(tx, [bill.id]));
  await locked(account, (tx) => postPayments(tx, [payment.id]));
  expect((await overview(owner)).outstanding).toBe(1000);

  await expect(backend.query('update ledger_entries set amount = 1')).rejects.toThrow(
    'append-only',
  );
  await expect(backend.query('delete from ledger_entries')).rejects.toThrow('append-only');
});

test('after any bills, payments and voids, the unpaid bills add up to the balance', async () => {
  const step = fc.record({
    kind: fc.constantFrom('bill', 'bill', 'credit note', 'payment', 'void'),
    amount: fc.integer({ min: 1, max: 500_000 }),
  });
  const history = fc.asyncProperty(
    fc.array(step, { minLength: 4, maxLength: 12 }),
    async (steps) => {
      const account = await given.givenAccount(backend);
      const owner = await given.givenOwner(backend, account);
      const live = [];
      let paid = 0;
      for (const { kind, amount } of steps) {
        if (kind === 'payment') {
          paid += (await given.givenCounterPayment(backend, account, { amount })).amount;
        } else if (kind !== 'void') {
          const total = kind === 'bill' ? amount : -amount;
          live.push(await given.givenBill(backend, account, { total }));
        } else if (live.length > 0) {
          const [voided] = live.splice(amount % live.length, 1);
          await locked(account, (tx) => reverseBill(tx, voided.id));
        }
      }
      const owed = sum(live.map(({ total }) => total)) - paid;
      const { outstanding, unpaidBills } = await overview(owner);
      expect(Math.round(outstanding * 100)).toBe(owed);
      expect(sum(unpaidBills.map(({ due }) => Math.round(due * 100)))).toBe(Math.max(owed, 0));
    },
  );
  await fc.assert(history, { seed: 2027, numRuns: 25 });
});
