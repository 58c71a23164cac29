import { SECOND } from '@neeljyot/domain/dates';
import { createTransport } from 'nodemailer';

import type { Mailer } from '../ports/messaging';

// The app gives up after ten seconds, and a sign-in waits for this.
const PATIENCE = 7 * SECOND;

export function smtpMailer(settings: { url: string; from: string; requireTls: boolean }): Mailer {
  const transport = createTransport(
    {
      url: settings.url,
      // Nodemailer lets the URL's query override its defaults, but no protection that is named here.
      ...(settings.requireTls && { requireTLS: true, tls: { rejectUnauthorized: true } }),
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
