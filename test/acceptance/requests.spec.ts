import { fastify } from 'fastify';

import { devDesk } from '../../dev/server/desk';
import * as given from '../support/given';
import { office } from '../support/office';
import { pay } from '../support/paying';
import { givenFees, givenRequest, givenSubmittedRequest, requestsOf } from '../support/requests';
import { expect, test } from './fixtures';

const PAY_FEE = 'Pay ₹1,770.00 and submit';
const A_FEW_SECONDS = 5000;

test.beforeEach(({ backend }) => givenFees(backend));

const formOf = ({ customerNo }) => `/accounts/${customerNo}/requests/new`;
const screenOf = ({ account, id }) => `/accounts/${account.customerNo}/requests/${id}`;
const step = (phone, words) => phone.role('listitem', words);

test('check 6: a geyser point whose payment fails stays awaiting payment, with Retry', async ({
  phone,
  backend,
}) => {
  const { account, owner } = await given.givenHousehold(backend);
  await phone.launch({ as: owner, at: `/accounts/${account.customerNo}` });
  for (const button of ['Requests', 'New request', 'Choose: Geyser point', 'Continue'])
    await phone.tap(button);
  await phone.pay(PAY_FEE, 'Fail the payment');
  await expect(phone.heading('Payment failed')).toBeVisible();
  await phone.tap('Not now');

  await expect(phone.text('Awaiting payment')).toBeVisible();
  await expect(phone.button('Retry')).toBeEnabled();
  expect(await requestsOf(owner, account)).toMatchObject([{ status: 'awaiting_payment' }]);

  await phone.tap('Back');
  await expect(phone.heading('Service requests')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.button('Requests')).toBeVisible();
  await expect(phone.button(/Geyser point.*Awaiting payment/)).toBeVisible();
});

test('a retried request is scheduled and completed while its screen is open', async ({
  phone,
  backend,
}) => {
  const request = await givenRequest(backend);
  await pay(backend, request.owner, request.order, 'failed');
  await phone.launch({ as: request.owner, at: screenOf(request) });
  await phone.pay('Retry');
  await expect(phone.heading('Payment received')).toBeVisible();
  await phone.tap('Done');
  await expect(step(phone, /^Now: Submitted/)).toBeVisible();
  await expect(step(phone, /^Still to come: Scheduled/)).toBeVisible();

  const visit = ['--date', '2027-01-14', '--note', 'From 10 am to 1 pm.'];
  await office(backend, 'status', request.reference, 'scheduled', ...visit);
  await phone.letTimePass(A_FEW_SECONDS);
  await expect(step(phone, /^Now: Scheduled.*14 January.*From 10 am to 1 pm/)).toBeVisible();
  await expect(phone.button('Cancel request')).toBeHidden();

  await office(backend, 'status', request.reference, 'completed');
  await phone.letTimePass(A_FEW_SECONDS);
  await expect(step(phone, /^Done: Completed/)).toBeVisible();
  await phone.tap('View receipt');
  await expect(phone.text(/^R-2627-\d{7}$/)).toBeVisible();
});

test.describe('on a phone in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('a request is moved to another day, then cancelled and refunded', async ({
    phone,
    backend,
  }) => {
    const request = await givenSubmittedRequest(backend);
    await phone.launch({ as: request.owner, at: screenOf(request) });
    await phone.tap('Change date');
    await expect(phone.role('radio', 'Thursday, 7 January')).toBeDisabled();
    await phone.tap('February 2027');
    await phone.role('radio', 'Monday, 1 February').click();
    await phone.tap('Save this date');
    await expect(step(phone, /date changed.*Monday, 1 February/)).toBeVisible();
    expect((await request.current()).preferredDate).toBe('2027-02-01');

    await phone.tap('Cancel request');
    await expect(phone.dialog()).toContainText('₹1,770.00 will go back');
    await phone.tap('Yes, cancel it');
    await expect(phone.text('Refund on its way')).toBeVisible();
    await backend.runJobs();
    await phone.letTimePass(A_FEW_SECONDS);
    await expect(step(phone, /^Done: Refund sent/)).toBeVisible();
  });
});

test('a disconnection leads to paying the dues, and back to be finished', async ({
  phone,
  backend,
}) => {
  const { account, owner } = await given.givenHousehold(backend);
  await phone.launch({ as: owner, at: formOf(account) });
  await phone.tap('Choose: Temporary disconnection');
  await expect(phone.heading('Please pay your dues first')).toBeVisible();
  await phone.tap('Pay ₹1,617.00');
  await expect(phone.heading('Pay bill')).toBeVisible();
  await phone.pay('Pay ₹1,617.00');
  await phone.tap('Done');

  await phone.tap('Continue');
  await phone.pay('Pay ₹295.00 and submit');
  await phone.tap('Done');
  await expect(step(phone, /^Now: Submitted/)).toBeVisible();
});

test('a draft outlives a restart, a new fee is shown first, and a pending one blocks another', async ({
  phone,
  backend,
}) => {
  const { account, owner } = await given.givenHousehold(backend);
  await phone.launch({ as: owner, at: formOf(account) });
  await phone.tap('Choose: Geyser point');
  await phone.role('radio', 'Friday, 15 January').click();
  await phone.fill(/Note for the fitter/, 'મંદિરની સામે');
  const quoted = phone.page.waitForResponse(/service-requests\/fees/);
  await phone.restart(formOf(account));
  await quoted;
  await phone.tap('Continue');

  await given.givenRates(backend, { geyser_point: 2000 }, { effectiveFrom: '2027-01-07' });
  await phone.tap(PAY_FEE);
  await expect(phone.text(/It was ₹1,770.00 and is now ₹2,360.00/)).toBeVisible();
  await phone.pay('Pay ₹2,360.00 and submit', 'pending');
  await phone.tap('Done');

  await expect(phone.button('View payment')).toBeVisible();
  await expect(phone.button(/Retry|and submit|Cancel request/)).toHaveCount(0);
  expect(await requestsOf(owner, account)).toMatchObject([
    { preferredDate: '2027-01-15', note: 'મંદિરની સામે', fee: 2360 },
  ]);
});

test('a move on the dev desk reaches the Dashboard by itself', async ({
  phone,
  backend,
  context,
}) => {
  const { account, owner } = await givenSubmittedRequest(backend);
  await phone.launch({ as: owner, at: `/accounts/${account.customerNo}` });
  await expect(phone.button(/Geyser point.*Submitted/)).toBeVisible();

  const desk = fastify({ forceCloseConnections: true });
  await desk.register(devDesk(backend.ctx, backend.outbox));
  try {
    const deskPage = await context.newPage();
    await deskPage.goto(await desk.listen({ host: '127.0.0.1', port: 0 }));
    await deskPage.getByRole('button', { name: 'scheduled' }).click();
    await expect(phone.button(/Visit planned for 12 Jan.*Scheduled/)).toBeVisible();
  } finally {
    await desk.close();
  }
});

test('a guest sees nothing of the owner’s requests', async ({ phone, backend }) => {
  const request = await givenRequest(backend);
  const guest = await given.givenGuest(backend, request.account);
  await phone.launch({ as: guest, at: `/accounts/${request.account.customerNo}` });
  await expect(phone.text('No dues')).toBeVisible();
  await expect(phone.button(/Requests|Geyser/)).toHaveCount(0);
  await phone.restart(screenOf(request));
  await expect(phone.heading('There is nothing here')).toBeVisible();
});
