import { DAY, MINUTE } from '@neeljyot/domain/dates';
import { expect, test } from 'vitest';

import { givenHousehold, givenUser, newMobile } from '../support/given';
import { givenInvitedGuest, invite } from '../support/guests';
import { simultaneously } from '../support/http';
import { pay } from '../support/paying';
import { useBackend } from './use-backend';

const backend = useBackend();

const move = (user, id, status) => user.patch(`/guests/${id}`, { status });
const guestsOf = async (owner, { customerNo }) =>
  (await owner.get(`/guests?customerNo=${customerNo}`)).body;
const refusal = (status, code) => ({ status, body: { code } });

test('an invitation waits for a first sign-in, however the number was typed', async () => {
  const { account, owner } = await givenHousehold(backend, { email: 'ramesh@example.com' });
  const { id } = (await invite(owner, account, '+91 98111 22333')).body;
  await backend.runJobs();
  expect(backend.outbox.sentTo('9811122333')).toMatchObject([
    { text: expect.stringContaining('gas bills of Ramesh K Patel') },
  ]);

  const guest = await givenUser(backend, '9811122333');
  const waiting = (await guest.get('/me/invitations')).body;
  expect(waiting).toMatchObject([{ id, accountName: 'Ramesh K Patel' }]);
  expect((await guest.get('/accounts')).body).toEqual([]);

  const answers = await simultaneously(3, () => move(guest, id, 'accepted'));
  expect(answers.map(({ status }) => status)).toEqual([200, 200, 200]);
  const accounts = (await guest.get('/accounts')).body;
  expect(accounts).toMatchObject([{ role: 'guest', outstanding: 1617 }]);
  expect((await guest.get('/me/invitations')).body).toEqual([]);
  expect(await guestsOf(owner, account)).toMatchObject([{ id, status: 'accepted' }]);
  expect(JSON.stringify([waiting, accounts])).not.toMatch(new RegExp(`${owner.contact}|@`));
});

test('revoking takes effect on the next request, and takes the updates too', async () => {
  const { account, bill, owner } = await givenHousehold(backend);
  const { customerNo } = account;
  const guest = await givenInvitedGuest(backend, owner, account);
  await pay(backend, guest, { customerNo, billId: bill.id, amount: 100 });
  const updates = () => backend.query('select from updates where user_id = $1', [guest.id]);
  expect(await updates()).not.toEqual([]);

  await move(owner, guest.inviteId, 'revoked');
  expect((await guest.get('/accounts')).body).toEqual([]);
  expect((await guest.get(`/accounts/${customerNo}/payments`)).status).toBe(404);
  expect(await updates()).toEqual([]);
  expect(await move(guest, guest.inviteId, 'accepted')).toMatchObject(refusal(409, 'invite_ended'));

  await givenInvitedGuest(backend, owner, account, guest);
  expect(await guestsOf(owner, account)).toMatchObject([{ status: 'accepted' }]);
});

test('only the invited person answers, and only the owner invites, lists and revokes', async () => {
  const { account, owner } = await givenHousehold(backend);
  const guest = await givenInvitedGuest(backend, owner, account);
  const [invited, stranger] = [await givenUser(backend), await givenUser(backend)];
  const { id } = (await invite(owner, account, invited.contact)).body;

  const statusesOf = async (user) =>
    [
      await invite(user, account),
      await user.get(`/guests?customerNo=${account.customerNo}`),
      await move(user, id, 'revoked'),
    ].map(({ status }) => status);
  expect(await statusesOf(guest)).toEqual([403, 403, 403]);
  expect(await statusesOf(invited)).toEqual([404, 404, 404]);
  expect((await move(stranger, id, 'accepted')).status).toBe(404);
  expect((await move(guest, id, 'declined')).status).toBe(404);
  expect((await move(owner, id, 'accepted')).status).toBe(403);
  expect((await move(owner, id, 'expired')).status).toBe(400);
});

test('twenty simultaneous invitations leave five, and send five messages', async () => {
  const { account, owner } = await givenHousehold(backend);
  const targets = Array.from({ length: 20 }, newMobile);
  const answers = await simultaneously(20, (at) => invite(owner, account, targets[at]));

  expect(answers.filter(({ body }) => body.code === 'too_many_guests')).toHaveLength(15);
  expect(await guestsOf(owner, account)).toHaveLength(5);
  await backend.runJobs();
  expect(targets.flatMap((target) => backend.outbox.sentTo(target))).toHaveLength(5);
});

