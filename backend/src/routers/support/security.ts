import type { FastifyInstance } from 'fastify';

import { Refusal } from '../../services/refusal';
import { isLoopback } from '../../settings';

// An answer is data: no browser may run it, frame it or keep it, unless its route says otherwise.
const SECURITY_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'cross-origin-resource-policy': 'same-origin',
  'referrer-policy': 'no-referrer',
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
  'x-frame-options': 'DENY',
};

export function addSecurityHeaders(app: FastifyInstance): void {
  app.addHook('onRequest', (_request, reply, done) => {
    void reply.headers(SECURITY_HEADERS);
    done();
  });
}

/** The policy of a page, which may use what `directives` name and nothing else. */
export const policyAllowing = (...directives: string[]) =>
  [SECURITY_HEADERS['content-security-policy'], ...directives].join('; ');

const notEncrypted = () =>
  new Refusal(403, 'https_required', {
    en: 'This connection is not secure, so we cannot use it.',
    gu: 'આ કનેક્શન સુરક્ષિત નથી, તેથી અમે તે વાપરી શકતા નથી.',
    hi: 'यह कनेक्शन सुरक्षित नहीं है, इसलिए हम इसका इस्तेमाल नहीं कर सकते।',
  });

/** TLS ends at a trusted proxy, which vouches for it. Its own health checks need none. */
export function requireTls(app: FastifyInstance): void {
  app.addHook('onRequest', (request, _reply, done) => {
    const isAllowed =
      request.protocol === 'https' || request.url === '/health' || isLoopback(request.ip);
    done(isAllowed ? undefined : notEncrypted());
  });
}
