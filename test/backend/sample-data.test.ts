import { verifyBooks } from '@neeljyot/backend/services/ledger/verify';
import { addDays } from '@neeljyot/domain/dates';
import { expect, test } from 'vitest';

import { SAMPLE_ACCOUNTS } from '../../dev/data/accounts';
import { sampleBilling } from '../../dev/data/billing';
import { sampleRates } from '../../dev/data/rates';
import { seedIfEmpty } from '../../dev/data/seed';
import { givenUser } from '../support/given';
import { useBackend } from './use-backend';

const backend = useBackend();

async function ownedBy(contact: string) {
  const { body } = await (await givenUser(backend, contact)).get('/accounts');
  return body.filter(({ role }) => role === 'owner');
}

test('a seed that is cut short is finished on a later day, and never runs again', async () => {
  await backend.query(`alter table bills add constraint fault check (issued_on < '2027-01-01')`);
  await expect(seedIfEmpty(backend.ctx)).rejects.toThrow('The sample bills did not load');
  await backend.query('alter table bills drop constraint fault');
  backend.clock.set('2027-03-02T06:30:00Z');

  expect(await seedIfEmpty(backend.ctx)).toBe(true);
  expect(await seedIfEmpty(backend.ctx)).toBe(false);
  expect((await verifyBooks(backend.ctx)).differences).toEqual([]);
  expect(await ownedBy('9825012345')).toMatchObject([
    { customerNo: '5001234567', outstanding: 1617, lastReading: 1200, dueDate: '2027-01-18' },
    { segment: 'commercial', dueDate: '2026-12-18' },
  ]);
  expect(await ownedBy('9898054321')).toHaveLength(6);
  expect((await ownedBy('accounts@suryakiran.example'))[0].outstanding).toBeGreaterThan(1e7);
});

test('on any day, each account stands as described and can take a reading', () => {
  const wrong = [];
  for (let today = '2028-01-01'; today < '2029-01-01'; today = addDays(today, 1)) {
    const rates = sampleRates(today);
    for (const account of SAMPLE_ACCOUNTS.filter(({ standing }) => standing !== 'new')) {
      const bills = sampleBilling(account, rates, today).map(({ bill }) => bill);
      const [{ periodTo, issuedOn, dueDate }] = bills;
      const isSound =
        periodTo < today &&
        issuedOn <= today &&
        issuedOn <= dueDate &&
        bills.at(-1).openReading >= 0 &&
        new Set(bills.map(({ billNo }) => billNo)).size === bills.length &&
        account.standing !== (dueDate < today ? 'due' : 'overdue');
      if (!isSound) wrong.push(`${account.customerNo} on ${today}`);
    }
  }
  expect(wrong).toEqual([]);
});
