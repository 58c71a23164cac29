import { useLocalSearchParams } from 'expo-router';

import { PaymentActions } from '@/components/payments/PaymentActions';
import { PaymentResult } from '@/components/payments/PaymentResult';
import { Loaded } from '@/components/shell/Loaded';
import { Screen } from '@/components/shell/Screen';
import { usePayment } from '@/hooks/payments/use-payment';
import { useWords } from '@/hooks/use-words';
import { outcomeOf } from '@/lib/payment-outcome';
import { usePaymentPage } from '@/stores/open-payments';

export default function PaymentScreen() {
  const { t } = useWords();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePayment(id);
  const isPageOpen = usePaymentPage(({ openFor }) => openFor === id);
  const payment = query.data;
  const result = payment && {
    payment,
    outcome: outcomeOf(payment, { isPageOpen, isStale: query.isError }),
  };

  return (
    <Screen
      title={t('payments.one')}
      isRefreshable
      footer={result && <PaymentActions {...result} onCheck={query.refetch} />}
    >
      <Loaded query={query}>{() => result && <PaymentResult {...result} />}</Loaded>
    </Screen>
  );
}
