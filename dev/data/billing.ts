import { addDays, type IsoDate } from '@neeljyot/domain/dates';
import { financialYearCode } from '@neeljyot/domain/financial-year';
import { plainRupees, type Paise } from '@neeljyot/domain/money';
import { sum } from '@neeljyot/domain/numbers';
import { percentLine, rateInForce, unitLine, type Rate } from '@neeljyot/domain/rates';

import type { SampleAccount, Standing } from './accounts';
import { monthOf, monthStart } from './calendar';

const MONTHS_OF_HISTORY = 24;
const DAYS_TO_ISSUE = 3;
const DAYS_TO_PAY = 15;

/** Gas used in each month from January, against the yearly mean: geysers run in winter. */
const SEASONS = [1.24, 1.14, 1, 0.9, 0.76, 0.78, 0.88, 0.92, 0.98, 1.1, 1.16, 1.26];

/** Between -1 and 1, and the same on every run. */
const wobble = (account: SampleAccount, age: number) =>
  Math.sin((Number(account.customerNo) % 97) * age);

const earlier = (a: IsoDate, b: IsoDate) => (a < b ? a : b);
const later = (a: IsoDate, b: IsoDate) => (a > b ? a : b);

/** Whole calendar cycles, newest first. An overdue account's last one is old enough to be late. */
function periodsOf({ segment, standing }: SampleAccount, today: IsoDate) {
  if (standing === 'new') return [];
  const months = segment === 'domestic' ? 2 : 1;
  const asOf = standing === 'overdue' ? addDays(today, -7) : today;
  const running = monthStart(asOf, -(monthOf(asOf) % months));
  return Array.from({ length: MONTHS_OF_HISTORY / months }, (_, age) => ({
    periodFrom: monthStart(running, -(age + 1) * months),
    periodTo: addDays(monthStart(running, -age * months), -1),
  }));
}

/** The latest bill's date bends, so that an account stands the same whichever day it is seeded. */
function latestDueDate(standing: Standing, usual: IsoDate, today: IsoDate): IsoDate {
  if (standing === 'overdue') return earlier(usual, addDays(today, -3));
  return standing === 'due' || standing === 'part-paid' ? later(usual, addDays(today, 6)) : usual;
}

function chargesFor({ segment }: SampleAccount, scm: number, on: IsoDate, rates: Rate[]) {
  const [gas, fixed, tax] = ['gas', 'fixed', 'tax'].map((code) =>
    rateInForce(rates, { code, segment, on }),
  );
  if (!gas || !fixed || !tax) throw new Error(`The sample rates do not reach back to ${on}`);
  const lines = [unitLine(gas, scm), unitLine(fixed, 1)];
  return [...lines, percentLine(tax, sum(lines.map(({ amount }) => amount)))];
}

function amountPaid(standing: Standing, age: number, total: Paise): Paise {
  const HUNDRED_RUPEES = 100_00;
  const rounded = (share: number) => Math.round((total * share) / HUNDRED_RUPEES) * HUNDRED_RUPEES;
  if (standing === 'far behind') return age < 3 ? 0 : total;
  if (age > 0 || standing === 'paid') return total;
  if (standing === 'part-paid') return rounded(0.45);
  return standing === 'in credit' ? rounded(1.25) : 0;
}

/** Two years of an account's bills and counter payments, as rows of the office's files. */
export function sampleBilling(account: SampleAccount, rates: Rate[], today: IsoDate) {
  const { customerNo, segment, standing, usage } = account;
  const periods = periodsOf(account, today);
  const swing = segment === 'domestic' ? 1 : 0.4;
  const season = (day = today) => 1 + ((SEASONS[monthOf(day)] ?? 1) - 1) * swing;
  let dial = account.lastReading;

  return periods.map(({ periodFrom, periodTo }, age) => {
    const trend = season(periodTo) / season(periods[0]?.periodTo);
    const scm = Math.round(usage * trend * (1 + 0.06 * wobble(account, age)));
    const closeReading = dial;
    dial -= scm;

    const issuedOn = earlier(addDays(periodTo, DAYS_TO_ISSUE), today);
    const usualDueDate = addDays(issuedOn, DAYS_TO_PAY);
    const serial = `${periodTo.slice(5, 7)}${customerNo.slice(-5)}`;
    const billNo = `${financialYearCode(issuedOn)}-${serial}`;
    const lines = chargesFor(account, scm, periodTo, rates);
    const total = sum(lines.map(({ amount }) => amount));
    const bill = {
      billNo,
      customerNo,
      periodFrom,
      periodTo,
      issuedOn,
      dueDate: age === 0 ? latestDueDate(standing, usualDueDate, today) : usualDueDate,
      openReading: dial,
      closeReading,
      scm,
      total: plainRupees(total),
      ...Object.fromEntries(
        lines.map(({ label, amount }) => [`line:${label}`, plainRupees(amount)]),
      ),
    };

    const paid = amountPaid(standing, age, total);
    const paidOn = earlier(
      addDays(issuedOn, 2 + Math.round(10 * Math.abs(wobble(account, age)))),
      today,
    );
    const reference = `CTR${billNo.replace('-', '')}`;
    const payments =
      paid > 0 ? [{ reference, customerNo, paidOn, amount: plainRupees(paid), billNo }] : [];
    return { bill, payments };
  });
}
