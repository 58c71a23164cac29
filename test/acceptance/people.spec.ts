import { MINUTE } from '@neeljyot/domain/dates';

import { givenHousehold, givenUser } from '../support/given';
import { givenInvitedGuest } from '../support/guests';
import { expect, test } from './fixtures';

/** Every key and value in the phone's storage, and the name of every file. */
const storedOn = ({ page }) =>
  page.evaluate(async () => {
    const files = [];
    for (const name of await caches.keys())
      for (const { url } of await (await caches.open(name)).keys()) files.push(url);
    return [...Object.entries(localStorage).flat(), ...files].join('\n');
  });

const agree = (phone, name) => phone.dialog().getByRole('button', { name, exact: true }).click();

test('check 7: a guest sees bills but not Guests or Contacts, until the owner revokes them', async ({
  phone,
  otherPhone: guest,
  backend,
}) => {
  const { account, owner } = await givenHousehold(backend);
  await phone.launch({ as: owner, at: `/accounts/${account.customerNo}` });
  await phone.tap('Guests');
  await phone.tap('Invite a guest');
  await phone.fill('Guest’s mobile or e-mail', '098111-22333');
  await phone.tap('Send invitation');
  await expect(phone.text('Expires 14 Jan')).toBeVisible();

  await guest.launch({ at: '/sign-in' });
  await guest.fill('Mobile number or e-mail', '+91 98111 22333');
  await guest.tap('Send code');
  await guest.enterCodeSentTo('9811122333');
  await guest.tap('Accept');
  await expect(guest.page.getByRole('listitem')).toContainText(/₹1,617\.00.*Guest/);
  await guest.tap(/12 Shreeji Park/);
  await expect(guest.button('Leave this account')).toBeVisible();
  await expect(guest.button(/^(Guests|Contacts)$/)).toHaveCount(0);
  await guest.tap('View bill');
  await expect(guest.text('₹1,500.00')).toBeVisible();

  await phone.restart(`/accounts/${account.customerNo}/guests`);
  await phone.tap(/^Remove 98111/);
  await agree(phone, 'Remove');
  await expect(phone.text('0 of 5 places taken')).toBeVisible();

  await guest.restart();
  await expect(guest.heading('No gas account yet')).toBeVisible();
  await expect.poll(() => storedOn(guest)).not.toMatch(new RegExp(`${account.customerNo}|Patel`));

  await phone.tap(/^Invite again/);
  await phone.tap('Send invitation');
  await expect(phone.text('1 of 5 places taken')).toBeVisible();
  await guest.restart();
  await guest.tap('Decline');
  await agree(guest, 'Decline');
  await expect(guest.toast()).toContainText('The invitation is declined.');
  await expect(guest.button('Accept')).toHaveCount(0);
});

test('check 12: three wrong codes keep the old e-mail, and a new code changes it', async ({
  phone,
  backend,
}) => {
  const { account, owner } = await givenHousehold(backend, { email: 'old@example.com' });
  await phone.launch({ as: owner, at: `/accounts/${account.customerNo}` });
  await phone.tap('Contacts');
  await phone.tap(/old@example\.com/);
  await expect(phone.role('checkbox', 'Also sign in with this')).not.toBeChecked();
  await phone.fill('New e-mail', 'new@example.com');
  await phone.tap('Send code');
  await expect(phone.text('We have sent a code to new@example.com.')).toBeVisible();

  const code = backend.outbox.lastCodeFor('new@example.com');
  for (const left of [/2 tries left/, /1 try left/, /no tries are left/]) {
    await phone.enterCode(code === '000000' ? '111111' : '000000');
    await expect(phone.text(left)).toBeVisible();
  }
  await phone.enterCode(code);
  await expect(phone.text(/no longer works/)).toBeVisible();

  await phone.letTimePass(MINUTE);
  await phone.restart(`/accounts/${account.customerNo}/contacts`);
  await phone.tap(/old@example\.com/);
  await phone.tap('Send code');
  await phone.enterCodeSentTo('new@example.com');
  await expect(phone.button(/new@example\.com/)).toBeVisible();
});

