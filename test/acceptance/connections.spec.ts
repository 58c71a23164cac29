import { MINUTE } from '@neeljyot/domain/dates';

import { applyFor } from '../support/complaints';
import { givenUser } from '../support/given';
import { office } from '../support/office';
import { expect, test } from './fixtures';

const referencesIn = async (backend) =>
  (await backend.query('select reference from connection_requests')).map((row) => row.reference);

async function describePremises(phone) {
  await phone.role('combobox', 'Type of connection').selectOption('Commercial');
  await phone.fill('Address', '4 Station Road, Navsari');
  await phone.fill('Pincode', '૩૯૬ ૪૪૫');
  await phone.tap('Continue');
}

test('a visitor applies for a connection, and later follows it with one tap', async ({
  backend,
  phone,
}) => {
  await phone.launch();
  await phone.tap(/^New Connection/);
  await phone.tap('Apply for a connection');
  await phone.fill('Full name', 'Meena Desai');
  await phone.tap('Continue');
  await expect(phone.text('Enter a 10-digit mobile number.')).toBeVisible();
  await phone.restart('/connections/new');
  await phone.fill('Mobile number', '+91 98250 55501');
  await phone.tap('Continue');
  await describePremises(phone);
  await phone.tap('Send application');
  await expect(phone.text(/Please tick the box/)).toBeVisible();
  await phone.role('checkbox', /I agree/).click();
  await phone.tap('Send application');

  await expect(phone.heading('We have your application')).toBeVisible();
  const [refNo] = await referencesIn(backend);
  await expect(phone.button(`Copy Reference ${refNo}`)).toBeVisible();

  await office(backend, 'status', refNo, 'survey', '--date', '2027-01-12');
  await phone.letTimePass(2 * MINUTE);
  await phone.restart('/connections');
  await phone.tap(/Meena Desai.*Survey/);
  for (const fact of ['For Tuesday, 12 January', 'Commercial', '396445'])
    await expect(phone.text(fact)).toBeVisible();
});

test('another phone tracks by reference and mobile, and reads why it was rejected', async ({
  backend,
  phone,
  page,
}) => {
  const { refNo, mobile } = (await applyFor(backend.visitor)).body;
  await office(backend, 'status', refNo, 'rejected', '--note', 'No main in this street yet.');
  await phone.launch({ at: '/connections' });
  await phone.tap(/^Track an application/);
  await phone.fill('Reference', refNo.toLowerCase());
  await phone.fill('Mobile number', '9000000000');
  await phone.tap('Track');
  await expect(phone.text(/No application has this reference/)).toBeVisible();
  await phone.fill('Mobile number', mobile);
  await phone.tap('Track');
  await expect(phone.text('Reason: No main in this street yet.')).toBeVisible();
  expect(page.url()).not.toContain(mobile);

  await phone.tap('Remove from this phone');
  await phone.tap('Remove');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(mobile);
});

test('an application edited after a lost answer shows what was sent, until sign-out', async ({
  backend,
  phone,
  page,
}) => {
  await phone.launch({ as: await givenUser(backend) });
  await phone.tap('New Connection');
  await phone.tap('Apply for a connection');
  async function applyWith(mobile: string) {
    await phone.fill('Full name', 'Meena Desai');
    await phone.fill('Mobile number', mobile);
    await phone.tap('Continue');
    await describePremises(phone);
    await phone.role('checkbox', /I agree/).click();
    await phone.tap('Send application');
  }
  await phone.loseNextAnswer('/connections');
  await applyWith('9825055501');
  await expect(phone.toast()).toContainText('You are offline');
  await phone.restart('/connections/new');
  await applyWith('9825055502');

  await expect(phone.text(/by SMS to 98250.55501/)).toBeVisible();
  expect(await referencesIn(backend)).toHaveLength(1);

  await phone.restart('/settings');
  await phone.tap('Sign out');
  await phone.dialog().getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Meena');
});
