import { billStatus } from '@neeljyot/domain/bills';
import { maskName } from '@neeljyot/domain/contact';
import type { Payment, PaymentSummary } from '@neeljyot/domain/contracts/payments';
import type { IsoDate } from '@neeljyot/domain/dates';
import { historySpan, type FinancialYear } from '@neeljyot/domain/financial-year';
import type { Paise } from '@neeljyot/domain/money';
import type { Role } from '@neeljyot/domain/vocabulary';

import { today, type Context } from '../../context';
import { gatheredRead } from '../../db/gather';
import { checkRole } from '../accounts/access';
import { BILL_IS_VISIBLE, OLDEST_BILL_FIRST } from '../accounts/sql';
import { notFound } from '../refusal';
import { canResumeAt, PAYMENT_DAY, PAYMENT_IS_VISIBLE } from './sql';

const SUMMARY = `
  p.id, p.reference, p.customer_no as "customerNo", p.bill_id as "billId",
  p.service_request_id as "serviceRequestId",
  (select type from service_requests where id = p.service_request_id) as "feeFor",
  p.amount, 'INR' as currency, p.status, p.channel, to_json(p.created_at) as "createdAt",
  to_json(p.paid_at) as "paidAt", p.receipt_no as "receiptNo", p.refund`;

type Share = Omit<Payment['appliedTo'][number], 'billStatus'> & { total: Paise; paid: Paise };

const selectPayment = gatheredRead<
  [id: string, userId: string | null, now: Date],
  Omit<Payment, 'appliedTo'> & { role: Role | null; shares: Share[] }
>(
  ['uuid', 'uuid', 'timestamptz'],
  `
  select ${SUMMARY}, p.failure, a.name as "accountName", a.outstanding, l.role,
    case when (p.by_user_id is null or p.by_user_id = $2) and ${canResumeAt('$3')}
      then p.page_url end as "redirectUrl",
    coalesce((select amount from credits where source_id = p.id), 0) as advance,
    coalesce((
      select json_agg(json_build_object(
        'billId', b.id, 'periodFrom', b.period_from, 'periodTo', b.period_to,
        'amount', share.amount, 'total', b.total, 'paid', b.paid
      ) order by ${OLDEST_BILL_FIRST})
      from allocations share join bills b on b.id = share.bill_id
      where share.source_id = p.id and ${BILL_IS_VISIBLE}
    ), '[]') as shares
  from payments p
  join accounts a using (customer_no)
  left join account_links l
    on l.customer_no = p.customer_no and l.user_id = $2 and ${PAYMENT_IS_VISIBLE}
  where p.id = $1`,
);

/**
 * A payment as it is stored, for a user or a visitor (null). The account's users see all of it,
 * though only the owner sees a fee. For anyone else a quick payment's id opens a masked view.
 */
export async function viewPayment(
  ctx: Context,
  id: string,
  userId: string | null,
): Promise<Payment> {
  const [found] = await selectPayment(ctx, id, userId, ctx.clock.now());
  if (!found) throw notFound();
  const { role, shares, ...payment } = found;

  if (!role && payment.channel === 'quickpay') {
    const accountName = maskName(payment.accountName);
    return { ...payment, accountName, appliedTo: [], advance: null, outstanding: null };
  }
  checkRole(role, payment.serviceRequestId ? 'owner' : 'member');
  const appliedTo = shares.map((share) => ({ ...share, billStatus: billStatus(share) }));
  return { ...payment, appliedTo };
}

const selectHistory = gatheredRead<
  [customerNo: string, role: Role, from: IsoDate, to: IsoDate],
  PaymentSummary
>(
  ['text', 'text', 'date', 'date'],
  `
  select ${SUMMARY} from payments p join accounts a using (customer_no)
  where p.customer_no = $1 and ${PAYMENT_IS_VISIBLE} and ${PAYMENT_DAY} between $3 and $4
    and p.status <> 'initiated' and p.failure is distinct from 'expired'
    and (p.service_request_id is null or $2 = 'owner')
  order by coalesce(p.paid_at, p.created_at) desc, p.reference`,
);

/** Payment pages that were never used are left out. A year outside History has nothing in it. */
export async function paymentHistory(
  ctx: Context,
  { customerNo, role, fy }: { customerNo: string; role: Role; fy?: FinancialYear },
): Promise<PaymentSummary[]> {
  const { from, to } = historySpan(today(ctx), fy);
  return selectHistory(ctx, customerNo, role, from, to);
}
