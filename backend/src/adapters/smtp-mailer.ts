import { SECOND } from '@neeljyot/domain/dates';
import { createTransport } from 'nodemailer';

import type { Mailer } from '../ports/messaging';

// The app gives up after ten seconds, and a sign-in waits for this.
const PATIENCE = 7 * SECOND;

export function smtpMailer(settings: { url: string; from: string; requireTls: boolean }): Mailer {
  const transport = createTransport(
    {
      url: settings.url,
      requireTLS: settings.requireTls,
      connectionTimeout: PATIENCE,
      greetingTimeout: PATIENCE,
      socketTimeout: PATIENCE,
    },
    { from: settings.from },
  );
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}