test('an invitation holds its place for seven days, and a guest for good', async () => {
  const { account, owner } = await givenHousehold(backend);
  await simultaneously(4, () => givenInvitedGuest(backend, owner, account));
  const slow = await givenUser(backend);
  const { id } = (await invite(owner, account, slow.contact)).body;

  backend.clock.advance(7 * DAY - MINUTE);
  expect(await invite(owner, account)).toMatchObject(refusal(409, 'too_many_guests'));
  backend.clock.advance(MINUTE);
  expect((await slow.get('/me/invitations')).body).toEqual([]);
  expect(await move(slow, id, 'accepted')).toMatchObject(refusal(409, 'invite_expired'));
  expect((await guestsOf(owner, account))[0]).toMatchObject({ id, status: 'expired' });
  expect((await invite(owner, account)).status).toBe(200);
  expect((await invite(owner, account)).status).toBe(409);

  backend.clock.advance(22 * DAY);
  await backend.runScheduled('erase_personal_data');
  const statuses = (await guestsOf(owner, account)).map(({ status }) => status);
  expect(statuses).toEqual(Array(4).fill('accepted'));
});

test('an acceptance that races a revocation leaves no guest', async () => {
  await simultaneously(8, async () => {
    const { account, owner } = await givenHousehold(backend);
    const guest = await givenUser(backend);
    const { id } = (await invite(owner, account, guest.contact)).body;
    await Promise.all([move(guest, id, 'accepted'), move(owner, id, 'revoked')]);
    expect((await guest.get('/accounts')).body).toEqual([]);
  });
});

test('nobody is invited twice, and a repeated try sends one message', async () => {
  const { account, owner } = await givenHousehold(backend);
  const guest = await givenInvitedGuest(backend, owner, account);
  const retrying = owner.withHeaders({ 'idempotency-key': 'one' });
  const [first, second] = await simultaneously(2, () => invite(retrying, account, 'M@Example.com'));
  expect([second.status, second.body]).toEqual([200, first.body]);

  for (const [target, code] of [
    ['m@example.com', 'already_invited'],
    [guest.contact, 'already_guest'],
    [owner.contact, 'own_contact'],
    ['12345', 'invalid_input'],
  ])
    expect((await invite(owner, account, target)).body).toMatchObject({ code, field: 'target' });
  await backend.runJobs();
  expect(backend.outbox.sentTo('m@example.com')).toHaveLength(1);
});

test('inviting and revoking cannot flood one person, or many', async () => {
  async function sentUntilRefused(nextInviter, nextTarget) {
    for (let sent = 0; sent < 50; sent++) {
      const { owner, account } = await nextInviter();
      const { status, body } = await invite(owner, account, nextTarget());
      if (status === 429) return [sent, (await guestsOf(owner, account)).map((g) => g.status)];
      await move(owner, body.id, 'revoked');
    }
  }
  const [pest, spammer] = [await givenHousehold(backend), await givenHousehold(backend)];
  const always = (value) => () => value;
  const anyHousehold = () => givenHousehold(backend);

  expect(await sentUntilRefused(always(pest), always(newMobile()))).toEqual([3, ['revoked']]);
  expect(await sentUntilRefused(anyHousehold, always(newMobile()))).toEqual([10, []]);
  expect((await sentUntilRefused(always(spammer), newMobile))[0]).toBe(30);
});

test('a guest can decline or leave, and the owner sees which', async () => {
  const { account, owner } = await givenHousehold(backend);
  const leaver = await givenInvitedGuest(backend, owner, account);
  const decliner = await givenUser(backend);
  await move(decliner, (await invite(owner, account, decliner.contact)).body.id, 'declined');
  await leaver.delete(`/accounts/${account.customerNo}/link`);

  expect((await leaver.get('/accounts')).body).toEqual([]);
  expect(await guestsOf(owner, account)).toMatchObject([
    { target: decliner.contact, status: 'declined', acceptedAt: null },
    { target: leaver.contact, status: 'declined', acceptedAt: expect.any(String) },
  ]);
});

test("an owner's unlinking ends the guests and invitations, and frees the account", async () => {
  const { account, owner } = await givenHousehold(backend);
  const { customerNo, registeredMobile: mobile } = account;
  const guest = await givenInvitedGuest(backend, owner, account);
  const invited = await givenUser(backend);
  const { id } = (await invite(owner, account, invited.contact)).body;

  await Promise.all([owner.delete(`/accounts/${customerNo}/link`), invite(owner, account)]);
  for (const user of [owner, guest]) expect((await user.get('/accounts')).body).toEqual([]);
  expect((await move(invited, id, 'accepted')).status).toBe(404);

  await guest.post('/accounts/link', { customerNo, mobile });
  const code = backend.outbox.lastCodeFor(mobile);
  expect((await guest.post('/accounts/link/verify', { customerNo, code })).body.role).toBe('owner');
  expect(await guestsOf(guest, account)).toEqual([]);
});
