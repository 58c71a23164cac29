import type { Update } from '@neeljyot/domain/contracts/updates';
import { formatMoney } from '@neeljyot/domain/money';

import { useAccountWords } from '@/hooks/accounts/use-account-words';
import { useAccounts } from '@/hooks/accounts/use-accounts';
import { useWords } from '@/hooks/use-words';

/** Which account an update is about, for someone who has several. */
export function useUpdatePlace() {
  const { placeOf } = useAccountWords();
  const accounts = useAccounts().data ?? [];
  return ({ customerNo }: Update) => {
    const account = accounts.find((each) => each.customerNo === customerNo);
    return account && accounts.length > 1 ? placeOf(account) : undefined;
  };
}

/** An update as one sentence, for its toast and for the list. */
export function useUpdateWords() {
  const { t, dates } = useWords();
  return (update: Update): string => {
    switch (update.kind) {
      case 'bill': {
        const paper = update.amount < 0 ? 'credit' : 'charge';
        const event = update.status === 'void' ? 'void' : 'new';
        return t(`updates.bill.${paper}.${event}`, {
          amount: formatMoney(Math.abs(update.amount)),
        });
      }
      case 'payment':
        return t(`updates.payment.${update.status}`, { amount: formatMoney(update.amount) });
      case 'request':
        return t(`updates.request.${update.status}`, {
          service: t(`common.requestType.${update.type}`),
          amount: formatMoney(update.amount ?? 0),
          day: update.date && dates.weekday(update.date),
        });
      case 'complaint':
        return t(`updates.complaint.${update.status}`, { reference: update.reference });
    }
  };
}
