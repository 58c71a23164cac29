import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

const LOCALES = join(import.meta.dirname, '../../frontend/locales');

/** The first part of every translation key. */
export const SUBJECTS = readdirSync(join(LOCALES, 'en'))
  .filter((file) => file.endsWith('.json'))
  .map((file) => basename(file, '.json'));

/** The app's own words for a key, so that one script can drive it in any language. */
export const wordsIn = (language: string) => (key: string) => {
  const [subject, ...path] = key.split('.');
  const words = JSON.parse(readFileSync(join(LOCALES, language, `${subject}.json`), 'utf8'));
  return path.reduce((branch, name) => branch[name], words);
};