test('a sign-in that is taken, or mistyped, is put right on the form', async ({
  phone,
  backend,
}) => {
  const son = await givenUser(backend);
  await phone.launch({ as: await givenUser(backend), at: '/settings' });
  await phone.tap(/^Mobile number/);
  await phone.fill('New mobile number', son.contact);
  await phone.tap('Send code');
  await phone.enterCodeSentTo(son.contact);
  await expect(phone.text(/^Another user signs in with this/)).toBeVisible();
  await phone.letTimePass(MINUTE);

  await phone.fill('New mobile number', '9811100001');
  await phone.tap('Send code');
  await expect(phone.button('Verify')).toBeVisible();
  await phone.tap('Back');
  await phone.fill('New mobile number', '9811100002');
  await phone.tap('Send code');
  await expect(phone.text(/^A code was just sent/)).toBeVisible();

  await phone.letTimePass(MINUTE);
  await phone.tap('Send code');
  await phone.enterCodeSentTo('9811100002');
  await expect(phone.button(/98111\s00002/)).toBeVisible();
});

test('a guest leaves an account, and its owner unlinks it', async ({
  phone,
  otherPhone,
  backend,
}) => {
  const { account, owner } = await givenHousehold(backend);
  const at = `/accounts/${account.customerNo}`;
  await otherPhone.launch({ as: await givenInvitedGuest(backend, owner, account), at });
  await otherPhone.tap('Leave this account');
  await agree(otherPhone, 'Leave');
  await expect(otherPhone.heading('No gas account yet')).toBeVisible();

  await phone.launch({ as: owner, at });
  await phone.tap('Contacts');
  await phone.tap('Unlink this account');
  await agree(phone, 'Unlink');
  await expect(phone.heading('No gas account yet')).toBeVisible();
  await phone.letTimePass(1);
  await expect(phone.toast()).toContainText('The account is unlinked.');
});

test("after sign-out nothing of the user is left in the phone's storage", async ({
  phone,
  backend,
}) => {
  const { account, bill, owner } = await givenHousehold(backend);
  const { customerNo } = account;
  await phone.launch({ as: owner, at: `/accounts/${customerNo}/guests/invite` });
  await phone.fill('Guest’s mobile or e-mail', 'half-typed');
  await phone.restart(`/accounts/${customerNo}/bills/${bill.id}`);
  await phone.tap('Download PDF');
  await expect.poll(() => storedOn(phone)).toContain('.pdf');
  await phone.restart('/settings');

  const { id, token, contact } = owner;
  const traces = [
    id,
    token,
    contact,
    customerNo,
    bill.id,
    'Patel',
    'Shreeji',
    'half-typed',
    '.pdf',
  ];
  const tracesLeft = async () => {
    const stored = await storedOn(phone);
    return traces.filter((trace) => stored.includes(trace));
  };
  await expect.poll(tracesLeft).toEqual(traces);

  await phone.role('switch', 'Notifications').click();
  await phone.tap('Sign out');
  await agree(phone, 'Sign out');
  await expect.poll(tracesLeft).toEqual([]);
  await phone.restart('/settings');
  await expect(phone.text('You are not signed in')).toBeVisible();
  await expect(phone.role('switch', 'Notifications')).not.toBeChecked();
  await expect(phone.text(/^Neeljyot, version \d+\.\d+\.\d+$/)).toBeVisible();
});

test('deletion says what stays, signs out everywhere, and the number starts afresh', async ({
  phone,
  backend,
}) => {
  const { owner } = await givenHousehold(backend);
  const tablet = await givenUser(backend, owner.contact);
  await phone.launch({ as: owner, at: '/settings' });
  await phone.tap('Request data deletion');
  await expect(phone.heading('The gas company keeps')).toBeVisible();
  await phone.tap('Delete my data');
  await agree(phone, 'Delete');

  await expect(phone.heading('We have your request')).toBeVisible();
  expect((await tablet.get('/me')).status).toBe(401);
  await expect.poll(() => storedOn(phone)).not.toContain(owner.contact);

  await phone.tap('Done');
  await phone.tap('Sign in');
  await phone.fill('Mobile number or e-mail', owner.contact);
  await phone.tap('Send code');
  await phone.enterCodeSentTo(owner.contact);
  await expect(phone.button('Skip for now')).toBeVisible();
});
