import { withAccountsLocked } from '@neeljyot/backend/services/accounts/lock';
import { reverseBill } from '@neeljyot/backend/services/ledger/posting';
import { HOUR } from '@neeljyot/domain/dates';
import { expect, test } from 'vitest';

import { givenGasBill, givenUse } from '../support/gas-bills';
import { givenAccount, givenBill, givenGuest, givenOwner, givenUser } from '../support/given';
import { httpClient } from '../support/http';
import { useBackend } from './use-backend';

const backend = useBackend();

async function givenChart(use, overrides = {}) {
  const account = await givenAccount(backend, overrides);
  const bills = await givenUse(backend, account, use);
  const owner = await givenOwner(backend, account);
  const path = `/accounts/${account.customerNo}/consumption`;
  return { account, bills, owner, path, read: async () => (await owner.get(path)).body };
}

test('each billed period sums its bills, oldest first, in rupees and without arrears', async () => {
  const { account, read } = await givenChart([26, null, 0]);
  await givenGasBill(backend, account, {
    periodFrom: '2027-01-01',
    periodTo: '2027-01-03',
    scm: 0.1,
  });
  await givenGasBill(backend, account, {
    periodFrom: '2027-01-04',
    periodTo: '2027-01-07',
    scm: 0.2,
  });

  expect(await read()).toMatchObject([
    { periodFrom: '2026-07-01', periodTo: '2026-08-31', scm: 26, amount: 1407, isPartial: false },
    { periodFrom: '2026-11-01', periodTo: '2026-12-31', scm: 0, amount: 42, days: 61 },
    { periodTo: '2027-02-28', billedTo: '2027-01-07', scm: 0.3, amount: 99.75, isPartial: true },
  ]);
});

test('it has the same bills as History, and none from before', async () => {
  const { account, owner, read } = await givenChart(Array(18).fill(25));
  const history = await owner.get(`/accounts/${account.customerNo}/bills`);
  const charted = (await read()).flatMap(({ bills }) => bills);

  expect(charted).toHaveLength(11);
  expect(charted.map(({ id }) => id).sort()).toEqual(history.body.map(({ id }) => id).sort());
});

test('a void bill leaves the chart', async () => {
  const { account, bills, read } = await givenChart([26, 30]);
  await withAccountsLocked(backend.ctx, [account.customerNo], (tx) => reverseBill(tx, bills[1].id));
  expect(await read()).toMatchObject([{ scm: 26 }]);
});

test('after a sale, the chart starts afresh', async () => {
  const { account, read } = await givenChart([26, 30]);
  backend.clock.advance(HOUR);
  const sale = 'update accounts set records_from = $2 where customer_no = $1';
  await backend.query(sale, [account.customerNo, backend.clock.now()]);
  await givenGasBill(backend, account, {
    periodFrom: '2026-07-01',
    periodTo: '2026-08-31',
    scm: 9,
  });
  expect(await read()).toEqual([]);

  await givenGasBill(backend, account, {
    periodFrom: '2027-01-07',
    periodTo: '2027-01-20',
    scm: 5,
  });
  expect(await read()).toMatchObject([{ scm: 5 }]);
});

test.each([
  [{ 'Natural Gas Charges': 1500, 'Meter rent': 40, 'Late fee': 100, 'VAT @ 5%': 77 }],
  [{ 'Slab 1': 1000, 'Slab 2': 500, 'Fixed charge': 140, CGST: 38.5, SGST: 38.5, Rebate: -20 }],
])('the gas and the tax are found among the lines %j', async (rupees) => {
  const { account, read } = await givenChart([]);
  const lines = Object.entries(rupees).map(([label, amount]) => ({ label, amount: amount * 100 }));
  const total = lines.reduce((sum, { amount }) => sum + amount, 0);
  await givenBill(backend, account, { lines, total });
  expect(await read()).toMatchObject([{ bills: [{ gas: 1500, charges: 1640, tax: 77 }] }]);
});

test('a guest sees what the owner sees, and a stranger nothing', async () => {
  const { account, path, read } = await givenChart([26, 30], { cycleMonths: 1 });
  const [guest, stranger] = [await givenGuest(backend, account), await givenUser(backend)];

  expect(await read()).toMatchObject([{ periodTo: '2026-11-30' }, { periodTo: '2026-12-31' }]);
  expect((await guest.get(path)).body).toEqual(await read());
  expect((await stranger.get(path)).status).toBe(404);
  expect((await httpClient(backend.url).get(path)).status).toBe(401);
});
