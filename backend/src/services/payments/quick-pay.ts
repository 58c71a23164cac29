import { maskName } from '@neeljyot/domain/contact';
import { HOUR } from '@neeljyot/domain/dates';
import type { Paise } from '@neeljyot/domain/money';

import type { ServerContext } from '../../context';
import { gatheredRead } from '../../db/gather';
import { OLDEST_BILL_FIRST } from '../accounts/sql';
import { spendQuota, type Quota } from '../quota';
import { noDeviceId, unknownCustomer } from './words';

const PER_DEVICE: Quota = { name: 'look_up_device', limit: 10, per: HOUR };
/** Slows someone who rotates device ids. It is loose because a mobile network shares addresses. */
const PER_ADDRESS: Quota = { name: 'look_up_address', limit: 1000, per: HOUR };

const selectDues = gatheredRead<
  [customerNo: string],
  { name: string; amountDue: Paise; billId: string | null; paymentPending: boolean }
>(
  ['text'],
  `
  select a.name, greatest(a.outstanding, 0) as "amountDue",
    (
      select b.id from bills b
      where b.customer_no = a.customer_no and b.voided_at is null and b.paid < b.total
      order by ${OLDEST_BILL_FIRST} limit 1
    ) as "billId",
    exists (
      select from payments p
      where p.customer_no = a.customer_no and p.status = 'pending' and p.service_request_id is null
    ) as "paymentPending"
  from accounts a where a.customer_no = $1`,
);

/** All that a stranger may learn of an account. A miss counts against the limit too. */
export async function quickPayDues(
  ctx: ServerContext,
  customerNo: string,
  { deviceId, address }: { deviceId: string | undefined; address: string },
) {
  if (!deviceId) throw noDeviceId();
  await spendQuota(ctx, PER_DEVICE, deviceId);
  const [[found]] = await Promise.all([
    selectDues(ctx, customerNo),
    spendQuota(ctx, PER_ADDRESS, address),
  ]);
  if (!found) throw unknownCustomer();
  const { name, ...dues } = found;
  return { maskedName: maskName(name), ...dues };
}
