import { openMatters } from '@neeljyot/backend/services/tracking/matters';
import { beforeAll, expect, onTestFinished, test } from 'vitest';

import { office, officeImport } from '../support/office';
import { eventsOf, givenFees, givenRequest, givenSubmittedRequest } from '../support/requests';
import { useBackend } from './use-backend';

const backend = useBackend();
beforeAll(() => givenFees(backend));

const move = (...args) => office(backend, 'status', ...args);
const load = (rows, ...flags) =>
  officeImport(backend, 'statuses', ['reference,status,note,date', ...rows].join('\n'), ...flags);

test('scheduling writes the timeline and an update, and sends one SMS for each new day', async () => {
  const { account, owner, reference, current } = await givenSubmittedRequest(backend);
  await backend.query(`update users set language = 'gu' where id = $1`, [owner.id]);
  const note = 'સવારે 10 વાગ્યે <b>';

  const asTyped = reference.toLowerCase().replace('-', ' ');
  const first = await move(asTyped, 'Scheduled');
  expect(first.stdout).toBe(`${reference} is now scheduled, for 2027-01-12.\n`);
  await move(reference, 'scheduled', '--date', '2027-01-14', '--note', note);
  const again = await move(reference, 'scheduled', '--date', '2027-01-14');
  expect(again.stdout).toContain('Nothing was changed');
  await backend.runJobs();

  const { visitDate, history } = await current();
  expect(visitDate).toBe('2027-01-14');
  expect(history.slice(3)).toMatchObject([
    { status: 'scheduled', date: '2027-01-12', note: '' },
    { status: 'scheduled', date: '2027-01-14', note },
  ]);
  expect((await owner.get('/updates')).body[0]).toMatchObject({
    status: 'scheduled',
    type: 'geyser_point',
    date: '2027-01-14',
  });
  const texts = backend.outbox.sentTo(account.registeredMobile).map(({ text }) => text);
  expect(texts.filter((text) => text.includes(reference))).toHaveLength(2);
  expect(texts.join()).toContain('ગુરુવાર, 14 જાન્યુઆરી');
});

test('an illegal move is refused with the allowed ones named', async () => {
  const unpaid = await givenRequest(backend);
  const { reference, current } = await givenSubmittedRequest(backend);
  for (const [args, reason] of [
    [[reference, 'completed'], 'Allowed: scheduled, cancelled.'],
    [[reference, 'finished'], 'Allowed: scheduled, cancelled.'],
    [[unpaid.reference, 'submitted'], 'Allowed: cancelled.'],
    [[reference, 'scheduled', '--date', '2027-01-06'], 'has passed'],
    [[reference, 'scheduled', '--date', '2072-01-12'], 'more than a year away'],
    [['SR-22222222', 'scheduled'], 'Nothing has the reference'],
    [['48213', 'scheduled'], 'does not start with SR-'],
  ]) {
    expect(await move(...args)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining(reason),
    });
  }
  expect((await current()).status).toBe('submitted');
});

test('a move whose update cannot be written does not happen', async () => {
  const { reference, current } = await givenSubmittedRequest(backend);
  const before = await current();
  await backend.query('alter table updates add constraint broken check (false) not valid');
  onTestFinished(() => backend.query('alter table updates drop constraint broken'));

  expect((await move(reference, 'scheduled')).exitCode).toBe(1);
  expect(await current()).toEqual(before);
});

test('the office lists what is open, with where each may go next', async () => {
  const { reference, account } = await givenSubmittedRequest(backend);
  const listed = async (...flags) => (await office(backend, 'list', 'requests', ...flags)).stdout;
  const open = async () =>
    (await openMatters(backend.ctx)).find((matter) => matter.reference === reference);

  expect(await listed()).toMatch(
    new RegExp(`${reference} +submitted.*${account.registeredMobile}`),
  );
  expect((await open()).next).toMatchObject([
    { status: 'scheduled', takesDate: true },
    { status: 'cancelled', takesDate: false },
  ]);

  await move(reference, 'cancelled');
  expect(await open()).toBeUndefined();
  expect(await listed()).not.toContain(reference);
  expect(await listed('--status', 'cancelled')).toContain(reference);
});

test('a file moves in the order of its rows, and changes nothing when loaded again', async () => {
  const { reference, current } = await givenSubmittedRequest(backend);
  const rows = [
    `${reference},scheduled,"From 10, sharp",2027-01-14`,
    `${reference},Completed,,2027-01-14`,
  ];
  expect((await load(rows, '--dry-run')).stdout).toContain('2 moved');
  expect((await current()).status).toBe('submitted');

  expect((await load(rows)).stdout).toContain('2 moved');
  backend.clock.set('2027-02-01T06:30:00Z');
  expect((await load(rows)).stdout).toContain('2 unchanged');
  expect(eventsOf(await current()).slice(3)).toEqual(['scheduled', 'completed']);
});

test('one illegal row refuses the whole file', async () => {
  const [good, bad] = [await givenSubmittedRequest(backend), await givenRequest(backend)];
  const { exitCode, stderr } = await load([
    `${good.reference},scheduled,,`,
    `${bad.reference},completed,,`,
  ]);
  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/line 3: .* Allowed: cancelled/);
  expect((await good.current()).status).toBe('submitted');
});

test('a file may tell of a visit that is over, and nobody is told to expect it', async () => {
  const { account, reference, current } = await givenSubmittedRequest(backend);
  backend.clock.set('2027-01-15T06:30:00Z');
  const visit = `${reference},scheduled,,2027-01-14`;
  expect((await load([visit])).stderr).toContain('2027-01-14 has passed');

  expect((await load([visit, `${reference},completed,,`])).stdout).toContain('2 moved');
  await backend.runJobs();
  expect(await current()).toMatchObject({ status: 'completed', visitDate: '2027-01-14' });
  expect(JSON.stringify(backend.outbox.sentTo(account.registeredMobile))).not.toContain(reference);
});
