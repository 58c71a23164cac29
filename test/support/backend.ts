import { randomBytes } from 'node:crypto';

import { connect } from '@neeljyot/backend/db/connect';
import { migrate } from '@neeljyot/backend/db/migrate';
import { TASKS } from '@neeljyot/backend/jobs/tasks';
import { drainQueue } from '@neeljyot/backend/jobs/worker';
import { createLog } from '@neeljyot/backend/log';
import { fastify } from 'fastify';

import { buildBrowserApi } from '../../dev/server/api';
import { dropDatabase, ensureDatabase } from '../../dev/server/database';
import { DevGateway } from '../../dev/server/gateway';
import { Outbox } from '../../dev/server/outbox';
import { paymentPage } from '../../dev/server/payment-page';
import { TestClock } from './clock';
import { httpClient } from './http';

/** The real server on a new, migrated database, listening on loopback, with the dev stand-ins. */
export async function startBackend() {
  const databaseName = `neeljyot_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = await ensureDatabase(databaseName);
  const { db, pool } = connect(databaseUrl);
  await migrate(pool);

  const clock = new TestClock();
  const outbox = new Outbox();
  const gateway = new DevGateway({ apiUrl: '', pagesUrl: '' });
  const logLines: string[] = [];
  const ctx = {
    db,
    clock,
    mailer: outbox,
    sms: outbox,
    gateway,
    secret: randomBytes(32).toString('hex'),
    publicUrl: '',
    log: createLog('warn', { write: (line) => logLines.push(line) }),
  };
  const app = await buildBrowserApi(ctx);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  ctx.publicUrl = url;
  const gatewayPages = fastify({ forceCloseConnections: true }).register(paymentPage(gateway));
  gateway.addresses.pagesUrl = await gatewayPages.listen({ host: '127.0.0.1', port: 0 });
  gateway.addresses.apiUrl = url;

  return {
    url,
    databaseUrl,
    app,
    ctx,
    clock,
    outbox,
    gateway,
    logLines,
    visitor: httpClient(url),
    query: async (text: string, values?: unknown[]) => (await pool.query(text, values)).rows,
    /** No worker runs by itself, so a test decides when queued work happens. */
    runJobs: () => drainQueue(ctx, pool),
    runScheduled: (name: string) => TASKS.find((task) => task.name === name).run(ctx, {}),
    async stop() {
      app.server.closeAllConnections();
      await Promise.all([app.close(), gatewayPages.close()]);
      await pool.end();
      await dropDatabase(databaseName);
    },
  };
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;
