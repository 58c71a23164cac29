import type { Account } from '@neeljyot/domain/contracts/accounts';
import { formatMoney } from '@neeljyot/domain/money';
import { sum } from '@neeljyot/domain/numbers';

import { AccountScreen } from '@/components/accounts/AccountScreen';
import { DuePill } from '@/components/accounts/DuePill';
import { BillRow } from '@/components/history/HistoryRows';
import { NothingToPay } from '@/components/payments/NothingToPay';
import { PayButton } from '@/components/payments/PayButton';
import { SavedAt } from '@/components/shell/Loaded';
import { ListScreen } from '@/components/shell/Screen';
import { Card } from '@/components/ui/Card';
import { FigureHeadline } from '@/components/ui/Figure';
import { Text } from '@/components/ui/Text';
import { useAccountWords } from '@/hooks/accounts/use-account-words';
import { useAccounts } from '@/hooks/accounts/use-accounts';
import { useWords } from '@/hooks/use-words';

function AmountDue({ account }: { account: Account }) {
  const { t } = useWords();
  const fromBeforeSale = account.outstanding - sum(account.unpaidBills.map(({ due }) => due));
  return (
    <Card>
      <FigureHeadline
        label={t('common.amountDue')}
        pill={<DuePill account={account} />}
        figure={formatMoney(account.outstanding)}
      >
        <Text variant="small" colour="secondary">
          {t('bills.oldestFirst')}
        </Text>
      </FigureHeadline>
      {fromBeforeSale > 0 && (
        <Text>{t('bills.earlierDues', { amount: formatMoney(fromBeforeSale) })}</Text>
      )}
    </Card>
  );
}

export default function DuesScreen() {
  const { t } = useWords();
  const { placeOf } = useAccountWords();
  const accounts = useAccounts();
  return (
    <AccountScreen>
      {(account) => {
        const { customerNo, outstanding, unpaidBills } = account;
        return (
          <ListScreen
            title={t('bills.unpaid')}
            subtitle={placeOf(account)}
            footer={outstanding > 0 && <PayButton account={account} />}
            items={unpaidBills}
            keyOf={({ id }) => id}
            renderItem={(bill) => <BillRow bill={{ ...bill, customerNo }} />}
          >
            <SavedAt query={accounts} />
            {outstanding > 0 ? <AmountDue account={account} /> : <NothingToPay isPending={false} />}
          </ListScreen>
        );
      }}
    </AccountScreen>
  );
}
