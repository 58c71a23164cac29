import { formatMoney, toRupees, type Paise } from '@neeljyot/domain/money';
import { isStoppedByDues } from '@neeljyot/domain/requests';
import { and, eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { payments } from '../../db/schema/payments';
import { serviceRequests } from '../../db/schema/requests';
import { checkRole, roleTowards } from '../accounts/access';
import { getAccount } from '../accounts/find';
import { startRefund } from '../payments/refunds';
import { notFound, Refusal } from '../refusal';
import { addTimelineEntry } from '../tracking/timeline';
import { announce } from '../updates/announce';

const feeNotDue = () =>
  new Refusal(409, 'fee_not_due', {
    en: 'This request is no longer waiting for its fee.',
    gu: 'આ વિનંતી માટે હવે ફી ચૂકવવાની બાકી નથી.',
    hi: 'इस अनुरोध के लिए अब कोई शुल्क बाकी नहीं है।',
  });

const wrongFee = (fee: Paise) =>
  new Refusal(
    400,
    'wrong_fee',
    {
      en: `The fee for this request is ${formatMoney(fee)}.`,
      gu: `આ વિનંતીની ફી ${formatMoney(fee)} છે.`,
      hi: `इस अनुरोध का शुल्क ${formatMoney(fee)} है।`,
    },
    { field: 'amount' },
  );

const duesOutstanding = (due: Paise) =>
  new Refusal(
    409,
    'dues_outstanding',
    {
      en: `${formatMoney(due)} is due on this account. It must be paid before a disconnection.`,
      gu: `આ ખાતામાં ${formatMoney(due)} બાકી છે. જોડાણ બંધ કરાવતાં પહેલાં તે ચૂકવવા પડશે.`,
      hi: `इस खाते पर ${formatMoney(due)} बकाया है। कनेक्शन बंद कराने से पहले इसे चुकाना होगा।`,
    },
    { amountDue: toRupees(due) },
  );

async function requestById({ db }: Context, id: string) {
  const [request] = await db.select().from(serviceRequests).where(eq(serviceRequests.id, id));
  if (!request) throw notFound();
  return request;
}

export async function checkDuesAllow(
  ctx: Context,
  { type, customerNo }: Pick<typeof serviceRequests.$inferSelect, 'type' | 'customerNo'>,
): Promise<void> {
  const account = await getAccount(ctx, customerNo);
  if (isStoppedByDues(type, account)) throw duesOutstanding(account.outstanding);
}

/** Only the owner of the request's account may pay its fee. */
export async function checkFeePayer(
  ctx: Context,
  requestId: string,
  { customerNo, userId }: { customerNo: string; userId: string | null },
): Promise<void> {
  const request = await requestById(ctx, requestId);
  if (!userId || request.customerNo !== customerNo) throw notFound();
  checkRole(await roleTowards(ctx, userId, request), 'owner');
}

/** The checks at each start of a fee payment, under the account's lock. */
export async function checkFeeIsDue(tx: Context, requestId: string, amount: Paise): Promise<void> {
  const request = await requestById(tx, requestId);
  if (request.status !== 'awaiting_payment') throw feeNotDue();
  if (amount !== request.fee) throw wrongFee(request.fee);
  await checkDuesAllow(tx, request);
}

/** A fee has arrived. It submits a request that is waiting for it, and otherwise goes back. */
export async function acceptFee(tx: Context, requestId: string, paymentId: string): Promise<void> {
  const [submitted] = await tx.db
    .update(serviceRequests)
    .set({ status: 'submitted' })
    .where(and(eq(serviceRequests.id, requestId), eq(serviceRequests.status, 'awaiting_payment')))
    .returning();
  if (!submitted) return startRefund(tx, paymentId);

  const { id: subjectId, customerNo, status, createdAt } = submitted;
  await addTimelineEntry(tx, { subjectId, status: 'fee_paid' });
  await addTimelineEntry(tx, { subjectId, status });
  await announce(tx, [
    { customerNo, audience: 'owner', kind: 'request', subjectId, status, createdAt },
  ]);
}

/** Gives back whatever was paid for a request. Call it in the transaction that cancels it. */
export async function refundFee(tx: Context, requestId: string): Promise<void> {
  const paid = await tx.db
    .select({ id: payments.id })
    .from(payments)
    .where(and(eq(payments.serviceRequestId, requestId), eq(payments.status, 'success')));
  for (const { id } of paid) await startRefund(tx, id);
}
