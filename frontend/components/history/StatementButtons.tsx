import type { FinancialYear } from '@neeljyot/domain/financial-year';
import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Wrap } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useShareDocument } from '@/hooks/bills/use-document';
import { useWords } from '@/hooks/use-words';
import { statementFile } from '@/lib/documents';

export function StatementButtons({ customerNo, fy }: { customerNo: string; fy: FinancialYear }) {
  const { t } = useWords();
  const share = useShareDocument();
  const named = (format: 'PDF' | 'CSV') => ({
    label: format,
    spokenLabel: t('history.statementAs', { format }),
  });
  return (
    <Wrap spread>
      <Text variant="strong">{t('history.statement')}</Text>
      <Wrap style={{ maxWidth: '100%' }}>
        <Button
          kind="tonal"
          icon="document-text-outline"
          {...named('PDF')}
          onPress={() => router.navigate(`/accounts/${customerNo}/statement?fy=${fy}`)}
        />
        <Button
          kind="tonal"
          icon="grid-outline"
          {...named('CSV')}
          isBusy={share.isPending}
          onPress={() => share.mutate(statementFile(customerNo, fy, 'csv'))}
        />
      </Wrap>
    </Wrap>
  );
}
