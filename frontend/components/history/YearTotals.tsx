import type { Bill } from '@neeljyot/domain/contracts/bills';
import type { PaymentSummary } from '@neeljyot/domain/contracts/payments';
import { formatMoney } from '@neeljyot/domain/money';
import { formatNumber, sum } from '@neeljyot/domain/numbers';

import { Facts } from '@/components/ui/Facts';
import { useWords } from '@/hooks/use-words';
import { paymentTotals } from '@/lib/history';

export function BillTotals({ bills }: { bills: Bill[] }) {
  const { t } = useWords();
  const billed = formatMoney(sum(bills.map(({ total }) => total)));
  const used = formatNumber(sum(bills.map(({ scm }) => scm)));
  return (
    <Facts
      facts={[
        { label: t('history.billed', { count: bills.length }), value: billed, isKey: true },
        { label: t('bills.used'), value: t('common.scm', { amount: used }) },
      ]}
    />
  );
}

export function PaymentTotals({ payments }: { payments: PaymentSummary[] }) {
  const { t } = useWords();
  const totals = paymentTotals(payments);
  const facts = (['dues', 'fees', 'refunded'] as const)
    .filter((kind) => kind === 'dues' || totals[kind] > 0)
    .map((kind) => ({
      label: t(`history.totals.${kind}`),
      value: formatMoney(totals[kind]),
      isKey: kind === 'dues',
    }));
  return <Facts facts={facts} />;
}
