import type { FastifyInstance } from 'fastify';

/** Scripts label every request as JSON and leave `?fy=` unfilled. Both count as not given. */
export function ignoreBlanks(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      if (body === '') done(null, undefined);
      else void parseJson(request, body, done);
    },
  );

  app.addHook('preValidation', (request, _reply, done) => {
    const given = Object.entries(request.query as object).filter(([, value]) => value !== '');
    request.query = Object.fromEntries(given);
    done();
  });
}
