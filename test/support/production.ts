import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { systemClock } from '@neeljyot/backend/context';
import { connect } from '@neeljyot/backend/db/connect';

import { dropDatabase, ensureDatabase } from '../../dev/server/database';
import { startKannel, startSmtp } from './carriers';
import { startHyperswitch } from './hyperswitch';

const ROOT = join(import.meta.dirname, '../..');
export const BUILT_SERVER = join(ROOT, 'backend/dist/main.js');

/** Builds the release, and gives it an empty database and loopback servers for all that it calls. */
export async function prepareProduction() {
  await promisify(execFile)('npm', ['run', 'build'], { cwd: ROOT });
  const databaseName = `neeljyot_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = await ensureDatabase(databaseName);
  const { db, pool } = connect(databaseUrl);
  const [provider, smtp, kannel] = await Promise.all([
    startHyperswitch(),
    startSmtp(),
    startKannel(),
  ]);
  const settings = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
    PUBLIC_URL: 'https://gas.example/',
    APP_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: smtp.url,
    MAIL_FROM: 'bills@gas.example',
    SMS_URL: kannel.url,
    PAYMENTS_URL: provider.url,
    PAYMENTS_API_KEY: provider.apiKey,
    PAYMENTS_WEBHOOK_SECRET: provider.webhookSecret,
  };
  const stoppers = [];
  const logLines: string[] = [];

  async function startServer(changes = {}) {
    const options = { env: { ...settings, ...changes }, stdio: ['ignore', 'pipe', 'inherit'] };
    const child = spawn(process.execPath, [BUILT_SERVER], options);
    const exitCode = once(child, 'exit').then(([code]) => code);
    function stop(signal: string) {
      child.kill(signal);
      return exitCode;
    }
    stoppers.push(stop);
    const url = await new Promise((resolve, reject) => {
      createInterface(child.stdout).on('line', (line) => {
        logLines.push(line);
        const address = /listening at (http:[^"]+)/.exec(line)?.[1];
        if (address) resolve(address);
      });
      void exitCode.then(() => reject(new Error('The built server ended before it listened')));
    });
    return { url, stop, hasCrashed: () => !child.killed && child.exitCode !== null };
  }

  return {
    settings,
    provider,
    smtp,
    kannel,
    logLines,
    startServer,
    ctx: { db, clock: systemClock },
    query: async (text: string, values?: unknown[]) => (await pool.query(text, values)).rows,
    async stop() {
      await Promise.all(stoppers.map((stop) => stop('SIGKILL')));
      await Promise.all([provider.stop(), smtp.stop(), kannel.stop(), pool.end()]);
      await dropDatabase(databaseName);
    },
  };
}
