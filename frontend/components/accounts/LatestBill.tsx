import type { Account } from '@neeljyot/domain/contracts/accounts';

import { BillRow } from '@/components/history/HistoryRows';
import { Stack } from '@/components/ui/Layout';
import { Caption } from '@/components/ui/Text';
import { useWords } from '@/hooks/use-words';

/** The dues usually speak of the latest bill. When older ones are unpaid, it gets a row of its own. */
export function LatestBill({
  account: { customerNo, latestBill, unpaidBills },
}: {
  account: Account;
}) {
  const { t } = useWords();
  if (!latestBill || unpaidBills.every(({ id }) => id === latestBill.id)) return null;
  return (
    <Stack gap="sm">
      <Caption>{t('accounts.latestBill')}</Caption>
      <BillRow bill={{ ...latestBill, customerNo }} />
    </Stack>
  );
}
