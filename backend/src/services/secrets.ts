import { createHmac, randomInt } from 'node:crypto';

import type { ServerContext } from '../context';

/** A hash that cannot be guessed back, even from six digits or a mobile, without the secret. */
export function keyedHash({ secret }: Pick<ServerContext, 'secret'>, ...parts: unknown[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');
}

export function randomText(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}

/** For reading out over a phone, so it has no 0, O, 1, I or L. */
export const randomReference = (length: number) =>
  randomText('23456789ABCDEFGHJKMNPQRSTUVWXYZ', length);
