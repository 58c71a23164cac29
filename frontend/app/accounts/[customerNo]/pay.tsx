import { useLocalSearchParams } from 'expo-router';

import { AccountScreen } from '@/components/accounts/AccountScreen';
import { AmountScreen } from '@/components/payments/AmountScreen';
import { MoneyPreview } from '@/components/payments/MoneyPreview';
import { NothingToPay } from '@/components/payments/NothingToPay';
import { PayButton } from '@/components/payments/PayButton';
import { Screen } from '@/components/shell/Screen';
import { useAccountWords } from '@/hooks/accounts/use-account-words';
import { useWords } from '@/hooks/use-words';

export default function PayScreen() {
  const { t } = useWords();
  const { placeOf } = useAccountWords();
  const { billId } = useLocalSearchParams<{ billId?: string }>();

  return (
    <AccountScreen>
      {(account) => {
        const { customerNo, outstanding, pendingPayment, unpaidBills } = account;
        const header = { title: t('payments.title'), subtitle: placeOf(account) };
        if (pendingPayment || outstanding <= 0) {
          return (
            <Screen {...header}>
              <NothingToPay isPending={pendingPayment !== null}>
                <PayButton account={account} />
              </NothingToPay>
            </Screen>
          );
        }
        const bill = unpaidBills.find(({ id }) => id === billId);
        return (
          <AmountScreen
            {...header}
            customerNo={customerNo}
            billId={bill?.id}
            due={outstanding}
            suggested={bill?.due ?? outstanding}
            preview={(amount) => (
              <MoneyPreview account={account} billId={bill?.id} amount={amount} />
            )}
          />
        );
      }}
    </AccountScreen>
  );
}
