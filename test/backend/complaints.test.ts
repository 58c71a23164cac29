import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { MINUTE } from '@neeljyot/domain/dates';
import Papa from 'papaparse';
import { beforeAll, expect, onTestFinished, test } from 'vitest';

import { complain, complaintsOf } from '../support/complaints';
import {
  givenAccount,
  givenGuest,
  givenLink,
  givenOwner,
  givenUser,
  newMobile,
} from '../support/given';
import { simultaneously } from '../support/http';
import { office, officeImport } from '../support/office';
import { givenPhoto } from '../support/photos';
import { useBackend } from './use-backend';

const backend = useBackend();
const STATION = { id: 'SRT-1', name: 'Adajan CNG', lat: 21.19, lng: 72.79 };
beforeAll(() => officeImport(backend, 'stations', [STATION]));

async function givenHome() {
  const account = await givenAccount(backend);
  return { account, customerNo: account.customerNo, owner: await givenOwner(backend, account) };
}

test('an owner’s complaint has a reference, a photo and a history that follows the office', async () => {
  const { account, customerNo, owner } = await givenHome();
  const guest = await givenGuest(backend, account);
  const sent = {
    kind: 'png',
    customerNo,
    category: 'payment',
    about: 'P-7QK2M9XD41',
    text: 'પૈસા કપાયા.\n<b>₹658</b>',
  };
  const { body: made } = await complain(owner, { ...sent, photoId: await givenPhoto(owner) });

  expect(made).toMatchObject({
    ...sent,
    status: 'open',
    reference: expect.stringMatching(/^CM-\w{8}$/),
  });
  expect((await owner.get(made.photoUri)).headers.get('content-type')).toBe('image/jpeg');
  expect(await complaintsOf(owner, account)).toEqual([made]);

  await office(backend, 'status', made.reference, 'resolved', '--note', 'It is credited.');
  expect(await complaintsOf(owner, account)).toMatchObject([
    {
      status: 'resolved',
      history: [{ status: 'open' }, { status: 'resolved', note: 'It is credited.' }],
    },
  ]);
  expect((await owner.get('/updates')).body).toMatchObject([
    { kind: 'complaint', subjectId: made.id, customerNo, status: 'resolved' },
  ]);
  expect((await guest.get('/updates')).body).toEqual([]);
});

test('only the owner makes or reads an account’s complaints', async () => {
  const { account, customerNo, owner } = await givenHome();
  const others = [
    [backend.visitor, 401],
    [await givenGuest(backend, account), 403],
    [await givenUser(backend), 404],
  ];
  for (const [caller, status] of others) {
    expect((await complain(caller, { customerNo })).status).toBe(status);
    expect((await caller.get(`/complaints?customerNo=${customerNo}`)).status).toBe(status);
  }
  expect((await complain(owner, { customerNo: '1000000000' })).body.code).toBe('not_found');
  expect(await complaintsOf(owner, account)).toEqual([]);
});

test('a driver without an account has a list of their own, newest first', async () => {
  const driver = await givenUser(backend);
  const { owner, customerNo } = await givenHome();
  await complain(owner, { customerNo });
  await complain(driver);
  backend.clock.advance(MINUTE);
  const { body: made } = await complain(driver, { category: 'pressure', stationId: STATION.id });
  await office(backend, 'status', made.reference, 'in_progress');

  expect(await complaintsOf(driver)).toMatchObject([
    { kind: 'cng', customerNo: null, stationName: 'Adajan CNG', status: 'in_progress' },
    { kind: 'cng', stationId: null, photoUri: null },
  ]);
  expect((await driver.get('/updates')).body).toMatchObject([{ reference: made.reference }]);
  expect(await complaintsOf(owner)).toEqual([]);
});

test('the text may hold 1,000 code points, and bad input names its field', async () => {
  const { account, customerNo, owner } = await givenHome();
  const faults = [
    ['text', { text: '🔥'.repeat(1001) }],
    ['text', { text: ' \n ' }],
    ['text', { text: 'a\0b' }],
    ['category', { category: 'weather' }],
    ['category', { category: 'billing' }],
    ['category', { category: 'quantity', customerNo }],
    ['customerNo', { kind: 'png' }],
    ['customerNo', { kind: 'cng', customerNo }],
    ['stationId', { stationId: STATION.id, customerNo }],
    ['stationId', { stationId: 'NOWHERE' }],
    ['photoId', { photoId: await givenPhoto(await givenUser(backend)) }],
  ];
  for (const [field, changes] of faults)
    expect((await complain(owner, changes)).body.field).toBe(field);
  expect([await complaintsOf(owner), await complaintsOf(owner, account)]).toEqual([[], []]);

  const text = '🔥'.repeat(1000);
  expect((await complain(owner, { text: ` ${text}\n` })).body.text).toBe(text);
});

