import type { Account } from '@neeljyot/domain/contracts/accounts';
import { formatMoney } from '@neeljyot/domain/money';
import { formatNumber } from '@neeljyot/domain/numbers';
import { router } from 'expo-router';

import { PayButton } from '@/components/payments/PayButton';
import { Button, ButtonRow } from '@/components/ui/Button';
import { BrandPanel } from '@/components/ui/Card';
import { FigureHeadline } from '@/components/ui/Figure';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';

import { DuePill } from './DuePill';

function useSummary({ latestBill, unpaidBills, dueDate }: Account): string {
  const { t, dates } = useWords();
  const today = useToday();
  if (!latestBill) return t('accounts.noBillYet');

  const { periodFrom, periodTo, scm, total } = unpaidBills[0] ?? latestBill;
  const what =
    unpaidBills.length > 1
      ? t('accounts.unpaidBills', { count: unpaidBills.length })
      : `${dates.days(periodFrom, periodTo)} · ${t('common.scm', { amount: formatNumber(scm) })}`;
  if (!dueDate) return t('accounts.lastBill', { what, amount: formatMoney(total) });
  const date = dates.day(dueDate);
  return t(dueDate < today ? 'accounts.dueSince' : 'accounts.payBy', { what, date });
}

/** Opens the bill that the summary speaks of, or the list when several are unpaid. */
function ViewBill({ account: { customerNo, latestBill, unpaidBills } }: { account: Account }) {
  const { t } = useWords();
  const bill = unpaidBills[0] ?? latestBill;
  if (!bill) return null;
  const areMany = unpaidBills.length > 1;
  return (
    <Button
      kind="onBrandOutline"
      label={t(areMany ? 'bills.viewAll' : 'accounts.viewBill')}
      onPress={() =>
        router.navigate(
          areMany ? `/accounts/${customerNo}/dues` : `/accounts/${customerNo}/bills/${bill.id}`,
        )
      }
    />
  );
}

export function DuesPanel({ account }: { account: Account }) {
  const { t } = useWords();
  const summary = useSummary(account);
  const { outstanding } = account;

  return (
    <BrandPanel>
      <FigureHeadline
        colour="onBrand"
        label={t('common.amountDue')}
        pill={<DuePill account={account} countsDown />}
        figure={outstanding > 0 ? formatMoney(outstanding) : t('accounts.noDues')}
      >
        <Text variant="small" colour="onBrand">
          {summary}
        </Text>
      </FigureHeadline>
      {(account.latestBill !== null || outstanding > 0) && (
        <ButtonRow>
          {outstanding > 0 && <PayButton account={account} kind="onBrand" />}
          {account.latestBill && <ViewBill account={account} />}
        </ButtonRow>
      )}
    </BrandPanel>
  );
}
