import { beforeEach, expect, test } from 'vitest';

import { httpClient } from '../support/http';
import { office, officeImport } from '../support/office';
import { useBackend } from './use-backend';

const backend = useBackend();

const FILE = `id,name,lat,lng,address,hours,status
S2,Vesu CNG,21.1418,72.7709,"VIP Road, Surat",24 hours,Under Maintenance
S1,adajan CNG,21.1959,72.7933,,,`;

const get = (headers = {}) => httpClient(backend.url, headers).get('/stations?lang=gu');
const listedIds = async () => (await get()).body.map(({ id }) => id);

beforeEach(async () => {
  await backend.query('delete from stations');
  expect((await officeImport(backend, 'stations', FILE)).stdout).toContain('2 added');
});

test('a visitor gets the stations by name, open unless the file says otherwise', async () => {
  expect((await get()).body).toEqual([
    {
      id: 'S1',
      name: 'adajan CNG',
      lat: 21.1959,
      lng: 72.7933,
      address: '',
      hours: '',
      status: 'open',
    },
    {
      id: 'S2',
      name: 'Vesu CNG',
      lat: 21.1418,
      lng: 72.7709,
      address: 'VIP Road, Surat',
      hours: '24 hours',
      status: 'maintenance',
    },
  ]);
});

test('the answer is 304 until the list really changes', async () => {
  const known = { 'if-none-match': (await get()).headers.get('etag') };
  const reopened = FILE.replace('Under Maintenance', 'open');
  await officeImport(backend, 'stations', FILE);
  await officeImport(backend, 'stations', reopened, '--dry-run');
  expect((await get(known)).status).toBe(304);

  await officeImport(backend, 'stations', reopened);
  expect(await get(known)).toMatchObject({ status: 200, body: [{}, { status: 'open' }] });
});

test('it is compressed only for a client that takes gzip', async () => {
  const zipped = await get({ 'accept-encoding': 'br, gzip' });
  expect(zipped.headers.get('content-encoding')).toBe('gzip');
  for (const refusal of ['identity', 'gzip;q=0']) {
    const plain = await get({ 'accept-encoding': refusal });
    expect(plain.headers.get('content-encoding')).toBeNull();
    expect(plain.body).toEqual(zipped.body);
  }
});

test('a file of new positions reopens no station and loses no address', async () => {
  await officeImport(backend, 'stations', 'id;name;lat;lng\nS2;Vesu CNG;21,150° N;72,7800000001');
  expect((await get()).body[1]).toMatchObject({
    lat: 21.15,
    lng: 72.78,
    address: 'VIP Road, Surat',
    status: 'maintenance',
  });
});

test('swapped or missing coordinates refuse the whole file', async () => {
  const file = 'id,name,lat,lng\nA,Good,23,72\nB,Swapped,72.5,23.1\nC,Unknown,tbd,72';
  const { exitCode, stderr } = await officeImport(backend, 'stations', file);
  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/line 3, column lat: .*swapped\?/);
  expect(stderr).toMatch(/line 4, column lat: .*decimal degrees/);
  expect(await listedIds()).toEqual(['S1', 'S2']);
});

test('a withdrawn station stays out through later imports, until it is restored', async () => {
  expect(await listedIds()).toEqual(['S1', 'S2']);
  expect((await office(backend, 'withdraw', 'stations', 'S2')).stdout).toContain('Vesu CNG');
  expect((await officeImport(backend, 'stations', FILE)).stdout).toContain('S2 is withdrawn');
  expect(await listedIds()).toEqual(['S1']);
  expect((await office(backend, 'list', 'stations')).stdout).toContain('S2');

  await office(backend, 'restore', 'stations', 'S2');
  expect(await listedIds()).toEqual(['S1', 'S2']);
  expect((await office(backend, 'withdraw', 'stations', 'S9')).exitCode).toBe(1);
});

test('a row without an id is known by its position, but a file without any is refused', async () => {
  const file = `${FILE}\n,Roadside CNG,22.2031,73.1916,,,`;
  expect((await officeImport(backend, 'stations', file)).stdout).toContain('at-22.2031-73.1916');
  expect((await officeImport(backend, 'stations', file)).stdout).toContain('3 unchanged');
  const renamed = await officeImport(backend, 'stations', FILE.replace('id', 'code'));
  expect(renamed.stderr).toContain('no row has an id');
});

test('5,000 stations load, and more words than a phone can keep do not', async () => {
  const rows = (address) =>
    Array.from({ length: 5000 }, (_, id) => ({
      id,
      name: 'શ્રીજી CNG સ્ટેશન',
      lat: 22,
      lng: 72,
      address,
    }));
  const wordy = await officeImport(backend, 'stations', rows('સરનામું '.repeat(30)));
  expect(wordy.stderr).toContain('1.5 MB');
  await officeImport(backend, 'stations', rows('સરનામું '.repeat(6)));
  expect(await listedIds()).toHaveLength(5002);
});