test('repeats make one complaint, and only the twenty-first of a day is refused', async () => {
  const driver = await givenUser(backend);
  const retrying = driver.withHeaders({ 'idempotency-key': 'one intent' });
  const ids = (await simultaneously(5, () => complain(retrying))).map(({ body }) => body.id);
  expect(new Set(ids).size).toBe(1);
  expect((await complain(retrying, { text: 'Edited.' })).body).toMatchObject({
    code: 'already_sent',
    existingId: ids[0],
  });

  const answers = await simultaneously(22, () => complain(driver));
  expect(answers.filter(({ status }) => status === 429)).toHaveLength(3);
  expect(await complaintsOf(driver)).toHaveLength(20);
  expect((await complain(retrying)).body.id).toBe(ids[0]);
});

test('after a sale neither the buyer nor the seller hears of the seller’s complaint', async () => {
  const { account, customerNo, owner } = await givenHome();
  const seller = owner.withHeaders({ 'idempotency-key': 'before the sale' });
  const { reference } = (await complain(seller, { customerNo })).body;
  backend.clock.advance(MINUTE);
  await office(
    backend,
    'release',
    customerNo,
    'sale',
    '--mobile',
    newMobile(),
    '--name',
    'Meena Desai',
  );
  const buyer = await givenLink(backend, await givenUser(backend), account);
  await office(backend, 'status', reference, 'resolved');

  expect(await complaintsOf(buyer, account)).toEqual([]);
  expect((await buyer.get('/updates')).body).toEqual([]);
  expect((await complain(seller, { customerNo })).status).toBe(404);
  const { stdout } = await office(backend, 'list', 'complaints');
  expect(stdout).toContain(owner.contact);
  expect(stdout).not.toContain('Meena Desai');
});

test('an owner with a new sign-in sees the complaint, but not a photo that would not load', async () => {
  const { account, customerNo, owner } = await givenHome();
  await complain(owner, { customerNo, photoId: await givenPhoto(owner) });
  await office(backend, 'release', customerNo, 'lost', '--mobile', newMobile());
  const afresh = await givenLink(backend, await givenUser(backend), account);
  expect(await complaintsOf(afresh, account)).toMatchObject([{ photoId: null, photoUri: null }]);
});

test('a deleted user’s complaint stays, without their photo or their contacts in any spelling', async () => {
  const driver = await givenUser(backend, '9825012345');
  const text = 'Call 98250-12345 or ૯૮૨૫૦ ૧૨૩૪૫, or my son on 9825012346.';
  const { id, reference } = (await complain(driver, { text, photoId: await givenPhoto(driver) }))
    .body;
  await office(backend, 'status', reference, 'in_progress', '--note', 'Rang 982 501 2345.');
  await driver.post('/me/deletion');
  await backend.runScheduled('erase_personal_data');

  expect((await office(backend, 'status', reference, 'closed')).exitCode).toBe(0);
  expect(await backend.query('select * from complaints where id = $1', [id])).toMatchObject([
    { text: 'Call **** or ****, or my son on 9825012346.', by_user_id: null, photo_id: null },
  ]);
  expect(
    await backend.query('select note from timeline_entries where subject_id = $1', [id]),
  ).toContainEqual({ note: 'Rang ****.' });
});

test('the export puts gas leaks first, brings the photos, and keeps text from being a formula', async () => {
  const driver = await givenUser(backend);
  await complain(driver);
  backend.clock.advance(MINUTE);
  const leak = { category: 'gas_leak', stationId: STATION.id, text: '=1+1,\n"ગંધ"' };
  const { body: made } = await complain(driver, { ...leak, photoId: await givenPhoto(driver) });
  const folder = await mkdtemp(join(tmpdir(), 'neeljyot-'));
  onTestFinished(() => rm(folder, { recursive: true }));

  await office(backend, 'export', 'complaints', join(folder, 'open.csv'), '--status', 'open');
  const [first] = Papa.parse(await readFile(join(folder, 'open.csv'), 'utf8'), {
    header: true,
  }).data;
  expect(first).toMatchObject({
    reference: made.reference,
    mobile: driver.contact,
    station: 'Adajan CNG',
    text: `'${leak.text}`,
  });
  expect(await readFile(join(folder, first.photo))).toEqual((await driver.get(made.photoUri)).body);
});
