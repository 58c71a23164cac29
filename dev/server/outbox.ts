import type { Mailer, SmsGateway } from '@neeljyot/backend/ports/messaging';

export interface SentMessage {
  to: string;
  text: string;
}

/** Stands in for both the mail server and the SMS gateway, and keeps what they were given. */
export class Outbox implements Mailer, SmsGateway {
  readonly sent: SentMessage[] = [];

  constructor(private readonly onSend?: (message: SentMessage) => void) {}

  send(message: SentMessage): Promise<void> {
    this.sent.push(message);
    this.onSend?.(message);
    return Promise.resolve();
  }

  sentTo(to: string): SentMessage[] {
    return this.sent.filter((message) => message.to === to);
  }

  lastCodeFor(to: string): string | undefined {
    return this.sentTo(to).map(codeIn).findLast(Boolean);
  }
}

export const codeIn = ({ text }: SentMessage) => /^\d{6}\b/.exec(text)?.[0];
