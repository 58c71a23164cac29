import { hyperswitch } from './adapters/hyperswitch';
import { kannelSms } from './adapters/kannel-sms';
import { smtpMailer } from './adapters/smtp-mailer';
import { systemClock } from './context';
import { connect } from './db/connect';
import { migrate } from './db/migrate';
import { startWorker } from './jobs/worker';
import { createLog } from './log';
import { buildServer } from './server';
import { needsTls, readSettings, serverSettings } from './settings';

async function main() {
  const settings = readSettings(serverSettings, process.env);
  const log = createLog(settings.LOG_LEVEL);
  const { db, pool } = connect(settings.DATABASE_URL);
  const ctx = {
    db,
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

  await migrate(pool);
  const server = await buildServer(ctx);
  await server.listen({ host: settings.HOST, port: settings.PORT });
  const worker = await startWorker(ctx, pool);

  const stop = async () => {
    await Promise.all([server.close(), worker.stop()]);
    await pool.end();
  };
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void stop());
}

main().catch((error: unknown) => {
  console.error(`Neeljyot cannot start.\n${error instanceof Error ? error.message : ''}`);
  process.exit(1);
});
