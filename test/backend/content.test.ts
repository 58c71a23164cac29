import { beforeEach, describe, expect, test } from 'vitest';

import { TEST_NOW } from '../support/clock';
import { office, officeImport } from '../support/office';
import { useBackend } from './use-backend';

const backend = useBackend();

const get = (path, headers = {}) => backend.visitor.withHeaders(headers).get(path);
const column = async (path, name) => (await get(path)).body.map((item) => item[name]);
const article = (id, language, more = {}) => ({
  id,
  language,
  title: `${id} in ${language}`,
  body: 'Text',
  publishedAt: '2027-01-01',
  ...more,
});

beforeEach(async () => {
  backend.clock.set(TEST_NOW);
  await backend.query('delete from articles; delete from rates');
});

describe.each(['news', 'faqs', 'safety'])('%s', (kind) => {
  const titles = (lang) => column(`/${kind}?lang=${lang}`, 'title');
  const publish = (...rows) => officeImport(backend, kind, rows);

  test('English stands in item by item, newest first and then as imported', async () => {
    await publish(
      article('z', 'en'),
      article('a', 'en'),
      article('new', 'en', { publishedAt: '2027-01-05' }),
    );
    await publish(article('z', 'Gujarati'), article('local', 'gu'));
    expect(await titles('gu')).toEqual(['new in en', 'z in Gujarati', 'a in en', 'local in gu']);
    expect(await titles('hi')).toEqual(['new in en', 'z in en', 'a in en']);
    expect(await titles('all')).toHaveLength(5);
    expect((await get(`/${kind}`, { 'accept-language': 'gu-IN' })).body).toHaveLength(4);
    expect((await get(`/${kind}?lang=fr`)).status).toBe(400);
  });

  test('it answers 304 until an item’s Indian day begins, or its words change', async () => {
    await publish(article('a', 'en'), article('b', 'en', { publishedAt: '2027-01-08' }));
    const known = { 'if-none-match': (await get(`/${kind}`)).headers.get('etag') };
    expect((await publish(article('a', 'en'))).stdout).toContain('1 unchanged');
    backend.clock.set('2027-01-07T18:20:00Z');
    expect((await get(`/${kind}`, known)).status).toBe(304);
    expect(await titles('all')).toEqual(['a in en']);

    backend.clock.set('2027-01-07T18:30:01Z');
    expect((await get(`/${kind}`, known)).body).toHaveLength(2);
    await publish(article('b', 'en', { body: 'One\r\n<b>two</b>' }));
    expect(await column(`/${kind}`, 'body')).toEqual(['Text', 'One\n<b>two</b>']);
  });

  test('a withdrawn item stays out in every language, until it is restored', async () => {
    await publish(article('a', 'en'), article('a', 'gu'));
    expect(await titles('all')).toHaveLength(2);
    expect((await office(backend, 'withdraw', kind, 'a')).exitCode).toBe(0);
    expect(await titles('all')).toEqual([]);
    await publish(article('a', 'en'), article('a', 'hi'));
    expect(await titles('all')).toEqual([]);
    expect((await office(backend, 'list', kind)).stdout).toContain('a in hi');

    await office(backend, 'restore', kind, 'a');
    expect(await titles('all')).toHaveLength(3);
    expect((await office(backend, 'withdraw', kind, 'b')).stderr).toContain(`"list ${kind}"`);
  });
});

test('only the latest 30 news items are sent, each with its translations', async () => {
  const rows = Array.from({ length: 31 }, (_, index) => String(index + 1).padStart(2, '0')).flatMap(
    (day) => ['en', 'gu'].map((lang) => article(day, lang, { publishedAt: `2026-12-${day}` })),
  );
  await officeImport(backend, 'news', rows);
  const ids = await column('/news?lang=all', 'id');
  expect([ids.length, ids[0], ids.at(-1)]).toEqual([60, '31', '02']);
});

test('a file that would make a feed too large for a phone is refused whole', async () => {
  const long = (prefix) =>
    Array.from({ length: 40 }, (_, n) => article(prefix + n, 'gu', { body: 'ક'.repeat(5000) }));
  expect((await officeImport(backend, 'faqs', long('a'))).exitCode).toBe(0);
  expect((await officeImport(backend, 'faqs', long('a'))).exitCode).toBe(0);
  expect((await officeImport(backend, 'faqs', long('b'))).stderr).toContain('past 1000 kB');
  expect((await get('/faqs?lang=gu')).body).toHaveLength(40);
});

test('rates are those in force and those announced, in the reader’s language', async () => {
  const file = `code,segment,label,labelGu,unit,price,effectiveFrom
gas,domestic,Gas,ગેસ,SCM,48.25,2025-04-01
gas,domestic,Gas,ગેસ,SCM,50.1234,2026-04-01
gas,domestic,Gas,ગેસ,SCM,51.5,2027-03-01
cng,,CNG,,kg,80,2026-09-01`;
  await officeImport(backend, 'rates', file);
  expect((await get('/rates?lang=gu')).body).toMatchObject([
    { label: 'CNG', segment: null, unit: 'kg', price: 80, previousPrice: null },
    { label: 'ગેસ', segment: 'domestic', price: 50.1234, previousPrice: 48.25 },
    { price: 51.5, effectiveFrom: '2027-03-01' },
  ]);

  await officeImport(backend, 'rates', file.replace(',80,', ',82,'));
  expect(await column('/rates?lang=gu', 'price')).toEqual([82, 50.1234, 51.5]);
  backend.clock.set('2027-02-28T18:30:01Z');
  expect(await column('/rates?lang=gu', 'price')).toEqual([82, 51.5]);
});
