import { expect, test } from 'vitest';

import { application, applyFor, onNewPhone } from '../support/complaints';
import { givenUser, newMobile } from '../support/given';
import { simultaneously } from '../support/http';
import { office, officeImport } from '../support/office';
import { useBackend } from './use-backend';

const backend = useBackend();

const track = ({ refNo, mobile }, phone = onNewPhone(backend.visitor)) =>
  phone.post('/connections/track', { refNo, mobile });

async function textsTo(mobile: string) {
  await backend.runJobs();
  return backend.outbox.sentTo(mobile).map(({ text }) => text);
}

const refusedAmong = (answers) => answers.filter(({ status }) => status === 429).length;

test('a visitor applies as people type, and gets the reference by SMS in their language', async () => {
  const typed = {
    name: ' મીના દેસાઈ ',
    mobile: '+91 ૯૮૨૫૦ ૫૫૫૦૧',
    pincode: '૩૯૫ ૦૦૭',
    segment: 'yhs',
  };
  const { body: made } = await applyFor(
    backend.visitor.withHeaders({ 'accept-language': 'gu' }),
    typed,
  );

  expect(made).toMatchObject({
    name: 'મીના દેસાઈ',
    mobile: '9825055501',
    pincode: '395007',
    status: 'received',
    history: [{ status: 'received' }],
  });
  expect(await textsTo(made.mobile)).toEqual([expect.stringContaining(`સંદર્ભ નંબર ${made.refNo}`)]);
  expect(
    await backend.query('select consented_at from connection_requests where reference = $1', [
      made.refNo,
    ]),
  ).toEqual([{ consented_at: new Date(made.createdAt) }]);
  const refNo = made.refNo.toLowerCase().replace('-', ' ');
  expect((await track({ refNo, mobile: '098250-55501' })).body).toEqual(made);
});

test.each([
  { consent: false },
  { consent: undefined },
  { name: '  ' },
  { mobile: '12345' },
  { address: 'x'.repeat(301) },
  { pincode: '39500' },
  { pincode: '095007' },
  { segment: 'farm' },
])('%o is refused beside its field', async (fault) => {
  expect(await applyFor(backend.visitor, fault)).toMatchObject({
    status: 400,
    body: { field: Object.keys(fault)[0] },
  });
});

test('repeats make one application and one SMS, and an edited repeat says what was sent', async () => {
  const phone = onNewPhone(backend.visitor).withHeaders({ 'idempotency-key': 'one intent' });
  const sent = application();
  const answers = await simultaneously(8, () => phone.post('/connections', sent));
  const { refNo, mobile } = answers[0].body;

  expect(answers.map(({ body }) => body.refNo)).toEqual(Array(8).fill(refNo));
  expect(await textsTo(sent.mobile)).toHaveLength(1);
  expect(await phone.post('/connections', application())).toMatchObject({
    status: 409,
    body: { code: 'already_sent', refNo, mobile },
  });
});

test('a day allows five applications for a mobile and ten from a phone', async () => {
  const mobile = newMobile();
  expect(refusedAmong(await simultaneously(7, () => applyFor(backend.visitor, { mobile })))).toBe(
    2,
  );
  expect(await textsTo(mobile)).toHaveLength(5);

  const phone = onNewPhone(backend.visitor);
  expect(
    refusedAmong(await simultaneously(11, () => phone.post('/connections', application()))),
  ).toBe(1);
});

test('every mismatch gets one answer, and guesses run out', async () => {
  const { body: made } = await applyFor(backend.visitor);
  const { body: other } = await applyFor(backend.visitor);
  const wrongMobile = await track({ ...made, mobile: other.mobile });
  expect(wrongMobile.status).toBe(404);
  for (const refNo of ['NC-22222222', '%', "' or 1=1"])
    expect((await track({ ...made, refNo })).body).toEqual(wrongMobile.body);

  const phone = onNewPhone(backend.visitor);
  expect(
    refusedAmong(await simultaneously(60, () => track({ ...made, mobile: newMobile() }, phone))),
  ).toBe(0);
  expect((await track(made, phone)).status).toBe(429);
  expect((await track(made)).status).toBe(200);
});

test('the office takes an application to its end, with an SMS for each step and each new day', async () => {
  const { body: made } = await applyFor(backend.visitor);
  const { refNo: reference } = made;
  await office(backend, 'status', reference, 'survey', '--date', '2027-01-12');
  await office(backend, 'status', reference, 'survey', '--date', '2027-01-14');
  await office(backend, 'status', reference, 'survey', '--note', 'Please keep the tax bill ready.');
  expect((await office(backend, 'list', 'connections', '--status', 'survey')).stdout).toMatch(
    new RegExp(`${reference}.*2027-01-14.*${made.mobile}`),
  );
  await officeImport(
    backend,
    'statuses',
    ['approved', 'installed'].map((status) => ({ reference, status })),
  );

  expect((await track(made)).body.history.map(({ status }) => status).join()).toBe(
    'received,survey,survey,survey,approved,installed',
  );
  const texts = await textsTo(made.mobile);
  expect(texts).toHaveLength(5);
  for (const news of ['12 January', '14 January', 'approved', 'installed'])
    expect(texts.join()).toContain(news);
  expect((await office(backend, 'list', 'connections')).stdout).not.toContain(reference);
  expect((await office(backend, 'list', 'connections', '--all')).stdout).toContain(reference);
});

test('a rejection needs a reason, which tracking shows', async () => {
  const { body: made } = await applyFor(backend.visitor);
  expect((await office(backend, 'status', made.refNo, 'rejected')).exitCode).toBe(1);
  await office(backend, 'status', made.refNo, 'rejected', '--note', 'No main in this street yet.');
  expect((await track(made)).body.history.at(-1)).toMatchObject({
    status: 'rejected',
    note: 'No main in this street yet.',
  });
});

test('deletion erases the applications that name the user’s mobile, and no others', async () => {
  const user = await givenUser(backend);
  const { body: own } = await applyFor(backend.visitor, { mobile: user.contact });
  const { body: mothers } = await applyFor(user);
  await office(backend, 'status', own.refNo, 'survey', '--note', 'Ask for Meena.');
  await user.post('/me/deletion');

  expect([(await track(own)).status, (await track(mothers)).status]).toEqual([404, 200]);
  expect(await backend.query(`select from timeline_entries where note = 'Ask for Meena.'`)).toEqual(
    [],
  );
});
