import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

import serveFiles from '@fastify/static';
import { fastify } from 'fastify';

import { BROWSER_PROJECT, EXPO_CLI, EXPO_ENV } from '../../dev/expo';

/** Exports the browser app once, and serves it for every test. REUSE_EXPORT=1 skips the export. */
export default async function serveApp() {
  if (!process.env.REUSE_EXPORT) {
    const env = { ...process.env, ...EXPO_ENV };
    await promisify(execFile)(process.execPath, [EXPO_CLI, 'export', '-p', 'web'], {
      cwd: BROWSER_PROJECT,
      env,
    });
  }
  const server = fastify({ forceCloseConnections: true });
  await server.register(serveFiles, { root: join(BROWSER_PROJECT, 'dist') });
  server.setNotFoundHandler((_, reply) => reply.sendFile('index.html'));
  process.env.APP_URL = await server.listen({ host: '127.0.0.1', port: 0 });
  return () => server.close();
}
