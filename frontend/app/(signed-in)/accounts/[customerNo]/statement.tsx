import { AccountScreen } from '@/components/accounts/AccountScreen';
import { PdfScreen } from '@/components/bills/PdfScreen';
import { useHistoryFilter } from '@/hooks/bills/use-history-filter';
import { useWords } from '@/hooks/use-words';
import { statementFile } from '@/lib/documents';

export default function StatementScreen() {
  const { t } = useWords();
  const { fy } = useHistoryFilter();
  return (
    <AccountScreen>
      {({ customerNo }) => (
        <PdfScreen title={t('history.statement')} document={statementFile(customerNo, fy, 'pdf')} />
      )}
    </AccountScreen>
  );
}
