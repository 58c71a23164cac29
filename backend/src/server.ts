import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import { fastify, LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';

import type { ServerContext } from './context';
import { ROUTERS } from './routers';
import { answerErrors } from './routers/support/errors';
import { mounter } from './routers/support/mount';

const LARGEST_JSON_BODY = 64 * 1024;

/** Builds the API from what it is handed. Entry points choose the implementations. */
export async function buildServer(ctx: ServerContext): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = ctx.log;
  const app = fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LARGEST_JSON_BODY,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  answerErrors(app);

  await app.register(helmet);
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
