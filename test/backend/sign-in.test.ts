import { MINUTE, SECOND } from '@neeljyot/domain/dates';
import { expect, test, vi } from 'vitest';

import { newMobile } from '../support/given';
import { simultaneously } from '../support/http';
import { useBackend } from './use-backend';

const backend = useBackend();

const ask = (mobileOrEmail) => backend.visitor.post('/auth/otp/request', { mobileOrEmail });
const verify = (target, code) => backend.visitor.post('/auth/otp/verify', { target, code });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function codeFor(target) {
  await ask(target);
  return backend.outbox.lastCodeFor(target);
}

test('every spelling of a mobile is one user', async () => {
  const answers = [];
  for (const typed of ['98250 12345', '098250-12345', '+91 98250 12345', '૯૮૨૫૦૧૨૩૪૫']) {
    await ask(typed);
    answers.push((await verify(typed, backend.outbox.lastCodeFor('9825012345'))).body);
  }
  expect(new Set(answers.map(({ user }) => user.id)).size).toBe(1);
  expect(answers.map(({ isNew }) => isNew)).toEqual([true, false, false, false]);
});

test('an e-mail signs up without a mobile, and its session ends on sign-out', async () => {
  await ask(' Meera@Example.com ');
  const { body } = await verify(
    'meera@example.com',
    backend.outbox.lastCodeFor('meera@example.com'),
  );
  const meera = backend.visitor.withHeaders({ authorization: `Bearer ${body.token}` });
  expect((await meera.get('/me')).body).toMatchObject({ email: 'meera@example.com', mobile: null });

  await meera.post('/auth/sign-out');
  expect((await meera.get('/me')).status).toBe(401);
});

test('three wrong codes use the code up', async () => {
  const mobile = newMobile();
  const code = await codeFor(mobile);
  for (const attemptsLeft of [2, 1, 0]) {
    expect(await verify(mobile, otherThan(code))).toMatchObject({
      status: 400,
      body: { attemptsLeft },
    });
  }
  expect(await verify(mobile, code)).toMatchObject({ status: 400, body: { attemptsLeft: 0 } });
});

test('twenty simultaneous guesses get three tries', async () => {
  const mobile = newMobile();
  const code = await codeFor(mobile);
  const answers = await simultaneously(20, () => verify(mobile, otherThan(code)));
  expect(answers.filter(({ body }) => body.code === 'wrong_code')).toHaveLength(3);
});

test('a code works once, for five minutes, and only for its own target', async () => {
  const [mobile, slow] = [newMobile(), newMobile()];
  const [code, slowCode] = [await codeFor(mobile), await codeFor(slow)];
  expect((await verify(newMobile(), code)).status).toBe(400);
  expect((await verify(mobile, code)).status).toBe(200);
  expect((await verify(mobile, code)).status).toBe(400);

  backend.clock.advance(5 * MINUTE);
  expect((await verify(slow, slowCode)).body.code).toBe('code_expired');
});

test('sends are 30 seconds apart and ten an hour, and each kills the code before', async () => {
  const mobile = newMobile();
  const first = await codeFor(mobile);
  expect((await ask(mobile)).body.code).toBe('code_just_sent');

  const statuses = [];
  for (let send = 2; send <= 11; send++) {
    backend.clock.advance(30 * SECOND);
    statuses.push((await ask(mobile)).status);
    if (send === 2) expect((await verify(mobile, first)).status).toBe(400);
  }
  expect(statuses).toEqual([...Array(9).fill(200), 429]);
  expect((await verify(mobile, backend.outbox.lastCodeFor(mobile))).status).toBe(200);
});

test('a code that was not delivered can be asked for again at once, and is not logged', async () => {
  const mobile = newMobile();
  vi.spyOn(backend.outbox, 'send').mockRejectedValueOnce(new Error(`No route to ${mobile}`));
  expect((await ask(mobile)).body.code).toBe('code_not_sent');
  expect(backend.logLines.join()).toContain('No route to [redacted]');
  expect(backend.logLines.join()).not.toContain(mobile);
  expect((await ask(mobile)).status).toBe(200);
});

test('messages and errors follow Accept-Language', async () => {
  const gujarati = backend.visitor.withHeaders({ 'accept-language': 'gu-IN,en;q=0.8' });
  const mobile = newMobile();
  await gujarati.post('/auth/otp/request', { mobileOrEmail: mobile });
  expect(backend.outbox.sentTo(mobile)[0].text).toContain('નીલજ્યોત');

  expect((await gujarati.post('/auth/otp/request', { mobileOrEmail: '123' })).body).toEqual({
    code: 'invalid_input',
    field: 'mobileOrEmail',
    message: '10 આંકડાનો મોબાઇલ નંબર અથવા ઈ-મેઇલ સરનામું લખો.',
  });
});

test('the API describes itself from the contracts', async () => {
  const { body } = await backend.visitor.get('/openapi.json');
  const { schema } = body.paths['/auth/otp/verify'].post.requestBody.content['application/json'];
  expect(schema.required).toEqual(['target', 'code']);
});
