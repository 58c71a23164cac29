import type { Payment } from '@neeljyot/domain/contracts/payments';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { ShareReceipt } from '@/components/bills/ShareReceipt';
import { SendButton } from '@/components/shell/SendButton';
import { Button, ButtonRow } from '@/components/ui/Button';
import { useOpenPaymentPage, useStartPayment } from '@/hooks/payments/use-start-payment';
import { goBack } from '@/hooks/use-back';
import { useWords } from '@/hooks/use-words';
import { OUTCOMES, type Outcome } from '@/lib/payment-outcome';

function TryAgain({ payment }: { payment: Payment }) {
  const { t } = useWords();
  const start = useStartPayment(router.replace);
  const { customerNo, serviceRequestId, amount } = payment;
  const isLinked = payment.outstanding !== null;

  // A fee never changes. Dues may have, so the payer sees them afresh.
  const retry = () =>
    serviceRequestId
      ? start.mutate({ customerNo, serviceRequestId, amount })
      : router.replace(
          isLinked ? `/accounts/${customerNo}/pay` : `/quick-pay?customerNo=${customerNo}`,
        );
  return <SendButton label={t('common.retry')} isBusy={start.isPending} onPress={retry} />;
}

interface Props {
  payment: Payment;
  outcome: Outcome;
  onCheck: () => Promise<unknown>;
}

export function PaymentActions({ payment, outcome, onCheck }: Props) {
  const { t } = useWords();
  const openPage = useOpenPaymentPage();
  const check = useMutation({ mutationFn: () => onCheck() });
  const { next } = OUTCOMES[outcome];
  const { id, redirectUrl } = payment;
  const isUnfinished = next === 'resume' || next === 'retry';

  return (
    <ButtonRow>
      {next === 'receipt' && <ShareReceipt payment={payment} />}
      {next === 'check' && (
        <Button
          kind="tonal"
          icon="refresh"
          label={t('payments.checkNow')}
          isBusy={check.isPending}
          onPress={check.mutate}
        />
      )}
      <Button
        kind={isUnfinished ? 'tonal' : 'primary'}
        label={t(isUnfinished ? 'payments.notNow' : 'common.done')}
        onPress={goBack}
      />
      {next === 'resume' && redirectUrl !== null && (
        <SendButton
          label={t(outcome === 'paying' ? 'payments.continue' : 'payments.resume')}
          onPress={() => void openPage(id, redirectUrl)}
        />
      )}
      {next === 'retry' && <TryAgain payment={payment} />}
    </ButtonRow>
  );
}
