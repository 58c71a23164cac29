import { today, type Context } from '@neeljyot/backend/context';
import { inTransaction } from '@neeljyot/backend/db/transaction';
import { createLog } from '@neeljyot/backend/log';
import { findOrSignUp } from '@neeljyot/backend/services/auth/users';
import { lodgeComplaint } from '@neeljyot/backend/services/complaints/create';
import { complaintsOf } from '@neeljyot/backend/services/complaints/view';
import { refreshPayment } from '@neeljyot/backend/services/payments/settle';
import { beginPayment } from '@neeljyot/backend/services/payments/start';
import { openRequest } from '@neeljyot/backend/services/requests/create';
import { viewRequest } from '@neeljyot/backend/services/requests/view';
import { moveStatus } from '@neeljyot/backend/services/tracking/moves';
import { markRead, updatesOf } from '@neeljyot/backend/services/updates/inbox';
import type { ServiceRequest } from '@neeljyot/domain/contracts/requests';
import { addDays, HOUR, startOfIndianDay, type IsoDate } from '@neeljyot/domain/dates';

import { DevGateway } from '../server/gateway';
import { Outbox } from '../server/outbox';

const HOUSEHOLDER = '9825012345';
const customerNo = '5001234567';

/** The context as it was some days ago, at an hour of the Indian day. */
type Ago = (days: number, hour: number) => Context;

async function payFee(ctx: Context, userId: string, { id, fee }: ServiceRequest) {
  const gateway = new DevGateway({ apiUrl: '', pagesUrl: '' });
  const outbox = new Outbox();
  const server = {
    ...ctx,
    gateway,
    mailer: outbox,
    sms: outbox,
    secret: id,
    publicUrl: '',
    log: createLog('warn'),
  };
  const payment = await beginPayment(
    server,
    { customerNo, serviceRequestId: id, amount: fee },
    { userId, deviceId: undefined, address: '127.0.0.1', language: 'en' },
    (create) => create(server),
  );
  for (const providerRef of gateway.charges.keys())
    await gateway.change(providerRef, { state: 'succeeded' });
  await refreshPayment(server, payment.id);
}

async function fitKitchenPoint(ago: Ago, userId: string) {
  const [asked, fitted] = [ago(64, 10.2), ago(60, 12.7)];
  const wish = { customerNo, type: 'extra_kitchen_point', preferredDate: today(fitted) } as const;
  const request = await viewRequest(asked, await openRequest(asked, wish));
  const { reference } = request;
  await payFee(asked, userId, request);
  await moveStatus(ago(63, 15.5), {
    reference,
    status: 'scheduled',
    note: 'The fitter comes from 10 am to 1 pm.',
  });
  await moveStatus(fitted, {
    reference,
    status: 'completed',
    note: 'Fitted, and tested for leaks.',
  });
}

async function mendLowFlame(ago: Ago, userId: string) {
  const { reference } = await lodgeComplaint(ago(38, 8.4), userId, {
    customerNo,
    category: 'supply',
    text: 'The flame has been very low every morning this week, on both burners.',
  });
  await moveStatus(ago(38, 11.1), { reference, status: 'in_progress' });
  await moveStatus(ago(37, 16.3), {
    reference,
    status: 'resolved',
    note: 'We replaced the regulator beside your meter.',
  });
  await moveStatus(ago(30, 10.6), { reference, status: 'closed' });
}

/** The household's past: all of it or none, so that an interrupted seed can repeat it. */
export function addSampleMatters(ctx: Context, day: IsoDate): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const { id: userId } = (await findOrSignUp(tx, HOUSEHOLDER, 'en')).user;
    if ((await complaintsOf(tx, userId, customerNo)).length > 0) return;
    const ago: Ago = (days, hour) => {
      const then = startOfIndianDay(addDays(day, -days)).getTime() + hour * HOUR;
      return { ...tx, clock: { now: () => new Date(then) } };
    };

    await fitKitchenPoint(ago, userId);
    await mendLowFlame(ago, userId);
    await lodgeComplaint(ago(1, 18.7), userId, {
      customerNo,
      category: 'meter',
      text: 'The glass of the meter has fogged up, and I cannot read the last two digits.',
    });
    await markRead(
      tx,
      userId,
      (await updatesOf(tx, userId)).map(({ id }) => id),
    );
  });
}
