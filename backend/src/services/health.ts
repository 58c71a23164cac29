import pg from 'pg';

import type { Context } from '../context';
import { passengersOn } from '../db/gather';
import { statement } from '../db/statement';
import { Refusal } from './refusal';

export { isOutage } from '../db/outage';

const MOST_WAITING_PER_CONNECTION = 50;

const ping = statement<[]>('select 1');

export const unavailable = () =>
  new Refusal(
    503,
    'unavailable',
    {
      en: 'We are very busy just now. Please try again in a moment.',
      gu: 'હમણાં ઘણો ધસારો છે. કૃપા કરીને થોડી વારમાં ફરી પ્રયાસ કરો.',
      hi: 'अभी बहुत भीड़ है। कृपया थोड़ी देर में फिर कोशिश करें।',
    },
    { retryAfter: 5 },
  );

export async function checkHealth(ctx: Context): Promise<void> {
  await ping(ctx).catch(() => Promise.reject(unavailable()));
}

/** Requests queue for a connection whether it is the database or this process that is behind. */
export function isOverloaded({ db }: Context): boolean {
  const pool = db.$client;
  if (!(pool instanceof pg.Pool)) return false;
  return pool.waitingCount + passengersOn(db) >= MOST_WAITING_PER_CONNECTION * pool.options.max;
}
