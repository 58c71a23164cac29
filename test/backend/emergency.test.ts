import { beforeEach, expect, test } from 'vitest';

import { office, officeImport } from '../support/office';
import { useBackend } from './use-backend';

const backend = useBackend();

const publish = (...rows) =>
  officeImport(
    backend,
    'emergency',
    ['areaCode,areaName,label,phone,language,lat,lng', ...rows].join('\n'),
  );
const contacts = async (query) => (await backend.visitor.get(`/emergency?${query}`)).body;
const listed = async (query) =>
  (await contacts(query)).map(({ label, phone }) => `${label}: ${phone}`);

const FILE = [
  'SRT,Surat,Leaks,0261 0000109,,21.17,72.83',
  'SRT,Surat,Pipes,0261 0000102,,,',
  'srt,સુરત,લીકેજ,0261-0000109,gu,,',
  'RJK,રાજકોટ,લીકેજ,૦૨૮૧ ૦૦૦૦૧૦૧,gu,,',
];

beforeEach(async () => {
  await backend.query('delete from emergency_contacts');
  expect((await publish(...FILE)).stdout).toContain('4 added');
});

test('an area’s numbers keep the file’s order, and none is lost to a missing translation', async () => {
  expect(await listed('areaCode=Srt')).toEqual(['Leaks: 0261 0000109', 'Pipes: 0261 0000102']);
  expect(await listed('areaCode=SRT&lang=gu')).toEqual([
    'લીકેજ: 0261-0000109',
    'Pipes: 0261 0000102',
  ]);
  expect(await listed('areaCode=RJK&lang=hi')).toEqual(['લીકેજ: 0281 0000101']);
  expect(await listed('areaCode=')).toHaveLength(3);
  expect(await listed('lang=all')).toHaveLength(4);
  expect(await listed('areaCode=nowhere')).toEqual([]);
});

test('the same file again changes nothing, and the answer stays 304', async () => {
  const { headers } = await backend.visitor.get('/emergency');
  expect((await publish(...FILE)).stdout).toContain('4 unchanged');
  const again = backend.visitor.withHeaders({ 'if-none-match': headers.get('etag') });
  expect((await again.get('/emergency')).status).toBe(304);
});

test('a label’s new number retires its old one in every language, and no other', async () => {
  expect((await publish('SRT,Surat,leaks,0261 0000111,,,')).stdout).toContain('SRT/02610000109');
  expect(await contacts('areaCode=SRT&lang=all')).toMatchObject([
    { phone: '0261 0000111', lat: 21.17, lng: 72.83 },
    { phone: '0261 0000102' },
  ]);
});

test.each(['1800 22 99 44', '112', '079-2762 0000', '+91 261 0000101', '(0261) 0000101'])(
  '%s is kept as it is written',
  async (phone) => {
    await publish(`AMD,Ahmedabad,Desk,${phone},,,`);
    expect(await listed('areaCode=AMD')).toEqual([`Desk: ${phone}`]);
  },
);

test.each([
  ['2610000101,,,', 'lost its leading 0'],
  ['1.80023E+10,,,', 'not one number'],
  ['0261 0000101 / 0000102,,,', 'its own row'],
  ['1906,,,', 'LPG'],
  ['0261 0000101,,23.03,', 'both lat and lng'],
  ['0261-0000100,en,,', 'line 2 has this number'],
])('%s refuses the whole file', async (cells, cause) => {
  const { stderr } = await publish('AMD,Ahmedabad,Good,0261 0000100,,,', `AMD,A,Bad,${cells}`);
  expect(stderr).toContain(cause);
  expect(await listed('areaCode=AMD')).toEqual([]);
});

test('a withdrawn number stays out through later imports, until it is restored', async () => {
  expect((await office(backend, 'list', 'emergency')).stdout).toContain('SRT/02610000109');
  await office(backend, 'withdraw', 'emergency', 'srt/02610000109');
  await publish(...FILE);
  expect(await listed('areaCode=SRT&lang=all')).toEqual(['Pipes: 0261 0000102']);
  await office(backend, 'restore', 'emergency', 'SRT/02610000109');
  expect(await listed('areaCode=SRT&lang=all')).toHaveLength(3);
});

test('a list of several batches loads whole, up to what a phone can save', async () => {
  const rows = Array.from(
    { length: 2997 },
    (_, n) => `A${n % 500},Area,Leaks,0261 000${String(n).padStart(4, '0')},,,`,
  );
  expect((await publish(...rows)).stderr).toContain('more than 3000 rows');
  expect((await publish(...rows.slice(1))).stdout).toContain('2,996 added');
  expect(await listed('lang=all')).toHaveLength(3000);
});
