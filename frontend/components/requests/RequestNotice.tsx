import type { Account } from '@neeljyot/domain/contracts/accounts';
import type { ServiceRequest } from '@neeljyot/domain/contracts/requests';
import { formatMoney } from '@neeljyot/domain/money';
import { isOwnersToChange, isStoppedByDues } from '@neeljyot/domain/requests';

import { PayButton } from '@/components/payments/PayButton';
import { Notice } from '@/components/ui/Notice';
import { useWords } from '@/hooks/use-words';
import { OUTCOMES, type Outcome } from '@/lib/payment-outcome';

function OutcomeNotice({ outcome }: { outcome: Outcome }) {
  const { t } = useWords();
  return (
    <Notice
      tone={OUTCOMES[outcome].tone}
      title={t(`payments.outcome.${outcome}.title`)}
      body={t(`payments.outcome.${outcome}.body`)}
    />
  );
}

/** What is holding a request up, or what has become of its fee. */
export function RequestNotice({ account, request }: { account: Account; request: ServiceRequest }) {
  const { t } = useWords();
  const { type, status, payment } = request;
  const isUnpaid = status === 'awaiting_payment';

  if (payment?.refund) return <OutcomeNotice outcome={`refund_${payment.refund}`} />;
  if (isUnpaid && payment?.status === 'pending') return <OutcomeNotice outcome="pending" />;
  if (isOwnersToChange(status) && isStoppedByDues(type, account)) {
    return (
      <Notice
        tone="orange"
        title={t('requests.dues.title')}
        body={t('requests.dues.since', { amount: formatMoney(account.outstanding) })}
      >
        {!isUnpaid && <PayButton account={account} />}
      </Notice>
    );
  }
  if (!isUnpaid) return null;
  if (payment?.failure) return <OutcomeNotice outcome={payment.failure} />;
  return <Notice tone="orange" title={t('requests.unpaid')} body={t('requests.unpaidBody')} />;
}
