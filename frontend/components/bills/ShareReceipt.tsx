import type { Payment } from '@neeljyot/domain/contracts/payments';

import { Button } from '@/components/ui/Button';
import { useShareDocument } from '@/hooks/bills/use-document';
import { useWords } from '@/hooks/use-words';
import { receiptPdf } from '@/lib/documents';

export function ShareReceipt({ payment }: { payment: Payment }) {
  const { t } = useWords();
  const share = useShareDocument();
  return (
    <Button
      kind="tonal"
      icon="share-social-outline"
      label={t('bills.shareReceipt')}
      isBusy={share.isPending}
      onPress={() => share.mutate(receiptPdf(payment))}
    />
  );
}
