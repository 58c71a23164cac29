import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { describe, expect, test } from 'vitest';

const APP = join(import.meta.dirname, '../../frontend');

const filesIn = (folder, ending) =>
  readdirSync(join(APP, folder), { recursive: true })
    .filter((file) => ending.test(file))
    .map((file) => ({ file, text: readFileSync(join(APP, folder, file), 'utf8') }));

const flatten = (key, value) =>
  typeof value === 'string'
    ? [[key, value]]
    : Object.entries(value).flatMap(([name, inner]) => flatten(`${key}.${name}`, inner));

const wordsIn = (language) =>
  new Map(
    filesIn(`locales/${language}`, /\.json$/).flatMap(({ file, text }) =>
      flatten(basename(file, '.json'), JSON.parse(text)),
    ),
  );

const english = wordsIn('en');
const keys = [...new Set([...english.keys()].map((key) => key.replace(/_(one|other)$/, '')))];
const source = ['app', 'components', 'constants', 'hooks', 'lib', 'stores']
  .flatMap((folder) => filesIn(folder, /\.tsx?$/))
  .map(({ text }) => text)
  .join('\n');
const found = (pattern, text = source) => [...text.matchAll(pattern)].map(([, match]) => match);

test('every key is used: whole, or through a template with a fixed start', () => {
  const whole = new Set(found(/['"](\w+\.[\w.]+)['"]/g));
  const templates = found(/`(\w+\.(?:[\w.]|\$\{[^}]+\})+)`/g).map(
    (template) =>
      new RegExp(`^${template.replace(/\$\{[^}]+\}/g, '\\w+').replaceAll('.', '\\.')}$`),
  );
  const isUsed = (key) => whole.has(key) || templates.some((template) => template.test(key));
  expect(keys.filter((key) => !isUsed(key))).toEqual([]);
});

test('every key that the app asks for exists', () => {
  const asked = found(/\bt\(\s*'([^']+)'/g);
  expect(asked).toContain('common.offline');
  expect(asked.filter((key) => !keys.includes(key))).toEqual([]);
});

describe.each(['gu', 'hi'])('%s', (language) => {
  const words = wordsIn(language);

  test('has words for each English key, and no other key', () => {
    expect([...english.keys()].filter((key) => !words.get(key)?.trim())).toEqual([]);
    expect([...words.keys()].filter((key) => !english.has(key))).toEqual([]);
  });

  test('has the same placeholders as English', () => {
    const placeholders = (text = '') => [...new Set(found(/\{\{(.*?)\}\}/g, text))].sort().join();
    // "One" covers zero too in these languages, so it may show a count where English has none.
    const models = (key) => [key, key.replace(/_one$/, '_other')];
    const differing = [...words].filter(([key, text]) =>
      models(key).every((model) => placeholders(english.get(model)) !== placeholders(text)),
    );
    expect(differing).toEqual([]);
  });
});
