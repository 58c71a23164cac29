import cors from '@fastify/cors';
import type { ServerContext } from '@neeljyot/backend/context';
import { buildServer } from '@neeljyot/backend/server';

/** The real API, opened to pages on this machine. A phone needs no such thing. */
export async function buildBrowserApi(ctx: ServerContext) {
  const api = await buildServer(ctx);
  await api.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: ['GET', 'POST', 'PATCH', 'DELETE'],
    exposedHeaders: ['etag'],
    maxAge: 7200,
  });
  return api;
}
