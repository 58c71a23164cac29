import { randomUUID } from 'node:crypto';

import { inTransaction } from '@neeljyot/backend/db/transaction';
import { announceToUser } from '@neeljyot/backend/services/updates/announce';
import { DAY } from '@neeljyot/domain/dates';
import { expect, test } from 'vitest';

import * as given from '../support/given';
import { office, officeImport } from '../support/office';
import { billRow } from '../support/office-rows';
import { pay } from '../support/paying';
import { givenFees, givenRequest } from '../support/requests';
import { useBackend } from './use-backend';

const backend = useBackend();

const updatesOf = async (user) => (await user.get('/updates')).body;
const unreadOf = async (user) => (await user.get('/updates/unread')).body;

const tell = (user, ctx = backend.ctx) =>
  announceToUser(ctx, user.id, {
    kind: 'complaint',
    subjectId: randomUUID(),
    reference: 'CM-22222222',
    status: 'resolved',
  });

test('a guest hears of bills and payments, never of requests, and only while linked', async () => {
  await givenFees(backend);
  const { account, owner, reference } = await givenRequest(backend);
  const guest = await given.givenGuest(backend, account);
  await officeImport(backend, 'bills', [billRow(account)]);
  await pay(backend, owner, { customerNo: account.customerNo, amount: 100.5 });
  await office(backend, 'status', reference, 'cancelled');

  const shared = [
    { kind: 'payment', status: 'success', amount: 100.5 },
    { kind: 'bill', amount: 1617 },
  ];
  expect(await updatesOf(owner)).toMatchObject([{ status: 'cancelled' }, ...shared]);
  expect(await updatesOf(guest)).toMatchObject(shared);

  await backend.query('delete from account_links where user_id = $1', [guest.id]);
  expect([await updatesOf(guest), await unreadOf(guest)]).toEqual([[], []]);
  backend.clock.advance(DAY);
  await given.givenLink(backend, guest, account, 'guest');
  expect(await updatesOf(guest)).toEqual([]);
});

test('a user with no account gets updates, and nobody else can mark them read', async () => {
  const [driver, other] = [await given.givenUser(backend), await given.givenUser(backend)];
  await tell(driver);
  const ids = await unreadOf(driver);

  await other.post('/updates/read', { ids });
  expect(await updatesOf(driver)).toMatchObject([{ customerNo: null, isRead: false }]);
  await driver.post('/updates/read', { ids });
  expect(await updatesOf(driver)).toMatchObject([{ isRead: true }]);
});

test('an update that commits after a later one is still found', async () => {
  const user = await given.givenUser(backend);
  const [later] = await inTransaction(backend.ctx, async (slow) => {
    await tell(user, slow);
    await tell(user);
    const ids = await unreadOf(user);
    await user.post('/updates/read', { ids });
    return ids;
  });
  expect(await unreadOf(user)).toEqual([later - 1]);
});

test('updates are dropped after 180 days', async () => {
  const user = await given.givenUser(backend);
  await tell(user);
  backend.clock.advance(2 * DAY);
  await tell(user);
  const [newer] = await unreadOf(user);

  backend.clock.advance(179 * DAY);
  await backend.runScheduled('drop_old_updates');
  expect(await unreadOf(user)).toEqual([newer]);
});
