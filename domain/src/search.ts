import { toLatinDigits } from './numbers';

const ACCENTS_AND_NUKTAS = /[\u0300-\u036F]|\u093C|\u0ABC/g;
// In both scripts each long i and u, as a letter or a sign, stands straight after its short one.
const LONG_VOWELS = /ઈ|ઊ|\u0AC0|\u0AC2|ई|ऊ|\u0940|\u0942/g;

/** Text without what people type differently: case, spaces, marks, and the length of i and u. */
export function searchForm(text: string): string {
  return toLatinDigits(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENTS_AND_NUKTAS, '')
    .replace(LONG_VOWELS, (vowel) => String.fromCharCode(vowel.charCodeAt(0) - 1))
    .replace(/[\s.,()'’/\u200B-\u2015-]/g, '');
}
