import * as given from '../support/given';
import { setOutcome } from '../support/paying';
import { expect, test } from './fixtures';

const PAY = 'Pay ₹1,617.00';

async function findByQuickPay(phone, { customerNo }) {
  await phone.tap(/Quick Pay/);
  await phone.fill('Customer number', customerNo);
  await phone.tap('Find my bill');
}

async function providerSays(backend, state) {
  const [{ id }] = await backend.query('select id from payments');
  await setOutcome(backend, id, state);
}

test('check 3: a visitor pays by Quick Pay, and the bill becomes paid', async ({
  phone,
  backend,
}) => {
  const { account, owner } = await given.givenHousehold(backend);
  await phone.launch();
  await findByQuickPay(phone, account);
  await expect(phone.text('R**** P****')).toBeVisible();

  await phone.pay(PAY);
  await expect(phone.heading('Payment received')).toBeVisible();
  await expect(phone.text(/^R-2627-\d{7}$/)).toBeVisible();
  await expect(phone.page.getByText('Ramesh')).toHaveCount(0);
  expect((await owner.get('/accounts')).body[0]).toMatchObject({ outstanding: 0, unpaidBills: [] });
});

test('an owner sees where an advance will go, and then that it went there', async ({
  phone,
  backend,
}) => {
  await phone.launch({ as: (await given.givenHousehold(backend)).owner });
  await phone.tap(PAY);

  await phone.fill('Amount to pay', '16,170.01');
  await expect(phone.text('You can pay up to ₹16,170.00 at a time.')).toBeVisible();
  await phone.fill('Amount to pay', '૧૦૦૦');
  await expect(phone.text('Leaves ₹617.00')).toBeVisible();
  await phone.fill('Amount to pay', '2,000');
  await expect(phone.text('₹383.00')).toBeVisible();

  await phone.pay('Pay ₹2,000.00');
  await expect(phone.text('Nothing more is due on this account.')).toBeVisible();
  await phone.tap('Done');
  await expect(phone.text('₹383.00 in credit')).toBeVisible();
  await expect(phone.button(/Payment received/)).toBeHidden();
});

test('closing the page can be resumed, and a failure is reported and retried', async ({
  phone,
  backend,
}) => {
  const reports = [];
  phone.page.on(
    'console',
    (line) => line.text().startsWith('[crash report]') && reports.push(line.text()),
  );
  await phone.launch({ as: (await given.givenHousehold(backend)).owner });
  await phone.tap(PAY);
  await (await phone.openPaymentPage(PAY)).close();
  await expect(phone.heading('Payment not finished')).toBeVisible();

  await phone.pay('Resume', 'Fail the payment');
  await expect(phone.heading('Payment failed')).toBeVisible();
  await expect.poll(() => reports).toEqual(['[crash report] payment_failed declined']);

  await phone.tap('Retry');
  await phone.pay(PAY);
  await expect(phone.heading('Payment received')).toBeVisible();
});

test('a page that was left unused does not stay on Home once the payer has paid afresh', async ({
  phone,
  backend,
}) => {
  await phone.launch({ as: (await given.givenHousehold(backend)).owner });
  await phone.tap(PAY);
  await phone.fill('Amount to pay', '100');
  await (await phone.openPaymentPage('Pay ₹100.00')).close();
  await phone.tap('Not now');
  await expect(phone.button(/Payment not finished/)).toBeVisible();

  await phone.tap(PAY);
  await phone.pay(PAY);
  await expect(phone.heading('Payment received')).toBeVisible();
  await phone.tap('Done');
  await expect(phone.text('No dues')).toBeVisible();
  await expect(phone.button(/Payment not/)).toBeHidden();
});

test('a pending payment replaces Pay, and is asked about after 30 seconds', async ({
  phone,
  backend,
}) => {
  await phone.launch({ as: (await given.givenHousehold(backend)).owner });
  await phone.tap(PAY);
  await phone.pay(PAY, 'Leave it pending');
  await expect(phone.heading('Payment pending')).toBeVisible();
  await phone.tap('Done');
  await expect(phone.button('Payment pending')).toBeVisible();
  await expect(phone.button(PAY)).toBeHidden();

  await providerSays(backend, 'succeeded');
  await phone.letTimePass(30_000);
  await expect(phone.text('No dues')).toBeVisible();
});

test('a visitor whose app was killed mid-payment finds the receipt on reopening', async ({
  phone,
  backend,
}) => {
  await phone.launch();
  await findByQuickPay(phone, (await given.givenHousehold(backend)).account);
  const provider = await phone.openPaymentPage(PAY);
  await phone.page.goto(`${backend.url}/health`);
  await providerSays(backend, 'succeeded');
  await provider.close();

  await phone.restart();
  await phone.tap(/Payment received/);
  await expect(phone.text(/^R-2627-/)).toBeVisible();
});

test('a stale screen never becomes an advance', async ({ phone, backend }) => {
  const { account, owner } = await given.givenHousehold(backend);
  await phone.launch();
  await findByQuickPay(phone, account);
  await expect(phone.button(PAY)).toBeVisible();
  await given.givenCounterPayment(backend, account, { amount: 100_000 });

  await phone.tap(PAY);
  await expect(
    phone.text('Someone has paid in the meantime. Only ₹617.00 is due now.'),
  ).toBeVisible();
  await phone.pay('Pay ₹617.00');
  await expect(phone.heading('Payment received')).toBeVisible();
  expect((await owner.get('/accounts')).body[0].outstanding).toBe(0);
});

test('with the provider down, the payer is told so and can try again', async ({
  phone,
  backend,
}) => {
  await phone.launch({ as: (await given.givenHousehold(backend)).owner });
  await phone.tap(PAY);
  backend.gateway.health = 'down';
  await phone.tap(PAY);
  await expect(phone.text('The payment did not start. No money was taken.')).toBeVisible();

  backend.gateway.health = 'up';
  await phone.pay(PAY);
  await expect(phone.heading('Payment received')).toBeVisible();
  expect(await backend.query('select 1 from payments')).toHaveLength(1);
});

test('while the provider is silent, nobody is told that no money was taken', async ({
  phone,
  backend,
}) => {
  await phone.launch({ as: (await given.givenHousehold(backend)).owner });
  await phone.tap(PAY);
  const provider = await phone.openPaymentPage(PAY);
  backend.gateway.health = 'down';
  await providerSays(backend, 'succeeded');
  await provider.close();
  await expect(phone.heading('We cannot check just now')).toBeVisible();

  backend.gateway.health = 'up';
  await phone.letTimePass(5_000);
  await expect(phone.heading('Payment received')).toBeVisible();
});
