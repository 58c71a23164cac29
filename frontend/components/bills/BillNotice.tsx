import type { BillDetail } from '@neeljyot/domain/contracts/bills';
import { formatMoney } from '@neeljyot/domain/money';
import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useWords } from '@/hooks/use-words';

/** What the total alone does not tell: that the bill no longer counts, or that more is owed. */
export function BillNotice({ bill }: { bill: BillDetail }) {
  const { t } = useWords();
  const { customerNo, replacedBy, earlierDues } = bill;

  if (replacedBy) {
    return (
      <Notice tone="blue" title={t('bills.replaced')} body={t('bills.replacedBody')}>
        <Button
          label={t('bills.openNew')}
          onPress={() => router.replace(`/accounts/${customerNo}/bills/${replacedBy.id}`)}
        />
      </Notice>
    );
  }
  if (bill.isVoid) {
    return (
      <Notice tone="blue" title={t('bills.cancelled')} body={t('bills.cancelledBody')}>
        <Button
          label={t('bills.openAccount')}
          onPress={() => router.dismissTo(`/accounts/${customerNo}`)}
        />
      </Notice>
    );
  }
  if (earlierDues === 0) return null;
  return (
    <Notice
      tone="orange"
      title={t('bills.earlierDues', { amount: formatMoney(earlierDues) })}
      body={t('bills.earlierDuesBody')}
    >
      <Button
        kind="onBrand"
        label={t('bills.viewUnpaid')}
        onPress={() => router.navigate(`/accounts/${customerNo}/dues`)}
      />
    </Notice>
  );
}
