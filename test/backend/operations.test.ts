import { once } from 'node:events';
import { connect as openSocket, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { text } from 'node:stream/consumers';

import { connect } from '@neeljyot/backend/db/connect';
import { buildServer } from '@neeljyot/backend/server';
import { httpSettings } from '@neeljyot/backend/settings';
import { describe, expect, onTestFinished, test } from 'vitest';

import { givenHousehold } from '../support/given';
import { httpClient, simultaneously } from '../support/http';
import { givenUnpaidBill, sendNotice, startPayment } from '../support/paying';
import { useBackend } from './use-backend';

const backend = useBackend();

/** Another server on the same database, with settings as an operator would write them. */
async function serverWith(settings, changes = {}) {
  const app = await buildServer({ ...backend.ctx, ...changes }, httpSettings.parse(settings));
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => {
    app.server.closeAllConnections();
    return app.close();
  });
  const client = httpClient(url);
  const statusFor = async (headers, path = '/rates') =>
    (await client.withHeaders(headers).get(path)).status;
  return { ...client, url, statusFor };
}

const from = (address: string, more = {}) => ({ 'x-forwarded-for': address, ...more });

describe('the request rate', () => {
  test('a runaway phone is stopped, and its neighbours on the same address are not', async () => {
    const server = await serverWith({ RATE_LIMIT_PER_DEVICE: '3', RATE_LIMIT_PER_ADDRESS: '5' });
    const phone = (id) => from('203.0.113.7', { 'x-device-id': id, 'accept-language': 'hi' });

    const statuses = await simultaneously(20, () => server.statusFor(phone('runaway')));
    expect(statuses.filter((status) => status === 200)).toHaveLength(3);
    const { body, headers } = await server.withHeaders(phone('runaway')).get('/rates');
    expect(body).toMatchObject({
      code: 'too_many_tries',
      message: expect.stringContaining('मिनट'),
    });
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);

    expect(await server.statusFor(phone('second'))).toBe(200);
    expect(await server.statusFor(phone('third'))).toBe(200);
    expect(await server.statusFor(phone('fourth'))).toBe(429);
    expect(await server.statusFor(from('203.0.113.8'))).toBe(200);
  });

  test('a caller cannot choose the address that they are counted under', async () => {
    const behindProxy = await serverWith({ RATE_LIMIT_PER_ADDRESS: '1' });
    expect(await behindProxy.statusFor(from('198.51.100.1, 203.0.113.7'))).toBe(200);
    expect(await behindProxy.statusFor(from('198.51.100.2, 203.0.113.7'))).toBe(429);
    expect(await behindProxy.statusFor(from('2001:db8::1'))).toBe(200);
    expect(await behindProxy.statusFor(from('2001:db8::2'))).toBe(429);

    const direct = await serverWith({
      RATE_LIMIT_PER_ADDRESS: '1',
      TRUSTED_PROXIES: '192.0.2.0/24',
    });
    expect(await direct.statusFor(from('198.51.100.1'))).toBe(200);
    expect(await direct.statusFor(from('198.51.100.2'))).toBe(429);
  });

  test('the provider’s notices are never limited', async () => {
    const { owner, order } = await givenUnpaidBill(backend);
    const id = await startPayment(owner, order);
    const { url } = await serverWith({ RATE_LIMIT_PER_ADDRESS: '1' });

    expect(await simultaneously(3, () => sendNotice(backend, id, url))).toEqual([200, 200, 200]);
  });
});

