import { readFile } from 'node:fs/promises';

import * as given from '../support/given';
import { voidBill } from '../support/billing';
import { expect, test } from './fixtures';

const PAY = 'Pay ₹1,617.00';

const savedFiles = (phone) =>
  phone.page.evaluate(async () => (await (await caches.open('files')).keys()).length);

/** In a browser, sharing a file downloads it. */
async function share(phone, button: string) {
  const started = phone.page.waitForEvent('download');
  await phone.tap(button);
  const download = await started;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

test('check 11: on 10 May 2025, History offers only FY 2025–26 and FY 2024–25', async ({
  phone,
  backend,
}) => {
  backend.clock.set('2025-05-10T06:30Z');
  const account = await given.givenAccount(backend);
  for (const [periodFrom, periodTo, issuedOn] of [
    ['2024-01-01', '2024-02-29', '2024-03-31'],
    ['2025-01-01', '2025-02-28', '2025-03-31'],
    ['2025-03-01', '2025-03-31', '2025-04-01'],
  ])
    await given.givenBill(backend, account, { periodFrom, periodTo, issuedOn, dueDate: issuedOn });
  const paidAt = new Date('2025-03-31T19:00Z');
  await given.givenCounterPayment(backend, account, { amount: 50_000, paidAt });
  const guest = await given.givenGuest(backend, account);
  await phone.launch({ as: guest, at: `/accounts/${account.customerNo}` });

  await phone.tap('History');
  await expect(phone.page.getByRole('radio')).toHaveText([/FY 2025–26/, /FY 2024–25/]);
  await expect(phone.button(/₹1,617/)).toHaveText([/March 2025/]);
  await phone.tab('Payments').click();
  await expect(phone.button(/₹500/)).toHaveText([/1 Apr 2025/]);

  await phone.role('radio', 'FY 2024–25').click();
  await expect(phone.heading('No payments in this year')).toBeVisible();
  await phone.tab('Bills').click();
  await expect(phone.button(/₹1,617/)).toHaveText([/Jan – Feb 2025/]);

  const { text } = await share(phone, 'Statement as CSV');
  expect(text).toContain('2025-03-31,Closing balance,,,,3234.00');
  await phone.tap('Statement as PDF');
  await expect(phone.role('img', /Financial year 2024–25/)).toBeVisible();

  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('View bills');
  await phone.tap(/Jan – Feb 2024/);
  await expect(phone.button('Pay ₹1,117.00')).toBeVisible();
});

test('a bill is paid, its receipt and PDF open, and the PDF opens again offline', async ({
  phone,
  backend,
}) => {
  await given.givenRates(backend, { gas: 50 });
  const { account, owner } = await given.givenHousehold(backend);
  const dashboard = `/accounts/${account.customerNo}`;
  await phone.launch({ as: owner, at: dashboard });
  await phone.tap('View bill');
  await expect(phone.text('30 SCM × ₹50.00')).toBeVisible();
  await phone.tap('Download PDF');
  await expect(phone.role('img', /Please pay by 18 Jan 2027/)).toBeVisible();
  await phone.tap('Back');

  await phone.tap(PAY);
  await phone.pay(PAY);
  await phone.tap('View receipt as PDF');
  await expect(phone.role('img', /Ramesh K Patel.*R-2627-.*₹1,617.00/)).toBeVisible();
  await phone.tap('Back');
  await phone.tap(/Bill for Nov – Dec 2026/);
  await expect(phone.button(/7 Jan 2027.*₹1,617.00/)).toBeVisible();
  await phone.tap('Download PDF');
  await expect(phone.role('img', /nothing to pay on this bill/)).toBeVisible();

  await phone.page.route(`${backend.url}/**`, (route) => route.abort());
  await phone.page.evaluate(() => {
    localStorage.preferences = localStorage.preferences.replace('"en"', '"hi"');
  });
  await phone.restart(dashboard);
  await phone.tap('बिल देखें');
  await expect(phone.text('स्थायी शुल्क')).toBeVisible();
  await phone.tap('PDF डाउनलोड');
  await expect(phone.role('img', /nothing to pay on this bill/)).toBeVisible();
  expect((await share(phone, 'शेयर करें')).name).toMatch(/^neeljyot-bill-.*-en\.pdf$/);
});

test('an answer that is not a PDF is never saved as one', async ({ phone, backend }) => {
  const { account, bill, owner } = await given.givenHousehold(backend);
  const answers = [
    { status: 500, json: { code: 'internal', message: 'It broke.' } },
    { status: 200, contentType: 'text/html', body: 'Sign in to the hotel’s Wi-Fi' },
  ];
  await phone.page.route(`${backend.url}/bills/*/pdf*`, (route) =>
    answers.length > 0 ? route.fulfill(answers.shift()) : route.continue(),
  );
  await phone.launch({ as: owner, at: `/accounts/${account.customerNo}/bills/${bill.id}/pdf` });

  for (const words of ['It broke.', 'This needs the internet']) {
    await expect(phone.text(words)).toBeVisible();
    expect(await savedFiles(phone)).toBe(0);
    await phone.tap('Retry');
  }
  await expect(phone.role('img', /Gas bill/)).toBeVisible();
  expect(await savedFiles(phone)).toBe(1);
});

test('a replaced bill leads to the new one, and a listed bill opens offline', async ({
  phone,
  backend,
}) => {
  const { account, bill, owner } = await given.givenHousehold(backend);
  await voidBill(backend, bill, await given.givenBill(backend, account, { total: 170_000 }));
  const autumn = { periodFrom: '2026-09-01', periodTo: '2026-10-31', issuedOn: '2026-11-03' };
  await given.givenBill(backend, account, autumn);
  await phone.launch({ as: owner, at: `/accounts/${account.customerNo}/bills/${bill.id}` });
  await expect(phone.text('Cancelled')).toBeVisible();
  await expect(phone.button(/^Pay/)).toBeHidden();
  await phone.tap('Open the new bill');
  await expect(phone.button('Pay ₹1,700.00')).toBeVisible();
  await expect(phone.text('Earlier dues: ₹1,617.00')).toBeVisible();

  await phone.restart(`/accounts/${account.customerNo}/history`);
  await expect(phone.text('2 bills')).toBeVisible();
  await phone.page.route(`${backend.url}/**`, (route) => route.abort());
  await phone.tap(/Sep – Oct 2026/);
  await expect(phone.text('VAT 5%')).toBeVisible();
});

test('a visitor shares and views a masked receipt', async ({ phone, backend }) => {
  const { account } = await given.givenHousehold(backend);
  const payment = await given.givenCounterPayment(backend, account, {
    amount: 161_700,
    channel: 'quickpay',
  });
  await phone.launch({ at: `/payments/${payment.id}` });
  expect((await share(phone, 'Share receipt')).text).toMatch(/^%PDF-/);
  await phone.tap('View receipt as PDF');
  await expect(phone.role('img', /R\*{4} P\*{4}/)).toBeVisible();
});
