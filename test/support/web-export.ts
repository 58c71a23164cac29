import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

import serveFiles from '@fastify/static';
import { fastify } from 'fastify';

import { EXPO_CLI, EXPO_ENV } from '../../dev/expo';

/** Exports an Expo project for the browser, and serves it. REUSE_EXPORT=1 skips the export. */
export async function serveExport(project: string) {
  if (!process.env.REUSE_EXPORT) {
    const env = { ...process.env, ...EXPO_ENV };
    await promisify(execFile)(process.execPath, [EXPO_CLI, 'export', '-p', 'web'], {
      cwd: project,
      env,
    });
  }
  const server = fastify({ forceCloseConnections: true });
  await server.register(serveFiles, { root: join(project, 'dist') });
  server.setNotFoundHandler((_, reply) => reply.sendFile('index.html'));
  return { url: await server.listen({ host: '127.0.0.1', port: 0 }), stop: () => server.close() };
}