describe('a database in trouble', () => {
  const BUSY = {
    status: 503,
    body: { code: 'unavailable', message: expect.stringContaining('ધસારો') },
  };

  async function serverOn(...connection) {
    const { db, pool } = connect(...connection);
    onTestFinished(() => pool.end());
    const server = await serverWith({}, { db });
    return { pool, caller: server.withHeaders({ 'accept-language': 'gu' }) };
  }

  /** The way to the database, which a test can cut and mend. */
  async function startRelay() {
    const url = new URL(backend.databaseUrl);
    const target = { host: url.hostname, port: Number(url.port || 5432) };
    const sockets = [];
    const relay = createServer((socket) => {
      sockets.push(socket);
      pipeline(socket, openSocket(target), socket, () => undefined);
    });
    await once(relay.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void relay.close());
    url.host = `127.0.0.1:${relay.address().port}`;
    const hangUp = (socket) => socket.destroy();
    return {
      url: url.href,
      cut() {
        sockets.forEach(hangUp);
        relay.on('connection', hangUp);
      },
      mend: () => relay.off('connection', hangUp),
    };
  }

  test('while it is down every answer is a 503, and the server recovers by itself', async () => {
    const { order } = await givenUnpaidBill(backend);
    const relay = await startRelay();
    const { caller } = await serverOn(relay.url);
    expect((await caller.get('/health')).status).toBe(200);

    relay.cut();
    expect(await caller.get('/rates')).toMatchObject(BUSY);
    expect(await caller.get('/health')).toMatchObject(BUSY);
    expect(await caller.post('/payments', order)).toMatchObject(BUSY);
    expect(await caller.post('/auth/otp/request', { mobileOrEmail: '9825012345' })).toMatchObject(
      BUSY,
    );

    relay.mend();
    expect((await caller.post('/payments', order)).status).toBe(200);
  });

  test('a long queue for connections turns newcomers away, and those in it are served', async () => {
    const { caller, pool } = await serverOn(backend.databaseUrl, 1);
    const onlyConnection = await pool.connect();
    const queued = simultaneously(50, () => caller.get('/rates'));
    await expect.poll(() => pool.waitingCount, { timeout: 30_000 }).toBe(50);

    expect(await caller.get('/rates')).toMatchObject(BUSY);
    onlyConnection.release();
    expect(new Set((await queued).map(({ status }) => status))).toEqual(new Set([200]));
  });

  test('a query that waits too long is a 503, and stores nothing', async () => {
    const { order } = await givenUnpaidBill(backend);
    const { caller } = await serverOn(backend.databaseUrl, 1, 200);
    const clerk = await backend.ctx.db.$client.connect();
    onTestFinished(() => clerk.release(true));
    await clerk.query('begin; select from accounts for no key update');

    expect(await caller.post('/payments', order)).toMatchObject(BUSY);
    await clerk.query('commit');
    expect(await backend.query('select from payments where bill_id = $1', [order.billId])).toEqual(
      [],
    );
  });
});

test('behind an https address, a request that came in the clear is refused', async () => {
  const server = await serverWith({}, { publicUrl: 'https://gas.example' });
  const over = (protocol) => from('203.0.113.7', { 'x-forwarded-proto': protocol });

  expect(await server.statusFor(over('https'))).toBe(200);
  expect(await server.statusFor(over('http'))).toBe(403);
  expect(await server.statusFor(from('203.0.113.7'))).toBe(403);
  expect(await server.statusFor(over('http'), '/health')).toBe(200);
});

test.each(['/health', '/me', '/nowhere'])('%s carries the security headers', async (path) => {
  const { headers } = await backend.visitor.get(path);

  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': expect.stringContaining("default-src 'none'"),
    'strict-transport-security': expect.stringContaining('max-age='),
    'x-content-type-options': 'nosniff',
  });
});

test('no web page may read an answer, unless its origin is listed', async () => {
  const allowed = async (server, origin) =>
    (await server.withHeaders({ origin }).get('/me')).headers.get('access-control-allow-origin');
  const open = await serverWith({ CORS_ORIGINS: 'https://a.example/, https://b.example' });

  expect(await allowed(await serverWith({}), 'https://a.example')).toBeNull();
  expect(await allowed(open, 'https://a.example')).toBe('https://a.example');
  expect(await allowed(open, 'https://c.example')).toBeNull();
});

test('the access log names the route, and nothing about the caller', async () => {
  const { account, owner } = await givenHousehold(backend);
  const server = await serverWith({ ACCESS_LOG: 'true' });
  const path = `/accounts/${account.customerNo}/bills?fy=2026`;
  await owner.get(path);
  await server.statusFor(from('203.0.113.7', { authorization: `Bearer ${owner.token}` }), path);

  await expect
    .poll(() => backend.logLines.map((line) => JSON.parse(line)))
    .toMatchObject([{ req: { method: 'GET', route: '/accounts/:customerNo/bills' }, status: 200 }]);
  for (const secret of [account.customerNo, owner.token, '203.0.113.7']) {
    expect(backend.logLines[0]).not.toContain(secret);
  }
});

test.each([
  ['a broken escape', '/bills/%E0%A4%A', 400],
  ['an overlong parameter', `/bills/${'1'.repeat(500)}`, 414],
])('%s in the address is refused in the caller’s language', async (_, path, status) => {
  expect(await backend.visitor.withHeaders({ 'accept-language': 'gu' }).get(path)).toMatchObject({
    status,
    body: { code: 'unreadable_request', message: expect.stringContaining('વિનંતી') },
  });
});

test.each([
  ['what is not HTTP', 'hello\r\n\r\n', 400],
  ['too many headers', `GET /health HTTP/1.1\r\nCookie: ${'a'.repeat(17_000)}\r\n\r\n`, 431],
])('%s still gets a code and a message', async (_, sent, status) => {
  const socket = openSocket(Number(new URL(backend.url).port), '127.0.0.1');
  socket.write(sent);
  const [head, body] = (await text(socket)).split('\r\n\r\n');

  expect(head).toContain(`HTTP/1.1 ${status}`);
  expect(JSON.parse(body)).toEqual({ code: 'unreadable_request', message: expect.any(String) });
});
