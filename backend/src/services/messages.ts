import { isEmail } from '@neeljyot/domain/contact';
import type { Language, Translated } from '@neeljyot/domain/language';

import type { Context, ServerContext } from '../context';
import { defineJob } from './queue';

/** An SMS or e-mail in every language. `template` is the name under which the SMS is registered. */
export interface Wording {
  template: string;
  subject: Translated;
  text: Translated;
}

export interface Recipient {
  /** A mobile or an e-mail address. */
  to: string;
  language: Language;
}

export function compose({ to, language }: Recipient, { template, subject, text }: Wording) {
  return {
    to,
    template: `${template}.${language}`,
    subject: subject[language],
    text: text[language],
  };
}

type Message = ReturnType<typeof compose>;

export function deliver(ctx: ServerContext, { to, template, subject, text }: Message) {
  return isEmail(to)
    ? ctx.mailer.send({ to, subject, text })
    : ctx.sms.send({ to, template, text });
}

export const deliveryJob = defineJob<Message>('deliver_message');

/** Sends once the caller's transaction commits, and keeps trying if the carrier is down. */
export function queueMessage(ctx: Context, recipient: Recipient, wording: Wording): Promise<void> {
  return deliveryJob.enqueue(ctx, compose(recipient, wording));
}
