import { indianDate, type IsoDate } from '@neeljyot/domain/dates';
import type { Logger } from 'pino';

import type { Db } from './db/connect';
import type { Mailer, SmsGateway } from './ports/messaging';
import type { PaymentGateway } from './ports/payment-gateway';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** What every service is handed. It is all that the office's command line has. */
export interface Context {
  db: Db;
  clock: Clock;
}

/** What a running server adds: the world outside the database. */
export interface ServerContext extends Context {
  mailer: Mailer;
  sms: SmsGateway;
  gateway: PaymentGateway;
  secret: string;
  publicUrl: string;
  log: Logger;
}

export function today({ clock }: Pick<Context, 'clock'>): IsoDate {
  return indianDate(clock.now());
}
