import type { IsoDate } from '@neeljyot/domain/dates';
import { REQUEST_COURSE } from '@neeljyot/domain/tracking';
import type { RequestType } from '@neeljyot/domain/vocabulary';

import { today, type Context } from '../../context';
import { statement } from '../../db/statement';
import { queueMessage, type Recipient } from '../messages';
import { trackedKind, type Matter } from '../tracking/kind';
import { checkDuesAllow, refundFee } from './fees';
import { visitMessage } from './words';

/** Word of a visit goes to the registered mobile, in the language of the account's owner. */
const setVisitDate = statement<[id: string, date: IsoDate], Recipient>(`
  update service_requests r set visit_date = $2 from accounts a
  where r.id = $1 and a.customer_no = r.customer_no and r.visit_date is distinct from $2
  returning a.registered_mobile as "to", coalesce((
    select u.language from account_links l join users u on u.id = l.user_id
    where l.customer_no = a.customer_no and l.role = 'owner'
  ), 'en') as language`);

async function planVisit(tx: Context, { id, reference }: Matter, date: IsoDate) {
  const [household] = await setVisitDate(tx, id, date);
  if (household && date >= today(tx))
    await queueMessage(tx, household, visitMessage(reference, date));
}

export const requestKind = trackedKind({
  name: 'request',
  prefix: 'SR',
  course: REQUEST_COURSE,
  table: 'service_requests',
  columns: {
    topic: 'type',
    customerNo: 'customer_no',
    usualDate: 'coalesce(visit_date, preferred_date)',
  },
  async check(ctx, { topic, customerNo }, { status }) {
    if (status === 'scheduled' && customerNo)
      await checkDuesAllow(ctx, { type: topic as RequestType, customerNo });
  },
  async afterMove(tx, matter, { status, date }) {
    if (date) await planVisit(tx, matter, date);
    if (status === 'cancelled') await refundFee(tx, matter.id);
  },
});
