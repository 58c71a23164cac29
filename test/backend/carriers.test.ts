import { kannelSms } from '@neeljyot/backend/adapters/kannel-sms';
import { smtpMailer } from '@neeljyot/backend/adapters/smtp-mailer';
import { expect, onTestFinished, test } from 'vitest';

import { startKannel, startSmtp } from '../support/carriers';

const text = 'નીલજ્યોતને ₹1,617.00 મળ્યા છે. 100% & to=others';
const mail = { to: 'meera@example.com', subject: 'તમારી નીલજ્યોત રસીદ', text };
const from = 'Neeljyot <bills@example.com>';

async function started(start) {
  const server = await start();
  onTestFinished(server.stop);
  return server;
}

test('mail arrives with its Gujarati whole', async () => {
  const smtp = await started(startSmtp);
  await smtpMailer({ url: smtp.url, from, requireTls: false }).send(mail);

  expect(smtp.received).toMatchObject([
    {
      recipients: [mail.to],
      from: { name: 'Neeljyot', address: 'bills@example.com' },
      subject: mail.subject,
      text: expect.stringContaining(text),
    },
  ]);
});

test('mail fails with a wrong password, or in the clear where TLS is required', async () => {
  const smtp = await started(startSmtp);
  const wrongLogin = { url: smtp.url.replace('p%40ss', 'guess'), from, requireTls: false };

  await expect(smtpMailer(wrongLogin).send(mail)).rejects.toThrow('Wrong password');
  await expect(smtpMailer({ url: smtp.url, from, requireTls: true }).send(mail)).rejects.toThrow(
    'STARTTLS',
  );
  expect(smtp.received).toEqual([]);
});

test.each([
  'requireTLS=false',
  'ignoreTLS=true',
  'opportunisticTLS=true',
  'secured=true',
  'secure=true&secured=true',
  'jsonTransport=true',
])('?%s in the address does not let mail go in the clear', async (query) => {
  const smtp = await started(startSmtp);
  const mailer = smtpMailer({ url: `${smtp.url}?${query}`, from, requireTls: true });

  await expect(mailer.send(mail)).rejects.toThrow('STARTTLS');
});

test('nor can the address make an untrusted certificate do', async () => {
  const smtp = await started(() => startSmtp({ disabledCommands: [] }));
  const url = `${smtp.url}?tls.rejectUnauthorized=false`;

  await expect(smtpMailer({ url, from, requireTls: true }).send(mail)).rejects.toThrow(
    'certificate',
  );
  expect(smtp.received).toEqual([]);
});

test('an SMS goes out as Unicode, with the DLT ids of its template', async () => {
  const kannel = await started(startKannel);
  const sms = kannelSms({
    url: kannel.url,
    entityId: '1101',
    templateIds: { 'receipt.gu': '1107' },
  });
  await sms.send({ to: '9825012345', template: 'receipt.gu', text });

  expect(kannel.received).toEqual([
    {
      username: 'neeljyot',
      password: 'secret',
      to: '+919825012345',
      text,
      coding: '2',
      charset: 'UTF-8',
      'meta-data': '?smpp?entity_id=1101&template_id=1107',
    },
  ]);
});

test('a refused SMS is an error that repeats neither the message nor the password', async () => {
  const kannel = await started(startKannel);
  const sms = kannelSms({ url: kannel.url.replace('secret', 'guess'), templateIds: {} });

  await expect(sms.send({ to: '9825012345', template: 'receipt.gu', text })).rejects.toThrow(
    /^The SMS gateway answered 403$/,
  );
});
