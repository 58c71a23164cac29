import { formatFinancialYear } from '@neeljyot/domain/financial-year';
import type { Language } from '@neeljyot/domain/language';
import { formatMoney, plainRupees, type Paise } from '@neeljyot/domain/money';
import { sum } from '@neeljyot/domain/numbers';

import type { YearStatement } from '../ledger/statement';
import { amount, BOLD, facts, SMALL, table } from '../pdf/parts';
import type { Paper } from '../pdf/render';
import { figure, text } from '../pdf/text';
import { BYTE_ORDER_MARK, csvLines } from '../tables/csv-writer';
import { addressedTo } from './addressee';
import { wordsIn, type Words } from './words';

const COLUMNS = [
  { name: 'date', share: 66 },
  { name: 'particulars', share: 116 },
  { name: 'reference', share: 90 },
  { name: 'charged', share: 62, align: 'right' },
  { name: 'credited', share: 62, align: 'right' },
  { name: 'balance', share: 62, align: 'right' },
] as const;

/** The rows that the PDF and the CSV share: the entries, between the two balances. */
function rowsOf({ from, to, opening, entries, closing }: YearStatement, { say, dates }: Words) {
  const moves = entries.map((entry) => ({
    ...entry,
    particulars:
      entry.kind === 'payment'
        ? say('payment')
        : say(
            entry.kind === 'bill' ? 'billFor' : 'billCancelled',
            dates.monthsWithYear(entry.periodFrom, entry.periodTo),
          ),
    charged: entry.amount >= 0 ? entry.amount : null,
    credited: entry.amount < 0 ? -entry.amount : null,
  }));
  const still = { reference: '', charged: null, credited: null };
  return [
    { ...still, on: from, particulars: say('openingBalance'), balance: opening },
    ...moves,
    { ...still, on: to, particulars: say('closingBalance'), balance: closing },
  ];
}

export function statementCsv(statement: YearStatement, language: Language): string {
  const words = wordsIn(language);
  const rows = rowsOf(statement, words).map((row) => [
    row.on,
    row.particulars,
    row.reference,
    ...[row.charged, row.credited, row.balance].map((paise) =>
      paise === null ? '' : plainRupees(paise),
    ),
  ]);
  return BYTE_ORDER_MARK + csvLines([COLUMNS.map(({ name }) => words.say(name)), ...rows]);
}

export function statementPaper(statement: YearStatement, language: Language): Paper {
  const { account, fy, from, to, opening, closing } = statement;
  const words = wordsIn(language);
  const { say, dates } = words;
  const rows = rowsOf(statement, words);
  const totalOf = (side: 'charged' | 'credited') => ({
    label: say(side),
    value: formatMoney(sum(rows.map((row) => row[side] ?? 0))),
  });
  const cells = rows.map((row) => {
    const style = { size: 10, ...(row.reference === '' && BOLD) };
    const money = (paise: Paise | null) =>
      paise === null ? text('', style) : amount(paise, style);
    return [
      figure(dates.date(row.on), style),
      text(row.particulars, style),
      text(row.reference, { ...SMALL, size: 9.5 }),
      ...[row.charged, row.credited, row.balance].map(money),
    ];
  });
  return {
    language,
    title: say('statement'),
    subtitle: say('financialYear', formatFinancialYear(fy)),
    sections: [
      addressedTo(account, words, [
        [say('connection'), say(account.segment)],
        [say('period'), dates.daysWithYear(from, to)],
      ]),
      facts([
        { label: say('openingBalance'), value: formatMoney(opening) },
        totalOf('charged'),
        totalOf('credited'),
        { label: say('closingBalance'), value: formatMoney(closing), look: 'solid' },
      ]),
      table(
        COLUMNS.map((column) => ({ ...column, heading: say(column.name) })),
        cells,
      ),
      text(say('statementNote'), SMALL),
    ],
  };
}
