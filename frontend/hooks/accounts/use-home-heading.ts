import type { Account } from '@neeljyot/domain/contracts/accounts';
import { formatMoney } from '@neeljyot/domain/money';
import { sum } from '@neeljyot/domain/numbers';

import { useWords } from '@/hooks/use-words';

export function useHomeHeading(accounts: Account[] = []): { title: string; subtitle?: string } {
  const { t } = useWords();
  const title = t('accounts.title');
  if (accounts.length < 2) return { title };
  // One account's credit does not pay another's bill, so it is not subtracted.
  const dues = accounts.map(({ outstanding }) => outstanding).filter((due) => due > 0);
  if (dues.length === 0) return { title, subtitle: t('accounts.allPaid') };
  const amount = formatMoney(sum(dues));
  return { title, subtitle: t('accounts.totalDue', { amount, count: dues.length }) };
}
