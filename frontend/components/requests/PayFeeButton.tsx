import type { Account } from '@neeljyot/domain/contracts/accounts';
import type { ServiceRequest } from '@neeljyot/domain/contracts/requests';
import { formatMoney } from '@neeljyot/domain/money';
import { isStoppedByDues } from '@neeljyot/domain/requests';
import { router } from 'expo-router';

import { PayButton } from '@/components/payments/PayButton';
import { SendButton } from '@/components/shell/SendButton';
import { Button } from '@/components/ui/Button';
import { useStartPayment } from '@/hooks/payments/use-start-payment';
import { useWords } from '@/hooks/use-words';

/** The next thing to do for a request that is waiting for its fee. */
export function PayFeeButton({ account, request }: { account: Account; request: ServiceRequest }) {
  const { t } = useWords();
  const start = useStartPayment(router.push);
  const { id, customerNo, type, fee, payment } = request;

  if (payment?.status === 'pending') {
    return (
      <Button
        kind="tonal"
        icon="time-outline"
        label={t('requests.viewPayment')}
        onPress={() => router.push(`/payments/${payment.id}`)}
      />
    );
  }
  if (isStoppedByDues(type, account)) return <PayButton account={account} />;

  const hasFailed = payment?.status === 'failed';
  return (
    <SendButton
      icon={hasFailed ? 'refresh' : undefined}
      label={
        hasFailed ? t('common.retry') : t('requests.payAndSubmit', { amount: formatMoney(fee) })
      }
      isBusy={start.isPending}
      onPress={() => start.mutate({ customerNo, serviceRequestId: id, amount: fee })}
    />
  );
}
