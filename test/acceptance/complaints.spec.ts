import { SECOND } from '@neeljyot/domain/dates';

import { complaintsOf } from '../support/complaints';
import { givenGuest, givenHousehold, givenRates, newMobile } from '../support/given';
import { office, officeImport } from '../support/office';
import { pay } from '../support/paying';
import { addPhoto } from '../support/photos';
import { expect, test } from './fixtures';

const WHAT_HAPPENED = 'What happened?';

test('a complaint written offline waits to be sent, and then follows the office', async ({
  backend,
  phone,
  context,
}) => {
  const { account, owner } = await givenHousehold(backend);
  await phone.launch({ as: owner, at: `/accounts/${account.customerNo}` });
  await phone.tap('Complaints');
  await expect(phone.heading('No complaints')).toBeVisible();

  await context.setOffline(true);
  await phone.tap('New complaint');
  await phone.tap('Gas leak or smell');
  await phone.tap('Call for help');
  await expect(phone.dialog()).toContainText('112');
  await phone.tap('Close');
  await phone.tap('I am safe. Write a complaint');
  await phone.fill(WHAT_HAPPENED, '🔥'.repeat(1001));
  await expect(phone.text('1,001 of 1,000 characters')).toBeVisible();
  await expect(phone.text(/This is too long/)).toBeVisible();
  await phone.fill(WHAT_HAPPENED, 'The pipe by the gate hisses.');
  await expect(phone.text(/This is too long/)).toBeHidden();
  await addPhoto(phone);
  await expect(phone.role('img', 'Your photo')).toBeVisible();
  await expect(phone.button('Send complaint')).toBeDisabled();

  await context.setOffline(false);
  await phone.restart(`/complaints?customerNo=${account.customerNo}`);
  await phone.tap(/Gas leak or smell.*Draft/);
  await expect(phone.role('img', 'Your photo')).toBeVisible();
  expect(await complaintsOf(owner, account)).toEqual([]);
  await phone.tap('Send complaint');
  await expect(phone.text('Complaint received')).toBeVisible();
  await expect(phone.text('The pipe by the gate hisses.')).toBeVisible();
  await expect(phone.role('img', 'Your photo')).toBeVisible();

  await phone.tap('Back');
  await expect(phone.button(/Gas leak or smell/)).toHaveText(/Sent on/);
  const [{ reference }] = await complaintsOf(owner, account);
  await office(backend, 'status', reference, 'resolved', '--note', 'We replaced the joint.');
  await phone.letTimePass(5 * SECOND);
  await phone.page.getByText(`Your complaint ${reference} is resolved.`).click();
  await expect(phone.text('We replaced the joint.')).toBeVisible();
});

test('a complaint that was stored but timed out is not made twice', async ({
  backend,
  phone,
  page,
}) => {
  const { account, owner } = await givenHousehold(backend);
  await phone.launch({
    as: owner,
    at: `/complaints/new?customerNo=${account.customerNo}&category=billing`,
  });
  await phone.fill(WHAT_HAPPENED, 'The bill is too high.');
  await phone.loseNextAnswer('/complaints');
  await phone.tap('Send complaint');
  await expect(phone.text(/Your draft is kept/)).toBeVisible();
  const stored = await complaintsOf(owner, account);
  expect(stored).toHaveLength(1);

  await page.reload();
  await phone.tap('Send complaint');
  await expect(phone.text(stored[0].reference)).toBeVisible();
  expect(await complaintsOf(owner, account)).toEqual(stored);
});

test('a low reading and a failed payment each fill in their reference, in drafts of their own', async ({
  backend,
  phone,
  otherPhone,
}) => {
  await givenRates(backend, { gas: 50 });
  const { account, bill, owner } = await givenHousehold(backend);
  const { customerNo } = account;
  const { id } = await pay(backend, owner, { customerNo, billId: bill.id, amount: 1617 }, 'failed');
  const { reference } = (await owner.get(`/payments/${id}`)).body;

  await phone.launch({ as: owner, at: `/accounts/${customerNo}/reading` });
  await phone.page.getByRole('textbox').fill('1220');
  await phone.tap('Continue');
  await addPhoto(phone);
  await expect(phone.role('img', 'Your photo')).toBeVisible();
  await phone.tap('Back');
  await phone.page.getByRole('textbox').fill('1150');
  await phone.tap('Complain with a photo');
  await expect(phone.text(bill.billNo)).toBeVisible();
  await expect(phone.role('img', 'Your photo')).toBeVisible();
  await expect(phone.role('textbox', WHAT_HAPPENED)).toHaveValue(/^My meter shows 1150/);
  await phone.fill(WHAT_HAPPENED, 'It shows 1150 and');

  await phone.restart(`/payments/${id}`);
  await phone.tap('Get help');
  await phone.fill(WHAT_HAPPENED, 'The money has left my bank.');
  await phone.tap('Send complaint');
  await expect(phone.text('Complaint received')).toBeVisible();
  expect(await complaintsOf(owner, account)).toMatchObject([
    { category: 'payment', about: reference },
  ]);

  await phone.restart(`/complaints?customerNo=${customerNo}`);
  await phone.tap(/Meter or reading.*Draft/);
  await expect(phone.role('textbox', WHAT_HAPPENED)).toHaveValue('It shows 1150 and');
  await phone.tap('Delete draft');
  await phone.dialog().getByRole('button', { name: 'Delete draft' }).click();
  await expect(phone.button(/Payment or refund/)).toBeVisible();
  await expect(phone.button(/Draft/)).toBeHidden();

  await otherPhone.launch({ as: await givenGuest(backend, account), at: `/payments/${id}` });
  await expect(otherPhone.text(new RegExp(`Keep the reference ${reference}`))).toBeVisible();
  await expect(otherPhone.button('Get help')).toBeHidden();
});

test('a visitor who reports a station signs in, comes back to the form, and tracks it', async ({
  backend,
  phone,
}) => {
  await officeImport(backend, 'stations', [
    { id: 'SRT/1 & 2', name: 'Adajan CNG', lat: 21.19, lng: 72.79 },
    { id: 'VAD-1', name: 'Alkapuri CNG', lat: 22.31, lng: 73.17 },
  ]);
  await phone.launch({ at: '/cng' });
  await phone.page.getByRole('main').getByText('Adajan CNG').last().click();
  await phone.tap('Details');
  await phone.tap('Report a problem');
  const mobile = newMobile();
  await phone.page.getByRole('textbox').fill(mobile);
  await phone.tap('Send code');
  await phone.enterCodeSentTo(mobile);

  await phone.tap('Low pressure');
  await phone.fill(WHAT_HAPPENED, 'The tank filled only halfway.');
  await phone.tap(/Adajan CNG/);
  await phone.fill('Name or city', 'baroda');
  await expect(phone.button(/Adajan CNG/)).toBeHidden();
  await phone.tap(/Alkapuri CNG/);
  await phone.tap('Send complaint');
  await expect(phone.text('Complaint received')).toBeVisible();
  await expect(phone.text('The tank filled only halfway.')).toBeVisible();

  await phone.restart('/cng');
  await phone.tap('My CNG complaints');
  await expect(phone.button(/Low pressure.*Alkapuri CNG.*Open/)).toBeVisible();
});
