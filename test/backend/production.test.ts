import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { systemClock } from '@neeljyot/backend/context';
import { connect } from '@neeljyot/backend/db/connect';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { dropDatabase, ensureDatabase } from '../../dev/server/database';
import { startKannel, startSmtp } from '../support/carriers';
import { givenAccount, givenBill } from '../support/given';
import { httpClient } from '../support/http';
import { startHyperswitch } from '../support/hyperswitch';
import { shapedLines } from '../support/pdf';

const run = promisify(execFile);
const root = join(import.meta.dirname, '../..');
const builtServer = join(root, 'backend/dist/main.js');
const databaseName = `neeljyot_test_${randomBytes(6).toString('hex')}`;

let provider, smtp, kannel, settings;
beforeAll(async () => {
  [provider, smtp, kannel] = await Promise.all([startHyperswitch(), startSmtp(), startKannel()]);
  await run('npm', ['run', 'build'], { cwd: root });
  settings = {
    ...process.env,
    DATABASE_URL: await ensureDatabase(databaseName),
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
    PUBLIC_URL: 'https://gas.example/',
    APP_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: smtp.url,
    MAIL_FROM: 'bills@gas.example',
    SMS_URL: kannel.url,
    PAYMENTS_URL: provider.url,
    PAYMENTS_API_KEY: provider.apiKey,
    PAYMENTS_WEBHOOK_SECRET: provider.webhookSecret,
  };
});
afterAll(() =>
  Promise.all([provider.stop(), smtp.stop(), kannel.stop(), dropDatabase(databaseName)]),
);

async function startBuiltServer() {
  const stdio = ['ignore', 'pipe', 'inherit'];
  const server = spawn(process.execPath, [builtServer], { env: settings, stdio });
  onTestFinished(() => void server.kill('SIGKILL'));
  for await (const line of createInterface(server.stdout)) {
    const url = /http:\/\/127\.0\.0\.1:\d+/.exec(line)?.[0];
    if (url) return { server, url };
  }
  throw new Error('The built server ended before it listened');
}

test('the built server migrates, takes a payment, sends its receipt and stops cleanly', async () => {
  const { server, url } = await startBuiltServer();
  const { db, pool } = connect(settings.DATABASE_URL);
  onTestFinished(() => pool.end());
  const office = { ctx: { db, clock: systemClock } };
  const { customerNo, registeredMobile } = await givenAccount(office);
  await givenBill(office, { customerNo }, { total: 65_800 });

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
    .poll(() => kannel.received, { timeout: 30_000 })
    .toMatchObject([{ to: `+91${registeredMobile}`, text: expect.stringContaining('₹658.00') }]);
  const receipt = await visitor.get(`/payments/${started.body.id}/receipt?lang=gu`);
  expect(shapedLines(receipt.body)).toContain('રસીદ');

  await visitor.post('/auth/otp/request', { mobileOrEmail: 'meera@example.com' });
  expect(smtp.received).toMatchObject([{ recipients: ['meera@example.com'] }]);

  server.kill('SIGTERM');
  expect(await once(server, 'exit')).toEqual([0, null]);
});

test('the built server refuses to start, naming each setting that is missing or unsafe', async () => {
  const env = { ...settings, PAYMENTS_API_KEY: '', PAYMENTS_URL: 'http://switch.example' };
  const refusal = await run(process.execPath, [builtServer], { env }).catch((error) => error);

  expect(refusal.code).toBe(1);
  expect(refusal.stderr).toContain('PAYMENTS_API_KEY is not set');
  expect(refusal.stderr).toContain('PAYMENTS_URL: must use https');
});
