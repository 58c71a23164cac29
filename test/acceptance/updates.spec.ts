import { givenAccount, givenBill, givenLink } from '../support/given';
import { office, officeImport } from '../support/office';
import { billRow } from '../support/office-rows';
import { givenFees, givenSubmittedRequest } from '../support/requests';
import { expect, test } from './fixtures';

const A_FEW_SECONDS = 5000;

async function openHomeWithRequest(phone, backend) {
  await givenFees(backend);
  const request = await givenSubmittedRequest(backend);
  await phone.launch({ as: request.owner });
  await expect(phone.button('Updates, 1 unread')).toBeVisible();
  await phone.letTimePass(1);
  return request;
}

test('news comes as a toast that opens its subject, and stays in the list', async ({
  phone,
  backend,
}) => {
  const { account, reference } = await openHomeWithRequest(phone, backend);
  await office(backend, 'status', reference, 'scheduled');
  await phone.letTimePass(A_FEW_SECONDS);
  await phone.tap('Geyser point: the visit is on Tuesday, 12 January.');
  await expect(phone.text(`Request ${reference}`)).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Updates, 1 unread');

  await officeImport(backend, 'bills', [billRow(account)]);
  await phone.letTimePass(A_FEW_SECONDS);
  await expect(phone.text('Your new bill of ₹1,617.00 is ready.')).toBeVisible();
  await expect(phone.text('New')).toHaveCount(2);
  await phone.tap('Mark all as read');
  await expect(phone.text('New')).toHaveCount(0);
});

test('someone with several accounts hears which one had its bill cancelled', async ({
  phone,
  backend,
}) => {
  const { owner } = await openHomeWithRequest(phone, backend);
  const shop = await givenAccount(backend, { address: '4 Station Road, Navsari' });
  const { billNo } = await givenBill(backend, shop);
  await givenLink(backend, owner, shop);
  await phone.restart();
  await expect(phone.button('Pay ₹1,617.00')).toBeVisible();
  await phone.letTimePass(1);

  await office(backend, 'void', billNo);
  await phone.letTimePass(A_FEW_SECONDS);
  await phone.tap(/Your bill of ₹1,617.00 was cancelled.*4 Station Road/);
  await phone.tap('See what is due now');
  await expect(phone.heading('4 Station Road')).toBeVisible();
  await expect(phone.text('No dues')).toBeVisible();
});

test('with notifications off nothing is asked or delivered, until they are on again', async ({
  phone,
  backend,
}) => {
  const { owner } = await openHomeWithRequest(phone, backend);
  const [update] = (await owner.get('/updates')).body;
  async function scheduleLocally() {
    const completed = { ...update, status: 'completed' };
    await phone.page.evaluate((news) => globalThis.scheduleUpdate(news, 1000), completed);
    await phone.letTimePass(A_FEW_SECONDS);
  }
  await phone.tab('Settings').click();
  const notifications = phone.page.getByRole('switch');
  await notifications.click();
  await expect(notifications).not.toBeChecked();
  await phone.letTimePass(1);

  const asked = [];
  phone.page.on('request', (request) => request.url().includes('/updates') && asked.push(request));
  await scheduleLocally();
  await expect(phone.toast()).toBeHidden();
  expect(asked).toEqual([]);

  await notifications.click();
  await expect.poll(() => asked.length).toBeGreaterThan(0);
  await scheduleLocally();
  await expect(phone.toast()).toContainText('Geyser point: the work is done.');
});
