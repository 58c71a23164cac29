import { useLocalSearchParams } from 'expo-router';

import { AccountScreen } from '@/components/accounts/AccountScreen';
import { PdfScreen } from '@/components/bills/PdfScreen';
import { useWords } from '@/hooks/use-words';
import { billPdf } from '@/lib/documents';

export default function BillPdfScreen() {
  const { t } = useWords();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <AccountScreen>
      {({ customerNo }) => <PdfScreen title={t('bills.one')} document={billPdf(customerNo, id)} />}
    </AccountScreen>
  );
}
