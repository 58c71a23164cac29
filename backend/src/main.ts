import { MINUTE, SECOND } from '@neeljyot/domain/dates';

import { hyperswitch } from './adapters/hyperswitch';
import { kannelSms } from './adapters/kannel-sms';
import { smtpMailer } from './adapters/smtp-mailer';
import { systemClock } from './context';
import { connect } from './db/connect';
import { migrate } from './db/migrate';
import { startWorker } from './jobs/worker';
import { createLog } from './log';
import { buildServer, closeServer } from './server';
import { needsTls, readSettings, serverSettings } from './settings';

// The app gives up after ten seconds.
const LONGEST_REQUEST_QUERY = 8 * SECOND;
const LONGEST_JOB_QUERY = 2 * MINUTE;
const JOB_CONNECTIONS = 5;
const LONGEST_SHUTDOWN = 20 * SECOND;

const askedToStop = () =>
  new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));

async function main() {
  const settings = readSettings(serverSettings, process.env);
  const log = createLog(settings.LOG_LEVEL);
  // Jobs have connections of their own, so a rush of requests cannot hold up a settlement.
  const { DATABASE_URL, DATABASE_CONNECTIONS } = settings;
  const forRequests = connect(DATABASE_URL, DATABASE_CONNECTIONS, LONGEST_REQUEST_QUERY);
  const forJobs = connect(DATABASE_URL, JOB_CONNECTIONS, LONGEST_JOB_QUERY);
  const ctx = {
    db: forRequests.db,
    log,
    clock: systemClock,
    secret: settings.APP_SECRET,
    publicUrl: settings.PUBLIC_URL,
    mailer: smtpMailer({
      url: settings.SMTP_URL,
      from: settings.MAIL_FROM,
      requireTls: needsTls(settings.SMTP_URL),
    }),
    sms: kannelSms({
      url: settings.SMS_URL,
      entityId: settings.SMS_DLT_ENTITY_ID,
      templateIds: settings.SMS_DLT_TEMPLATE_IDS,
    }),
    gateway: hyperswitch({
      url: settings.PAYMENTS_URL,
      apiKey: settings.PAYMENTS_API_KEY,
      webhookSecret: settings.PAYMENTS_WEBHOOK_SECRET,
    }),
  };

  // The queue does not await its record that a job is done, so a cut connection surfaces here.
  process.on('unhandledRejection', (err) => log.error({ err }, 'Background work failed'));

  const untimed = connect(DATABASE_URL).pool;
  await migrate(untimed).finally(() => untimed.end());

  const stopping = askedToStop();
  const server = await buildServer(ctx, settings);
  await server.listen({ host: settings.HOST, port: settings.PORT });
  const worker = await startWorker({ ...ctx, db: forJobs.db }, forJobs.pool);

  await stopping;
  log.info('Stopping');
  setTimeout(() => {
    log.warn('Stopped with work unfinished');
    process.exit(1);
  }, LONGEST_SHUTDOWN).unref();
  await Promise.allSettled([closeServer(server), worker.stop()]);
  await Promise.allSettled([forRequests.pool.end(), forJobs.pool.end()]);
}

/** A host with several addresses fails with one error for each, and no message of its own. */
function reasonFor(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(reasonFor).join('\n');
  return error instanceof Error ? `${error.message}\n${reasonFor(error.cause)}`.trim() : '';
}

main().catch((error: unknown) => {
  console.error(`Neeljyot cannot start.\n${reasonFor(error)}`);
  process.exit(1);
});
