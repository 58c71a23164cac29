// `npm run dev`: the API, the dev desk and the browser app, until Ctrl-C.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { SAMPLE_LOGINS } from './data/logins';
import { BROWSER_PROJECT, EXPO_CLI, EXPO_ENV } from './expo';
import { SetupProblem } from './server/database';
import { startDevServer } from './server/start';

/** A port that is free on loopback, from its setting or the usual one. */
async function freePort(setting: string, usual: number): Promise<number> {
  const port = Number(process.env[setting] ?? usual);
  // "localhost" may be the IPv6 loopback, where Expo listens.
  for (const host of ['127.0.0.1', 'localhost']) {
    const probe = createServer().listen(port, host);
    await once(probe, 'listening').catch(() => {
      throw new SetupProblem(`Port ${port} is taken. Stop what is using it, or set ${setting}.`);
    });
    await once(probe.close(), 'close');
  }
  return port;
}

async function main() {
  const ports = {
    api: await freePort('PORT', 4000),
    desk: await freePort('DESK_PORT', 4001),
    app: await freePort('APP_PORT', 8081),
  };
  const server = await startDevServer(ports);

  const expo = spawn(
    process.execPath,
    [EXPO_CLI, 'start', '--localhost', '--port', String(ports.app)],
    {
      cwd: BROWSER_PROJECT,
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        ...process.env,
        ...EXPO_ENV,
        // Otherwise the first PDF waits for its viewer to be compiled.
        EXPO_NO_METRO_LAZY: '1',
        EXPO_PUBLIC_API_URL: server.apiUrl,
        EXPO_PUBLIC_DESK_URL: server.deskUrl,
      },
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());

  console.log(`
  Neeljyot   http://localhost:${ports.app}   (the first load takes about a minute)
  Dev desk   ${server.deskUrl}   sample logins, codes and the office's buttons
  API        ${server.apiUrl}

  Sign in as ${SAMPLE_LOGINS[0]?.contact ?? ''}. Codes show here and on the dev desk. Ctrl-C stops everything.
`);

  const [exitCode] = (await once(expo, 'exit')) as [number | null];
  await server.stop();
  process.exit(exitCode ?? 0);
}

main().catch((error: unknown) => {
  console.error(error instanceof SetupProblem ? error.message : error);
  process.exit(1);
});
