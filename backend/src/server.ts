import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import { HOUR, SECOND } from '@neeljyot/domain/dates';
import { fastify, LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';

import type { ServerContext } from './context';
import { ROUTERS } from './routers';
import { ignoreBlanks } from './routers/support/blanks';
import { answerError, answerErrors, answerUnparsed } from './routers/support/errors';
import { mounter } from './routers/support/mount';
import { addSecurityHeaders, requireTls } from './routers/support/security';
import { compileSerializer } from './routers/support/serializer';
import { limitRate, logAccess, shedLoad } from './routers/support/traffic';
import { httpSettings, type HttpSettings } from './settings';

const LARGEST_JSON_BODY = 64 * 1024;
const LONGEST_ARRIVAL = 30 * SECOND;
const LONGEST_SILENCE = 60 * SECOND;

/** Builds the API from what it is handed. Entry points choose the implementations. */
export async function buildServer(
  ctx: ServerContext,
  chosen: Partial<HttpSettings> = {},
): Promise<FastifyInstance> {
  const settings = { ...httpSettings.parse({}), ...chosen };
  const loggerInstance: FastifyBaseLogger = ctx.log;
  const app = fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUSTED_PROXIES,
    bodyLimit: LARGEST_JSON_BODY,
    requestTimeout: LONGEST_ARRIVAL,
    connectionTimeout: LONGEST_SILENCE,
    http: { headersTimeout: LONGEST_ARRIVAL, connectionsCheckingInterval: 5 * SECOND },
    // A request that reaches a closing server is served, and its connection then closed.
    return503OnClosing: false,
    frameworkErrors: answerError,
    clientErrorHandler: answerUnparsed,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(compileSerializer);
  answerErrors(app);
  ignoreBlanks(app);

  // Whatever adds headers comes before whatever can refuse, so that refusals carry them too.
  addSecurityHeaders(app);
  if (settings.CORS_ORIGINS.length > 0) {
    await app.register(cors, {
      origin: settings.CORS_ORIGINS,
      methods: ['GET', 'POST', 'PATCH', 'DELETE'],
      exposedHeaders: ['etag', 'retry-after', 'content-disposition'],
      maxAge: (2 * HOUR) / SECOND,
      strictPreflight: false,
    });
  }
  if (ctx.publicUrl.startsWith('https:')) requireTls(app);
  await limitRate(app, settings);
  shedLoad(app, ctx);
  if (settings.ACCESS_LOG) logAccess(app);

  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      info: { title: 'Neeljyot', version: '1.0.0' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());

  const route = mounter(app, ctx);
  for (const router of ROUTERS) await router({ app, ctx, route });
  return app;
}

/** Takes no new connection, and resolves once every request in flight has had its answer. */
export async function closeServer(app: FastifyInstance): Promise<void> {
  // Node closes only the connections that are idle now. The rest would linger for their keep-alive.
  const sweep = setInterval(() => app.server.closeIdleConnections(), SECOND / 10);
  try {
    await app.close();
  } finally {
    clearInterval(sweep);
  }
}
