import { addDays, startOfIndianDay } from '@neeljyot/domain/dates';
import { parseRupees, toPaise } from '@neeljyot/domain/money';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { recordSale, voidBill } from '../support/billing';
import * as given from '../support/given';
import { outstandingOf } from '../support/paying';
import { readPdf } from '../support/pdf';
import { useBackend } from './use-backend';

const backend = useBackend();

const statementOf = (user, { customerNo }, query = '') =>
  user.get(`/accounts/${customerNo}/statement?${query}`);

async function rowsOf(user, account, query = '') {
  const { body } = await statementOf(user, account, `format=csv&${query}`);
  return Papa.parse(body.toString(), { skipEmptyLines: true }).data;
}

test('a year runs from its opening to its closing balance, alike as CSV and as PDF', async () => {
  const { account, bill, owner } = await given.givenHousehold(backend);
  await given.givenBill(backend, account, { total: 50_000, issuedOn: '2026-03-31' });
  const paidAt = new Date('2026-03-31T19:00Z');
  await given.givenCounterPayment(backend, account, { amount: 60_000, paidAt, reference: '=1+1' });
  await voidBill(backend, bill);

  expect(await rowsOf(owner, account)).toEqual([
    ['Date', 'Particulars', 'Reference', 'Charged', 'Credited', 'Balance'],
    ['2026-04-01', 'Opening balance', '', '', '', '500.00'],
    ['2026-04-01', 'Payment', "'=1+1", '', '600.00', '-100.00'],
    ['2027-01-03', 'Bill for Nov – Dec 2026', bill.billNo, '1617.00', '', '1517.00'],
    ['2027-01-07', 'Bill for Nov – Dec 2026 cancelled', bill.billNo, '', '1617.00', '-100.00'],
    ['2027-01-07', 'Closing balance', '', '', '', '-100.00'],
  ]);
  expect((await readPdf((await statementOf(owner, account)).body)).text).toContain(
    'Opening balance ₹500.00 Charged ₹1,617.00 Credited ₹2,217.00 Closing balance −₹100.00',
  );
  const inGujarati = await statementOf(owner, account, 'format=csv&lang=gu');
  expect(inGujarati.body.toString()).toMatch(/^\uFEFFતારીખ,/);
});

test('a year outside History has no statement', async () => {
  const { account, owner } = await given.givenHousehold(backend);
  for (const query of ['fy=2024', 'fy=2027'])
    expect((await statementOf(owner, account, query)).body.code).toBe('no_statement');
});

test('a buyer’s statement starts at the sale, with only what was left owing', async () => {
  const { account, owner } = await given.givenHousehold(backend);
  await given.givenCounterPayment(backend, account, { amount: 100_000 });
  await recordSale(backend, account);
  await given.givenBill(backend, account, { total: 8_300, issuedOn: '2027-01-07' });
  const { reference } = await given.givenCounterPayment(backend, account, { amount: 20_000 });

  expect((await rowsOf(owner, account)).slice(1)).toEqual([
    ['2027-01-07', 'Opening balance', '', '', '', '700.00'],
    ['2027-01-07', 'Payment', reference, '', '200.00', '500.00'],
    ['2027-01-07', 'Closing balance', '', '', '', '500.00'],
  ]);
  expect((await statementOf(owner, account, 'fy=2025')).status).toBe(404);
});

test('opening balance plus lines is the closing balance, from year to year and up to today', async () => {
  const step = fc.record({
    kind: fc.constantFrom('bill', 'bill', 'credit note', 'payment', 'payment', 'void'),
    amount: fc.integer({ min: 1, max: 50_000_000 }),
    day: fc.oneof(
      fc.nat(1000).map((ago) => addDays('2027-01-07', -ago)),
      fc.constantFrom('2025-03-31', '2025-04-01', '2026-03-31', '2026-04-01'),
    ),
  });
  const tallies = fc.asyncProperty(
    fc.array(step, { maxLength: 14, size: 'max' }),
    async (steps) => {
      const account = await given.givenAccount(backend);
      const owner = await given.givenOwner(backend, account);
      const live = [];
      for (const { kind, amount, day } of steps) {
        if (kind === 'payment') {
          await given.givenCounterPayment(backend, account, {
            amount,
            paidAt: startOfIndianDay(day),
          });
        } else if (kind !== 'void') {
          const total = kind === 'bill' ? amount : -amount;
          live.push(await given.givenBill(backend, account, { total, issuedOn: day }));
        } else if (live.length > 0) await voidBill(backend, live.shift());
      }

      let balance;
      for (const fy of [2025, 2026]) {
        const [, ...rows] = await rowsOf(owner, account, `fy=${fy}`);
        for (const row of rows) {
          const [charged, credited, shown] = row.slice(3).map((cell) => parseRupees(cell) ?? 0);
          balance = (balance ?? shown) + charged - credited;
          expect(shown).toBe(balance);
        }
      }
      expect(balance).toBe(toPaise(await outstandingOf(owner)));
    },
  );
  await fc.assert(tallies, { seed: 2027, numRuns: 25 });
});
