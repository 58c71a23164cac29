import { billingPeriodOf, billingPeriodsReached, type Period } from './billing-period';
import { addDays, type IsoDate } from './dates';
import { sum } from './numbers';
import { percentLine, rateInForce, unitLine, type ChargeLine, type Rate } from './rates';
import type { Segment } from './vocabulary';

const DAYS_TO_PAY = 15;

/** How far an account has been billed. */
export interface BillingState {
  segment: Segment;
  cycleMonths: number;
  /** The last day of the latest live bill. */
  billedTo: IsoDate | null;
  /** The day of the reading that the account came with. It counts until the first bill. */
  seedReadingOn: IsoDate | null;
  lastSelfBillOn: IsoDate | null;
}

/** The day from which a self bill is possible again, or null when one is possible today. */
export function nextSelfBillOn(state: BillingState, today: IsoDate): IsoDate | null {
  const { billedTo, lastSelfBillOn, cycleMonths } = state;
  const usedUpTo = lastSelfBillOn && billingPeriodOf(lastSelfBillOn, cycleMonths).periodTo;
  const closedTo = (billedTo ?? '') > (usedUpTo ?? '') ? billedTo : usedUpTo;
  return closedTo && closedTo >= today ? addDays(closedTo, 1) : null;
}

function unbilledDays(
  { billedTo, seedReadingOn, cycleMonths }: BillingState,
  today: IsoDate,
): Period {
  const lastDay = billedTo ?? seedReadingOn;
  const from = lastDay ? addDays(lastDay, 1) : billingPeriodOf(today, cycleMonths).periodFrom;
  return { periodFrom: from < today ? from : today, periodTo: today };
}

const totalOf = (lines: ChargeLine[]) => sum(lines.map(({ amount }) => amount));

/** The bill for so much gas, up to today and at today's rates. Null when gas has no price. */
export function priceSelfBill(
  state: BillingState,
  { scm, rates, today }: { scm: number; rates: readonly Rate[]; today: IsoDate },
) {
  const [gas, fixed, tax] = ['gas', 'fixed', 'tax'].map((code) =>
    rateInForce(rates, { code, segment: state.segment, on: today }),
  );
  if (!gas || gas.price <= 0) return null;

  const days = unbilledDays(state, today);
  // An earlier bill that reached into a period has charged that period's fixed charge.
  const firstReached = billingPeriodsReached(days, state.cycleMonths).filter(
    ({ periodFrom }) => periodFrom > (state.billedTo ?? ''),
  );
  const lines = [unitLine(gas, scm)];
  if (fixed && firstReached.length > 0) lines.push(unitLine(fixed, firstReached.length));
  if (tax) lines.push(percentLine(tax, totalOf(lines)));
  return { ...days, dueDate: addDays(today, DAYS_TO_PAY), scm, lines, total: totalOf(lines) };
}
