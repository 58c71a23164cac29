import type { ServerContext } from '@neeljyot/backend/context';
import { buildServer } from '@neeljyot/backend/server';

/** The real API, opened to pages on this machine. A phone needs no such thing. */
export const buildBrowserApi = (ctx: ServerContext) =>
  buildServer(ctx, { CORS_ORIGINS: [/^http:\/\/(localhost|127\.0\.0\.1):\d+$/] });
