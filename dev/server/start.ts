import { systemClock, type ServerContext } from '@neeljyot/backend/context';
import { connect } from '@neeljyot/backend/db/connect';
import { migrate } from '@neeljyot/backend/db/migrate';
import { drainQueue, startWorker } from '@neeljyot/backend/jobs/worker';
import { createLog } from '@neeljyot/backend/log';
import { fastify } from 'fastify';

import { seedIfEmpty } from '../data/seed';
import { buildBrowserApi } from './api';
import { ensureDatabase } from './database';
import { devDesk } from './desk';
import { DevGateway } from './gateway';
import { Outbox } from './outbox';
import { paymentPage } from './payment-page';

/** The real server on the dev database, with stand-ins for mail, SMS and the payment provider. */
export async function startDevServer(ports: { api: number; desk: number }) {
  const apiUrl = `http://localhost:${ports.api}`;
  const deskUrl = `http://localhost:${ports.desk}`;
  const { db, pool } = connect(await ensureDatabase('neeljyot_dev'));
  await migrate(pool);

  const outbox = new Outbox(({ to, text }) => console.log(`\n  To ${to}: ${text}\n`));
  const gateway = new DevGateway({ apiUrl, pagesUrl: deskUrl });
  await gateway.keepIn(pool);
  const ctx: ServerContext = {
    db,
    gateway,
    clock: systemClock,
    mailer: outbox,
    sms: outbox,
    secret: 'the dev database holds nothing that needs a real secret',
    publicUrl: apiUrl,
    log: createLog('warn'),
  };
  // The sample history's messages were sent long ago, so nobody is shown them.
  const unread = new Outbox();
  if (await seedIfEmpty(ctx)) await drainQueue({ ...ctx, mailer: unread, sms: unread }, pool);

  const api = await buildBrowserApi(ctx);
  const desk = fastify({ forceCloseConnections: true });
  await desk.register(devDesk(ctx, outbox)).register(paymentPage(gateway));
  await api.listen({ host: '127.0.0.1', port: ports.api });
  await desk.listen({ host: '127.0.0.1', port: ports.desk });
  const worker = await startWorker(ctx, pool);

  async function stop() {
    await Promise.all([api.close(), desk.close(), worker.stop()]);
    await pool.end();
  }
  return { apiUrl, deskUrl, stop };
}
