import { MINUTE, SECOND } from '@neeljyot/domain/dates';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { ServerContext } from '../context';
import { Refusal } from './refusal';
import { keyedHash } from './secrets';

export interface Quota {
  name: string;
  limit: number;
  /** The window, in milliseconds. */
  per: number;
}

export function tooManyTries(wait: number): Refusal {
  const minutes = Math.ceil(wait / MINUTE);
  const hours = Math.ceil(minutes / 60);
  const [en, gu, hi] =
    minutes > 90
      ? [`${hours} hours`, `${hours} કલાક`, `${hours} घंटे`]
      : [minutes === 1 ? 'a minute' : `${minutes} minutes`, `${minutes} મિનિટ`, `${minutes} मिनट`];
  const text = {
    en: `That is too many tries for now. Please try again in ${en}.`,
    gu: `હમણાં ઘણા પ્રયાસો થઈ ગયા છે. કૃપા કરીને ${gu} પછી ફરી પ્રયાસ કરો.`,
    hi: `अभी बहुत प्रयास हो चुके हैं। कृपया ${hi} बाद फिर कोशिश करें।`,
  };
  return new Refusal(429, 'too_many_tries', text, { retryAfter: Math.ceil(wait / SECOND) });
}

/**
 * Counts one use by `who`, across all servers, and refuses past the limit.
 * A rollback gives the use back, so call it outside a transaction to count failed tries too.
 */
export async function spendQuota(ctx: ServerContext, quota: Quota, who: string): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: ctx.db.$client,
    storeType: 'pool',
    tableName: 'quotas',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: quota.name,
    points: quota.limit,
    duration: quota.per / SECOND,
  });
  try {
    await limiter.consume(keyedHash(ctx, who));
  } catch (outcome) {
    throw outcome instanceof RateLimiterRes ? tooManyTries(outcome.msBeforeNext) : outcome;
  }
}
