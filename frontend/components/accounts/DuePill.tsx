import type { Account } from '@neeljyot/domain/contracts/accounts';
import { daysBetween } from '@neeljyot/domain/dates';
import { formatMoney } from '@neeljyot/domain/money';

import { Pill } from '@/components/ui/Pill';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';

/** Where an account stands. `countsDown` suits a card that already shows the date. */
export function DuePill({ account, countsDown }: { account: Account; countsDown?: boolean }) {
  const { t, dates } = useWords();
  const today = useToday();
  const { outstanding, dueDate, latestBill } = account;

  if (outstanding < 0)
    return (
      <Pill tone="green" label={t('accounts.inCredit', { amount: formatMoney(-outstanding) })} />
    );
  if (outstanding === 0)
    return latestBill && <Pill tone="green" label={t('common.billStatus.paid')} />;
  if (!dueDate) return null;

  const days = daysBetween(today, dueDate);
  if (days < 0) return <Pill tone="red" label={t('accounts.overdue', { count: -days })} />;
  if (days === 0) return <Pill tone="red" label={t('accounts.dueToday')} />;
  const label = countsDown
    ? t('accounts.dueIn', { count: days })
    : t('accounts.dueOn', { date: dates.day(dueDate) });
  return <Pill tone="orange" label={label} />;
}
