import { wordLine } from '@neeljyot/domain/bill-lines';
import type { Payment } from '@neeljyot/domain/contracts/payments';
import { indianDate } from '@neeljyot/domain/dates';
import type { Language } from '@neeljyot/domain/language';
import { formatMoney } from '@neeljyot/domain/money';
import { sum } from '@neeljyot/domain/numbers';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { serviceRequests } from '../../db/schema/requests';
import { box, stack } from '../pdf/blocks';
import { INK } from '../pdf/ink';
import { amount, amountsTable, BOLD, notice } from '../pdf/parts';
import type { Paper } from '../pdf/render';
import { figure, text } from '../pdf/text';
import { notFound } from '../refusal';
import { addressedTo } from './addressee';
import { noReceipt, wordsIn, type Words } from './words';

async function feeBreakdown({ db }: Context, requestId: string, language: Language) {
  const [request] = await db
    .select()
    .from(serviceRequests)
    .where(eq(serviceRequests.id, requestId));
  if (!request) throw notFound();
  return {
    heading: wordsIn(language).say('request', request.reference),
    parts: request.feeLines.map((line) => ({ ...line, ...wordLine(line, 1, language) })),
  };
}

function duesBreakdown(payment: Payment, { say, dates }: Words) {
  const bills = payment.appliedTo.map((share) => ({
    label: say('billFor', dates.monthsWithYear(share.periodFrom, share.periodTo)),
    amount: share.amount,
  }));
  const advance = { label: say('advance'), amount: payment.advance ?? 0 };
  // Bills that this reader may not see: all of them for a visitor, or those from before a sale.
  const unseen = {
    label: say(payment.advance === null ? 'gasDues' : 'earlierDues'),
    amount: payment.amount - sum([...bills, advance].map((part) => part.amount)),
  };
  const parts = [unseen, ...bills, advance].filter((part) => part.amount > 0);
  return { heading: say('appliedTo'), parts };
}

/** It shows only what `payment` holds, so a visitor's receipt is as masked as their screen. */
export async function receiptPaper(
  ctx: Context,
  payment: Payment,
  language: Language,
): Promise<Paper> {
  const { customerNo, accountName, paidAt, channel, serviceRequestId, refund } = payment;
  if (payment.status !== 'success' || !paidAt) throw noReceipt();

  const words = wordsIn(language);
  const { say, dates } = words;
  const { heading, parts } = serviceRequestId
    ? await feeBreakdown(ctx, serviceRequestId, language)
    : duesBreakdown(payment, words);
  const day = dates.date(indianDate(new Date(paidAt)));
  const received = stack([
    text(say('received'), { size: 13, ink: INK.onBrand }),
    figure(formatMoney(payment.amount), { ...BOLD, size: 32, ink: INK.onBrand }),
  ]);
  return {
    language,
    title: say('receipt'),
    subtitle: day,
    sections: [
      addressedTo({ customerNo, name: accountName }, words, [
        [say('receiptNo'), payment.receiptNo],
        [say('reference'), payment.reference],
        [say('paidOn'), channel === 'counter' ? day : dates.moment(paidAt)],
        [say('paidThrough'), say(channel)],
      ]),
      box(received, { fill: INK.brandDeep, padding: [20, 16] }),
      refund !== null && notice('blue', say('refund'), say(`refund_${refund}`)),
      amountsTable(heading, say('amount'), [
        ...parts.map((part) => [text(part.label), amount(part.amount)]),
        [text(say('total'), BOLD), amount(payment.amount, BOLD)],
      ]),
    ],
  };
}
