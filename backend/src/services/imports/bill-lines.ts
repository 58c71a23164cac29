import { formatMoney, type Paise } from '@neeljyot/domain/money';
import type { ChargeLine } from '@neeljyot/domain/rates';

import { remembering } from '../tables/remembering';
import type { RowFault } from './table-import';

const ROUND_OFF = { label: 'Round-off', labelGu: 'રાઉન્ડ-ઑફ', labelHi: 'राउंड-ऑफ़' };
const ONE_RUPEE: Paise = 100;

const EARLIER_DUES = [
  /arrear|outstanding|બાકી|बकाया|पिछला शेष/i,
  /\b(prev|prior|past|last|old|earlier|open|unpaid|pending|over).*(bal|due|bill( amount)?$)/i,
  /(brought|carr(y|ied)|balance).?f(orwar|w)d|\b[bc][/.]f\b/i,
];
// A charge worked out from earlier dues is still a charge of this period.
const CHARGE_ON_DUES = /interest|surcharge|penalty|\bfee|\blate|delay|\b[dl]p[cs]\b|વ્યાજ|ब्याज/i;
const TAX = /\b(vat|[csi]?gst|tax|cess)\b/i;

const natureOf = remembering((label) => ({
  isArrears: EARLIER_DUES.some((words) => words.test(label)) && !CHARGE_ON_DUES.test(label),
  isTax: TAX.test(label),
}));

const place = ({ label, amount }: ChargeLine) => (amount < 0 ? 2 : Number(natureOf(label).isTax));

/** Charges from the largest down, then taxes, then deductions, whatever the order of the columns. */
const asOnABill = (a: ChargeLine, b: ChargeLine) =>
  place(a) - place(b) || b.amount - a.amount || (a.label < b.label ? -1 : 1);

/** Checks a bill's lines against its total, orders them, and adds the round-off that they need. */
export function settleLines(
  { lines, total }: { lines: ChargeLine[]; total: Paise },
  fault: RowFault,
) {
  let added = 0;
  for (const { label, amount } of lines.sort(asOnABill)) {
    added += amount;
    if (natureOf(label).isArrears)
      fault(
        `line:${label}`,
        'arrears are already on the account. Leave them out of the lines and the total',
      );
  }
  if (Math.abs(total - added) >= ONE_RUPEE)
    fault('total', `the lines add up to ${formatMoney(added)}, not ${formatMoney(total)}`);
  else if (total !== added) lines.push({ ...ROUND_OFF, amount: total - added });
}
