import { seedIfEmpty } from '../../dev/data/seed';
import * as given from '../support/given';
import { expect, test } from './fixtures';
import { cutOff, reconnect, savedKeys, untilAllIsSaved } from './offline';

const PAY = 'Pay ₹1,617.00';
const LAST_UPDATED = /^Last updated 7 Jan 2027, 12:0\d pm$/;

test('a cold start with no server shows what was never opened, and refreshes on return', async ({
  phone,
  backend,
}) => {
  await seedIfEmpty(backend.ctx);
  await phone.launch({ as: await given.givenUser(backend, '9825012345') });
  await untilAllIsSaved(phone);
  await cutOff(phone, backend);
  await phone.letTimePass(24 * 3600_000);

  const shown = {
    '/accounts/5001234567/history': /1,617\.00/,
    '/accounts/5001234567/consumption': '30 SCM',
    '/information/rates': '₹50.00',
    '/information/faqs': 'How do I read my meter?',
    '/information/safety': 'Every day in the kitchen',
    '/': 'Beware of fake disconnection messages',
  };
  for (const [address, text] of Object.entries(shown)) {
    await phone.restart(address);
    await expect(phone.text(text).first()).toBeVisible();
    await expect(phone.text(LAST_UPDATED)).toBeVisible();
  }
  await expect(phone.button(PAY)).toBeDisabled();

  await given.givenCounterPayment(backend, { customerNo: '5001234567' }, { amount: 100_000 });
  await reconnect(phone, backend);
  await phone.letTimePass(3000);
  await expect(phone.button('Pay ₹617.00')).toBeEnabled();
  await expect(phone.text('You are offline')).toBeHidden();
});

test('a later launch fetches again only what has changed', async ({ phone, backend, page }) => {
  const { account, bill, owner } = await given.givenHousehold(backend);
  const other = await given.givenAccount(backend);
  const otherBill = await given.givenBill(backend, other);
  await given.givenLink(backend, owner, other);
  await phone.launch({ as: owner });
  await untilAllIsSaved(phone);

  await given.givenCounterPayment(backend, account, { amount: 161_700 });
  await page.evaluate(() => localStorage.removeItem('cache-["public","saved-ahead","maps"]'));
  let asked = '';
  page.on('request', (request) => (asked += request.url()));
  await phone.restart();
  await untilAllIsSaved(phone);
  expect(asked).not.toMatch(new RegExp(`${other.customerNo}|${otherBill.id}|faqs`));

  await cutOff(phone, backend);
  await phone.restart(`/accounts/${account.customerNo}/bills/${bill.id}`);
  await expect(phone.text('Paid').first()).toBeVisible();
});

test('the cache is cut back to its limit, and a lost account takes its receipts along', async ({
  phone,
  backend,
  page,
}) => {
  const { account, bill, owner } = await given.givenHousehold(backend);
  const payment = await given.givenCounterPayment(backend, account, { amount: 100 });
  await cutOff(phone, backend);
  await phone.launch({ as: owner });
  await page.evaluate(() => {
    for (const day of [3, 1, 2])
      localStorage[`cache-["user","/bills/:id","old-${day}"]`] = JSON.stringify({
        state: { data: 'ક'.repeat(480_000), dataUpdatedAt: day },
      });
  });
  await reconnect(phone, backend);
  await phone.restart();
  await expect.poll(() => savedKeys(phone)).not.toContain('old-1');
  for (const kept of ['old-2', 'old-3', bill.id, payment.id])
    expect(await savedKeys(phone)).toContain(kept);

  await backend.query('delete from account_links');
  await phone.restart();
  await expect
    .poll(() =>
      page.evaluate((no) => JSON.stringify(localStorage).includes(no), account.customerNo),
    )
    .toBe(false);
});

test('a write that times out after the server stored it is not made twice', async ({
  phone,
  backend,
  page,
}) => {
  await phone.launch({ as: (await given.givenHousehold(backend)).owner });
  const keys = [];
  await page.route(`${backend.url}/payments`, async (route) => {
    const isRetry = keys.push(route.request().headers()['idempotency-key']) > 1;
    const response = await route.fetch();
    if (isRetry) await route.fulfill({ response });
  });
  await phone.tap(PAY);
  await phone.fill('Amount to pay', '1000');
  await phone.tap('Pay ₹1,000.00');
  await page.waitForEvent('requestfailed');
  await expect(phone.toast()).toContainText('You are offline');
  const stored = await backend.query('select id from payments');

  await phone.letTimePass(3000);
  await phone.pay('Pay ₹1,000.00');
  await expect(phone.heading('Payment received')).toBeVisible();
  expect(await backend.query('select id from payments')).toEqual(stored);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('damaged or full storage never stops the start', async ({ phone, backend, page }) => {
  await phone.launch({ as: (await given.givenHousehold(backend)).owner });
  await untilAllIsSaved(phone);

  await page.evaluate(() => {
    for (let size = 2 ** 22, row = 0; size >= 1;)
      try {
        localStorage.setItem(`${row++}`, 'x'.repeat(size));
      } catch {
        size /= 2;
      }
  });
  await phone.restart();
  await phone.tap(PAY);
  await phone.pay(PAY, 'Leave it pending');
  const [{ id }] = await backend.query('select id from payments');
  expect(await page.evaluate(() => localStorage['open-payments'])).toContain(id);

  const wrongShapes = JSON.stringify({
    version: 1,
    state: { deviceId: 'a', language: 7, ids: null, byName: { a: null }, data: [{}] },
  });
  const damage = (text) =>
    page.evaluate((text) => {
      for (const key of Object.keys(localStorage)) if (key !== 'session') localStorage[key] = text;
    }, text);
  await damage(wrongShapes);
  await phone.restart();
  await expect(phone.text('₹1,617.00').first()).toBeVisible();

  // With its preferences gone the app counts as newly installed, and keeps nothing of the user.
  await damage('{"sta');
  await phone.restart();
  await expect(phone.button('Sign in')).toBeVisible();
  expect(await savedKeys(phone)).not.toMatch(/"user"|"account-/);
});
