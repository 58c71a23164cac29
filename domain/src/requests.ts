import { addDays, type IsoDate } from './dates';
import { sum } from './numbers';
import { percentLine, rateInForce, unitLine, type Rate } from './rates';
import { hasEnded, REQUEST_COURSE } from './tracking';
import type { RequestStatus, RequestType, Segment } from './vocabulary';

export const FURTHEST_PREFERRED_DAY = 60;
export const LONGEST_REQUEST_NOTE = 300;

/** The days that a customer may ask for, both included. */
export const preferredDays = (today: IsoDate) => ({
  first: addDays(today, 1),
  last: addDays(today, FURTHEST_PREFERRED_DAY),
});

export function canPrefer(date: IsoDate, today: IsoDate): boolean {
  const { first, last } = preferredDays(today);
  return first <= date && date <= last;
}

export const isOpen = ({ status }: { status: RequestStatus }) => !hasEnded(REQUEST_COURSE, status);

/** Until the visit is scheduled, the owner may change the date or cancel. */
export const isOwnersToChange = (status: RequestStatus) =>
  status === 'awaiting_payment' || status === 'submitted';

/** A disconnection needs an account without dues. Other requests do not. */
export const isStoppedByDues = (type: RequestType, { outstanding }: { outstanding: number }) =>
  type === 'temp_disconnection' && outstanding > 0;

/** The fee with its tax. A service that has no rate in force is not offered. */
export function quoteFee(
  type: RequestType,
  { rates, segment }: { rates: readonly Rate[]; segment: Segment },
  on: IsoDate,
) {
  const rate = rateInForce(rates, { code: type, segment, on });
  if (!rate) return null;
  const tax = rateInForce(rates, { code: 'fee_tax', segment, on });
  const work = unitLine(rate, 1);
  const feeLines = tax?.price && work.amount > 0 ? [work, percentLine(tax, work.amount)] : [work];
  return { type, fee: sum(feeLines.map(({ amount }) => amount)), feeLines };
}
