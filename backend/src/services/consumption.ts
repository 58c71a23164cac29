import { billedPeriods } from '@neeljyot/domain/consumption/periods';
import type { BilledPeriod, ChartedBill } from '@neeljyot/domain/contracts/consumption';
import { addDays, type IsoDate } from '@neeljyot/domain/dates';
import { financialYearSpan, historyYears } from '@neeljyot/domain/financial-year';
import { sum } from '@neeljyot/domain/numbers';
import type { ChargeLine } from '@neeljyot/domain/rates';

import { today, type Context } from '../context';
import { gatheredRead } from '../db/gather';
import { BILL_IS_VISIBLE, OLDEST_BILL_FIRST } from './accounts/sql';
import { lineReader } from './bills/lines';
import { TARIFF_KEY, tariffOf, type TariffKey } from './bills/tariff';

interface Bill extends Omit<ChartedBill, 'gas' | 'charges' | 'tax'> {
  issuedOn: IsoDate;
  lines: ChargeLine[];
}

interface Billing {
  cycleMonths: number;
  tariffKey: TariffKey;
  bills: Bill[];
}

// No cycle starts before its own January, so this has every bill of the period that holds the day.
const billingSince = gatheredRead<[customerNo: string, day: IsoDate], Billing>(
  ['text', 'date'],
  `
  select a.cycle_months as "cycleMonths", ${TARIFF_KEY} as "tariffKey", coalesce((
    select json_agg(bill) from (
      select b.id, b.bill_no as "billNo", b.period_from as "periodFrom", b.period_to as "periodTo",
        b.issued_on as "issuedOn", b.scm, b.total as amount, b.lines
      from bills b
      where b.customer_no = a.customer_no and b.voided_at is null and ${BILL_IS_VISIBLE}
        and b.period_to >= date_trunc('year', $2::timestamp)::date
      order by b.period_to, ${OLDEST_BILL_FIRST}
    ) bill
  ), '[]') as bills
  from accounts a where a.customer_no = $1`,
);

const totalOf = (lines: ChargeLine[]) => sum(lines.map(({ amount }) => amount));

/** Where no line is known to be the gas, it is those of no known kind, such as "Slab 1". */
function chargesByKind(lines: ChargeLine[], scm: number) {
  const charges = lines.filter(({ code, amount }) => amount > 0 && code !== 'tax');
  const gas =
    totalOf(charges.filter(({ code }) => code === 'gas')) ||
    totalOf(charges.filter(({ code, labelGu }) => !code && !labelGu));
  return {
    gas: scm > 0 ? gas : 0,
    charges: totalOf(charges),
    tax: totalOf(lines.filter(({ code }) => code === 'tax')),
  };
}

/** History's two financial years, and the period just before them, whose bill is issued in them. */
export async function consumptionOf(ctx: Context, customerNo: string): Promise<BilledPeriod[]> {
  const [, previousYear] = historyYears(today(ctx));
  const since = addDays(financialYearSpan(previousYear).from, -1);
  const [billing] = await billingSince(ctx, customerNo, since);
  if (!billing) return [];

  const linesOf = lineReader(await tariffOf(ctx, billing.tariffKey));
  const bills = billing.bills.map((bill) =>
    Object.assign(bill, chargesByKind(linesOf(bill), bill.scm)),
  );
  return billedPeriods(bills, billing.cycleMonths).filter(({ periodTo }) => periodTo >= since);
}
