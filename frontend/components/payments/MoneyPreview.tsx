import { allocate } from '@neeljyot/domain/allocation';
import type { Account } from '@neeljyot/domain/contracts/accounts';
import { formatMoney, type Paise } from '@neeljyot/domain/money';
import { sum } from '@neeljyot/domain/numbers';

import { RowsCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useWords } from '@/hooks/use-words';

interface Props {
  account: Account;
  billId: string | undefined;
  amount: Paise;
}

/** Where an amount will go, by the rule that the ledger will follow. */
export function MoneyPreview({ account: { outstanding, unpaidBills }, billId, amount }: Props) {
  const { t, dates } = useWords();
  const bills = unpaidBills.map(({ id, due, periodFrom, periodTo }) => ({
    id,
    due,
    label: t('common.billFor', { period: dates.monthsWithYear(periodFrom, periodTo) }),
  }));
  // A previous owner's bills are hidden, but their dues stay on the account and are the oldest.
  const hidden = {
    id: 'earlier',
    due: outstanding - sum(bills.map(({ due }) => due)),
    label: t('payments.earlierDues'),
  };
  const { shares, advance } = allocate(amount, [hidden, ...bills], billId);

  return (
    <RowsCard caption={t('payments.willGoTo')}>
      {shares.map(({ bill, amount: share }) => (
        <Row
          key={bill.id}
          label={bill.label}
          hint={
            share < bill.due
              ? t('payments.leaves', { amount: formatMoney(bill.due - share) })
              : t('payments.paysInFull')
          }
          value={formatMoney(share)}
        />
      ))}
      {advance > 0 && (
        <Row
          label={t('payments.advance')}
          hint={t('payments.advanceHint')}
          value={formatMoney(advance)}
        />
      )}
    </RowsCard>
  );
}
