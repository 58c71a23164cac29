import type { PaymentSummary } from '@neeljyot/domain/contracts/payments';
import { indianDate, type IsoDate } from '@neeljyot/domain/dates';
import { sum } from '@neeljyot/domain/numbers';

export const dayOfPayment = ({ paidAt, createdAt }: PaymentSummary): IsoDate =>
  indianDate(new Date(paidAt ?? createdAt));

/** Only money that arrived counts. A refund counts once it has gone back. */
export function paymentTotals(payments: readonly PaymentSummary[]) {
  const received = payments.filter(({ status }) => status === 'success');
  const totalOf = (matches: (payment: PaymentSummary) => boolean) =>
    sum(received.filter(matches).map(({ amount }) => amount));
  return {
    dues: totalOf(({ feeFor }) => feeFor === null),
    fees: totalOf(({ feeFor }) => feeFor !== null),
    refunded: totalOf(({ refund }) => refund === 'refunded'),
  };
}
