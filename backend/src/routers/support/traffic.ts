import { hash } from 'node:crypto';

import rateLimit from '@fastify/rate-limit';
import { MINUTE } from '@neeljyot/domain/dates';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Context } from '../../context';
import { isOverloaded, unavailable } from '../../services/health';
import { tooManyTries } from '../../services/quota';
import type { HttpSettings } from '../../settings';
import { header } from './headers';

const MOST_CALLERS_COUNTED = 50_000;

const deviceOf = (request: FastifyRequest) => header(request, 'x-device-id');

/**
 * Each server counts for itself, in memory. A mobile network puts thousands of phones behind one
 * address, so its limit is loose, and a runaway phone is stopped before it uses up theirs.
 * A route opts out with `config: { rateLimit: false }`.
 */
export async function limitRate(app: FastifyInstance, settings: HttpSettings): Promise<void> {
  await app.register(rateLimit, { global: false });
  const counting = { timeWindow: MINUTE, cache: MOST_CALLERS_COUNTED };
  const countAddress = app.createRateLimit({ ...counting, max: settings.RATE_LIMIT_PER_ADDRESS });
  const countDevice = app.createRateLimit({
    ...counting,
    max: settings.RATE_LIMIT_PER_DEVICE,
    // Hashed, so that a long id takes no more memory than a short one.
    keyGenerator: (request) => hash('sha1', `${request.ip} ${deviceOf(request) ?? ''}`),
  });

  app.addHook('onRequest', async (request) => {
    if (request.routeOptions.config.rateLimit === false) return;
    for (const count of deviceOf(request) ? [countDevice, countAddress] : [countAddress]) {
      const tally = await count(request);
      if (!tally.isAllowed && tally.isExceeded) throw tooManyTries(tally.ttl);
    }
  });
}

/** A quick no is kinder than an answer that comes after the app has given up. */
export function shedLoad(app: FastifyInstance, ctx: Context): void {
  app.addHook('onRequest', (_request, _reply, done) => {
    done(isOverloaded(ctx) ? unavailable() : undefined);
  });
}

/** It names the route's pattern and never the URL, which holds customer numbers and ids. */
export function logAccess(app: FastifyInstance): void {
  const log = app.log.child({}, { level: 'info' });
  app.addHook('onResponse', (req, { statusCode: status, elapsedTime }, done) => {
    log.info({ reqId: req.id, req, status, ms: Math.round(elapsedTime) }, 'Answered');
    done();
  });
}
