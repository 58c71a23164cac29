import { randomBytes } from 'node:crypto';

import { connect } from '@neeljyot/backend/db/connect';
import { migrate } from '@neeljyot/backend/db/migrate';
import { TASKS } from '@neeljyot/backend/jobs/tasks';
import { drainQueue } from '@neeljyot/backend/jobs/worker';
import { createLog } from '@neeljyot/backend/log';

import { buildBrowserApi } from '../../dev/server/api';
import { dropDatabase, ensureDatabase } from '../../dev/server/database';
import { Outbox } from '../../dev/server/outbox';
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
  const logLines: string[] = [];
  const ctx = {
    db,
    clock,
    mailer: outbox,
    sms: outbox,
    secret: randomBytes(32).toString('hex'),
    publicUrl: '',
    log: createLog('warn', { write: (line) => logLines.push(line) }),
  };
  const app = await buildBrowserApi(ctx);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  ctx.publicUrl = url;

  return {
    url,
    databaseUrl,
    app,
    ctx,
    clock,
    outbox,
    logLines,
    visitor: httpClient(url),
    query: async (text: string, values?: unknown[]) => (await pool.query(text, values)).rows,
    /** No worker runs by itself, so a test decides when queued work happens. */
    runJobs: () => drainQueue(ctx, pool),
    runScheduled: (name: string) => TASKS.find((task) => task.name === name).run(ctx, {}),
    async stop() {
      app.server.closeAllConnections();
      await app.close();
      await pool.end();
      await dropDatabase(databaseName);
    },
  };
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;
