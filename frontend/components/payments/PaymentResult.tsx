import { inFives } from '@neeljyot/domain/contact';
import type { Payment } from '@neeljyot/domain/contracts/payments';
import { indianDate } from '@neeljyot/domain/dates';
import { formatMoney } from '@neeljyot/domain/money';
import { router } from 'expo-router';

import { GetHelp } from '@/components/complaints/GetHelp';
import { RowsCard } from '@/components/ui/Card';
import { CopyRow } from '@/components/ui/CopyRow';
import { Message } from '@/components/ui/Message';
import { Pill } from '@/components/ui/Pill';
import { LinkRow, Row } from '@/components/ui/Row';
import { BILL_LOOKS } from '@/constants/looks';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useWords } from '@/hooks/use-words';
import { mayNeedHelp, OUTCOMES, type Outcome } from '@/lib/payment-outcome';

function Details({ payment }: { payment: Payment }) {
  const { t, dates } = useWords();
  const { receiptNo, paidAt, feeFor, channel } = payment;
  // A counter's file gives only the day.
  const paidOn =
    paidAt &&
    (channel === 'counter' ? dates.date(indianDate(new Date(paidAt))) : dates.moment(paidAt));
  return (
    <RowsCard caption={t(paidOn ? 'payments.receipt' : 'payments.details')}>
      {receiptNo !== null && <Row label={t('payments.receiptNo')} value={receiptNo} />}
      <Row label={t('common.name')} value={payment.accountName} />
      <Row label={t('common.customerNo')} value={inFives(payment.customerNo)} />
      {feeFor && <Row label={t('payments.feeFor')} value={t(`common.requestType.${feeFor}`)} />}
      <Row
        label={t(paidOn ? 'payments.paidOn' : 'payments.startedOn')}
        value={paidOn ?? dates.moment(payment.createdAt)}
      />
      <CopyRow label={t('common.reference')} value={payment.reference} />
      {payment.status === 'success' && (
        <LinkRow
          icon="receipt-outline"
          label={t('bills.viewReceipt')}
          onPress={() => router.navigate(`/receipts/${payment.id}`)}
        />
      )}
    </RowsCard>
  );
}

function AppliedTo({ payment: { customerNo, appliedTo, advance } }: { payment: Payment }) {
  const { t, dates } = useWords();
  if (appliedTo.length === 0 && !advance) return null;
  return (
    <RowsCard caption={t('payments.appliedTo')}>
      {appliedTo.map(({ billId, periodFrom, periodTo, amount, billStatus }) => (
        <LinkRow
          key={billId}
          onPress={() => router.navigate(`/accounts/${customerNo}/bills/${billId}`)}
          label={t('common.billFor', { period: dates.monthsWithYear(periodFrom, periodTo) })}
          hint={formatMoney(amount)}
          value={
            <Pill tone={BILL_LOOKS[billStatus].tone} label={t(`common.billStatus.${billStatus}`)} />
          }
        />
      ))}
      {advance ? (
        <Row
          label={t('payments.advance')}
          hint={t('payments.advanceHint')}
          value={formatMoney(advance)}
        />
      ) : null}
    </RowsCard>
  );
}

/** What happened to the money, and what to do next. */
export function PaymentResult({ payment, outcome }: { payment: Payment; outcome: Outcome }) {
  const { t } = useWords();
  const { icon, tone } = OUTCOMES[outcome];
  const { outstanding, feeFor } = payment;
  const title = t(`payments.outcome.${outcome}.title`);
  useAnnouncement(title);

  let body = t(`payments.outcome.${outcome}.body`);
  if (outcome === 'success' && feeFor) body = t('payments.feePaid');
  else if (outcome === 'success' && outstanding !== null) {
    body =
      outstanding > 0
        ? t('payments.stillDue', { amount: formatMoney(outstanding) })
        : t('payments.nothingMoreDue');
  }
  return (
    <>
      <Message
        icon={icon}
        tone={tone}
        title={title}
        figure={formatMoney(payment.amount)}
        body={body}
      />
      <Details payment={payment} />
      {mayNeedHelp(outcome) && <GetHelp category="payment" subject={payment} />}
      <AppliedTo payment={payment} />
    </>
  );
}
