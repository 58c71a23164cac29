import { MINUTE } from '@neeljyot/domain/dates';
import { expect, test } from 'vitest';

import { givenGuest, givenHousehold, givenUser, newMobile } from '../support/given';
import { givenInvitedGuest, invite } from '../support/guests';
import { simultaneously } from '../support/http';
import { office, officeImport } from '../support/office';
import { useBackend } from './use-backend';

const backend = useBackend();

const ask = (user, change) => user.patch('/me/contacts', change);
const codeFor = (change) => backend.outbox.lastCodeFor(change.mobile ?? change.email);
const verify = (user, change, code = codeFor(change)) =>
  user.post('/me/contacts/verify', { ...change, code });

async function changeContact(user, change) {
  expect((await ask(user, change)).status).toBe(200);
  return verify(user, change);
}

const contactsOf = async (owner, customerNo) =>
  (await owner.get(`/accounts/${customerNo}/contacts`)).body;

test("an account's contact changes after its code, the sign-in stays, and the old one is told", async () => {
  const { account, owner } = await givenHousehold(backend);
  const change = { customerNo: account.customerNo, mobile: newMobile() };
  await ask(owner, change);
  expect((await contactsOf(owner, change.customerNo)).mobile).toBe(owner.contact);

  await verify(owner, change);
  expect(await contactsOf(owner, change.customerNo)).toEqual({
    mobile: change.mobile,
    email: null,
  });
  expect((await owner.get('/me')).body.mobile).toBe(owner.contact);
  await backend.runJobs();
  const [{ text }] = backend.outbox.sentTo(owner.contact);
  expect(text).toContain(`account ending ${change.customerNo.slice(-4)}`);
  expect(text).not.toContain(change.mobile);
});

test('three wrong codes keep the old e-mail, and a code proves only its own address', async () => {
  const { account, owner } = await givenHousehold(backend, { email: 'old@example.com' });
  const change = { customerNo: account.customerNo, email: 'new@example.com' };
  await ask(owner, change);

  const elsewhere = { ...change, email: 'unproven@example.com' };
  const guesses = await simultaneously(3, () => verify(owner, elsewhere, codeFor(change)));
  expect(guesses.map(({ body }) => body.attemptsLeft).sort()).toEqual([0, 1, 2]);
  expect((await verify(owner, change)).body.code).toBe('code_expired');
  expect((await contactsOf(owner, change.customerNo)).email).toBe('old@example.com');
});

test('"also sign in" moves the sign-in, ends other sessions and frees the old number', async () => {
  const { account, owner } = await givenHousehold(backend);
  const lostPhone = await givenUser(backend, owner.contact);
  const mobile = newMobile();
  await changeContact(owner, { customerNo: account.customerNo, mobile, alsoSignIn: true });

  expect((await owner.get('/me')).body.mobile).toBe(mobile);
  expect((await lostPhone.get('/me')).status).toBe(401);
  expect((await givenUser(backend, mobile)).id).toBe(owner.id);
  expect((await givenUser(backend, owner.contact)).id).not.toBe(owner.id);
});

test('adding a sign-in touches no account and ends no session', async () => {
  const { account, owner } = await givenHousehold(backend);
  const tablet = await givenUser(backend, owner.contact);
  await changeContact(owner, { email: 'second@example.com' });

  const signIn = { mobile: owner.contact, email: 'second@example.com' };
  expect((await tablet.get('/me')).body).toMatchObject(signIn);
  expect((await contactsOf(owner, account.customerNo)).email).toBeNull();
});

test("another user's sign-in is said to be so only after the right code, and nothing changes", async () => {
  const { account, owner } = await givenHousehold(backend);
  const son = await givenUser(backend);
  const change = { customerNo: account.customerNo, mobile: son.contact };

  for (const refused of [{ mobile: son.contact }, { ...change, alsoSignIn: true }])
    expect((await changeContact(owner, refused)).body.code).toBe('contact_taken');
  expect((await contactsOf(owner, change.customerNo)).mobile).toBe(owner.contact);
  expect((await changeContact(owner, change)).status).toBe(200);
});

test('a guest who moves to a new number can still be removed', async () => {
  const { account, owner } = await givenHousehold(backend);
  const guest = await givenInvitedGuest(backend, owner, account);
  await changeContact(guest, { mobile: newMobile() });

  expect((await invite(owner, account, guest.contact)).body.code).toBe('already_guest');
  const nextHolder = await givenUser(backend, guest.contact);
  await nextHolder.post('/me/deletion');
  await owner.patch(`/guests/${guest.inviteId}`, { status: 'revoked' });
  expect((await guest.get('/accounts')).body).toEqual([]);
});

test('no code goes out for a guest, a stranger, the same value, or two values at once', async () => {
  const { account, owner } = await givenHousehold(backend);
  const { customerNo } = account;
  const mobile = newMobile();
  const answers = [
    await ask(await givenGuest(backend, account), { customerNo, mobile }),
    await ask(await givenUser(backend), { customerNo, mobile }),
    await ask(owner, { customerNo, mobile: owner.contact }),
    await ask(owner, { customerNo, mobile, email: 'both@example.com' }),
    await ask(owner, { customerNo }),
  ];
  expect(answers.map(({ status }) => status)).toEqual([403, 404, 400, 400, 400]);
  expect([mobile, owner.contact].flatMap((to) => backend.outbox.sentTo(to))).toEqual([]);
});

test('one user cannot send codes to number after number', async () => {
  const user = await givenUser(backend);
  const statuses = [];
  for (let sent = 0; sent <= 30; sent++) {
    statuses.push((await ask(user, { mobile: newMobile() })).status);
    backend.clock.advance(MINUTE);
  }
  expect(statuses.indexOf(429)).toBe(30);
});

test('the office exports a change, and its old file does not undo it', async () => {
  const { account, owner } = await givenHousehold(backend);
  const { customerNo, segment, name, address, areaCode, registeredMobile } = account;
  const mobile = newMobile();
  await changeContact(owner, { customerNo, mobile });

  const row = { customerNo, segment, name, address, areaCode, registeredMobile, lastReading: 1200 };
  expect((await officeImport(backend, 'accounts', [row])).exitCode).toBe(0);
  expect((await contactsOf(owner, customerNo)).mobile).toBe(mobile);
  const exported = (from) => office(backend, 'export', 'contacts', '--from', from);
  const line = `${customerNo},mobile,${registeredMobile},${mobile},owner`;
  expect((await exported('2027-01-07')).stdout).toContain(line);
  expect((await exported('2027-01-08')).stdout).not.toContain(line);
});
