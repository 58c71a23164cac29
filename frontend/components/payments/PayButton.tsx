import type { Account } from '@neeljyot/domain/contracts/accounts';
import { formatMoney, type Paise } from '@neeljyot/domain/money';
import { router } from 'expo-router';

import { SendButton } from '@/components/shell/SendButton';
import { Button } from '@/components/ui/Button';
import { useWords } from '@/hooks/use-words';

interface Props {
  account: Account;
  /** Pays this bill first, rather than all of the dues. */
  bill?: { id: string; due: Paise };
  kind?: 'onBrand';
  /** For a card that already shows the amount. */
  isBrief?: boolean;
}

/** Leads to paying. While a payment is pending it says so instead, and leads to that payment. */
export function PayButton({
  account: { customerNo, outstanding, pendingPayment },
  bill,
  kind,
  isBrief,
}: Props) {
  const { t } = useWords();
  if (pendingPayment) {
    const open = () => router.navigate(`/payments/${pendingPayment.id}`);
    return (
      <Button
        kind={kind ?? 'tonal'}
        icon="time-outline"
        label={t('payments.outcome.pending.title')}
        onPress={open}
      />
    );
  }
  if (outstanding <= 0) return null;

  const label = t('payments.payAmount', { amount: formatMoney(bill?.due ?? outstanding) });
  const params = { customerNo, ...(bill && { billId: bill.id }) };
  return (
    <SendButton
      kind={kind}
      label={isBrief ? t('payments.pay') : label}
      spokenLabel={label}
      onPress={() => router.navigate({ pathname: '/accounts/[customerNo]/pay', params })}
    />
  );
}
