import { wordLine } from '@neeljyot/domain/bill-lines';
import { isOverdue, paidFromCredit } from '@neeljyot/domain/bills';
import type { Bill, BillDetail } from '@neeljyot/domain/contracts/bills';
import type { IsoDate } from '@neeljyot/domain/dates';
import type { Language } from '@neeljyot/domain/language';
import { formatMoney } from '@neeljyot/domain/money';
import { formatNumber } from '@neeljyot/domain/numbers';

import { today, type ServerContext } from '../../context';
import { getAccount } from '../accounts/find';
import { billHistory } from '../bills/view';
import { box, columns, stack, type Block } from '../pdf/blocks';
import { INK, TONES } from '../pdf/ink';
import { amount, amountsTable, BOLD, caption, facts, hinted, notice, SMALL } from '../pdf/parts';
import type { Paper } from '../pdf/render';
import { figure, text } from '../pdf/text';
import { addressedTo } from './addressee';
import { wordsIn, type Words } from './words';

const MOST_BARS = 6;
const TALLEST_BAR = 44;

function standing(bill: BillDetail, day: IsoDate, { say, dates }: Words): Block {
  const { status, replacedBy } = bill;
  const dueDate = dates.date(bill.dueDate);
  if (replacedBy) return notice('red', say('cancelled'), say('replacedBy', replacedBy.billNo));
  if (bill.isVoid) return notice('red', say('cancelled'), say('nothingToPay'));
  if (status === 'paid') return notice('green', say('paid'), say('nothingToPay'));
  if (isOverdue(bill, day)) return notice('red', say('overdue'), say('wasDue', dueDate));
  return notice('orange', say(status), say('payBy', dueDate));
}

function sums({ total, paid, due, earlierDues }: BillDetail, { say }: Words): Block {
  return facts([
    { label: say('billTotal'), value: formatMoney(total) },
    { label: say('paidSoFar'), value: formatMoney(paid) },
    { label: say('earlierDues'), value: formatMoney(earlierDues) },
    { label: say('toPay'), value: formatMoney(due + earlierDues), look: 'solid' },
  ]);
}

const bar =
  (scm: number, most: number, fill: string): Block =>
  (pen, width) => {
    const value = figure(formatNumber(scm, 1), { ...SMALL, align: 'centre' })(pen, width);
    const height = Math.max(1, (TALLEST_BAR * scm) / most);
    return {
      height: value.height + TALLEST_BAR,
      draw(x, y) {
        const top = y + TALLEST_BAR - height;
        value.draw(x, top);
        pen.pdf.rect(x + width / 2 - 10, top + value.height, 20, height).fill(fill);
      },
    };
  };

function meter(bill: Bill, history: Bill[], { say, dates }: Words): Block {
  const readings = stack(
    [
      caption(say(bill.source === 'self' ? 'ownMeter' : 'meter')),
      facts([
        { label: say('opening'), value: String(bill.openReading) },
        { label: say('closing'), value: String(bill.closeReading) },
        { label: say('used'), value: `${formatNumber(bill.scm)} SCM`, look: 'tinted' },
      ]),
      text(say('scmMeans'), SMALL),
    ],
    3,
  );
  const earlier = history
    .filter(({ periodTo }) => periodTo < bill.periodTo)
    .sort((a, b) => a.periodTo.localeCompare(b.periodTo));
  if (earlier.length === 0) return readings;

  const shown = [...earlier, bill].slice(-MOST_BARS);
  const most = Math.max(1, ...shown.map(({ scm }) => scm));
  const bars = shown.map((each) =>
    stack(
      [
        bar(each.scm, most, each === bill ? INK.brandDeep : INK.brandSoft),
        figure(dates.month(each.periodTo), { ...SMALL, align: 'centre' }),
      ],
      3,
    ),
  );
  const chart = stack([caption(say('recentUse')), columns(bars, { gap: 2 })], 3);
  return columns([readings, chart], { shares: [3, 2], gap: 20 });
}

function charges({ lines, scm, total }: Bill, language: Language, { say }: Words) {
  return amountsTable(say('charges'), say('amount'), [
    ...lines.map((line) => [hinted(wordLine(line, scm, language)), amount(line.amount)]),
    [text(say('billTotal'), { ...BOLD, size: 13 }), amount(total, { ...BOLD, size: 13 })],
  ]);
}

function payments(bill: BillDetail, { say, dates }: Words) {
  const rows = bill.payments.map((payment) => [
    text(`${dates.date(payment.paidOn)} · ${say(payment.channel)}`),
    amount(payment.amount),
  ]);
  const fromCredit = paidFromCredit(bill);
  if (fromCredit > 0) rows.push([text(say('fromCredit')), amount(fromCredit)]);
  return amountsTable(say('payments'), say('amount'), rows);
}

function advice({ say }: Words): Block {
  const warning = text(say('smellGas'), { ...SMALL, ...BOLD, ink: TONES.red.ink });
  const notes = [
    stack([caption(say('howToPay')), text(say('howToPayBody'), SMALL)]),
    stack([warning, text(say('smellGasBody'), SMALL)]),
  ];
  return box(columns(notes, { gap: 24 }), { edge: INK.border });
}

export async function billPaper(
  ctx: ServerContext,
  bill: BillDetail,
  language: Language,
): Promise<Paper> {
  const { customerNo, periodFrom, periodTo } = bill;
  const [account, history] = await Promise.all([
    getAccount(ctx, customerNo),
    billHistory(ctx, { customerNo }),
  ]);
  const words = wordsIn(language);
  const { say, dates } = words;
  return {
    language,
    title: say('gasBill'),
    subtitle: dates.monthsWithYear(periodFrom, periodTo),
    sections: [
      addressedTo(account, words, [
        [say('connection'), say(account.segment)],
        [say('billNo'), bill.billNo],
        [say('period'), dates.daysWithYear(periodFrom, periodTo)],
        [say('issuedOn'), dates.date(bill.issuedOn)],
        [say('dueDate'), dates.date(bill.dueDate)],
      ]),
      stack([!bill.isVoid && sums(bill, words), standing(bill, today(ctx), words)], 6),
      meter(bill, history, words),
      charges(bill, language, words),
      bill.paid > 0 && payments(bill, words),
      !bill.isVoid && advice(words),
    ],
  };
}
