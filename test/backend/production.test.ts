import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { BUILT_SERVER, prepareProduction } from '../support/production';
import { givenAccount, givenBill } from '../support/given';
import { httpClient } from '../support/http';
import { shapedLines } from '../support/pdf';

const run = promisify(execFile);
const PATIENTLY = { timeout: 30_000 };

let site, first, second;
beforeAll(async () => {
  site = await prepareProduction();
  [first, second] = await Promise.all([site.startServer(), site.startServer()]);
});
afterAll(() => site.stop());

test('two servers that start together on an empty database migrate it once', async () => {
  const applied = await site.query('select hash from drizzle.__drizzle_migrations');

  expect(new Set(applied.map(({ hash }) => hash)).size).toBe(applied.length);
  for (const { url } of [first, second]) expect((await fetch(`${url}/rates`)).status).toBe(200);
});

test('the built server takes a payment and sends its receipt', async () => {
  const { url } = first;
  const { provider, smtp, kannel } = site;
  const { customerNo, registeredMobile } = await givenAccount(site);
  await givenBill(site, { customerNo }, { total: 65_800 });

  const visitor = httpClient(url, { 'x-device-id': 'phone' });
  const { billId, amountDue } = (await visitor.get(`/quickpay/${customerNo}`)).body;
  const started = await visitor.post('/payments', { customerNo, billId, amount: amountDue });
  const [payment] = provider.payments.values();
  expect(payment).toMatchObject({
    amount: 65_800,
    payment_link: { link: started.body.redirectUrl },
    return_url: `https://gas.example/payments/${started.body.id}/return/en`,
  });

  Object.assign(payment, { status: 'succeeded', amount_received: 65_800 });
  expect((await fetch(`${url}/payments/webhook`, provider.notice(payment))).status).toBe(200);
  expect((await visitor.get(`/quickpay/${customerNo}`)).body.amountDue).toBe(0);
  await expect
    .poll(() => kannel.received, PATIENTLY)
    .toMatchObject([{ to: `+91${registeredMobile}`, text: expect.stringContaining('₹658.00') }]);
  const receipt = await visitor.get(`/payments/${started.body.id}/receipt?lang=gu`);
  expect(shapedLines(receipt.body)).toContain('રસીદ');

  await visitor.post('/auth/otp/request', { mobileOrEmail: 'meera@example.com' });
  expect(smtp.received).toMatchObject([{ recipients: ['meera@example.com'] }]);
});

test('a server that is told to stop takes no new request, and finishes the one in flight', async () => {
  const { customerNo } = await givenAccount(site);
  const bill = await givenBill(site, { customerNo });
  const clerk = await site.ctx.db.$client.connect();
  onTestFinished(() => clerk.release(true));
  await clerk.query('begin; select from accounts for no key update');
  const order = { customerNo, billId: bill.id, amount: 1617 };
  const inFlight = httpClient(second.url).post('/payments', order);
  const waiters = () =>
    site.query(`
      select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock' and query like '%accounts%'`);
  await expect.poll(waiters, PATIENTLY).toHaveLength(1);

  const exitCode = second.stop('SIGTERM');
  await expect
    .poll(() => fetch(`${second.url}/health`).catch(() => 'refused'), PATIENTLY)
    .toBe('refused');
  await clerk.query('commit');

  expect((await inFlight).status).toBe(200);
  expect(await exitCode).toBe(0);
});

test('the built server refuses to start, naming each setting that is missing or unsafe', async () => {
  const env = {
    ...site.settings,
    TRUSTED_PROXIES: '0.0.0.0/0',
    CORS_ORIGINS: '*',
    PAYMENTS_API_KEY: '',
    PAYMENTS_URL: 'http://switch.example',
  };
  const refusal = await run(process.execPath, [BUILT_SERVER], { env }).catch((error) => error);

  expect(refusal.code).toBe(1);
  expect(refusal.stderr).toContain('PAYMENTS_API_KEY is not set');
  expect(refusal.stderr).toContain('PAYMENTS_URL: must use https');
  expect(refusal.stderr).toContain('TRUSTED_PROXIES: must list addresses');
  expect(refusal.stderr).toContain('CORS_ORIGINS: ');
});
