import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import { PdfScreen } from '@/components/bills/PdfScreen';
import { Loaded } from '@/components/shell/Loaded';
import { Screen } from '@/components/shell/Screen';
import { paymentQuery } from '@/hooks/payments/payment-query';
import { useWords } from '@/hooks/use-words';
import { receiptPdf } from '@/lib/documents';

export default function ReceiptScreen() {
  const { t } = useWords();
  const { id } = useLocalSearchParams<{ id: string }>();
  const payment = useQuery(paymentQuery(id));
  const title = t('payments.receipt');

  if (payment.data) return <PdfScreen title={title} document={receiptPdf(payment.data)} />;
  return (
    <Screen title={title}>
      <Loaded query={payment}>{() => null}</Loaded>
    </Screen>
  );
}
