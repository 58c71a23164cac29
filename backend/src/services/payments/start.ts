import type { startPayment } from '@neeljyot/domain/contracts/payments';
import type { RequestOf } from '@neeljyot/domain/contracts/route';
import { HOUR } from '@neeljyot/domain/dates';
import type { Language } from '@neeljyot/domain/language';
import type { Paise } from '@neeljyot/domain/money';
import { and, eq } from 'drizzle-orm';

import type { Context, ServerContext } from '../../context';
import { bills } from '../../db/schema/bills';
import { payments, type PaymentRow } from '../../db/schema/payments';
import { statement } from '../../db/statement';
import { roleTowards } from '../accounts/access';
import { withAccountsLocked } from '../accounts/lock';
import type { Create } from '../idempotency';
import { spendQuota, type Quota } from '../quota';
import { notFound } from '../refusal';
import { checkFeeIsDue, checkFeePayer } from '../requests/fees';
import { keyedHash, randomReference } from '../secrets';
import { attemptById, pendingAttempts, type Attempt } from './attempts';
import { checkAmount, duesOf, pendingInTheWay } from './dues';
import { paymentPageFor } from './page';
import { refreshOpenPayments } from './settle';
import { canResumeAt } from './sql';
import { paymentPending } from './words';

// The sweep asks about each new payment for a week. It counts by payer, so nobody can lock a bill.
const NEW_PAYMENTS: Quota = { name: 'new_payments', limit: 100, per: HOUR };

type Order = RequestOf<typeof startPayment>['body'];

interface Caller {
  userId: string | null;
  deviceId: string | undefined;
  address: string;
  language: Language;
}

type Payer = Pick<PaymentRow, 'byUserId' | 'payerHash' | 'channel' | 'language'>;

/** A link to the account lets someone pay. So does a bill's random id, which Quick Pay gives out. */
async function admitPayer(ctx: ServerContext, order: Order, caller: Caller): Promise<Payer> {
  const { customerNo, billId, serviceRequestId } = order;
  const { userId, deviceId, language } = caller;
  if (billId) {
    const isTheirs = and(eq(bills.id, billId), eq(bills.customerNo, customerNo));
    if ((await ctx.db.$count(bills, isTheirs)) === 0) throw notFound();
  }
  if (serviceRequestId) await checkFeePayer(ctx, serviceRequestId, { customerNo, userId });

  const createdAt = ctx.clock.now();
  const role = userId && (await roleTowards(ctx, userId, { customerNo, createdAt }));
  if (!role && !billId) throw notFound();

  const identity = userId ? { userId } : deviceId && { deviceId };
  const payerHash = identity ? keyedHash(ctx, identity) : null;
  return { byUserId: userId, payerHash, channel: role ? 'app' : 'quickpay', language };
}

async function refuseIfPending(tx: Context, pending: Attempt | undefined, payer: Payer) {
  if (!pending) return;
  const isTheirs = payer.payerHash !== null && payer.payerHash === pending.payerHash;
  const mayOpen = isTheirs || (payer.byUserId && (await roleTowards(tx, payer.byUserId, pending)));
  throw paymentPending(mayOpen ? pending.id : undefined);
}

async function checkOrder(tx: Context, order: Order, payer: Payer): Promise<void> {
  const { customerNo, serviceRequestId = null } = order;
  const allPending = await pendingAttempts(tx, customerNo);
  const pending = allPending.filter((attempt) => attempt.serviceRequestId === serviceRequestId);

  if (serviceRequestId) {
    await refuseIfPending(tx, pending[0], payer);
    await checkFeeIsDue(tx, serviceRequestId, order.amount);
  } else {
    const dues = await duesOf(tx, customerNo);
    await refuseIfPending(tx, pendingInTheWay(dues, order, pending), payer);
    checkAmount(dues, order);
  }
}

const selectResumable = statement<
  [
    customerNo: string,
    payerHash: string | null,
    purposeId: string | null,
    amount: Paise,
    now: Date,
  ],
  { id: string }
>(`
  select id from payments p
  where customer_no = $1 and payer_hash = $2
    and coalesce(bill_id, service_request_id) is not distinct from $3
    and amount = $4 and ${canResumeAt('$5')}`);

/** The same payer, purpose and amount get their unused payment page back. */
async function findResumable(tx: Context, order: Order, { payerHash }: Payer) {
  const { customerNo, billId, serviceRequestId, amount } = order;
  const purposeId = billId ?? serviceRequestId ?? null;
  const now = tx.clock.now();
  const [unused] = await selectResumable(tx, customerNo, payerHash, purposeId, amount, now);
  return unused?.id;
}

async function storePayment({ db, clock }: Context, order: Order, payer: Payer): Promise<string> {
  const id = crypto.randomUUID();
  await db.insert(payments).values({
    ...order,
    ...payer,
    id,
    reference: `P-${randomReference(10)}`,
    providerRef: `pay_${randomReference(26)}`,
    status: 'initiated',
    createdAt: clock.now(),
    askAt: clock.now(),
  });
  return id;
}

/** The payment is committed before the provider hears of it, so no money can arrive unexpected. */
export async function beginPayment(
  ctx: ServerContext,
  order: Order,
  caller: Caller,
  once: (create: Create) => Promise<string>,
) {
  const payer = await admitPayer(ctx, order, caller);
  await refreshOpenPayments(ctx, order.customerNo);

  const id = await once((tx) =>
    withAccountsLocked(tx, [order.customerNo], async () => {
      await checkOrder(tx, order, payer);
      const unused = await findResumable(tx, order, payer);
      if (unused) return unused;
      await spendQuota(tx, NEW_PAYMENTS, `${order.customerNo}/${caller.userId ?? caller.address}`);
      return storePayment(tx, order, payer);
    }),
  );

  const [attempt] = await attemptById(ctx, id);
  if (!attempt) throw notFound();
  return { id, redirectUrl: await paymentPageFor(ctx, attempt, caller.language) };
}
