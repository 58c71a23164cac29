import { getAccount } from '@neeljyot/backend/services/accounts/find';
import { expect, test } from 'vitest';

import { givenOwner } from '../support/given';
import { officeImport } from '../support/office';
import { accountRow, billRow } from '../support/office-rows';
import { useBackend } from './use-backend';

const backend = useBackend();

async function imported(row) {
  expect(await officeImport(backend, 'accounts', [row])).toMatchObject({ exitCode: 0, stderr: '' });
  return getAccount(backend.ctx, row.customerNo);
}

test('accounts are added, updated or left alone, and unknown columns are named', async () => {
  const [home, shop] = [accountRow({ ward: 7 }), accountRow({ segment: 'commercial' })];
  expect((await officeImport(backend, 'accounts', [home, shop])).stdout).toBe(
    'Imported accounts: 2 added, 0 updated, 0 unchanged.\nIgnored columns: "ward".\n',
  );
  const again = await officeImport(backend, 'accounts', [home, { ...shop, name: 'A\\N "શ્રીજી"' }]);
  expect(again.stdout).toContain('0 added, 1 updated, 1 unchanged');
  expect(await getAccount(backend.ctx, home.customerNo)).toMatchObject({ cycleMonths: 2 });
  expect(await getAccount(backend.ctx, shop.customerNo)).toMatchObject({
    cycleMonths: 1,
    name: 'A\\N "શ્રીજી"',
  });
});

test('a file without the optional columns leaves their values alone', async () => {
  const row = accountRow();
  const before = await imported({
    ...row,
    email: 'R@Example.com',
    cycleMonths: 3,
    lastReadingOn: '31/10/2026',
  });
  expect(before).toMatchObject({
    email: 'r@example.com',
    cycleMonths: 3,
    seedReadingOn: '2026-10-31',
  });
  expect(await imported(row)).toEqual(before);
});

test('an old contact in a file never undoes a change, and a new one is taken', async () => {
  const old = accountRow({ email: 'old@example.com' });
  const changed = { registeredMobile: '9111111111', email: 'new@example.com' };
  await imported(old);
  await backend.query(
    'update accounts set registered_mobile = $2, email = $3 where customer_no = $1',
    [old.customerNo, ...Object.values(changed)],
  );

  expect((await officeImport(backend, 'accounts', [old])).stdout).toContain(
    'keeps its newer contact',
  );
  expect(await imported(old)).toMatchObject(changed);
  await imported({ ...old, ...changed });
  expect(await imported(old)).toMatchObject(changed);
  expect(await imported({ ...old, registeredMobile: '9222222222' })).toMatchObject({
    ...changed,
    registeredMobile: '9222222222',
  });
});

test('the file seeds the last reading, never rewinds it, and gives way to a bill', async () => {
  const row = accountRow({ lastReading: 1100 });
  const owner = await givenOwner(backend, await imported(row));
  const readingAfter = async (lastReading: number) => {
    await imported({ ...row, lastReading });
    return (await owner.get('/accounts')).body[0].lastReading;
  };
  expect(await readingAfter(1170)).toBe(1170);
  expect(await readingAfter(900)).toBe(1170);
  await officeImport(backend, 'bills', [billRow(row)]);
  expect(await readingAfter(1170)).toBe(1200);
  expect(await readingAfter(5000)).toBe(1200);
});

test('a repeated row counts once, and one number with two meanings refuses the file', async () => {
  const row = accountRow();
  const clash = await officeImport(backend, 'accounts', [row, { ...row, name: 'Someone else' }]);
  expect(clash.stderr).toContain('line 3, column customerNo: line 2 has the same customerNo');
  expect((await officeImport(backend, 'accounts', [row, row])).stdout).toMatch(
    /1 added.*\nLeft out 1 repeated row/,
  );
});
