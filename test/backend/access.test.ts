import { subscribe, unsubscribe } from 'node:diagnostics_channel';

import { buildServer } from '@neeljyot/backend/server';
import { beforeAll, expect, test } from 'vitest';

import { application } from '../support/complaints';
import { givenUser } from '../support/given';
import { givenInvitedGuest } from '../support/guests';
import { givenUnpaidBill, givenUnpaidFee, pay, startPayment } from '../support/paying';
import { CALLERS, ROUTE_TABLE } from '../support/route-table';
import { addressFor, givenScene, setStage, takeWrites } from '../support/scene';
import { useBackend } from './use-backend';

const backend = useBackend();
beforeAll(() => setStage(backend));

async function mountedRoutes() {
  const routes = [];
  const watch = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => void routes.push(`${method} ${url}`));
  subscribe('fastify.initialization', watch);
  const app = await buildServer(backend.ctx);
  unsubscribe('fastify.initialization', watch);
  await app.ready();
  await app.close();
  // Fastify answers a HEAD with its GET's own handler.
  return new Set(routes.map((route) => route.replace(/^HEAD/, 'GET')));
}

test('the table has every route that the server mounts', async () => {
  const listed = ROUTE_TABLE.map(({ name }) => name.split(' (')[0]);

  expect(new Set(listed)).toEqual(await mountedRoutes());
});

async function castOf({ owner, account }) {
  const guest = await givenInvitedGuest(backend, owner, account);
  const revoked = await givenInvitedGuest(backend, owner, account);
  await owner.patch(`/guests/${revoked.inviteId}`, { status: 'revoked' });
  return { visitor: backend.visitor, stranger: await givenUser(backend), revoked, guest, owner };
}

/** What no answer to this caller may hold. Quick Pay shows anyone a customer number. */
function keptFrom(who: string, { account }, isPublic: boolean) {
  if (who === 'owner') return [];
  const contacts = [account.registeredMobile, account.email];
  if (who === 'guest') return contacts;
  return [...contacts, account.name, account.address, ...(isPublic ? [] : [account.customerNo])];
}

test.each(ROUTE_TABLE.map((row) => [row.name, row]))('%s', async (name, { statuses, prepare }) => {
  const scene = await givenScene(backend);
  const cast = await castOf(scene);

  for (const [index, who] of CALLERS.entries()) {
    const request = await prepare(scene, cast[who]);
    const { method, path } = addressFor(name, request);
    await takeWrites(backend);
    const { status, body } = await cast[who]
      .withHeaders(request.headers)
      .send(method, path, request.body);

    expect(status, `${who} got ${body.code}`).toBe(statuses[index]);
    const said = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
    for (const secret of keptFrom(who, scene, statuses[0] === 200))
      expect(said, who).not.toContain(secret);
    if (status === 200) continue;
    expect(Object.keys(body), who).toEqual(['code', 'message']);
    expect(await takeWrites(backend), who).toEqual([]);
  }
});

test('an id in capitals does not slip past a pending payment', async () => {
  const { owner, order } = await givenUnpaidFee(backend);
  await pay(backend, owner, order, 'processing');
  const serviceRequestId = order.serviceRequestId.toUpperCase();

  const { body } = await owner.post('/payments', { ...order, serviceRequestId });
  expect(body.code).toBe('payment_pending');
});

test('a visitor who guesses another’s key learns nothing of what it made', async () => {
  const careless = backend.visitor.withHeaders({ 'idempotency-key': '1' });
  await careless.post('/connections', application());

  const { body } = await careless.post('/connections', application());
  expect(body).toEqual({ code: 'already_sent', message: expect.any(String) });
});

test('a stranger who has started too many payments does not lock the bill', async () => {
  const { owner, order } = await givenUnpaidBill(backend);
  await startPayment(backend.visitor, order);
  await backend.query(`update quotas set points = 100 where key like 'new_payments%'`);
  const elsewhere = backend.visitor.withHeaders({ 'x-forwarded-for': '203.0.113.7' });

  expect((await backend.visitor.post('/payments', order)).status).toBe(429);
  for (const payer of [owner, elsewhere])
    expect((await payer.post('/payments', order)).status).toBe(200);
});
