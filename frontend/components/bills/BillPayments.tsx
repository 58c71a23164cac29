import { paidFromCredit } from '@neeljyot/domain/bills';
import type { BillDetail } from '@neeljyot/domain/contracts/bills';
import { formatMoney } from '@neeljyot/domain/money';
import { router } from 'expo-router';

import { RowsCard } from '@/components/ui/Card';
import { LinkRow, Row } from '@/components/ui/Row';
import { useWords } from '@/hooks/use-words';

export function BillPayments({ bill }: { bill: BillDetail }) {
  const { t, dates } = useWords();
  if (bill.paid === 0) return null;
  const fromCredit = paidFromCredit(bill);
  return (
    <RowsCard caption={t('bills.payments')}>
      {bill.payments.map(({ id, paidOn, channel, amount }) => (
        <LinkRow
          key={id}
          label={dates.date(paidOn)}
          hint={t(`bills.channel.${channel}`)}
          value={formatMoney(amount)}
          onPress={() => router.navigate(`/payments/${id}`)}
        />
      ))}
      {fromCredit > 0 && <Row label={t('bills.fromCredit')} value={formatMoney(fromCredit)} />}
    </RowsCard>
  );
}
